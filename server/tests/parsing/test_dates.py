from datetime import date

import pytest

from dueleaf.parsing.dates import parse_due_date, parse_past_date

WEDNESDAY = date(2027, 2, 10)


@pytest.mark.parametrize(
    "text",
    [
        "5/3/2027",
        "05.03.27",
        "5-3-2027",
        "2027-03-05",
        "٢٠٢٧/٣/٥",
        "5 March 2027",
        "5th of March",
        "March 5, 2027",
        "5-Mar-2027",
        "٥ آذار",
        "5 במרץ",
    ],
)
def test_date_is_read_day_first_in_any_notation(text):
    assert parse_due_date(text, WEDNESDAY) == date(2027, 3, 5)


@pytest.mark.parametrize("text", ["31/2/2027", "3/25/2027", "0/1", "5/3/202", "5/3 soon", "", "5"])
def test_text_that_is_not_a_calendar_date_gives_none(text):
    assert parse_due_date(text, WEDNESDAY) is None


def test_past_date_without_a_year_is_never_in_the_future():
    assert parse_past_date("28/12", WEDNESDAY) == date(2026, 12, 28)


def test_due_date_without_a_year_is_the_coming_one():
    assert parse_due_date("2/1", WEDNESDAY) == date(2028, 1, 2)


def test_due_date_that_has_just_passed_is_overdue():
    assert parse_due_date("8/2", WEDNESDAY) == date(2027, 2, 8)


@pytest.mark.parametrize("text", ["yesterday", "امبارح", "אתמול", "Tuesday"])
def test_relative_date_counts_from_today(text):
    assert parse_past_date(text, WEDNESDAY) == date(2027, 2, 9)


@pytest.mark.parametrize("text", ["last Wednesday", "الأربعاء الماضي", "יום רביעי שעבר"])
def test_last_weekday_is_never_today(text):
    assert parse_past_date(text, WEDNESDAY) == date(2027, 2, 3)


def test_due_weekday_is_the_coming_one():
    assert parse_due_date("Monday", WEDNESDAY) == date(2027, 2, 15)


@pytest.mark.parametrize("text", ["yesterday afternoon", "امبارح بالليل", "אתמול בצהריים"])
def test_time_of_day_is_part_of_the_date(text):
    assert parse_past_date(text, WEDNESDAY) == date(2027, 2, 9)


@pytest.mark.parametrize("text", ["end of next month", "end of March", "آخر آذار", "סוף מרץ"])
def test_end_of_a_month_is_its_last_day(text):
    assert parse_due_date(text, WEDNESDAY) == date(2027, 3, 31)


def test_past_end_of_a_named_month_is_the_latest_one():
    assert parse_past_date("end of January", WEDNESDAY) == date(2027, 1, 31)
