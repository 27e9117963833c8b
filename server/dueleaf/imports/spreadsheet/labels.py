"""The words of headers, totals and sheet names, in English, Arabic and Hebrew."""

import re
from enum import Enum, auto
from functools import lru_cache

from dueleaf.parsing.amounts import list_currency_codes
from dueleaf.parsing.names import split_name


class ColumnRole(Enum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    CUSTOMER_NUMBER = auto()
    BALANCE = auto()
    AMOUNT = auto()
    OPENING_BALANCE = auto()
    PAID = auto()
    PHONE = auto()
    DATE = auto()


_MAX_CURRENCY_LABEL_LENGTH = 7
_MAX_PAID_LABEL_WORD_COUNT = 4
_DEFINITE_ARTICLE = re.compile(r"^(ال|ה)(?=..)")
_PARENTHESIS = re.compile(r"\(.*?\)")


@lru_cache(maxsize=4096)
def _split_words(text: str) -> frozenset[str]:
    return frozenset(_DEFINITE_ARTICLE.sub("", word) for word in split_name(text))


_CUSTOMER = _split_words(
    "customer customers client clients debtor debtors party patient person"
    " زبون زبائن عميل عملاء مريض شخص לקוח לקוחה לקוחות מטופל"
)
_NAME = _split_words("name names fullname customername اسم أسماء שם שמות")
_FULL = _split_words("full of the s كامل بالكامل ثلاثي رباعي מלא")
_FIRST = _split_words("first given firstname أول شخصي פרטי")
_LAST = _split_words("last family lastname surname عائلة أخير משפחה")
_COMPANY = _split_words("company business account contact شركة حساب مدين חברה עסק חשבון חייב")
_NUMBER = _split_words("no number id code رقم رمز كود מספר מס קוד")
_PHONE = _split_words(
    "phone telephone tel mobile cell cellphone whatsapp"
    " هاتف تلفون تليفون جوال موبايل محمول خلوي واتساب טלפון טל נייד פלאפון סלולרי וואטסאפ"
)
_DATE = _split_words("date dated since تاريخ תאריך")
_OTHER_DATE = _split_words("due birth expiry استحقاق ميلاد פירעון פרעון לידה יעד")
_BALANCE = _split_words(
    "balance balances bal outstanding remaining رصيد أرصدة باقي متبقي יתרה יתרת יתרות נותר"
)
_AMOUNT = _split_words(
    "amount amounts debt debts owes owed owing due debit total sum receivable"
    " مبلغ دين ديون مديونية مستحق مطلوب مدين عليه قيمة مجموع إجمالي ذمة"
    " סכום חוב חובות חובה חייב לתשלום סהכ"
)
_OPENING = _split_words("opening previous old سابق افتتاحي פתיחה קודמת קודם")
_PAID = _split_words(
    "paid payment payments credit cr received settled"
    " مدفوع دفعة دفعات واصل مسدد دائن له שולם שילם תשלום תשלומים זכות"
)
_PAID_STATUS = _PAID | _split_words(
    "refund return returned receipt دفع سدد سداد تسديد خالص مرتجع שילמה זיכוי החזר קבלה"
)
# They reverse a status: "Not paid", "Credit sale", "Payment due".
_UNPAID_QUALIFIERS = _split_words("no not sale due pending غير لم ما مش לא טרם")
_ON_CREDIT = _split_words("on credit")
_UNRELATED = _split_words("limit days vat tax سقف حد أيام ضريبة מסגרת תקרת ימים ימי")
_TOTAL = _split_words("total totals subtotal sum مجموع إجمالي סהכ סך סיכום")
_TOTAL_QUALIFIERS = _split_words("grand sub all كلي عام فرعي הכל הכול כללי ביניים")
_CUSTOMER_SHEET = _split_words("customers الزبائن לקוחות")


def classify_header(text: str) -> ColumnRole | None:
    return _classify_name(_split_words(_PARENTHESIS.sub("", text))) or _classify_value(
        _split_words(text)
    )


def _classify_name(words: frozenset[str]) -> ColumnRole | None:
    """Every word must be known: "Item name" and "Customer type" hold no customer's name."""
    qualifiers = words - _NAME - _CUSTOMER - _FULL
    if not qualifiers:
        return ColumnRole.NAME if words - _FULL else None
    if qualifiers <= _FIRST:
        return ColumnRole.FIRST_NAME
    if qualifiers <= _LAST:
        return ColumnRole.LAST_NAME
    # Alone, the Arabic and Hebrew words for "debtor" head the amount owed.
    if qualifiers <= _COMPANY and not words <= _AMOUNT:
        return ColumnRole.COMPANY
    return ColumnRole.CUSTOMER_NUMBER if qualifiers <= _NUMBER and words & _CUSTOMER else None


def _classify_value(words: frozenset[str]) -> ColumnRole | None:
    if words & _PHONE:
        return ColumnRole.PHONE
    if words & _UNRELATED:
        return None
    if words & _DATE and not {"to", "date"} <= words:
        return None if words & (_OTHER_DATE | _PAID) else ColumnRole.DATE
    if words & _OPENING and words & (_BALANCE | _AMOUNT):
        return ColumnRole.OPENING_BALANCE
    if words & _PAID:
        return ColumnRole.PAID
    if words & _BALANCE:
        return ColumnRole.BALANCE
    return ColumnRole.AMOUNT if words & _AMOUNT else None


def has_total_word(text: str) -> bool:
    return bool(_split_words(text) & _TOTAL)


def is_total_label(text: str) -> bool:
    """True for "Grand total", and false for the customer "Total Garage"."""
    other_words = _split_words(text) - _TOTAL - _TOTAL_QUALIFIERS - _AMOUNT - _BALANCE - _CUSTOMER
    return has_total_word(text) and not other_words


def is_paid_label(text: str) -> bool:
    """True for "Paid in full" and "Credit note", and false for "Not paid" and "On credit"."""
    if not any(map(str.isalpha, text)) or len(text.split()) > _MAX_PAID_LABEL_WORD_COUNT:
        return False
    words = _split_words(text)
    is_unpaid = bool(words & _UNPAID_QUALIFIERS) or words >= _ON_CREDIT
    return bool(words & _PAID_STATUS) and not is_unpaid


@lru_cache(maxsize=4096)
def is_other_currency(text: str, currency: str) -> bool:
    """Whether `text` is the symbol, code or name of a currency other than `currency`."""
    codes = list_currency_codes(text) if len(text) <= _MAX_CURRENCY_LABEL_LENGTH else []
    return bool(codes) and currency not in codes


def is_customer_sheet(sheet_name: str) -> bool:
    words = _split_words(sheet_name)
    return bool(words) and words <= _CUSTOMER_SHEET
