from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import quote
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.i18n import LocalizedText, format_date, format_money, isolate_text
from dueleaf.ledger.models import Cheque, Customer
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.ledger.terms import get_amount_due
from dueleaf.reminders.schemas import CustomerMessage, UnpaidCheque
from dueleaf.statements.links import issue_statement_url
from dueleaf.tenancy.models import Business, Member


@dataclass(frozen=True)
class Recipient:
    """A customer, with the current values that any message to them can quote."""

    business: Business
    customer: Customer
    amount_due: Decimal
    statement_url: str

    def render_text(self, template: LocalizedText, **parameters: str) -> str:
        language = self.customer.language
        return template.render(
            language,
            customer=isolate_text(self.customer.name, language),
            business=isolate_text(self.business.name, language),
            balance=self.format_amount(abs(self.customer.balance)),
            amount_due=self.format_amount(self.amount_due),
            url=self.statement_url,
            **parameters,
        )

    def render_cheque_text(self, template: LocalizedText, cheque: Cheque | UnpaidCheque) -> str:
        return self.render_text(
            template,
            number=isolate_text(cheque.number, self.customer.language),
            amount=self.format_amount(cheque.amount),
            date=format_date(cheque.due_date, self.customer.language),
        )

    def format_amount(self, amount: Decimal) -> str:
        return format_money(amount, self.business.currency, self.customer.language)

    def build_message(self, lines: list[str]) -> CustomerMessage:
        text = "\n".join(lines)
        phone = self.customer.phone_e164
        url = phone and f"https://wa.me/{phone.removeprefix('+')}?text={quote(text, safe='')}"
        return CustomerMessage(text=text, phone_e164=phone, whatsapp_url=url)


async def load_recipient(
    container: Container, session: AsyncSession, sender: Member, customer_id: UUID
) -> Recipient:
    customer = await resolve_customer(session, sender.business_id, customer_id)
    business = await session.get_one(Business, sender.business_id)
    today = business.to_local_date(container.clock.now())
    return Recipient(
        business=business,
        customer=customer,
        amount_due=await get_amount_due(session, customer, today),
        statement_url=await issue_statement_url(session, container.settings, sender, customer),
    )
