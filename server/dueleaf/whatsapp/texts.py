"""The assistant's replies. A button's title has at most 20 characters."""

from dueleaf.core.errors import ErrorCode
from dueleaf.core.i18n import LocalizedText

LINKED = LocalizedText(
    en="This chat is linked to {business}.",
    ar="هذه المحادثة مربوطة بـ{business}.",
    he="השיחה הזו מקושרת ל־{business}.",
)
HELP = LocalizedText(
    en=(
        "Write or say something like “Sam took 250”, or send a photo of a cheque or a notebook "
        "page. Nothing is saved until you approve it."
    ),
    ar=(
        "اكتب أو قل مثلًا «سامي أخذ 250»، أو أرسل صورة شيك أو صفحة من الدفتر الورقي. "
        "لا يُحفظ شيء قبل اعتمادك."
    ),
    he=(
        "אפשר לכתוב או להקליט למשל ״דני לקח 250״, או לשלוח תמונה של צ׳ק או של דף מחברת. "
        "שום דבר לא נשמר בלי אישור שלך."
    ),
)
APPROVE = LocalizedText(en="Approve", ar="اعتماد", he="אישור")
REJECT = LocalizedText(en="Reject", ar="رفض", he="דחייה")

TYPE_NAMES = {
    "debt": LocalizedText(en="Debt", ar="دين", he="חוב"),
    "payment": LocalizedText(en="Payment", ar="دفعة", he="תשלום"),
    "cheque": LocalizedText(en="Cheque", ar="شيك", he="צ׳ק"),
}
CUSTOMER = LocalizedText(en="Customer", ar="الزبون", he="לקוח")
NEW_CUSTOMER = LocalizedText(en="New customer", ar="زبون جديد", he="לקוח חדש")
TYPE = LocalizedText(en="Type", ar="النوع", he="סוג")
AMOUNT = LocalizedText(en="Amount", ar="المبلغ", he="סכום")
DATE = LocalizedText(en="Date", ar="التاريخ", he="תאריך")
BANK = LocalizedText(en="Bank", ar="البنك", he="בנק")
NUMBER = LocalizedText(en="Cheque number", ar="رقم الشيك", he="מספר צ׳ק")
DUE_DATE = LocalizedText(en="Due date", ar="تاريخ الاستحقاق", he="תאריך פירעון")
NOTE = LocalizedText(en="Note", ar="ملاحظة", he="הערה")

BALANCE_CHANGE = LocalizedText(
    en="Balance now: {before}\nBalance after: {after}",
    ar="الرصيد الآن: {before}\nالرصيد بعد القيد: {after}",
    he="היתרה עכשיו: {before}\nהיתרה אחרי הרישום: {after}",
)
CREDIT = LocalizedText(en="{amount} credit", ar="رصيد دائن {amount}", he="יתרת זכות {amount}")
OVER_LIMIT = LocalizedText(
    en="⚠️ This is over the customer’s limit of {limit}",
    ar="⚠️ هذا الدين يتجاوز سقف الزبون البالغ {limit}",
    he="⚠️ החוב חורג ממסגרת הלקוח, {limit}",
)
DUPLICATE_CHEQUE = LocalizedText(
    en="⚠️ A cheque with this bank and number is already recorded",
    ar="⚠️ يوجد شيك مسجَّل من قبل بهذا البنك وهذا الرقم",
    he="⚠️ כבר רשום צ׳ק עם אותו בנק ואותו מספר",
)
COMPLETE_IN_APP = LocalizedText(
    en="Something is missing. Complete this card in Dueleaf, under Assistant.",
    ar="هناك تفاصيل ناقصة. أكمل البطاقة من «المساعد» في تطبيق Dueleaf.",
    he="חסרים פרטים. אפשר להשלים את הכרטיס בלשונית ״עוזר״ באפליקציית Dueleaf.",
)
REVIEW_IN_APP = LocalizedText(
    en="Lines found: {count}. Check and import them in Dueleaf, under Assistant.",
    ar="عدد الأسطر: {count}. راجعها واستوردها من «المساعد» في تطبيق Dueleaf.",
    he="שורות שנמצאו: {count}. אפשר לבדוק ולייבא אותן בלשונית ״עוזר״ באפליקציית Dueleaf.",
)
UNREADABLE = LocalizedText(
    en="That could not be read. Send a voice note, or a clear photo of a cheque or a page.",
    ar="تعذّرت قراءة الملف. أرسل رسالة صوتية، أو صورة واضحة لشيك أو لصفحة.",
    he="לא הצלחנו לקרוא את הקובץ. אפשר לשלוח הודעה קולית, או תמונה ברורה של צ׳ק או של דף.",
)
CARD_CHANGED = LocalizedText(
    en="Nothing was saved, because the details have changed. Check them again.",
    ar="لم يُحفظ شيء لأن التفاصيل تغيّرت. راجعها مرة أخرى.",
    he="שום דבר לא נשמר, כי הפרטים השתנו. יש לבדוק אותם שוב.",
)
APPROVED = LocalizedText(
    en="✅ Saved. The balance of {customer} is {balance}",
    ar="✅ تم الحفظ. رصيد {customer} الآن {balance}",
    he="✅ נשמר. היתרה של {customer} היא {balance}",
)
REJECTED = LocalizedText(
    en="Rejected. Nothing was saved.", ar="تم الرفض، ولم يُحفظ شيء.", he="נדחה. שום דבר לא נשמר."
)
ALREADY_APPROVED = LocalizedText(
    en="This card was already approved and saved.",
    ar="تم اعتماد هذه البطاقة وحفظها من قبل.",
    he="הכרטיס הזה כבר אושר ונשמר.",
)
ALREADY_REJECTED = LocalizedText(
    en="This card was already rejected. Nothing was saved.",
    ar="تم رفض هذه البطاقة من قبل، ولم يُحفظ شيء.",
    he="הכרטיס הזה כבר נדחה. שום דבר לא נשמר.",
)

REFUSALS = {
    ErrorCode.SUBSCRIPTION_EXPIRED: LocalizedText(
        en="Nothing was saved: the subscription has ended. Renew it in Dueleaf.",
        ar="لم يُحفظ شيء لأن الاشتراك انتهى. جدّده من تطبيق Dueleaf.",
        he="שום דבר לא נשמר, כי המינוי הסתיים. אפשר לחדש אותו באפליקציית Dueleaf.",
    ),
    ErrorCode.LIMIT_REACHED: LocalizedText(
        en="Limit reached, so nothing was saved. Record a payment first, or raise the limit.",
        ar="بلغ الزبون السقف، ولم يُحفظ شيء. سجّل دفعة أولًا أو ارفع السقف.",
        he="המסגרת מלאה, ושום דבר לא נשמר. יש לרשום קודם תשלום או להגדיל את המסגרת.",
    ),
    ErrorCode.NOT_FOUND: LocalizedText(
        en="This card no longer exists.",
        ar="هذه البطاقة لم تعد موجودة.",
        he="הכרטיס הזה כבר לא קיים.",
    ),
    ErrorCode.VALIDATION_FAILED: LocalizedText(
        en="Nothing was saved: some details were not accepted. Check them in Dueleaf.",
        ar="لم يُحفظ شيء لأن بعض التفاصيل لم تُقبل. راجعها في تطبيق Dueleaf.",
        he="שום דבר לא נשמר, כי חלק מהפרטים לא התקבלו. יש לבדוק אותם באפליקציית Dueleaf.",
    ),
    ErrorCode.PAYLOAD_TOO_LARGE: LocalizedText(
        en="That is too long. Send up to 2,000 characters, 2 minutes of voice or a 16 MB file.",
        ar="الرسالة أكبر من المسموح: 2,000 حرف، أو دقيقتان من الصوت، أو ملف بحجم 16 ميغابايت.",
        he="ההודעה גדולה מדי. אפשר לשלוח עד 2,000 תווים, שתי דקות הקלטה או קובץ של 16 מגה.",
    ),
    ErrorCode.UNSUPPORTED_MEDIA: UNREADABLE,
}
