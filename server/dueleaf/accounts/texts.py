from dueleaf.core.i18n import LocalizedText

SUBJECT = LocalizedText(
    en="Your Dueleaf sign-in has changed",
    ar="تغيّرت طرق الدخول إلى حسابك في Dueleaf",
    he="דרכי הכניסה שלך ל־Dueleaf השתנו",
)

CHANGES = {
    "added": LocalizedText(
        en="{method} was added as a way to sign in to your Dueleaf account.",
        ar="أُضيفت طريقة دخول إلى حسابك في Dueleaf: {method}",
        he="נוספה דרך כניסה לחשבון שלך ב־Dueleaf: {method}",
    ),
    "removed": LocalizedText(
        en="{method} was removed as a way to sign in to your Dueleaf account.",
        ar="أُزيلت طريقة دخول من حسابك في Dueleaf: {method}",
        he="הוסרה דרך כניסה מהחשבון שלך ב־Dueleaf: {method}",
    ),
}

ADVICE = LocalizedText(
    en=(
        "If this was not you, open your profile in the app's Settings. Sign out every phone"
        " that you do not know, and check the ways to sign in."
    ),
    ar=(
        "إذا لم تكن أنت من فعل ذلك، فافتح ملفك الشخصي في إعدادات التطبيق. سجّل الخروج من كل"
        " هاتف لا تعرفه، وراجع طرق الدخول."
    ),
    he=(
        "אם לא ביצעת את השינוי, יש לפתוח את הפרופיל בהגדרות האפליקציה, לנתק כל טלפון"
        " לא מוכר ולבדוק את דרכי הכניסה."
    ),
)
