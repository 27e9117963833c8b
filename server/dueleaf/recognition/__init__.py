"""Reads photos and voice notes on the server itself."""
