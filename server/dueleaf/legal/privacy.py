from dueleaf.core.i18n import LocalizedText
from dueleaf.legal.document import Document, Section

PRIVACY_POLICY = Document(
    title=LocalizedText(en="Privacy policy", ar="سياسة الخصوصية", he="מדיניות פרטיות"),
    introduction=LocalizedText(
        en="{operator} runs Dueleaf. We use your data only to provide the ledger. We "
        "do not sell it or use it for advertising.",
        ar="مشغّل Dueleaf هو {operator}. نستخدم بياناتك لتقديم خدمة الدفتر فقط، ولا "
        "نبيعها ولا نستخدمها للإعلانات.",
        he="השירות Dueleaf מופעל על ידי {operator}. המידע שלך משמש רק להפעלת הפנקס. "
        "איננו מוכרים אותו ואיננו משתמשים בו לפרסום.",
    ),
    sections=[
        Section(
            LocalizedText(en="What we store", ar="ما الذي نحفظه", he="מה נשמר"),
            [
                LocalizedText(
                    en="Your account: your name, your email addresses and phone numbers, the "
                    "identifier and token from Apple or Google sign-in, and each phone's "
                    "name and notification token.",
                    ar="حسابك: اسمك، وبريدك الإلكتروني أو رقم هاتفك، والمعرّف والرمز عند الدخول "
                    "عبر Apple أو Google، واسم كل هاتف لك ورمز إشعاراته.",
                    he="החשבון: שם, כתובת אימייל או מספר טלפון, המזהה והאסימון מכניסה עם Apple או "
                    "Google, והשם ואסימון ההתראות של כל טלפון.",
                ),
                LocalizedText(
                    en="Your business: its settings, team and subscription receipt; customers' "
                    "names and phone numbers; entries, notes and cheques, and who recorded "
                    "each. We never see your payment card.",
                    ar="منشأتك: إعداداتها وفريقها وإيصال اشتراكها، وأسماء الزبائن وأرقامهم، "
                    "والقيود والملاحظات والشيكات ومن سجّلها. لا نطّلع على بطاقة الدفع.",
                    he="העסק: ההגדרות, הצוות וקבלת המינוי; שמות הלקוחות ומספרי הטלפון שלהם; "
                    "רישומים, הערות וצ׳קים, ומי רשם אותם. פרטי כרטיס האשראי לא מגיעים אלינו.",
                ),
                LocalizedText(
                    en="The messages, voice notes, photos and spreadsheets that you send. They are"
                    " read on our own server, and location tags are removed from photos.",
                    ar="الرسائل والتسجيلات الصوتية والصور والجداول التي ترسلها. تُقرأ على خادمنا، "
                    "وتُزال بيانات الموقع من الصور.",
                    he="ההודעות, ההקלטות, התמונות והגיליונות ששלחת. הם מפוענחים בשרת שלנו, ונתוני "
                    "המיקום מוסרים מהתמונות.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Who receives it", ar="إلى من تصل البيانات", he="למי המידע מגיע"),
            [
                LocalizedText(
                    en="Your team sees the ledger. Anyone who has a customer's statement link sees"
                    " that customer's balance, entries, notes and open cheques.",
                    ar="يرى فريقك الدفتر. وكل من لديه رابط كشف حساب زبون يرى رصيد ذلك الزبون "
                    "وقيوده وملاحظاتها وشيكاته المعلّقة.",
                    he="הצוות שלך רואה את הפנקס. כל מי שמחזיק בקישור לדף החשבון של לקוח רואה את "
                    "היתרה, הרישומים, ההערות והצ׳קים הממתינים של אותו לקוח.",
                ),
                LocalizedText(
                    en="Our hosting provider holds the data, and our email provider delivers "
                    "sign-in codes and the backups that you schedule.",
                    ar="يحفظ مزوّد الاستضافة البيانات، ويوصل مزوّد البريد رموز الدخول والنسخ "
                    "الاحتياطية التي تطلبها.",
                    he="ספק האחסון שלנו מחזיק את המידע, וספק הדואר מעביר את קודי הכניסה ואת "
                    "הגיבויים שקבעת.",
                ),
                LocalizedText(
                    en="WhatsApp carries the reminders that you send and, if you use them, sign-in"
                    " codes and your chat with the Assistant.",
                    ar="ينقل واتساب التذكيرات التي ترسلها، وكذلك رموز الدخول ومحادثتك مع المساعد "
                    "إن استخدمتها.",
                    he="וואטסאפ מעבירה את התזכורות ששלחת, ואם בחרת בכך, גם קודי כניסה ואת השיחה עם"
                    " העוזר.",
                ),
                LocalizedText(
                    en="Apple and Google handle their sign-in and your subscription, and deliver "
                    "cheque notifications, which name the customer and the amount.",
                    ar="تتولى Apple وGoogle الدخول عبرهما واشتراكك، وتوصلان إشعارات الشيكات، وفيها"
                    " اسم الزبون والمبلغ.",
                    he="החברות Apple ו־Google מטפלות בכניסה דרכן ובמינוי, ומעבירות התראות על "
                    "צ׳קים, ובהן שם הלקוח והסכום.",
                ),
                LocalizedText(
                    en="If the app fails, Sentry may receive the place in the code, the app's "
                    "version, and the phone's model and system. It receives nothing from your "
                    "ledger.",
                    ar="إذا تعطّل التطبيق فقد تتلقى Sentry موضع الخطأ في البرنامج وإصدار التطبيق "
                    "وطراز الهاتف ونظامه. لا يصلها شيء من دفترك.",
                    he="במקרה של תקלה, Sentry עשויה לקבל את המיקום בקוד, את גרסת האפליקציה ואת דגם"
                    " הטלפון ומערכת ההפעלה. שום פרט מהפנקס לא נשלח אליה.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="How long we keep it", ar="مدة الحفظ", he="לכמה זמן"),
            [
                LocalizedText(
                    en="The ledger stays until its owner deletes the account. Everything is then "
                    "erased within 30 days.",
                    ar="يبقى الدفتر إلى أن يحذف مالكه الحساب، ثم يُمحى كل شيء خلال 30 يومًا.",
                    he="הפנקס נשמר עד שהבעלים מוחקים את החשבון. אז הכול נמחק בתוך 30 יום.",
                ),
                LocalizedText(
                    en="What you send to the Assistant or import is erased 30 days after you "
                    "approve or reject it, except a photo that is kept with an entry or a "
                    "cheque.",
                    ar="يُمحى ما ترسله إلى المساعد أو تستورده بعد 30 يومًا من اعتماده أو رفضه، إلا"
                    " الصورة المحفوظة مع قيد أو شيك.",
                    he="מה שנשלח לעוזר או לייבוא נמחק 30 יום אחרי האישור או הדחייה, מלבד תמונה "
                    "שנשמרה עם רישום או צ׳ק.",
                ),
                LocalizedText(
                    en="To prevent abuse, the IP address that asks for a sign-in code is kept for "
                    "about an hour.",
                    ar="لمنع إساءة الاستخدام، يُحفظ عنوان IP الذي طلب رمز الدخول نحو ساعة.",
                    he="כדי למנוע שימוש לרעה, כתובת ה־IP שביקשה קוד כניסה נשמרת כשעה.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Your choices", ar="خياراتك", he="האפשרויות שלך"),
            [
                LocalizedText(
                    en="An owner can export the ledger and delete the account in Settings. If you "
                    "are a customer of a business, ask that business about your records, or "
                    "write to us.",
                    ar="يستطيع المالك تصدير الدفتر وحذف الحساب من الإعدادات. وإن كنت زبونًا لمنشأة"
                    " فاسألها عن سجلاتك، أو راسلنا.",
                    he="הבעלים יכולים לייצא את הפנקס ולמחוק את החשבון בהגדרות. לקוחות של עסק "
                    "יכולים לפנות אליו בעניין הרישומים שלהם, או לכתוב לנו.",
                ),
            ],
        ),
    ],
)
