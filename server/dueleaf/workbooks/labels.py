from dataclasses import dataclass

from dueleaf.activity.actions import ActivityAction
from dueleaf.core.i18n import Language, LocalizedText
from dueleaf.ledger.categories import ReportGroup
from dueleaf.ledger.models import (
    BounceReason,
    ChequeLocation,
    ChequeStatus,
    EntryCategory,
    EntrySource,
    EntryType,
    LimitMode,
    PaymentMethod,
    TermStart,
    Tone,
)


@dataclass(frozen=True, kw_only=True)
class Column(LocalizedText):
    # In characters. The default fits an amount of 12 integer digits.
    width: int = 20


SUMMARY = LocalizedText(en="Summary", ar="الملخص", he="סיכום")
CUSTOMERS = LocalizedText(en="Customers", ar="الزبائن", he="לקוחות")
ENTRIES = LocalizedText(en="Entries", ar="القيود", he="רישומים")
CHEQUES = LocalizedText(en="Cheques", ar="الشيكات", he="צ׳קים")
CHEQUE_STEPS = LocalizedText(en="Cheque steps", ar="سجل الشيكات", he="היסטוריית צ׳קים")

BUSINESS = LocalizedText(en="Business", ar="المنشأة", he="עסק")
EXPORTED_AT = LocalizedText(en="Exported", ar="وقت التصدير", he="מועד הייצוא")
TIMEZONE = LocalizedText(en="Time zone", ar="المنطقة الزمنية", he="אזור זמן")
CURRENCY = LocalizedText(en="Currency", ar="العملة", he="מטבע")
RECEIVABLE = LocalizedText(en="Owed to you", ar="المستحق لك", he="חייבים לך")
CREDIT = LocalizedText(en="Customers’ credit", ar="أرصدة الزبائن الدائنة", he="יתרות זכות")
PENDING_CHEQUES = LocalizedText(en="Pending cheques", ar="شيكات معلّقة", he="צ׳קים ממתינים")
START_DATE = LocalizedText(en="From", ar="من", he="מתאריך")
END_DATE = LocalizedText(en="To", ar="إلى", he="עד תאריך")

ITEM = Column(en="Item", ar="البند", he="פריט", width=26)
VALUE = Column(en="Value", ar="القيمة", he="ערך", width=26)
CUSTOMER_NUMBER = Column(en="Customer no.", ar="رقم الزبون", he="מספר לקוח", width=16)
CUSTOMER = Column(en="Customer", ar="الزبون", he="לקוח", width=32)
BALANCE = Column(en="Balance", ar="الرصيد", he="יתרה")
PHONE = Column(en="Phone", ar="الهاتف", he="טלפון")
LAST_PAYMENT = Column(en="Last payment", ar="آخر دفعة", he="תשלום אחרון", width=16)
LIMIT = Column(en="Limit", ar="السقف", he="מסגרת")
LIMIT_MODE = Column(en="Over the limit", ar="عند تجاوز السقف", he="בחריגה מהמסגרת")
LANGUAGE = Column(en="Language", ar="اللغة", he="שפה", width=13)
TONE = Column(en="Reminder tone", ar="أسلوب التذكير", he="סגנון התזכורת")
AUTO_REMIND = Column(en="Monthly reminder", ar="تذكير شهري", he="תזכורת חודשית")
LAST_REMINDER = Column(en="Last reminder", ar="آخر تذكير", he="תזכורת אחרונה")
ARCHIVED = Column(en="Archived", ar="مؤرشف", he="בארכיון", width=13)
TERM_DAYS = Column(en="Days to pay", ar="مهلة السداد بالأيام", he="ימי אשראי")
TERM_START = Column(en="Counted from", ar="تُحسب من", he="נספרים החל מ־")
PROMISED_DATE = Column(en="Promised to pay", ar="وعد بالدفع", he="הבטחת תשלום")
PRIVATE_NOTE = Column(en="Private note", ar="ملاحظة خاصة", he="הערה פרטית", width=40)
MERGED_INTO = Column(en="Merged into no.", ar="دُمج في الزبون رقم", he="מוזג ללקוח מספר")
DATE = Column(en="Date", ar="التاريخ", he="תאריך", width=13)
TYPE = Column(en="Type", ar="النوع", he="סוג", width=16)
AMOUNT = Column(en="Amount", ar="المبلغ", he="סכום")
BALANCE_CHANGE = Column(en="Balance change", ar="الأثر على الرصيد", he="שינוי ביתרה")
NOTE = Column(en="Note", ar="ملاحظة", he="הערה", width=40)
CHEQUE_NUMBER = Column(en="Cheque number", ar="رقم الشيك", he="מספר צ׳ק")
AUTHOR = Column(en="Recorded by", ar="سُجّل بواسطة", he="נרשם על ידי")
RECORDED_AT = Column(en="Recorded at", ar="وقت التسجيل", he="מועד הרישום")
SOURCE = Column(en="Source", ar="المصدر", he="מקור", width=13)
UNDONE = Column(en="Undone", ar="ملغى", he="בוטל", width=13)
UNDONE_BY = Column(en="Undone by", ar="أُلغي بواسطة", he="בוטל על ידי")
UNDONE_AT = Column(en="Undone at", ar="وقت الإلغاء", he="מועד הביטול")
CATEGORY = Column(en="Category", ar="التصنيف", he="קטגוריה")
PAYMENT_METHOD = Column(en="Payment method", ar="طريقة الدفع", he="אמצעי תשלום")
REPORTED_AS = Column(en="Reported as", ar="بند التقرير", he="סעיף בדוח")
ENTRY_NUMBER = Column(en="Entry no.", ar="رقم القيد", he="מספר רישום", width=16)
CORRECTED_ENTRY = Column(en="Corrects entry no.", ar="يصحّح القيد رقم", he="מתקן רישום מספר")
DUE_DATE = Column(en="Due date", ar="تاريخ الاستحقاق", he="תאריך פירעון", width=16)
BANK = Column(en="Bank", ar="البنك", he="בנק")
STATUS = Column(en="Status", ar="الحالة", he="מצב", width=13)
SETTLED_ON = Column(en="Status date", ar="تاريخ الحالة", he="תאריך המצב", width=16)
LOCATION = Column(en="Location", ar="المكان", he="מיקום", width=13)
ENDORSEE = Column(en="Passed on to", ar="مجيَّر إلى", he="הוסב אל")
DRAWER = Column(en="Written by", ar="صاحب الشيك", he="בעל החשבון")
BOUNCE_REASON = Column(en="Bounce reason", ar="سبب الرجوع", he="סיבת החזרה")
BANK_FEE = Column(en="Bank fee", ar="عمولة البنك", he="עמלת בנק")
REPLACED_CHEQUE = Column(en="Replaces cheque", ar="بديل عن الشيك", he="מחליף את צ׳ק")
STEP = Column(en="Step", ar="الإجراء", he="פעולה", width=26)
PREVIOUS_DUE_DATE = Column(en="Previous due date", ar="الاستحقاق السابق", he="תאריך פירעון קודם")
NEW_DUE_DATE = Column(en="New due date", ar="الاستحقاق الجديد", he="תאריך פירעון חדש")
RECEIVED_ON = Column(en="Received", ar="تاريخ الاستلام", he="תאריך קבלה", width=16)
OPENING_BALANCE = Column(en="Opening balance", ar="رصيد أول المدة", he="יתרת פתיחה")
SALES = Column(en="Sales", ar="المبيعات", he="מכירות")
COLLECTED = Column(en="Collected", ar="المحصَّل", he="גבייה")
ADJUSTMENTS = Column(en="Adjustments", ar="التسويات", he="התאמות")
CLOSING_BALANCE = Column(en="Closing balance", ar="رصيد آخر المدة", he="יתרת סגירה")

VALUE_LABELS: dict[object, LocalizedText] = {
    True: LocalizedText(en="Yes", ar="نعم", he="כן"),
    False: LocalizedText(en="No", ar="لا", he="לא"),
    EntrySource.MANUAL: LocalizedText(en="Manual", ar="يدوي", he="ידני"),
    EntrySource.ASSISTANT: LocalizedText(en="Assistant", ar="المساعد", he="עוזר"),
    EntrySource.IMPORT: LocalizedText(en="Import", ar="استيراد", he="ייבוא"),
    ChequeStatus.PENDING: LocalizedText(en="Pending", ar="معلّق", he="ממתין"),
    ChequeStatus.CLEARED: LocalizedText(en="Cleared", ar="محصَّل", he="נפרע"),
    ChequeStatus.BOUNCED: LocalizedText(en="Bounced", ar="راجع", he="חזר"),
    ChequeLocation.IN_HAND: LocalizedText(en="In hand", ar="في اليد", he="בקופה"),
    ChequeLocation.DEPOSITED: LocalizedText(en="Deposited", ar="مودَع", he="הופקד"),
    ChequeLocation.ENDORSED: LocalizedText(en="Passed on", ar="مجيَّر", he="הוסב"),
    BounceReason.NO_FUNDS: LocalizedText(en="No funds", ar="لا يوجد رصيد", he="אין כיסוי"),
    BounceReason.STOPPED: LocalizedText(en="Stopped", ar="موقوف", he="הוראת ביטול"),
    BounceReason.ACCOUNT_CLOSED: LocalizedText(
        en="Account closed", ar="الحساب مغلق", he="חשבון סגור"
    ),
    BounceReason.WRITTEN_WRONGLY: LocalizedText(
        en="Written wrongly", ar="خطأ في الكتابة", he="טעות בכתיבה"
    ),
    ActivityAction.CHEQUE_RECORDED: LocalizedText(en="Recorded", ar="سُجّل", he="נרשם"),
    ActivityAction.CHEQUE_DEPOSITED: LocalizedText(en="Deposited", ar="أُودع", he="הופקד"),
    ActivityAction.CHEQUE_ENDORSED: LocalizedText(en="Passed on", ar="جُيّر", he="הוסב"),
    ActivityAction.CHEQUE_RETRIEVED: LocalizedText(
        en="Back in hand", ar="عاد إلى اليد", he="הוחזר לקופה"
    ),
    ActivityAction.CHEQUE_RESCHEDULED: LocalizedText(
        en="Due date changed", ar="تغيّر الاستحقاق", he="תאריך הפירעון שונה"
    ),
    ActivityAction.CHEQUE_UPDATED: LocalizedText(
        en="Details changed", ar="عُدّلت بياناته", he="הפרטים שונו"
    ),
    ActivityAction.CHEQUE_CORRECTED: LocalizedText(en="Corrected", ar="صُحّح", he="תוקן"),
    ActivityAction.CHEQUE_CLEARED: LocalizedText(en="Cleared", ar="حُصّل", he="נפרע"),
    ActivityAction.CHEQUE_BOUNCED: LocalizedText(en="Bounced", ar="رجع", he="חזר"),
    ActivityAction.CHEQUE_BOUNCE_UNDONE: LocalizedText(
        en="Bounce undone", ar="تراجع عن الرجوع", he="רישום החזרה בוטל"
    ),
    ActivityAction.CHEQUE_REPLACED: LocalizedText(en="Replaced", ar="استُبدل", he="הוחלף"),
    ActivityAction.CHEQUE_CANCELLED: LocalizedText(en="Cancelled", ar="أُلغي", he="בוטל"),
    LimitMode.WARN: LocalizedText(en="Warn", ar="تنبيه", he="אזהרה"),
    LimitMode.BLOCK: LocalizedText(en="Block", ar="منع", he="חסימה"),
    Tone.FRIENDLY: LocalizedText(en="Friendly", ar="ودّي", he="ידידותי"),
    Tone.NEUTRAL: LocalizedText(en="Neutral", ar="عادي", he="ענייני"),
    Tone.FORMAL: LocalizedText(en="Formal", ar="رسمي", he="רשמי"),
    Language.EN: LocalizedText(en="English", ar="الإنجليزية", he="אנגלית"),
    Language.AR: LocalizedText(en="Arabic", ar="العربية", he="ערבית"),
    Language.HE: LocalizedText(en="Hebrew", ar="العبرية", he="עברית"),
    TermStart.ENTRY_DATE: LocalizedText(en="Date of sale", ar="تاريخ البيع", he="תאריך המכירה"),
    TermStart.MONTH_END: LocalizedText(en="End of month", ar="نهاية الشهر", he="סוף החודש"),
    EntryType.DEBT: LocalizedText(en="Debt", ar="دين", he="חוב"),
    # Also the label of `EntryCategory.PAYMENT`, which is an equal key.
    EntryType.PAYMENT: LocalizedText(en="Payment", ar="دفعة", he="תשלום"),
    EntryType.CHEQUE_BOUNCE: LocalizedText(en="Bounced cheque", ar="شيك راجع", he="צ׳ק שחזר"),
    EntryCategory.SALE: LocalizedText(en="Sale", ar="بيع", he="מכירה"),
    EntryCategory.OPENING: LocalizedText(en="Opening entry", ar="قيد افتتاحي", he="רישום פתיחה"),
    EntryCategory.FEE: LocalizedText(en="Fee", ar="رسوم", he="עמלה"),
    EntryCategory.REFUND: LocalizedText(
        en="Money given back", ar="مبلغ مُعاد للزبون", he="החזר כספי"
    ),
    EntryCategory.RETURN: LocalizedText(en="Return", ar="مرتجع", he="החזרת סחורה"),
    EntryCategory.DISCOUNT: LocalizedText(en="Discount", ar="خصم", he="הנחה"),
    EntryCategory.WRITE_OFF: LocalizedText(en="Write-off", ar="شطب دين", he="מחיקת חוב"),
    PaymentMethod.CASH: LocalizedText(en="Cash", ar="نقدًا", he="מזומן"),
    PaymentMethod.TRANSFER: LocalizedText(en="Transfer", ar="حوالة", he="העברה"),
    PaymentMethod.CARD: LocalizedText(en="Card", ar="بطاقة", he="אשראי"),
    ReportGroup.SALES: SALES,
    ReportGroup.COLLECTED: COLLECTED,
    ReportGroup.ADJUSTMENTS: ADJUSTMENTS,
}
