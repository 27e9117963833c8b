"""The keys by which a name, a line and a file are recognised again."""

from collections.abc import Iterable
from hashlib import sha256

from dueleaf.imports.models import LineKind
from dueleaf.imports.schemas import Line
from dueleaf.parsing.names import normalize_name


def get_name_key(name: str) -> str:
    # Names without a letter or a digit all normalize to "", yet are different names.
    return normalize_name(name) or name


def get_value_key(line: Line) -> str:
    # Adding 0 turns a negative zero into zero.
    amount_text = "" if line.amount is None else f"{line.amount + 0:.2f}"
    match line.kind:
        case LineKind.BALANCE:
            # A balance's `occurred_on` may be the export date, so the key omits it.
            return amount_text
        case LineKind.TRANSACTION:
            return f"{amount_text} {line.occurred_on or ''}".rstrip()
        case LineKind.CHEQUE:
            return f"{amount_text} #{(line.cheque_number or '').lstrip('0')}"


def compute_digest(lines: Iterable[Line]) -> bytes:
    keys = sorted(f"{get_name_key(line.name)} {get_value_key(line)}" for line in lines)
    return sha256("\n".join(keys).encode()).digest()
