"""Reminders to customers.

None assumes the customer's gender: Arabic uses the polite plural, and Hebrew uses forms that are
spelled alike for both. `{url}` has a line to itself, since a full stop or a direction mark beside
it would become part of the link. No full stop follows an amount, as some currency symbols end in
one.
"""

from dataclasses import dataclass

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import Tone
from dueleaf.reminders.receipt_texts import BOUNCED_CHEQUE_LINE, STATEMENT


@dataclass(frozen=True, kw_only=True)
class ReminderParts:
    """In the order of the message, which has one of `all_due`, `part_due` and `nothing_due`."""

    greeting: LocalizedText
    bounced_cheque: LocalizedText
    all_due: LocalizedText
    part_due: LocalizedText
    nothing_due: LocalizedText
    statement: LocalizedText
    how_to_pay: LocalizedText
    phone: LocalizedText
    closing: LocalizedText


FRIENDLY = ReminderParts(
    greeting=LocalizedText(
        en="Hi {customer}, hope all is well!",
        ar="أهلًا {customer}، إن شاء الله أموركم بخير!",
        he="היי {customer}, מה נשמע?",
    ),
    bounced_cheque=LocalizedText(
        en="Just so you know, cheque {number} for {amount} came back from the bank.",
        ar="للعلم فقط، الشيك رقم {number} بقيمة {amount} رجع من البنك.",
        he="רק לעדכון, צ׳ק מספר {number} על סך {amount} חזר מהבנק.",
    ),
    all_due=LocalizedText(
        en="A quick reminder from {business}: there’s {balance} open on your account.",
        ar="تذكير بسيط من {business}: باقي على الحساب {balance} لغاية اليوم.",
        he="תזכורת קטנה מ־{business}: נשארו {balance} לתשלום.",
    ),
    part_due=LocalizedText(
        en="A quick reminder from {business}: there’s {balance} open on your account, "
        "and {amount_due} of it is due now.",
        ar="تذكير بسيط من {business}: باقي على الحساب {balance} ومنها {amount_due} مستحقة الآن.",
        he="תזכורת קטנה מ־{business}: בחשבון פתוחים {balance} ומתוכם {amount_due} לתשלום עכשיו.",
    ),
    nothing_due=LocalizedText(
        en="A quick update from {business}: there’s {balance} open on your account. "
        "Nothing to pay just yet!\nDue now: {amount_due}",
        ar="تحديث بسيط من {business}: على الحساب {balance} ولا يلزم دفع شيء بعد.\n"
        "المستحق الآن: {amount_due}",
        he="עדכון קטן מ־{business}: בחשבון פתוחים {balance} ועדיין אין צורך לשלם.\n"
        "לתשלום כעת: {amount_due}",
    ),
    statement=LocalizedText(
        en="You can see it all here:\n{url}",
        ar="كل التفاصيل هنا:\n{url}",
        he="כל הפירוט כאן:\n{url}",
    ),
    how_to_pay=LocalizedText(en="Here’s how to pay:", ar="وهذه طريقة الدفع:", he="כך אפשר לשלם:"),
    phone=LocalizedText(
        en="Any questions? Call us on {phone}",
        ar="لأي سؤال اتصلوا بنا: {phone}",
        he="יש שאלה? אפשר להתקשר: {phone}",
    ),
    closing=LocalizedText(
        en="Thanks a lot, and see you soon!",
        ar="شكرًا، ويعطيكم العافية!",
        he="תודה רבה, ונתראה בקרוב!",
    ),
)

NEUTRAL = ReminderParts(
    greeting=LocalizedText(en="Hello {customer},", ar="مرحبًا {customer}،", he="שלום {customer},"),
    bounced_cheque=BOUNCED_CHEQUE_LINE,
    all_due=LocalizedText(
        en="This is a reminder that your balance with {business} is {balance} as of today. "
        "Please arrange payment when you can.",
        ar="نذكّركم بأن الرصيد المستحق لدى {business} هو {balance} حتى اليوم. "
        "نرجو ترتيب الدفع عند الإمكان.",
        he="תזכורת מ־{business}: היתרה לתשלום היא {balance} נכון להיום. נשמח להסדרת התשלום.",
    ),
    part_due=LocalizedText(
        en="This is a reminder that your balance with {business} is {balance} as of today. "
        "Please arrange payment of the {amount_due} that is due now.",
        ar="نذكّركم بأن رصيد حسابكم لدى {business} هو {balance} حتى اليوم. "
        "نرجو ترتيب دفع مبلغ {amount_due} المستحق الآن.",
        he="תזכורת מ־{business}: היתרה היא {balance} נכון להיום. "
        "נשמח להסדרת {amount_due} שמועד תשלומם הגיע.",
    ),
    nothing_due=LocalizedText(
        en="Your balance with {business} is {balance} as of today. "
        "Nothing is due yet.\nDue now: {amount_due}",
        ar="رصيد حسابكم لدى {business} هو {balance} حتى اليوم، ولم يحن موعد الدفع بعد.\n"
        "المستحق الآن: {amount_due}",
        he="עדכון מ־{business}: היתרה היא {balance} נכון להיום, ומועד התשלום טרם הגיע.\n"
        "לתשלום כעת: {amount_due}",
    ),
    statement=STATEMENT,
    how_to_pay=LocalizedText(en="How to pay:", ar="طريقة الدفع:", he="אופן התשלום:"),
    phone=LocalizedText(en="Questions: {phone}", ar="للاستفسار: {phone}", he="לשאלות: {phone}"),
    closing=LocalizedText(en="Thank you.", ar="شكرًا لكم.", he="תודה."),
)

FORMAL = ReminderParts(
    greeting=LocalizedText(
        en="Dear {customer},", ar="حضرة {customer}، تحية طيبة وبعد،", he="לכבוד {customer},"
    ),
    bounced_cheque=LocalizedText(
        en="We regret that cheque {number} for {amount} (due {date}) was returned unpaid.",
        ar="يؤسفنا إبلاغكم بأن الشيك رقم {number} بقيمة {amount} (استحقاق {date}) أُعيد دون صرف.",
        he="לצערנו, צ׳ק מספר {number} על סך {amount} (לפירעון ב־{date}) לא כובד על ידי הבנק.",
    ),
    all_due=LocalizedText(
        en="Please note that {balance} is outstanding on your account with {business}. "
        "We would be grateful for payment at your earliest convenience.",
        ar="نحيطكم علمًا بأن الرصيد المستحق لدى {business} بلغ {balance} حتى تاريخه، "
        "ونرجو التكرّم بتسديده في أقرب وقت ممكن.",
        he="הרינו להודיעך כי יתרת החוב בחשבונך אצל {business} עומדת על {balance} נכון להיום. "
        "נודה להסדרת התשלום בהקדם.",
    ),
    part_due=LocalizedText(
        en="Please note that {balance} is outstanding on your account with {business}, "
        "of which {amount_due} is now due. "
        "We would be grateful for payment of that amount at your earliest convenience.",
        ar="نحيطكم علمًا بأن رصيد حسابكم لدى {business} بلغ {balance} حتى تاريخه، "
        "منه مبلغ {amount_due} مستحق الآن، ونرجو التكرّم بتسديده في أقرب وقت ممكن.",
        he="הרינו להודיעך כי יתרת החוב בחשבונך אצל {business} עומדת על {balance} נכון להיום, "
        "ומתוכה {amount_due} שמועד פירעונם הגיע. נודה להסדרת סכום זה בהקדם.",
    ),
    nothing_due=LocalizedText(
        en="Please note that the balance of your account with {business} is {balance} "
        "as of today. No payment is due yet.\nDue now: {amount_due}",
        ar="نحيطكم علمًا بأن رصيد حسابكم لدى {business} بلغ {balance} حتى تاريخه، "
        "ولم يحن موعد استحقاقه بعد.\nالمستحق الآن: {amount_due}",
        he="הרינו להודיעך כי יתרת החוב בחשבונך אצל {business} עומדת על {balance} נכון להיום, "
        "ומועד פירעונה טרם הגיע.\nלתשלום כעת: {amount_due}",
    ),
    statement=LocalizedText(
        en="Your statement of account:\n{url}",
        ar="كشف الحساب:\n{url}",
        he="דף החשבון לעיונך:\n{url}",
    ),
    how_to_pay=LocalizedText(en="Payment details:", ar="بيانات السداد:", he="פרטים לתשלום:"),
    phone=LocalizedText(
        en="For enquiries, please call {phone}",
        ar="للاستفسار يُرجى الاتصال على الرقم {phone}",
        he="לבירורים ניתן לפנות לטלפון {phone}",
    ),
    closing=LocalizedText(en="Kind regards.", ar="وتفضّلوا بقبول فائق الاحترام.", he="בכבוד רב."),
)

REMINDERS = {Tone.FRIENDLY: FRIENDLY, Tone.NEUTRAL: NEUTRAL, Tone.FORMAL: FORMAL}
