from dueleaf.core.i18n import LocalizedText

CODE_EMAIL_SUBJECT = LocalizedText(
    en="Your Dueleaf sign-in code",
    ar="رمز الدخول إلى Dueleaf",
    he="קוד הכניסה שלך ל־Dueleaf",
)

CODE_EMAIL_TEXT = LocalizedText(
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
