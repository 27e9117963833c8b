"""The words of headers, titles and totals, in English, Arabic and Hebrew."""

import re
from enum import Enum, auto
from functools import lru_cache

from dueleaf.imports.spreadsheet.words import has_digit, split_words
from dueleaf.parsing.amounts import list_currency_codes


class Label(Enum):
    """What a header says that its column holds."""

    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    CUSTOMER_NUMBER = auto()
    PHONE = auto()
    DATE = auto()
    DUE_DATE = auto()
    PAYMENT_DATE = auto()
    BALANCE = auto()
    OPENING_BALANCE = auto()
    AMOUNT = auto()
    DEBIT = auto()
    CREDIT = auto()
    AGE_BAND = auto()
    TAX = auto()
    PRICE = auto()
    QUANTITY = auto()
    CATEGORY = auto()
    CHEQUE_NUMBER = auto()
    BANK = auto()
    DOCUMENT_NUMBER = auto()
    IDENTIFIER = auto()
    ITEM = auto()
    NOTE = auto()
    # A column that cannot affect a balance, such as an address or a credit limit.
    IRRELEVANT = auto()


NAME_LABELS = (Label.NAME, Label.FIRST_NAME, Label.COMPANY)
MONEY_LABELS = (Label.BALANCE, Label.OPENING_BALANCE, Label.AMOUNT, Label.DEBIT, Label.CREDIT)

_PARENTHESIS = re.compile(r"\(.*?\)")
_THOUSANDS_UNIT = re.compile(r"(?<![\d.,-])000(?!\d)")
_DAY_RANGE = re.compile(r"\d{1,3} ?[-–] ?\d{2,3}|[<>] ?\d{2,3}|\d{2,3} ?\+|\+?(30|60|90|120)")

_CUSTOMER = split_words(
    "customer customers client clients debtor debtors party patient person"
    " زبون زبائن عميل عملاء مريض شخص לקוח לקוחה לקוחות מטופל"
)
_NAME = split_words("name names fullname customername اسم أسماء שם שמות")
_FULL = split_words("full display of the s كامل بالكامل ثلاثي رباعي מלא")
_FIRST = split_words("first given firstname أول شخصي פרטי")
_FAMILY = split_words("last family lastname surname عائلة أخير משפחה")
_COMPANY = split_words(
    "company business account contact particulars ledger شركة حساب مدين חברה עסק חשבון חייב כרטיס"
)
_NUMBER = split_words("no num number id code key serial رقم رمز كود تسلسل מספר מס קוד מפתח")
_PHONE = split_words(
    "phone telephone tel mobile cell cellphone whatsapp whats"
    " هاتف تلفون تليفون جوال موبايل محمول خلوي واتساب טלפון טל נייד פלאפון סלולרי וואטסאפ"
)
_DATE = split_words("date dated since تاريخ תאריך")
_MATURITY = split_words("maturity استحقاق פירעון פרעון")
_DUE = split_words("due expiry صرف יעד")
_BALANCE = split_words(
    "balance balances bal closing ending outstanding remaining left unpaid due"
    " رصيد أرصدة باقي متبقي ختامي יתרה יתרת יתרות נותר נשאר סגירה"
)
_TOTAL = split_words("total totals subtotal sum مجموع إجمالي סהכ סך סיכום")
_DEBT = split_words(
    "debt debts owes owed owing دين ديون مديونية مستحق مطلوب ذمة חוב חובות חייב לתשלום"
)
_AMOUNT = _TOTAL | _DEBT | split_words("amount amounts amt net gross مبلغ قيمة صافي סכום")
_DEBIT = split_words("debit debits dr receivable receivables مدين عليه لنا חובה")
_SALES = split_words(
    "sale sales invoiced billed charge charges purchases took"
    " مبيعات مشتريات مسحوبات أخذ חיוב חיובים מכירות קניות לקח"
)
_CREDIT = split_words(
    "paid payment payments credit credits cr received receipts settled deposit payable got"
    " discount returns مدفوع مدفوعات دفع دفعة دفعات واصل مسدد تسديد سداد مقبوضات دائن له علينا"
    " خصم مرتجع שולם שילם תשלום תשלומים תקבולים זכות זיכוי מקדמה"
)
_RECEIPT = split_words("receipt إيصال وصل قبض קבלה קבלות")
_OPENING = split_words("opening previous beginning old forward سابق افتتاحي مدور פתיחה קודמת קודם")
_MONEY = _BALANCE | _AMOUNT | _DEBIT | _SALES | _CREDIT
_NEGATION = split_words("not غير לא")
_LATEST = split_words("last latest آخر אחרון אחרונה")
_DAYS = split_words("days day age يوم أيام ימים ימי יום")
_AGE = split_words("current older over overdue month months حالي متأخر شهر أشهر שוטף פיגור חודש")
_TAX = split_words("vat tax gst ضريبة מעמ")
_INCLUDING = split_words("incl inc including with شامل כולל")
_PRICE = split_words("price cost سعر ثمن מחיר")
_QUANTITY = split_words("qty quantity units count كمية عدد כמות")
_CATEGORY = split_words("type status side kind نوع حالة طبيعة סוג סטטוס מצב")
_CHEQUE = split_words("cheque cheques check checks chq شيك شيكات שיק שיקים ציק צק צקים המחאה")
_BANK = split_words("bank بنك مصرف בנק")
_DOCUMENT = split_words(
    "invoice inv bill voucher document doc ref reference فاتورة سند مرجع قيد חשבונית אסמכתא מסמך"
)
_ITEM = split_words(
    "item items product goods service description details narration"
    " صنف بضاعة بيان وصف تفاصيل פריט מוצר תיאור פרטים"
)
_NOTE = split_words("note notes memo remark remarks comment comments ملاحظة ملاحظات הערה הערות")
_SETTING = split_words(
    "limit terms exchange currency points birth سقف حد شروط عملة نقاط ميلاد"
    " מסגרת תקרת תנאי מטבע נקודות לידה"
    # The further columns of a backup.
    " language reminder archived promised counted private merged"
    " لغة تذكير مؤرشف وعد مهلة تحسب خاصة دمج שפה תזכורת בארכיון מהמסגרת הבטחת נספרים פרטית מוזג"
)
_CONTACT_DETAIL = split_words(
    "address street city town village country zip postcode email mail fax website"
    " عنوان شارع بلد بلدة قرية بريد فاكس כתובת רחוב עיר ישוב יישוב מיקוד דואל מייל אימייל פקס"
)
_BALANCE_QUALIFIERS = split_words(
    "current final open in as of at to date the حالي نهائي كلي נוכחית נוכחי סופית סופי פתוח"
)
_REPORT = split_words(
    "report list summary detail detailed statement book aged ageing aging analysis accounts a r by"
    " sundry تقرير قائمة كشف ملخص دفتر أعمار ذمم حسابات דוח רשימת ריכוז גיול חייבים הקפות"
)
_SCALE = split_words("thousands cents آلاف بالآلاف أغورات אלפי באלפי אלפים באלפים אגורות באגורות")
_DEFAULT_SHEET_NAME = split_words("sheet worksheet ورقة גיליון גליון")
_WHOLE = split_words("grand all report كلي عام הכל הכול כללי לדוח")
_PART = split_words("sub subtotal page فرعي صفحة ביניים עמוד")
_CARRIED_TOTAL = split_words("carried brought منقول مرحل מועבר")
_CARRIED_QUALIFIERS = split_words("over forward down")
_SUPPLIER = split_words(
    "supplier suppliers vendor vendors creditors payables payable"
    " مورد موردين موردون دائنون ספק ספקים זכאים"
)

# A rule matches if the header has a word from each of its sets. The first match gives the label.
_RULES: list[tuple[Label, *tuple[frozenset[str], ...]]] = [
    (Label.PHONE, _PHONE),
    (Label.IRRELEVANT, _SETTING),
    (Label.DUE_DATE, _MATURITY),
    (Label.DUE_DATE, _DATE, _DUE | _CHEQUE),
    (Label.PAYMENT_DATE, _DATE, _CREDIT),
    (Label.DATE, _DATE),
    (Label.CATEGORY, _CATEGORY),
    (Label.CATEGORY, _DEBIT, _CREDIT),
    (Label.CHEQUE_NUMBER, _CHEQUE, _NUMBER),
    (Label.DOCUMENT_NUMBER, _DOCUMENT, _NUMBER),
    (Label.IDENTIFIER, _NUMBER),
    (Label.AMOUNT, _TAX, _INCLUDING),
    (Label.TAX, _TAX),
    (Label.IRRELEVANT, _LATEST, _CREDIT | _SALES | _DOCUMENT),
    (Label.BALANCE, _NEGATION, _CREDIT),
    (Label.AGE_BAND, _NEGATION, _DUE),
    (Label.CREDIT, _CREDIT),
    (Label.DEBIT, _DEBIT | _SALES),
    (Label.DEBIT, split_words("you"), split_words("gave")),
    (Label.OPENING_BALANCE, _OPENING),
    (Label.BALANCE, _BALANCE),
    (Label.AGE_BAND, _AGE | _DAYS),
    (Label.AMOUNT, _AMOUNT),
    (Label.PRICE, _PRICE),
    (Label.QUANTITY, _QUANTITY),
    (Label.BANK, _BANK),
    (Label.CHEQUE_NUMBER, _CHEQUE),
    (Label.DOCUMENT_NUMBER, _DOCUMENT),
    (Label.ITEM, _ITEM),
    (Label.NOTE, _NOTE),
    (Label.IRRELEVANT, _CONTACT_DETAIL),
]


@lru_cache(maxsize=4096)
def classify_header(text: str) -> Label | None:
    words = split_words(text)
    if _DAY_RANGE.fullmatch(text):
        return Label.AGE_BAND
    if words & _DAYS and not has_digit(text) and not words & _AMOUNT:
        return Label.IRRELEVANT
    if {"to", "date"} <= words:
        words -= _DATE
    return _classify_name(split_words(_PARENTHESIS.sub("", text))) or next(
        (label for label, *word_sets in _RULES if all(words & others for others in word_sets)), None
    )


def _classify_name(words: frozenset[str]) -> Label | None:
    """Every word must be known: "Item name" and "Customer type" hold no customer's name."""
    qualifiers = words - _NAME - _CUSTOMER - _FULL
    if not qualifiers:
        return Label.NAME if words - _FULL else None
    if qualifiers <= _FIRST:
        return Label.FIRST_NAME
    if qualifiers <= _FAMILY:
        return Label.LAST_NAME
    # Alone, the Arabic and Hebrew words for "debtor" head the amount owed.
    if qualifiers <= _COMPANY and not words <= _MONEY:
        return Label.COMPANY
    return Label.CUSTOMER_NUMBER if qualifiers <= _NUMBER and words & _CUSTOMER else None


def is_amount_owed_header(text: str) -> bool:
    """True for "Balance due (ILS)", and false for "Total sales" and "Balance (gift card)"."""
    known_words = _BALANCE | _AMOUNT | _DEBIT | _OPENING | _BALANCE_QUALIFIERS
    other_words = split_words(text) - known_words - _CUSTOMER - _COMPANY
    is_known = all(map(list_currency_codes, other_words)) and not has_scale_word(text)
    return classify_header(text) in MONEY_LABELS and is_known


def has_debt_word(text: str) -> bool:
    """True for "Balance" and "Owes", and false for "Amount", which may as well be paid."""
    return bool(split_words(text) & (_BALANCE | _DEBT | _DEBIT))


def has_credit_word(text: str) -> bool:
    return bool(split_words(text) & (_CREDIT | _RECEIPT))


def has_scale_word(text: str) -> bool:
    """True for "In thousands" and "ILS '000"."""
    return bool(split_words(text) & _SCALE or _THOUSANDS_UNIT.search(text))


def has_closing_word(text: str) -> bool:
    return bool(split_words(text) & _BALANCE) and not has_opening_word(text)


def has_opening_word(text: str) -> bool:
    return bool(split_words(text) & _OPENING)


def is_opening_note(text: str) -> bool:
    """True for "Balance brought forward", and false for "old tyres"."""
    return has_opening_word(text) and split_words(text) <= _OPENING | _MONEY | _CARRIED_TOTAL


def has_cheque_word(text: str) -> bool:
    return bool(split_words(text) & _CHEQUE)


def has_supplier_word(text: str) -> bool:
    return bool(split_words(text) & _SUPPLIER)


def has_total_word(text: str) -> bool:
    return bool(split_words(text) & (_TOTAL | _CARRIED_TOTAL))


def is_total_label(text: str) -> bool:
    """True for "Grand total" and "Carried over", and false for the customer "Total Garage"."""
    return has_total_word(text) and not (
        split_words(text)
        - (_MONEY | _CUSTOMER | _WHOLE | _PART | _CARRIED_TOTAL | _CARRIED_QUALIFIERS)
    )


def is_final_total_label(text: str) -> bool:
    return is_total_label(text) and not split_words(text) & (_PART | _CARRIED_TOTAL)


def is_page_label(text: str) -> bool:
    return split_words(text) <= _PART | _FULL


def is_customer_title(text: str) -> bool:
    words = split_words(text)
    return bool(words) and words <= _CUSTOMER


def is_debts_title(text: str) -> bool:
    """True for "Customer balance summary", and false for "Debts that we owe"."""
    subjects = _BALANCE | _DEBT | _DEBIT | _CUSTOMER
    words = split_words(text)
    return bool(words & subjects) and words <= subjects | _REPORT | _BALANCE_QUALIFIERS


def is_default_sheet_name(text: str) -> bool:
    return split_words(text) <= _DEFAULT_SHEET_NAME
