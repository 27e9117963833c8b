from dueleaf.core.i18n import LocalizedText
from dueleaf.legal.document import Document, Section

DELETION_INSTRUCTIONS = Document(
    title=LocalizedText(en="Delete your account", ar="حذف حسابك", he="מחיקת החשבון"),
    introduction=LocalizedText(
        en="You can have {operator} delete your Dueleaf account and its data at any time.",
        ar="يمكنك في أي وقت أن تطلب من {operator} حذف حسابك في Dueleaf وبياناته.",
        he="אפשר בכל עת לבקש מ־{operator} למחוק את החשבון שלך ב־Dueleaf ואת המידע שבו.",
    ),
    sections=[
        Section(
            LocalizedText(en="In the app", ar="من التطبيق", he="באפליקציה"),
            [
                LocalizedText(
                    en="If you own a business, open Settings, choose Delete account and type "
                    "DELETE. If you have no business, choose Delete account on the screen that "
                    "follows sign-in.",
                    ar="إن كنت مالك منشأة فافتح الإعدادات واختر «حذف الحساب» واكتب DELETE. وإن لم "
                    "تكن لديك منشأة فاختر «حذف الحساب» في الشاشة التي تلي تسجيل الدخول.",
                    he="בעלי עסק: בהגדרות יש לבחור ״מחיקת החשבון״ ולהקליד DELETE. מי שאין להם עסק "
                    "ימצאו את ״מחיקת החשבון״ במסך שאחרי הכניסה.",
                ),
                LocalizedText(
                    en="If you are a recorder, ask the owner to remove you from the team first, or"
                    " write to us. Your name stays on the entries that you recorded.",
                    ar="إن كنت مسجِّلًا فاطلب من المالك إزالتك من الفريق أولًا، أو راسلنا. يبقى "
                    "اسمك على القيود التي سجّلتها.",
                    he="רושמים: יש לבקש קודם מהבעלים הסרה מהצוות, או לכתוב לנו. השם שלך נשאר ליד "
                    "הרישומים שלך.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Without the app", ar="من دون التطبيق", he="בלי האפליקציה"),
            [
                LocalizedText(
                    en="Write to the address below with the email address or phone number that you"
                    " sign in with. We confirm that it is yours, and then delete the account.",
                    ar="راسلنا على العنوان أدناه واذكر البريد الإلكتروني أو رقم الهاتف الذي تدخل "
                    "به. نتحقق من أنه لك ثم نحذف الحساب.",
                    he="יש לכתוב לכתובת שלמטה ולציין את האימייל או מספר הטלפון המשמשים לכניסה. "
                    "נוודא שהם שלך, ואז נמחק את החשבון.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="What is deleted", ar="ما الذي يُحذف", he="מה נמחק"),
            [
                LocalizedText(
                    en="Sign-in, the team's access, statement links and backups stop at once. The "
                    "business, its members, customers, entries, cheques, photos and voice notes"
                    " are erased within 30 days, and cannot be brought back.",
                    ar="يتوقف فورًا الدخول ووصول الفريق وروابط كشوف الحساب والنسخ الاحتياطية. "
                    "وتُمحى المنشأة وأعضاؤها وزبائنها وقيودها وشيكاتها وصورها وتسجيلاتها خلال "
                    "30 يومًا، ولا يمكن استعادتها.",
                    he="הכניסה, גישת הצוות, הקישורים לדפי החשבון והגיבויים נפסקים מיד. העסק, חברי "
                    "הצוות, הלקוחות, הרישומים, הצ׳קים, התמונות וההקלטות נמחקים בתוך 30 יום, ללא"
                    " אפשרות שחזור.",
                ),
                LocalizedText(
                    en="Files that you exported and messages that were sent stay with whoever has "
                    "them. Deleting the account does not cancel a subscription: cancel it in "
                    "your app store.",
                    ar="تبقى الملفات التي صدّرتها والرسائل المرسلة لدى من وصلته. حذف الحساب لا "
                    "يلغي الاشتراك: ألغِه من متجر التطبيقات.",
                    he="קבצים שיוצאו והודעות שנשלחו נשארים אצל מי שקיבל אותם. מחיקת החשבון לא "
                    "מבטלת מינוי: יש לבטל אותו בחנות האפליקציות.",
                ),
            ],
        ),
    ],
)
