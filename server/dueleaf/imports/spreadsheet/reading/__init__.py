"""Reads a table by a mapping. A problem of one row flags its line."""
