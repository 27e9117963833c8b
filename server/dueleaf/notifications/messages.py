from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dueleaf.core.i18n import format_date, format_money, isolate_text
from dueleaf.core.push import PushMessage
from dueleaf.ledger.models import Cheque
from dueleaf.notifications.models import Device
from dueleaf.notifications.texts import CHEQUE_BODY, DUE_TODAY_TITLE, DUE_TOMORROW_TITLE
from dueleaf.tenancy.models import Business

NOTIFICATION_TIME = time(9)
ONE_DAY = timedelta(days=1)


def is_notification_due(due_date: date, timezone: str, now: datetime) -> bool:
    """True from 09:00 on the day before `due_date` until `due_date` ends, both in `timezone`."""
    starts_at = datetime.combine(due_date - ONE_DAY, NOTIFICATION_TIME, ZoneInfo(timezone))
    return starts_at <= now < _get_expiry(due_date, timezone)


def build_push_message(
    business: Business, cheque: Cheque, customer_name: str, device: Device, now: datetime
) -> PushMessage:
    language = device.language
    is_due_today = business.to_local_date(now) == cheque.due_date
    return PushMessage(
        device_token=device.token,
        platform=device.platform,
        title=(DUE_TODAY_TITLE if is_due_today else DUE_TOMORROW_TITLE).render(language),
        body=CHEQUE_BODY.render(
            language,
            amount=format_money(cheque.amount, business.currency, language),
            name=isolate_text(customer_name, language),
            date=format_date(cheque.due_date, language),
            bank=isolate_text(cheque.bank, language),
            number=isolate_text(cheque.number, language),
        ),
        data={"chequeId": str(cheque.id)},
        collapse_id=str(cheque.id),
        expires_at=_get_expiry(cheque.due_date, business.timezone),
    )


def _get_expiry(due_date: date, timezone: str) -> datetime:
    return datetime.combine(due_date + ONE_DAY, time.min, ZoneInfo(timezone))
