"""Writes a numeric cell as text, with what its number format adds to its meaning."""

import re
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from dueleaf.imports.spreadsheet.values import get_side_sign
from dueleaf.parsing.amounts import list_currency_codes

# A float has no decimals left above this.
_MAX_ROUNDED_VALUE = 1e15
_FORMAT_DECIMALS = re.compile(r"[0#](?:\.([0#]+))?(?![0#,.])")
_TWO_DECIMALS = re.compile(r"[.,]\d\d(?![\d.,])")
_SHOWN_WORD = re.compile(r"""[^\d\s.,;"()-]+""")
# Quoted text, escaped characters, and the symbol of "[$€-407]".
_FORMAT_LITERAL = re.compile(r'"([^"]*)"|((?:\\.)+)|\[\$([^\]-]*)')


def format_number(value: float, number_format: str = "", *, is_formula: bool = False) -> str:
    if not abs(value) < _MAX_ROUNDED_VALUE:
        return repr(value)
    sections = number_format.split(";")
    section = sections[1] if value < 0 and len(sections) > 1 else sections[0]
    # Six decimals drop the binary error of a formula, and keep a real third decimal.
    number = Decimal(repr(round(value, 6)))
    if _is_shown_rounded(section, is_formula):
        number = number.quantize(Decimal("0.01"), ROUND_HALF_UP)
    number = number.normalize()
    suffix = _find_suffix(section)
    if len(sections) > 1 and any(map(get_side_sign, suffix.split())):
        # The section for negative numbers shows the side in place of the minus sign.
        number = abs(number)
    # With a fourth decimal, the point of 18.375 cannot be read as a thousands separator.
    text = f"{number:.4f}" if number.as_tuple().exponent == -3 else f"{number:f}"
    return f"{text} {suffix}".rstrip()


@lru_cache(maxsize=256)
def _is_shown_rounded(section: str, is_formula: bool) -> bool:
    """A third decimal that was typed, or that the format shows, is never rounded away."""
    decimals = _FORMAT_DECIMALS.search(_FORMAT_LITERAL.sub("", section))
    return len(decimals[1] or "") <= 2 if decimals else is_formula


@lru_cache(maxsize=256)
def _find_suffix(section: str) -> str:
    """Return the currency and the side that the format shows, as in `0.00" Cr"`."""
    literals = ["".join(groups).replace("\\", "") for groups in _FORMAT_LITERAL.findall(section)]
    words = " ".join(literals).split()
    # "$" is the default of Excel's currency button, whatever the shop's currency.
    currencies = [word for word in words if word != "$" and list_currency_codes(word)]
    return " ".join(currencies[:1] + [word for word in words if get_side_sign(word)])


def infer_number_format(shown_text: str) -> str:
    """Return a format with the decimals and the words of `shown_text`, such as "210.25 Cr"."""
    digits = "0.00" if _TWO_DECIMALS.search(shown_text) else ""
    section = digits + "".join(f'"{word}"' for word in _SHOWN_WORD.findall(shown_text))
    return section if "-" in shown_text else f"{section};{section}"
