from dueleaf.core.i18n import LocalizedText
from dueleaf.legal.document import Document, Section

TERMS = Document(
    title=LocalizedText(en="Terms of use", ar="شروط الاستخدام", he="תנאי שימוש"),
    introduction=LocalizedText(
        en="By using Dueleaf, you agree to these terms with {operator}.",
        ar="باستخدامك Dueleaf فإنك توافق على هذه الشروط مع {operator}.",
        he="השימוש ב־Dueleaf מהווה הסכמה לתנאים האלה מול {operator}.",
    ),
    sections=[
        Section(
            LocalizedText(en="The service", ar="الخدمة", he="השירות"),
            [
                LocalizedText(
                    en="Dueleaf records what customers owe a business. It moves no money, collects"
                    " no debts and issues no tax invoices.",
                    ar="يسجّل Dueleaf ما على الزبائن للمنشأة. وهو لا يحوّل أموالًا ولا يحصّل "
                    "ديونًا ولا يصدر فواتير ضريبية.",
                    he="השירות מתעד כמה לקוחות חייבים לעסק. הוא לא מעביר כסף, לא גובה חובות ולא "
                    "מפיק חשבוניות מס.",
                ),
                LocalizedText(
                    en="Messages, voice notes and photos can be misread. Check each card before "
                    "you approve it.",
                    ar="قد تُقرأ الرسائل والتسجيلات الصوتية والصور خطأً. راجع كل بطاقة قبل اعتمادها.",
                    he="ייתכנו טעויות בפענוח הודעות, הקלטות ותמונות. יש לבדוק כל כרטיס לפני "
                    "האישור.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Your ledger", ar="دفترك", he="הפנקס שלך"),
            [
                LocalizedText(
                    en="The ledger belongs to your business. You are responsible for what you and "
                    "your team record, and for having the right to keep your customers' details"
                    " and to message them.",
                    ar="الدفتر ملك لمنشأتك. وأنت مسؤول عمّا تسجّله أنت وفريقك، وعن حقك في حفظ "
                    "بيانات زبائنك ومراسلتهم.",
                    he="הפנקס שייך לעסק שלך. האחריות לרישומים שלך ושל הצוות, ולזכות לשמור את פרטי "
                    "הלקוחות ולשלוח להם הודעות, היא שלך.",
                ),
                LocalizedText(
                    en="Do not use Dueleaf to harass anyone or to break the law. We may close an "
                    "account that does.",
                    ar="لا تستخدم Dueleaf لمضايقة أحد أو لمخالفة القانون، وإلا جاز لنا إغلاق "
                    "الحساب.",
                    he="אין להשתמש בשירות להטרדה או לעבירה על החוק. אנחנו רשאים לסגור חשבון שעושה "
                    "זאת.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Subscription", ar="الاشتراك", he="מינוי"),
            [
                LocalizedText(
                    en="Setting up is free. Where the app offers a subscription, recording after "
                    "the first 14 days needs one. Its price is shown before you buy.",
                    ar="الإعداد مجاني. وحيث يعرض التطبيق اشتراكًا، يلزم الاشتراك للتسجيل بعد أول "
                    "14 يومًا. يظهر السعر قبل الشراء.",
                    he="ההקמה בחינם. כשהאפליקציה מציעה מינוי, הוא נדרש לרישום אחרי 14 הימים "
                    "הראשונים. המחיר מוצג לפני הרכישה.",
                ),
                LocalizedText(
                    en="Your app store charges it and renews it every month until you cancel it "
                    "there. The store also handles refunds. Without a subscription you can "
                    "still read, export and delete your ledger.",
                    ar="يخصم متجر التطبيقات قيمة الاشتراك ويجدّده كل شهر إلى أن تلغيه هناك، وهو "
                    "يتولى استرداد المبالغ. ومن دون اشتراك يبقى بإمكانك قراءة دفترك وتصديره "
                    "وحذفه.",
                    he="חנות האפליקציות גובה את התשלום ומחדשת את המינוי בכל חודש עד לביטולו בחנות,"
                    " והיא מטפלת בהחזרים. גם בלי מינוי אפשר לקרוא, לייצא ולמחוק את הפנקס.",
                ),
            ],
        ),
        Section(
            LocalizedText(en="Liability", ar="المسؤولية", he="אחריות"),
            [
                LocalizedText(
                    en="The service is provided as it is, and can be interrupted, so keep your own"
                    " backups. As far as the law allows, we are not liable for unpaid debts, "
                    "missed cheques or other indirect losses.",
                    ar="تُقدَّم الخدمة كما هي وقد تنقطع، فاحتفظ بنسخك الاحتياطية. وفي حدود ما يسمح"
                    " به القانون، لا نتحمل مسؤولية الديون غير المسدّدة أو الشيكات الفائتة أو "
                    "غيرها من الخسائر غير المباشرة.",
                    he="השירות ניתן כמות שהוא וייתכנו בו הפסקות, ולכן כדאי לשמור גיבויים. ככל "
                    "שהחוק מתיר, איננו אחראים לחובות שלא שולמו, לצ׳קים שהוחמצו או לנזקים עקיפים"
                    " אחרים.",
                ),
            ],
        ),
    ],
)
