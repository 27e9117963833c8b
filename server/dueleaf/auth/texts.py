from dueleaf.auth.models import CodePurpose
from dueleaf.core.i18n import LocalizedText

SIGN_IN_SUBJECT = LocalizedText(
    en="Your Dueleaf sign-in code",
    ar="رمز الدخول إلى Dueleaf",
    he="קוד הכניסה שלך ל־Dueleaf",
)

SIGN_IN_TEXT = LocalizedText(
    en=(
        "Your Dueleaf sign-in code is:\n\n{code}\n\n"
        "It works once, for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this email."
    ),
    ar=(
        "رمز الدخول إلى Dueleaf هو:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة ولمدة 10 دقائق. يُرجى عدم مشاركته مع أحد.\n"
        "إذا لم يكن الطلب منك، يمكنك تجاهل هذه الرسالة."
    ),
    he=(
        "קוד הכניסה שלך ל־Dueleaf הוא:\n\n{code}\n\n"
        "הקוד חד־פעמי ותקף ל־10 דקות. אין למסור אותו לאף אחד.\n"
        "אם לא ביקשת קוד, אפשר להתעלם מההודעה."
    ),
)

BACKUP_SUBJECT = LocalizedText(
    en="Confirm this address for Dueleaf backups",
    ar="تأكيد هذا العنوان لنسخ Dueleaf الاحتياطية",
    he="אישור הכתובת הזו לגיבויים של Dueleaf",
)

BACKUP_TEXT = LocalizedText(
    en=(
        "A business wants its Dueleaf backups sent to this address. To agree, enter this code in"
        " the app, or give it to the owner:\n\n{code}\n\n"
        "It works once, for 10 minutes. If you do not expect backups, you can ignore this email."
    ),
    ar=(
        "تريد إحدى المنشآت إرسال نسخها الاحتياطية من Dueleaf إلى هذا العنوان. للموافقة، أدخل هذا"
        " الرمز في التطبيق أو أعطه لصاحب المنشأة:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة ولمدة 10 دقائق. إذا لم تكن تنتظر نسخًا احتياطية فتجاهل هذه الرسالة."
    ),
    he=(
        "עסק ביקש לשלוח את הגיבויים שלו מ־Dueleaf לכתובת הזו. כדי לאשר, יש להזין את הקוד"
        " באפליקציה או למסור אותו לבעלי העסק:\n\n{code}\n\n"
        "הקוד חד־פעמי ותקף ל־10 דקות. אם לא ציפית לגיבויים, אפשר להתעלם מההודעה."
    ),
)

CODE_EMAILS = {
    CodePurpose.SIGN_IN: (SIGN_IN_SUBJECT, SIGN_IN_TEXT),
    CodePurpose.BACKUP_EMAIL: (BACKUP_SUBJECT, BACKUP_TEXT),
}
