"""Messages to customers.

None assumes the customer's gender: Arabic uses the polite plural, and Hebrew uses forms that are
spelled alike for both. `{url}` has a line to itself, since a full stop or a direction mark beside
it would become part of the link. No full stop follows an amount, as some currency symbols end in
one.
"""

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import Tone

REMINDERS = {
    Tone.FRIENDLY: LocalizedText(
        en=(
            "Hi {customer}, hope all is well!\n"
            "Just a quick reminder from {business}: there’s {balance} open on your account.\n"
            "You can see it all here:\n{url}\n"
            "Thanks a lot, and see you soon!"
        ),
        ar=(
            "أهلًا {customer}، إن شاء الله أموركم بخير!\n"
            "تذكير بسيط من {business}: باقي على الحساب {balance} لغاية اليوم.\n"
            "كل التفاصيل هنا:\n{url}\n"
            "شكرًا، ويعطيكم العافية!"
        ),
        he=(
            "היי {customer}, מה נשמע?\n"
            "רק תזכורת קטנה מ־{business}: נשארו {balance} לתשלום.\n"
            "כל הפירוט כאן:\n{url}\n"
            "תודה רבה, ונתראה בקרוב!"
        ),
    ),
    Tone.NEUTRAL: LocalizedText(
        en=(
            "Hello {customer},\n"
            "This is a reminder that your balance with {business} is {balance} as of today.\n"
            "Your statement:\n{url}\n"
            "Please arrange payment when you can. Thank you."
        ),
        ar=(
            "مرحبًا {customer}،\n"
            "نذكّركم بأن الرصيد المستحق لدى {business} هو {balance} حتى اليوم.\n"
            "كشف الحساب:\n{url}\n"
            "نرجو ترتيب الدفع عند الإمكان، وشكرًا."
        ),
        he=(
            "שלום {customer},\n"
            "תזכורת מ־{business}: היתרה לתשלום היא {balance} נכון להיום.\n"
            "דף החשבון:\n{url}\n"
            "נשמח להסדרת התשלום. תודה."
        ),
    ),
    Tone.FORMAL: LocalizedText(
        en=(
            "Dear {customer},\n"
            "Please note that {balance} is outstanding on your account with {business}. "
            "We would be grateful for payment at your earliest convenience.\n"
            "Your statement of account:\n{url}\n"
            "Kind regards."
        ),
        ar=(
            "حضرة {customer}، تحية طيبة وبعد،\n"
            "نحيطكم علمًا بأن الرصيد المستحق لدى {business} بلغ {balance} حتى تاريخه، "
            "ونرجو التكرّم بتسديده في أقرب وقت ممكن.\n"
            "كشف الحساب:\n{url}\n"
            "وتفضّلوا بقبول فائق الاحترام."
        ),
        he=(
            "לכבוד {customer},\n"
            "הרינו להודיעך כי יתרת החוב בחשבונך אצל {business} עומדת על {balance} נכון להיום. "
            "נודה להסדרת התשלום בהקדם.\n"
            "דף החשבון לעיונך:\n{url}\n"
            "בכבוד רב."
        ),
    ),
}

RECEIPT = LocalizedText(
    en="Hello {customer},\nA receipt from {business}:\n{entry}\n{balance}\nYour statement:\n{url}",
    ar="مرحبًا {customer}،\nإيصال من {business}:\n{entry}\n{balance}\nكشف الحساب:\n{url}",
    he="שלום {customer},\nאישור מ־{business}:\n{entry}\n{balance}\nדף החשבון:\n{url}",
)

DEBT_LINE = LocalizedText(
    en="We added {amount} to your account on {date}.",
    ar="سجّلنا على حسابكم {amount} بتاريخ {date}.",
    he="רשמנו בחשבונך חוב של {amount} ב־{date}.",
)
PAYMENT_LINE = LocalizedText(
    en="We received your payment of {amount} on {date}. Thank you.",
    ar="استلمنا منكم دفعة بقيمة {amount} بتاريخ {date}، وشكرًا لكم.",
    he="קיבלנו ממך תשלום של {amount} ב־{date}. תודה.",
)
CHEQUE_LINE = LocalizedText(
    en="We received your cheque {number} for {amount} (due {date}). Thank you.",
    ar="استلمنا منكم الشيك رقم {number} بقيمة {amount} (استحقاق {date})، وشكرًا لكم.",
    he="קיבלנו ממך צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}). תודה.",
)
BOUNCED_CHEQUE_LINE = LocalizedText(
    en="Your cheque {number} for {amount} (due {date}) was returned unpaid.",
    ar="رجع الشيك رقم {number} بقيمة {amount} (استحقاق {date}) دون صرف.",
    he="צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}) חזר מהבנק.",
)

BALANCE_DUE_LINE = LocalizedText(
    en="Balance now due: {amount}",
    ar="الرصيد المستحق الآن: {amount}",
    he="היתרה העדכנית לתשלום: {amount}",
)
CREDIT_LINE = LocalizedText(
    en="You are now in credit by {amount}",
    ar="لكم الآن رصيد دائن بقيمة {amount}",
    he="כעת יש לך יתרת זכות של {amount}",
)
SETTLED_LINE = LocalizedText(
    en="Nothing is left to pay. Balance: {amount}",
    ar="الحساب مسدَّد بالكامل. الرصيد: {amount}",
    he="החשבון שולם במלואו. יתרה: {amount}",
)
