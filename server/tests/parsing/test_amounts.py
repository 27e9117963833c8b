import json
import pickle
from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dev.fixtures import read_fixture
from dueleaf.parsing.amounts import InvalidAmountError, parse_amount, parse_balance

EXAMPLES = json.loads(read_fixture("amount-examples.json"))
DIGIT_SETS = ["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"]
GROUP_AND_DECIMAL_SEPARATORS = [",.", ".,", " ,", " .", "'.", "٬٫"]


@pytest.mark.parametrize("example", [example for example in EXAMPLES if not example["error"]])
def test_valid_example_gives_its_amount(example):
    assert str(parse_amount(example["input"], example["currency"])) == example["expected"]


@pytest.mark.parametrize("example", [example for example in EXAMPLES if example["error"]])
def test_invalid_example_is_refused_with_its_reason(example):
    with pytest.raises(InvalidAmountError) as error:
        parse_amount(example["input"], example["currency"])

    assert error.value.reason == example["error"]


@pytest.mark.parametrize(
    ("text", "currency"),
    [('90 ש"ח', "ILS"), ("٩٠ شيكل", "ILS"), ("90 د.أ.", "JOD"), ("Rs.90", "INR")],
)
def test_word_for_the_business_currency_is_ignored(text, currency):
    assert parse_amount(text, currency) == 90


def test_word_for_another_currency_is_refused():
    with pytest.raises(InvalidAmountError, match="reason=invalid"):
        parse_amount("90 dollars", "ILS")


@pytest.mark.parametrize("text", ["-60", "60-", "(60)", "-₪60", "₪ -60", "\u200e−60.00"])
def test_balance_may_be_negative(text):
    assert str(parse_balance(text, "ILS")) == "-60.00"


@pytest.mark.parametrize("text", ["0", "-0", "0,00"])
def test_zero_balance_has_no_sign(text):
    assert str(parse_balance(text, "ILS")) == "0.00"


@pytest.mark.parametrize("text", ["--60", "-60-", "(60", "60-70"])
def test_balance_with_malformed_signs_is_refused(text):
    with pytest.raises(InvalidAmountError, match="reason=invalid"):
        parse_balance(text, "ILS")


def test_error_keeps_its_reason_across_processes():
    error = pickle.loads(pickle.dumps(InvalidAmountError("18.375", "ambiguous")))

    assert error.reason == "ambiguous"


@seed(1)
@settings(deadline=None)
@given(
    amount=st.decimals("0.01", "999999999999.99", places=2),
    digits=st.sampled_from(DIGIT_SETS),
    separators=st.sampled_from(GROUP_AND_DECIMAL_SEPARATORS),
    currency=st.sampled_from(["ILS", "JOD"]),
)
def test_amount_is_read_back_from_any_notation(amount, digits, separators, currency):
    text = f"{amount:,.2f}".translate(str.maketrans("0123456789,.", digits + separators))

    assert parse_amount(text, currency) == amount


@seed(2)
@settings(deadline=None)
@given(st.text() | st.text("0123456789٥.,٫٬' -()₪e²½"))
def test_any_text_is_refused_or_gives_a_storable_amount(text):
    with suppress(InvalidAmountError):
        amount = parse_amount(text, "ILS")

        assert Decimal("0.01") <= amount == round(amount, 2) < 10**12
