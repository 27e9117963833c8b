from dueleaf.core.i18n import LocalizedText

BACKUP_SUBJECT = LocalizedText(
    en="Your Dueleaf backup for {date}",
    ar="النسخة الاحتياطية من Dueleaf بتاريخ {date}",
    he="הגיבוי שלך מ־Dueleaf ליום {date}",
)
BACKUP_TEXT = LocalizedText(
    en=(
        "The ledger of {business} is attached, as of {date}.\n\n"
        "The Excel file has a summary and all your customers, entries and cheques.\n"
        "To change or stop these emails, open Backup in Dueleaf’s Settings."
    ),
    ar=(
        "مرفق دفتر {business} حتى تاريخ {date}.\n\n"
        "يضم ملف Excel ملخصًا وجميع الزبائن والقيود والشيكات.\n"
        "يمكن تغيير هذه الرسائل أو إيقافها من «النسخة الاحتياطية» في إعدادات التطبيق."
    ),
    he=(
        "מצורף הפנקס של {business}, נכון ל־{date}.\n\n"
        "בקובץ ה־Excel יש סיכום וכל הלקוחות, הרישומים והצ׳קים.\n"
        "אפשר לשנות או להפסיק את ההודעות האלה במסך ״גיבוי״ שבהגדרות האפליקציה."
    ),
)

TOO_LARGE_SUBJECT = LocalizedText(
    en="Your Dueleaf backup for {date} is too large to email",
    ar="النسخة الاحتياطية من Dueleaf بتاريخ {date} أكبر من أن تُرسل بالبريد",
    he="הגיבוי שלך מ־Dueleaf ליום {date} גדול מדי לשליחה באימייל",
)
TOO_LARGE_TEXT = LocalizedText(
    en=(
        "The backup of {business} for {date} is too large to email, so it is not attached.\n\n"
        "Your ledger is safe. To get the file, open Backup in Dueleaf’s Settings "
        "and choose Export now."
    ),
    ar=(
        "النسخة الاحتياطية لدفتر {business} بتاريخ {date} أكبر من أن تُرسل بالبريد، "
        "لذلك لم نرفقها.\n\n"
        "الدفتر محفوظ. للحصول على الملف، يمكن فتح «النسخة الاحتياطية» في إعدادات التطبيق "
        "واختيار «تصدير الآن»."
    ),
    he=(
        "הגיבוי של {business} ליום {date} גדול מדי לשליחה באימייל, ולכן לא צורף.\n\n"
        "הפנקס שמור. לקבלת הקובץ יש לפתוח את מסך ״גיבוי״ שבהגדרות האפליקציה "
        "ולבחור ״ייצוא עכשיו״."
    ),
)
