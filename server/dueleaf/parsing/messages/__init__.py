"""Turns a chat message into transactions: it tags the words, splits them into one clause per
transaction, and reads each field from its clause."""

from dueleaf.parsing.messages.parser import parse_message

__all__ = ["parse_message"]
