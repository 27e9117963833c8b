from dev.fakes.messages import MessageLog, SentMessage
from dueleaf.core.i18n import Language
from dueleaf.core.protocols import Email


class FakeEmailSender:
    def __init__(self, messages: MessageLog) -> None:
        self._messages = messages

    async def send_email(self, email: Email) -> None:
        self._messages.record_message(
            SentMessage(
                channel="email",
                recipient=email.recipient,
                text=email.text,
                attachment_names=[attachment.filename for attachment in email.attachments],
            )
        )


class FakeCodeSender:
    def __init__(self, messages: MessageLog) -> None:
        self._messages = messages

    async def send_code(self, phone_e164: str, code: str, language: Language) -> None:
        text = f"{code} is your Dueleaf code (language={language})."
        self._messages.record_message(
            SentMessage(channel="whatsapp", recipient=phone_e164, text=text)
        )
