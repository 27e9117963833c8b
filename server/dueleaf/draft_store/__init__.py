"""The draft table and its error codes, which `drafts` and `imports` share."""
