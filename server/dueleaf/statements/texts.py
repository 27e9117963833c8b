"""The statement's texts. None of them assumes the customer's gender."""

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import EntryType

TITLE = LocalizedText(en="Statement", ar="كشف الحساب", he="דף חשבון")
BALANCE_DUE = LocalizedText(en="Balance due", ar="الرصيد المستحق", he="יתרה לתשלום")
CREDIT_BALANCE = LocalizedText(en="Your credit", ar="رصيد دائن لصالحكم", he="יתרה לזכותך")
NOTHING_DUE = LocalizedText(en="Nothing to pay", ar="الحساب مسدَّد", he="אין יתרה לתשלום")
AS_OF = LocalizedText(en="As of {date}", ar="حتى تاريخ {date}", he="נכון ל־{date}")

OPEN_CHEQUES = LocalizedText(en="Pending cheques", ar="شيكات معلّقة", he="צ׳קים ממתינים")
OPEN_CHEQUES_HINT = LocalizedText(
    en="Already deducted from the balance.",
    ar="مخصومة من الرصيد مسبقًا.",
    he="כבר הופחתו מהיתרה.",
)
DUE_DATE = LocalizedText(en="Due date", ar="تاريخ الاستحقاق", he="תאריך פירעון")

ENTRIES = LocalizedText(en="Entries", ar="القيود", he="רישומים")
DATE = LocalizedText(en="Date", ar="التاريخ", he="תאריך")
DETAILS = LocalizedText(en="Details", ar="البيان", he="פרטים")
AMOUNT = LocalizedText(en="Amount", ar="المبلغ", he="סכום")
BALANCE = LocalizedText(en="Balance", ar="الرصيد", he="יתרה")
CREDIT = LocalizedText(en="credit", ar="دائن", he="זכות")
CLOSING_BALANCE = LocalizedText(en="Closing balance", ar="الرصيد الختامي", he="יתרת סגירה")
CARRIED_BALANCE = LocalizedText(en="Balance carried forward", ar="رصيد مرحَّل", he="יתרה להעברה")
OPENING_BALANCE = LocalizedText(en="Balance brought forward", ar="رصيد سابق", he="יתרה קודמת")
NO_ENTRIES = LocalizedText(en="No entries yet.", ar="لا توجد قيود بعد.", he="עדיין אין רישומים.")
NO_ENTRIES_IN_RANGE = LocalizedText(
    en="No entries on these dates.",
    ar="لا توجد قيود في هذه الفترة.",
    he="אין רישומים בתאריכים האלה.",
)
NEXT_PAGE = LocalizedText(en="Earlier entries", ar="قيود أقدم", he="רישומים קודמים")
HAS_LATER_ENTRIES = LocalizedText(
    en="Continued: later entries are in the previous part of this statement.",
    ar="تتمة: القيود الأحدث في الجزء السابق من هذا الكشف.",
    he="המשך: הרישומים המאוחרים יותר נמצאים בחלק הקודם של דף החשבון.",
)
HAS_EARLIER_ENTRIES = LocalizedText(
    en="This statement continues in the next part. "
    "The balance brought forward includes all earlier entries.",
    ar="للكشف تتمة في الجزء التالي. الرصيد السابق يشمل كل القيود الأقدم.",
    he="דף החשבון ממשיך בחלק הבא. היתרה הקודמת כוללת את כל הרישומים המוקדמים יותר.",
)
FIRST_PAGE = LocalizedText(en="Latest entries", ar="أحدث القيود", he="רישומים אחרונים")

ALL_DATES = LocalizedText(en="All dates", ar="كل التواريخ", he="כל התאריכים")
CHOOSE_DATES = LocalizedText(en="Choose dates", ar="اختيار فترة", he="בחירת תאריכים")
START_DATE = LocalizedText(en="From", ar="من", he="מתאריך")
END_DATE = LocalizedText(en="To", ar="إلى", he="עד")
APPLY_DATES = LocalizedText(en="Show", ar="عرض", he="הצגה")
INVALID_RANGE = LocalizedText(
    en="Check the dates: the first cannot be after the last. All dates are shown.",
    ar="يُرجى مراجعة التاريخين: لا يمكن أن تأتي البداية بعد النهاية. تظهر الآن كل التواريخ.",
    he="יש לבדוק את התאריכים: ההתחלה לא יכולה להיות אחרי הסיום. כעת מוצגים כל התאריכים.",
)
PRINT_HINT = LocalizedText(
    en="For a PDF, choose Print in the browser’s menu.",
    ar="للحصول على ملف PDF، يمكن اختيار «طباعة» من قائمة المتصفح.",
    he="לקבלת קובץ PDF אפשר לבחור ״הדפסה״ בתפריט הדפדפן.",
)

NOT_FOUND_TITLE = LocalizedText(
    en="Statement not found", ar="كشف الحساب غير موجود", he="דף החשבון לא נמצא"
)
NOT_FOUND_MESSAGE = LocalizedText(
    en="This link is incomplete or no longer works. Ask the business for a new one.",
    ar="هذا الرابط ناقص أو لم يعد يعمل. يمكن طلب رابط جديد من المنشأة.",
    he="הקישור חלקי או שכבר אינו פעיל. אפשר לבקש מהעסק קישור חדש.",
)

CHEQUE = LocalizedText(en="Cheque", ar="شيك", he="צ׳ק")
ENTRY_TYPES = {
    EntryType.DEBT: LocalizedText(en="Debt", ar="دين", he="חוב"),
    EntryType.PAYMENT: LocalizedText(en="Payment", ar="دفعة", he="תשלום"),
    EntryType.CHEQUE_BOUNCE: LocalizedText(en="Bounced cheque", ar="شيك راجع", he="צ׳ק שחזר"),
}
# For an entry that belongs to a cheque. The cheque's number follows each text.
CHEQUE_ENTRY_TYPES = ENTRY_TYPES | {
    EntryType.DEBT: LocalizedText(
        en="Debt covered by cheque", ar="دين مقابل الشيك", he="חוב כנגד צ׳ק"
    ),
    EntryType.PAYMENT: CHEQUE,
}
