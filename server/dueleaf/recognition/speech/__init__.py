"""Recognises a spoken transaction with pocketsphinx. `recognizer.py` is the entry point."""
