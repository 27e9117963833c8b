"""The demo shop's customers, their cheques, and what they buy. All of them are invented."""

from dataclasses import dataclass

from dueleaf.core.i18n import Language
from dueleaf.ledger.models import LimitMode

EN, AR, HE = Language.EN, Language.AR, Language.HE


@dataclass(frozen=True)
class DemoCustomer:
    name: str
    language: Language
    typical_debt: int
    # The number of days since the last debt or cash payment.
    idle_days: int
    # The balance that a last payment leaves: 0 settles the account, and less leaves credit.
    final_balance: int | None = None
    # The debt limit as a percentage of the final balance, or 0 for no limit.
    limit_percent: int = 0
    limit_mode: LimitMode = LimitMode.WARN


CUSTOMERS = [
    DemoCustomer("Mansour Contracting", EN, 7800, 2, limit_percent=130),
    DemoCustomer("Galilee Builders", EN, 6200, 5, limit_percent=85),
    DemoCustomer("Sam Carter", EN, 900, 0),
    DemoCustomer("Daniel Levy", EN, 1500, 74),
    DemoCustomer("Northside Roofing", EN, 3400, 11, limit_percent=106, limit_mode=LimitMode.BLOCK),
    DemoCustomer("José Álvarez", EN, 650, 19),
    DemoCustomer("Maya Interiors", EN, 2100, 1),
    DemoCustomer("Nur & Sons", EN, 2800, 8),
    DemoCustomer("St. Joseph School", EN, 1200, 33, final_balance=0),
    DemoCustomer("Alex Petrov", EN, 480, 96),
    DemoCustomer("Carmel Pools", EN, 1900, 14, limit_percent=200),
    DemoCustomer("Tony the Tiler", EN, 720, 3, final_balance=-150),
    DemoCustomer("Olive Grove Guesthouse", EN, 860, 41),
    DemoCustomer("Elias Sabbagh", EN, 540, 26),
    DemoCustomer("أبو خالد للمقاولات", AR, 7000, 0, limit_percent=150, limit_mode=LimitMode.BLOCK),
    DemoCustomer("أُسامة زعبي", AR, 1300, 6),
    DemoCustomer("مصطفى عودة", AR, 2600, 67),
    DemoCustomer("عبد الله ناصر", AR, 980, 4),
    DemoCustomer("حسين دراوشة", AR, 1700, 22, limit_percent=90),
    DemoCustomer("منجرة الأمل", AR, 2200, 9),
    DemoCustomer("ورشة السلام للألمنيوم", AR, 3100, 16),
    DemoCustomer("ليلى خوري", AR, 420, 12, final_balance=0),
    DemoCustomer("يوسف حمدان", AR, 760, 118),
    DemoCustomer("سامر أبو أحمد", AR, 1100, 1),
    DemoCustomer("شركة البناء الحديث", AR, 5200, 7),
    DemoCustomer("رنا سليمان", AR, 350, 37),
    DemoCustomer("محمود الدهّان", AR, 640, 28),
    DemoCustomer("כהן שיפוצים", HE, 4600, 3, limit_percent=115),
    DemoCustomer("יוסי מזרחי", HE, 1250, 0),
    DemoCustomer("ג׳ורג׳ חנא", HE, 880, 13),
    DemoCustomer("א.ב. אינסטלציה", HE, 2400, 82, limit_percent=110, limit_mode=LimitMode.BLOCK),
    DemoCustomer("נועה פרידמן", HE, 390, 21, final_balance=0),
    DemoCustomer("גינות העמק", HE, 1600, 10),
    DemoCustomer("משה ביטון", HE, 1050, 48),
    DemoCustomer("אבני הגליל בע״מ", HE, 5600, 18),
    DemoCustomer("דוד אזולאי", HE, 700, 2),
    DemoCustomer("רונית שפירא", HE, 460, 30),
    DemoCustomer("חשמל פרץ", HE, 1400, 24),
    DemoCustomer("ועד הבית הרצל 12", HE, 580, 55),
    DemoCustomer("אבי גבס וצבע", HE, 1850, 15),
]

DEBT_NOTES = {
    EN: ["Cement", "Rebar, 12 mm", "Plasterboard and studs", "Tile adhesive", "Sand, delivered"],
    AR: ["إسمنت", "حديد بناء 12 ملم", "طوب", "دهان أبيض", "رمل وحصمة مع التوصيل"],
    HE: ["מלט", "בלוקים", "לוחות גבס וניצבים", "צבע לבן", "חול וחצץ כולל הובלה"],
}
