import re
from datetime import date
from decimal import Decimal

import pytest

from dueleaf.core.i18n import Language, format_date, format_money


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("currency", ["ILS", "JOD", "JPY"])
def test_money_has_western_digits_and_two_decimals(language, currency):
    assert re.search(r"1,250\.50(?!\d)", format_money(Decimal("1250.5"), currency, language))


@pytest.mark.parametrize(
    ("language", "expected"),
    [(Language.EN, "5 March 2027"), (Language.AR, "5 مارس 2027"), (Language.HE, "5 במרץ 2027")],
)
def test_date_is_day_first_with_western_digits(language, expected):
    assert format_date(date(2027, 3, 5), language) == expected
