"""Money is a `Decimal` in Python and a string such as "1250.00" in JSON, never a float."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

MAX_AMOUNT = Decimal("999999999999.99")
AMOUNT_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,2})?$"
SIGNED_AMOUNT_PATTERN = AMOUNT_PATTERN.replace("^", "^-?")


def _check_amount_format(value: object) -> object:
    # Decimal alone would also accept a float, "NaN", "1e3" and "1_000".
    text = format(value, "f") if isinstance(value, Decimal) else value
    if not isinstance(text, str) or not re.fullmatch(AMOUNT_PATTERN, text):
        raise ValueError("expected a string of at most 12 integer digits and 2 decimals")
    return value


def _check_signed_amount_format(value: object) -> object:
    _check_amount_format(value.removeprefix("-") if isinstance(value, str) else value)
    return value


# A signed sum in a response.
Money = Annotated[
    Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json")
]

NonNegativeAmount = Annotated[
    Money,
    BeforeValidator(_check_amount_format),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
PositiveAmount = Annotated[NonNegativeAmount, Field(gt=0)]
SignedAmount = Annotated[
    Money,
    BeforeValidator(_check_signed_amount_format),
    WithJsonSchema({"type": "string", "pattern": SIGNED_AMOUNT_PATTERN}),
]
