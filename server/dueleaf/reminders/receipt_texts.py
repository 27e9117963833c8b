"""The lines of a receipt. They follow the rules of `dueleaf.reminders.texts`."""

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import EntryCategory, EntryType, PaymentMethod

HEADING = LocalizedText(
    en="Hello {customer},\nA receipt from {business}:",
    ar="مرحبًا {customer}،\nإيصال من {business}:",
    he="שלום {customer},\nאישור מ־{business}:",
)
CORRECTION_HEADING = LocalizedText(
    en="Hello {customer},\nA corrected receipt from {business}:",
    ar="مرحبًا {customer}،\nإيصال مصحَّح من {business}:",
    he="שלום {customer},\nאישור מתוקן מ־{business}:",
)
STATEMENT = LocalizedText(
    en="Your statement:\n{url}", ar="كشف الحساب:\n{url}", he="דף החשבון:\n{url}"
)

ENTRY_LINES: dict[tuple[EntryType, EntryCategory | None], LocalizedText] = {
    (EntryType.DEBT, EntryCategory.SALE): LocalizedText(
        en="We added {amount} to your account on {date}.",
        ar="سجّلنا على حسابكم {amount} بتاريخ {date}.",
        he="רשמנו בחשבונך חוב של {amount} ב־{date}.",
    ),
    (EntryType.DEBT, EntryCategory.OPENING): LocalizedText(
        en="Your account has an opening balance of {amount} as of {date}.",
        ar="على حسابكم رصيد افتتاحي بقيمة {amount} بتاريخ {date}.",
        he="בחשבונך רשומה יתרת פתיחה של {amount} נכון ל־{date}.",
    ),
    (EntryType.DEBT, EntryCategory.FEE): LocalizedText(
        en="We added a fee of {amount} to your account on {date}.",
        ar="سجّلنا على حسابكم رسومًا بقيمة {amount} بتاريخ {date}.",
        he="רשמנו בחשבונך עמלה של {amount} ב־{date}.",
    ),
    (EntryType.DEBT, EntryCategory.REFUND): LocalizedText(
        en="We gave you back {amount} on {date}.",
        ar="أعدنا إليكم مبلغ {amount} بتاريخ {date}.",
        he="החזרנו לך {amount} ב־{date}.",
    ),
    (EntryType.PAYMENT, EntryCategory.PAYMENT): LocalizedText(
        en="We received your payment of {amount} on {date}. Thank you.",
        ar="استلمنا منكم دفعة بقيمة {amount} بتاريخ {date}، وشكرًا لكم.",
        he="קיבלנו ממך תשלום של {amount} ב־{date}. תודה.",
    ),
    (EntryType.PAYMENT, EntryCategory.RETURN): LocalizedText(
        en="We took {amount} off your account for a return on {date}.",
        ar="خصمنا من حسابكم {amount} مقابل مرتجع بتاريخ {date}.",
        he="זיכינו את חשבונך בסך {amount} על החזרת סחורה ב־{date}.",
    ),
    (EntryType.PAYMENT, EntryCategory.DISCOUNT): LocalizedText(
        en="We gave you a discount of {amount} on {date}.",
        ar="منحناكم خصمًا بقيمة {amount} بتاريخ {date}.",
        he="נתנו לך הנחה של {amount} ב־{date}.",
    ),
    (EntryType.PAYMENT, EntryCategory.OPENING): LocalizedText(
        en="Your account has an opening credit of {amount} as of {date}.",
        ar="لحسابكم رصيد افتتاحي دائن بقيمة {amount} بتاريخ {date}.",
        he="בחשבונך רשומה יתרת פתיחה בזכות של {amount} נכון ל־{date}.",
    ),
}
PAID_AMOUNTS = {
    PaymentMethod.CASH: LocalizedText(
        en="{amount} in cash", ar="{amount} نقدًا", he="{amount} במזומן"
    ),
    PaymentMethod.TRANSFER: LocalizedText(
        en="{amount} by transfer", ar="{amount} بالتحويل", he="{amount} בהעברה"
    ),
    PaymentMethod.CARD: LocalizedText(
        en="{amount} by card", ar="{amount} بالبطاقة", he="{amount} בכרטיס"
    ),
}

CHEQUE_LINE = LocalizedText(
    en="We received your cheque {number} for {amount} (due {date}). Thank you.",
    ar="استلمنا منكم الشيك رقم {number} بقيمة {amount} (استحقاق {date})، وشكرًا لكم.",
    he="קיבלנו ממך צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}). תודה.",
)
DEDUCTED_CHEQUE_LINE = LocalizedText(
    en="Your cheque {number} for {amount} (due {date}) was already deducted from your balance.",
    ar="الشيك رقم {number} بقيمة {amount} (استحقاق {date}) مخصوم من رصيدكم مسبقًا.",
    he="צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}) כבר הופחת מהיתרה.",
)
BOUNCED_CHEQUE_LINE = LocalizedText(
    en="Your cheque {number} for {amount} (due {date}) was returned unpaid.",
    ar="رجع الشيك رقم {number} بقيمة {amount} (استحقاق {date}) دون صرف.",
    he="צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}) חזר מהבנק.",
)

BALANCE_DUE_LINE = LocalizedText(
    en="Balance now due: {balance}",
    ar="الرصيد المستحق الآن: {balance}",
    he="היתרה העדכנית לתשלום: {balance}",
)
PART_DUE_LINE = LocalizedText(
    en="Balance: {balance}\nDue now: {amount_due}",
    ar="الرصيد: {balance}\nالمستحق الآن: {amount_due}",
    he="יתרה: {balance}\nלתשלום כעת: {amount_due}",
)
CREDIT_LINE = LocalizedText(
    en="You are now in credit by {balance}",
    ar="لكم الآن رصيد دائن بقيمة {balance}",
    he="כעת יש לך יתרת זכות של {balance}",
)
SETTLED_LINE = LocalizedText(
    en="Nothing is left to pay. Balance: {balance}",
    ar="الحساب مسدَّد بالكامل. الرصيد: {balance}",
    he="החשבון שולם במלואו. יתרה: {balance}",
)
BALANCE_LINE = LocalizedText(en="Balance: {balance}", ar="الرصيد: {balance}", he="יתרה: {balance}")
