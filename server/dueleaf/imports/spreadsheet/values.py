"""The words of side and status cells, in English, Arabic and Hebrew."""

from collections.abc import Iterable
from enum import Enum, auto
from functools import lru_cache

from dueleaf.imports.spreadsheet.words import split_words
from dueleaf.parsing.text import normalize_text

_MAX_REMARK_WORD_COUNT = 4


class Meaning(Enum):
    DEBIT = auto()
    CREDIT = auto()
    # The row's amount is imported unchanged.
    OPEN = auto()
    VOID = auto()
    # Either an invoice that is settled or a payment.
    PAID = auto()
    # Probably not for this ledger, as a supplier or a cheque that is no longer pending.
    EXCLUDED = auto()


def _split_phrases(text: str) -> list[frozenset[str]]:
    return [split_words(phrase) for phrase in text.split(",")]


_DEBIT_SIDES = _split_phrases("d, dr, db, debit, مدين, لنا, عليه, ח, חובה")
_CREDIT_SIDES = _split_phrases("c, cr, credit, دائن, علينا, له, ז, זכות")
_PHRASES = {
    Meaning.DEBIT: _DEBIT_SIDES
    + _split_phrases(
        "sale, sales, invoice, tax invoice, sales invoice, charge, debt, purchase, took, owes,"
        " receivable, to receive, opening balance, بيع, مبيعات, فاتورة, فاتورة مبيعات, دين, أخذ,"
        " شراء, رصيد افتتاحي, מכירה, חשבונית, חשבונית מס, חיוב, חוב, קנייה, חייב, יתרת פתיחה"
    ),
    Meaning.CREDIT: _CREDIT_SIDES
    + _split_phrases(
        "payment, receipt, credit note, credit memo, return, sales return, advance, دفعة, سداد,"
        " تسديد, قبض, سند قبض, مرتجع, תשלום, קבלה, זיכוי, חשבונית זיכוי"
    ),
    Meaning.OPEN: _split_phrases(
        "open, overdue, due, unpaid, not paid, on credit, sent, pending, active, customer,"
        " awaiting payment, مفتوح, مفتوحة, متأخر, غير مدفوع, غير مدفوعة, نشط, زبون, عميل, פתוח,"
        " פתוחה, לא שולם, טרם שולם, פעיל, לקוח"
    ),
    Meaning.VOID: _split_phrases(
        "void, voided, cancelled, canceled, deleted, draft, ملغي, ملغاة, ملغية, مسودة, מבוטל,"
        " מבוטלת, בוטל, בוטלה, טיוטה"
    ),
    Meaning.PAID: _split_phrases(
        "paid, paid in full, settled, closed, مدفوع, مدفوعة, دفع, تم الدفع, مسدد, خالص, שולם,"
        " שולמה, שילם, סגור, סגורה"
    ),
    Meaning.EXCLUDED: _split_phrases(
        "supplier, vendor, estimate, quote, written off, cleared, cashed, bounced, returned, مورد,"
        " عرض سعر, محصل, مصروف, صرف, راجع, ספק, הצעת מחיר, נפרע, חזר"
    ),
}
_MEANINGS = {words: meaning for meaning, phrases in _PHRASES.items() for words in phrases}

_NOT_OWED = split_words(
    "paid payment payments credit cr received settled refund return returned receipt void"
    " cancelled canceled overpaid prepaid مدفوع دفعة دفعات واصل مسدد دائن له علينا دفع سدد سداد"
    " تسديد خالص مرتجع ملغي שולם שילם שילמה תשלום זכות זיכוי החזר קבלה מבוטל בוטל"
)
# They reverse a remark: "Not paid", "Credit sale", "Payment due".
_OWED_QUALIFIERS = split_words("no not sale due pending awaiting غير لم ما مش לא טרם")
_PARTLY = split_words("partial partially partly part جزئي جزئيا חלקי חלקית")
_DITTO_MARKS = ('"', "''", "//", "״", "〃", "”")
_DITTO_PHRASES = _split_phrases('ditto, same, same as above, نفسه, نفس الزبون, כנ"ל')


def normalize_value(text: str) -> str:
    """Return a key that is equal for the spellings of one value."""
    return normalize_text(text).strip()


def list_distinct_values(texts: Iterable[str]) -> list[str]:
    """Return the first spelling of each value."""
    spellings: dict[str, str] = {}
    for text in dict.fromkeys(texts):
        spellings.setdefault(normalize_value(text), text)
    return list(spellings.values())


def classify_value(text: str) -> Meaning | None:
    return _MEANINGS.get(split_words(text))


def get_side_sign(text: str) -> int:
    """Return 1 for a marker such as "Dr", -1 for one such as "Cr", and otherwise 0."""
    words = split_words(text)
    if words in _CREDIT_SIDES:
        return -1
    return 1 if words in _DEBIT_SIDES else 0


def is_ditto(text: str) -> bool:
    """Whether `text` stands for the cell above it."""
    return text in _DITTO_MARKS or split_words(text) in _DITTO_PHRASES


def is_partial_remark(text: str) -> bool:
    return bool(split_words(text) & _PARTLY)


@lru_cache(maxsize=4096)
def is_not_owed_remark(text: str) -> bool:
    """True for "Paid in full" and "Credit note", and false for "Not paid" and "On credit"."""
    words = split_words(text)
    if len(words) > _MAX_REMARK_WORD_COUNT or classify_value(text) is Meaning.OPEN:
        return False
    return bool(words & _NOT_OWED) and not words & _OWED_QUALIFIERS
