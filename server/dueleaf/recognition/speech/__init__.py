"""Recognises a spoken transaction. `recognizer.py` is the entry point."""
