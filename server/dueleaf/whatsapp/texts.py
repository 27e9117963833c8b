"""The assistant's replies. A button's title has at most 20 characters."""

from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.core.errors import ErrorCode
from dueleaf.core.i18n import LocalizedText

LINKED = LocalizedText(
    en="This chat is linked to {business}.",
    ar="هذه المحادثة مربوطة بـ{business}.",
    he="השיחה הזו מקושרת ל־{business}.",
)
INVALID_CODE = LocalizedText(
    en="That code is wrong, used or expired. Get a new one in Dueleaf, under Assistant.",
    ar="الرمز غير صحيح أو مستعمل أو منتهٍ. اطلب رمزًا جديدًا من «المساعد» في تطبيق Dueleaf.",
    he="הקוד שגוי, משומש או שפג תוקפו. אפשר לקבל קוד חדש בלשונית ״עוזר״ באפליקציית Dueleaf.",
)
CODE_IGNORED = LocalizedText(
    en="That code is wrong, used or expired, so nothing has changed.",
    ar="الرمز غير صحيح أو مستعمل أو منتهٍ، فلم يتغيّر شيء.",
    he="הקוד שגוי, משומש או שפג תוקפו, ולכן דבר לא השתנה.",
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

CHEQUE = LocalizedText(en="Cheque", ar="شيك", he="צ׳ק")
TYPE_NAMES: dict[str | None, LocalizedText] = {
    "debt": LocalizedText(en="Debt", ar="دين", he="חוב"),
    "payment": LocalizedText(en="Payment", ar="دفعة", he="תשלום"),
    "cheque": CHEQUE,
    "cheque_clear": LocalizedText(en="Cheque cleared", ar="شيك محصَّل", he="צ׳ק נפרע"),
    "cheque_bounce": LocalizedText(en="Cheque bounced", ar="شيك راجع", he="צ׳ק חזר"),
    "promise": LocalizedText(en="Promise to pay", ar="وعد بالدفع", he="הבטחה לשלם"),
}
# A sale and a plain payment are named by their type.
CATEGORY_NAMES: dict[EntryCategory | None, LocalizedText] = {
    EntryCategory.OPENING: LocalizedText(en="Opening balance", ar="رصيد افتتاحي", he="יתרת פתיחה"),
    EntryCategory.FEE: LocalizedText(en="Fee", ar="رسوم", he="עמלה"),
    EntryCategory.REFUND: LocalizedText(en="Money given back", ar="مبلغ مُعاد", he="החזר כספי"),
    EntryCategory.RETURN: LocalizedText(en="Return", ar="مرتجع", he="החזרת סחורה"),
    EntryCategory.DISCOUNT: LocalizedText(en="Discount", ar="خصم", he="הנחה"),
    EntryCategory.WRITE_OFF: LocalizedText(en="Write-off", ar="شطب دين", he="מחיקת חוב"),
}
METHOD = LocalizedText(en="Paid by", ar="طريقة الدفع", he="אמצעי תשלום")
METHOD_NAMES = {
    PaymentMethod.CASH: LocalizedText(en="Cash", ar="نقدًا", he="מזומן"),
    PaymentMethod.TRANSFER: LocalizedText(en="Transfer", ar="حوالة", he="העברה"),
    PaymentMethod.CARD: LocalizedText(en="Card", ar="بطاقة", he="אשראי"),
}
CUSTOMER = LocalizedText(en="Customer", ar="الزبون", he="לקוח")
NEW_CUSTOMER = LocalizedText(en="New customer", ar="زبون جديد", he="לקוח חדש")
TYPE = LocalizedText(en="Type", ar="النوع", he="סוג")
AMOUNT = LocalizedText(en="Amount", ar="المبلغ", he="סכום")
DATE = LocalizedText(en="Date", ar="التاريخ", he="תאריך")
BANK = LocalizedText(en="Bank", ar="البنك", he="בנק")
NUMBER = LocalizedText(en="Cheque number", ar="رقم الشيك", he="מספר צ׳ק")
DUE_DATE = LocalizedText(en="Due date", ar="تاريخ الاستحقاق", he="תאריך פירעון")
PROMISED_DATE = LocalizedText(en="Will pay on", ar="موعد الدفع", he="מועד התשלום")
CALCULATION = LocalizedText(en="Worked out as", ar="الحساب", he="החישוב")
ARCHIVED = LocalizedText(
    en="{customer} (archived)", ar="{customer} (مؤرشف)", he="{customer} (בארכיון)"
)
NOTE = LocalizedText(en="Note", ar="ملاحظة", he="הערה")

QUESTIONS = {
    "customer_id": LocalizedText(en="Which customer?", ar="أي زبون؟", he="איזה לקוח?"),
    "type": LocalizedText(en="What should be recorded?", ar="ماذا نسجّل؟", he="מה לרשום?"),
    "cheque_id": LocalizedText(en="Which cheque?", ar="أي شيك؟", he="איזה צ׳ק?"),
    "amount": LocalizedText(
        en="Which amount? For another, open the card in Dueleaf.",
        ar="أي مبلغ؟ لمبلغ آخر افتح البطاقة في تطبيق Dueleaf.",
        he="איזה סכום? לסכום אחר אפשר לפתוח את הכרטיס באפליקציית Dueleaf.",
    ),
    "occurred_on": LocalizedText(en="On which day?", ar="في أي يوم؟", he="באיזה יום?"),
    "due_date": LocalizedText(en="When is it due?", ar="متى الاستحقاق؟", he="מתי מועד הפירעון?"),
}
MORE_CHOICES = LocalizedText(en="More choices:", ar="خيارات أخرى:", he="אפשרויות נוספות:")
BALANCE = LocalizedText(
    en="The balance of {customer} is {balance}",
    ar="رصيد {customer} هو {balance}",
    he="היתרה של {customer} היא {balance}",
)
NO_SUCH_CUSTOMER = LocalizedText(
    en="{customer} is not in your ledger.",
    ar="لا يوجد في دفترك زبون باسم {customer}.",
    he="אין בפנקס לקוח בשם {customer}.",
)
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
    ErrorCode.CHEQUE_NOT_PENDING: LocalizedText(
        en="Nothing was saved: that cheque is no longer pending.",
        ar="لم يُحفظ شيء لأن هذا الشيك لم يعد معلّقًا.",
        he="שום דבר לא נשמר, כי הצ׳ק הזה כבר לא ממתין לפירעון.",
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
        en="That is too long. Send up to 100 entries, 2,000 characters, 2 minutes or 16 MB.",
        ar="الرسالة أكبر من المسموح: 100 قيد، أو 2,000 حرف، أو دقيقتان، أو 16 ميغابايت.",
        he="ההודעה גדולה מדי. אפשר לשלוח עד 100 רישומים, 2,000 תווים, שתי דקות או 16 מגה.",
    ),
    # The job handles one message at a time, so the upload quota is its only rate limit.
    ErrorCode.RATE_LIMITED: LocalizedText(
        en="Nothing was saved: the daily limit for files is reached. Write it, or send it later.",
        ar="لم يُحفظ شيء لأنك بلغت الحد اليومي للملفات. اكتب رسالة نصية أو أرسل الملف لاحقًا.",
        he="שום דבר לא נשמר, כי המכסה היומית לקבצים נוצלה. אפשר לכתוב, או לשלוח מאוחר יותר.",
    ),
    ErrorCode.UNSUPPORTED_MEDIA: UNREADABLE,
}
