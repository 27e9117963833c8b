"""Proposes a mapping, with a question for whatever the file leaves unexplained."""
