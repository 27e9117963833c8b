"""Reads amounts, dates, names and chat messages as people type them. It performs no I/O."""
