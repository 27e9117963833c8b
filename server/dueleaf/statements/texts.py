"""The statement's texts. None of them assumes the customer's gender."""

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import EntryCategory, EntryType, PaymentMethod

TITLE = LocalizedText(en="Statement", ar="كشف الحساب", he="דף חשבון")
BALANCE_DUE = LocalizedText(en="Balance due", ar="الرصيد المستحق", he="יתרה לתשלום")
CREDIT_BALANCE = LocalizedText(en="Your credit", ar="رصيد دائن لصالحكم", he="יתרה לזכותך")
AS_OF = LocalizedText(en="As of {date}", ar="حتى تاريخ {date}", he="נכון ל־{date}")
CURRENT_BALANCE = LocalizedText(
    en="Current balance: {amount}", ar="الرصيد الحالي: {amount}", he="היתרה הנוכחית: {amount}"
)
CURRENT_CREDIT = LocalizedText(
    en="Current credit: {amount}",
    ar="رصيدكم الدائن الحالي: {amount}",
    he="יתרת הזכות הנוכחית: {amount}",
)
DUE_NOW = LocalizedText(
    en="Due now: {amount}", ar="المستحق الآن: {amount}", he="לתשלום כעת: {amount}"
)
HOW_TO_PAY = LocalizedText(en="How to pay", ar="طريقة الدفع", he="איך משלמים")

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
DEBIT = LocalizedText(en="Debit", ar="مدين", he="חובה")
CREDIT = LocalizedText(en="Credit", ar="دائن", he="זכות")
BALANCE = LocalizedText(en="Balance", ar="الرصيد", he="יתרה")
CREDIT_AMOUNT = LocalizedText(en="{amount} credit", ar="{amount} دائن", he="{amount} זכות")
OPENING_BALANCE = LocalizedText(en="Opening balance", ar="رصيد افتتاحي", he="יתרת פתיחה")
CLOSING_BALANCE = LocalizedText(en="Closing balance", ar="الرصيد الختامي", he="יתרת סגירה")
CARRIED_FORWARD = LocalizedText(en="Balance carried forward", ar="رصيد مرحَّل", he="יתרה להעברה")
BROUGHT_FORWARD = LocalizedText(en="Balance brought forward", ar="رصيد سابق", he="יתרה קודמת")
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

THIS_MONTH = LocalizedText(en="This month", ar="هذا الشهر", he="החודש")
LAST_MONTH = LocalizedText(en="Last month", ar="الشهر الماضي", he="החודש שעבר")
THIS_YEAR = LocalizedText(en="This year", ar="هذه السنة", he="השנה")
ALL_DATES = LocalizedText(en="All dates", ar="كل التواريخ", he="כל התאריכים")
CHOOSE_DATES = LocalizedText(en="Choose dates", ar="اختيار فترة", he="בחירת תאריכים")
START_DATE = LocalizedText(en="From", ar="من", he="מתאריך")
END_DATE = LocalizedText(en="To", ar="إلى", he="עד")
APPLY_DATES = LocalizedText(en="Show", ar="عرض", he="הצגה")
INVALID_RANGE = LocalizedText(
    en="Check the dates: the first cannot be after the last.",
    ar="يُرجى مراجعة التاريخين: لا يمكن أن تأتي البداية بعد النهاية.",
    he="יש לבדוק את התאריכים: ההתחלה לא יכולה להיות אחרי הסיום.",
)
ALL_DATES_SHOWN = LocalizedText(
    en="All dates are shown.", ar="تظهر الآن كل التواريخ.", he="כעת מוצגים כל התאריכים."
)

DOWNLOAD_PDF = LocalizedText(en="Download PDF", ar="تنزيل ملف PDF", he="הורדת קובץ PDF")
ISSUED = LocalizedText(en="Issued {date}", ar="تاريخ الإصدار: {date}", he="הופק ב־{date}")
CUSTOMER = LocalizedText(en="Account of", ar="حساب", he="לכבוד")
PERIOD = LocalizedText(en="Period", ar="الفترة", he="תקופה")
SALES = LocalizedText(en="Purchases", ar="المشتريات", he="קניות")
PAYMENTS = LocalizedText(en="Payments", ar="الدفعات", he="תשלומים")
ADJUSTMENTS = LocalizedText(en="Adjustments", ar="التعديلات", he="התאמות")
CURRENCY_HINT = LocalizedText(
    en="Amounts in {currency}", ar="المبالغ بعملة {currency}", he="הסכומים במטבע {currency}"
)
PAGE_NUMBER = LocalizedText(
    en="Page {number} of {count}", ar="صفحة {number} من {count}", he="עמוד {number} מתוך {count}"
)

PDF_ERROR_TITLE = LocalizedText(
    en="The PDF was not created", ar="لم يتم إنشاء ملف PDF", he="קובץ ה־PDF לא נוצר"
)
PERIOD_TOO_LONG = LocalizedText(
    en="There are too many entries for one PDF. Choose a shorter period.",
    ar="القيود أكثر مما يتسع له ملف واحد. يُرجى اختيار فترة أقصر.",
    he="יש יותר מדי רישומים לקובץ אחד. יש לבחור תקופה קצרה יותר.",
)
TRY_LATER = LocalizedText(
    en="Too many PDFs were requested. Try again in a few minutes.",
    ar="طُلبت ملفات كثيرة. يُرجى المحاولة بعد بضع دقائق.",
    he="התבקשו יותר מדי קבצים. אפשר לנסות שוב בעוד כמה דקות.",
)
BACK_TO_PAGE = LocalizedText(
    en="Back to the statement", ar="العودة إلى كشف الحساب", he="חזרה לדף החשבון"
)

NOT_FOUND_TITLE = LocalizedText(
    en="Statement not found", ar="كشف الحساب غير موجود", he="דף החשבון לא נמצא"
)
NOT_FOUND_MESSAGE = LocalizedText(
    en="This link is incomplete or no longer works. Ask the business for a new one.",
    ar="هذا الرابط ناقص أو لم يعد يعمل. يمكن طلب رابط جديد من المنشأة.",
    he="הקישור חלקי או שכבר אינו פעיל. אפשר לבקש מהעסק קישור חדש.",
)

CATEGORIES = {
    EntryCategory.SALE: LocalizedText(en="Debt", ar="دين", he="חוב"),
    EntryCategory.OPENING: OPENING_BALANCE,
    EntryCategory.FEE: LocalizedText(en="Fee", ar="رسوم", he="עמלה"),
    EntryCategory.REFUND: LocalizedText(en="Money given back", ar="مبلغ مُعاد", he="החזר כספי"),
    EntryCategory.PAYMENT: LocalizedText(en="Payment", ar="دفعة", he="תשלום"),
    EntryCategory.RETURN: LocalizedText(en="Return", ar="مرتجع", he="החזרת סחורה"),
    EntryCategory.DISCOUNT: LocalizedText(en="Discount", ar="خصم", he="הנחה"),
    # A write-off is internal.
    EntryCategory.WRITE_OFF: LocalizedText(en="Adjustment", ar="تعديل", he="התאמה"),
}
PAYMENT_METHODS = {
    PaymentMethod.CASH: LocalizedText(en="Cash", ar="نقدًا", he="מזומן"),
    PaymentMethod.TRANSFER: LocalizedText(en="Transfer", ar="تحويل", he="העברה"),
    PaymentMethod.CARD: LocalizedText(en="Card", ar="بطاقة", he="כרטיס"),
}
CORRECTED = LocalizedText(en="Corrected", ar="قيد مصحَّح", he="רישום מתוקן")

CHEQUE = LocalizedText(en="Cheque {number}", ar="شيك {number}", he="צ׳ק {number}")
CHEQUE_ENTRIES = {
    EntryType.PAYMENT: CHEQUE,
    EntryType.CHEQUE_BOUNCE: LocalizedText(
        en="Bounced cheque {number}", ar="شيك راجع {number}", he="צ׳ק שחזר {number}"
    ),
    EntryType.DEBT: LocalizedText(
        en="Fee for bounced cheque {number}",
        ar="رسوم الشيك الراجع {number}",
        he="עמלה על צ׳ק שחזר {number}",
    ),
}
DEDUCTED_CHEQUE = LocalizedText(
    en="Cheque {number} for {amount}, already deducted",
    ar="شيك {number} بقيمة {amount}، مخصوم مسبقًا",
    he="צ׳ק {number} על סך {amount}, כבר הופחת",
)
