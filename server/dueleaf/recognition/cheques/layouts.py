"""Finds the cheque's number and its bank's code in a code line. `glyphs` names the symbols."""

import re
from dataclasses import dataclass

# The cheque's border may be read as a lone digit or as unreadable glyphs, each a "?".
_LEADING_NOISE = re.compile(r"^((\?+|\d) )*(\?+(?=[A-Z]))?")
_ISRAELI_LAYOUT = r"(S ?)?(?P<number>\d{5,10})[S ]+(?P<bank>\d\d)[S ]*\d{5}[S ]+\d"
# Each is matched at the start of the line. A symbol or a space must bound the number on both
# sides, so that an unreadable or missed digit gives no number.
_NUMBER_LAYOUTS = (
    # E-13B in most countries: number, routing. Malaysia and Singapore put check digits first.
    r"(T\d\d? ?)?U ?(?P<number>\d{3,14}) ?[UT].*\d ?T",
    # E-13B on personal cheques in the United States: routing, account, number.
    r"T[\dD]+T[\dD U]+U ?(?P<number>\d{3,8})( A|$)",
    # CMC-7 in Israel and Palestine: number, bank, branch, account.
    _ISRAELI_LAYOUT,
    # CMC-7 in Tunisia.
    r"\d{4}S(?P<number>\d{7})\d{6}S",
    # CMC-7 in France.
    r"S(?P<number>\d{7}) ?S\d{12}S",
    # CMC-7 in Venezuela.
    r"S(?P<number>\d{8})S\d{4}S",
)
# Countries share layouts but not bank codes, so the business's currency selects the country.
_BANK_LAYOUTS = {
    "AED": r"U\d+[UT ]+\d(?P<bank>\d{3})\d{5}T",
    "EGP": r"U\d+[UT ]+(?P<bank>\d{4})\d{5}T",
    "ILS": _ISRAELI_LAYOUT,
    "INR": r"U\d{6}U ?\d{3}(?P<bank>\d{3})\d{3}T",
    "TND": r"\d{4}S\d{8}(?P<bank>\d\d)\d{3}S",
}


@dataclass(frozen=True)
class CodeLineFields:
    number: str | None
    bank_code: str | None


def parse_code_line(code_line: str, currency: str) -> CodeLineFields:
    text = _LEADING_NOISE.sub("", code_line)
    number_matches = (re.match(layout, text) for layout in _NUMBER_LAYOUTS)
    bank_match = re.match(_BANK_LAYOUTS[currency], text) if currency in _BANK_LAYOUTS else None
    return CodeLineFields(
        number=next((match["number"] for match in number_matches if match), None),
        bank_code=bank_match["bank"] if bank_match else None,
    )
