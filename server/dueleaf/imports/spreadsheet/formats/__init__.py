"""Reduces each file format to tables of text."""
