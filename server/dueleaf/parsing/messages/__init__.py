"""Turns a chat message into transactions.

It tags the words, splits them into one clause per transaction, and reads each field from its
clause. Every decision that depends on the order of words is a rule of rules.toml.
"""

from dueleaf.parsing.messages.parser import MAX_TRANSACTION_COUNT, parse_message

__all__ = ["MAX_TRANSACTION_COUNT", "parse_message"]
