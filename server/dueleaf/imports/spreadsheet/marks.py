"""The formatting with which a shop sets a row apart, such as a crossed-out debt."""

# Flags and colours, as strings that are only compared with each other.
Marks = frozenset[str]

HIDDEN: Marks = frozenset({"hidden"})
STRUCK_OUT: Marks = frozenset({"struck_out"})
COMMENTED: Marks = frozenset({"commented"})
NO_MARKS: Marks = frozenset()

BLACK = "000000"
WHITE = "ffffff"


def build_marks(text_color: str | None, fill_color: str | None, *, is_struck_out: bool) -> Marks:
    """A colour is lowercase RRGGBB or any other identifier, and None if it is automatic."""
    marks = STRUCK_OUT if is_struck_out else NO_MARKS
    if text_color not in (None, BLACK):
        marks |= {f"text {text_color}"}
    if fill_color not in (None, WHITE):
        marks |= {f"fill {fill_color}"}
    return marks
