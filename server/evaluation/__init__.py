"""Commands that measure how well text and speech are understood."""
