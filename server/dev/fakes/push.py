from dev.fakes.messages import MessageLog, SentMessage
from dueleaf.core.push import PushMessage


class FakePushSender:
    def __init__(self, messages: MessageLog) -> None:
        self._messages = messages

    async def send_push(self, message: PushMessage) -> None:
        self._messages.record_message(
            SentMessage(
                channel="push",
                recipient=message.device_token,
                text=f"{message.title}\n{message.body}",
                data=dict(message.data),
            )
        )
