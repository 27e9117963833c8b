from dev.whatsapp import build_button_message, build_message, build_webhook_request
from dueleaf.whatsapp.jobs import process_whatsapp_messages
from tests.support.accounts import create_client
from tests.support.http import read_json


async def create_link_code(owner):
    return read_json(await owner.post("/whatsapp/link-code"))["code"]


class ChatClient:
    """A WhatsApp user. `post_*` only posts a signed webhook; `send_*` also runs the job."""

    def __init__(self, app, sender_fields):
        self._app = app
        self._sender_fields = sender_fields
        phone_digits = sender_fields["from"]
        self.address = f"+{phone_digits}" if phone_digits else sender_fields["from_user_id"]
        self.cloud_api = app.state.container.chat_channel.fake_client

    async def post_messages(self, *messages):
        timestamp = str(int(self._app.state.container.clock.now().timestamp()))
        sent = [message | self._sender_fields | {"timestamp": timestamp} for message in messages]
        response = await create_client(self._app).post(**build_webhook_request(messages=sent))
        assert response.status_code == 200, response.text

    async def send_messages(self, *messages):
        await self.post_messages(*messages)
        await process_whatsapp_messages(self._app.state.container)

    def build_text(self, text):
        return build_message(self.address, "text", {"body": text})

    async def send_text(self, text):
        await self.send_messages(self.build_text(text))

    async def send_file(self, message_type, content, **fields):
        reference = {"id": self.cloud_api.add_media(content), **fields}
        await self.send_messages(build_message(self.address, message_type, reference))

    async def link_to(self, owner):
        await self.send_text(f"Link my ledger: {await create_link_code(owner)}")

    def get_button_ids(self):
        """Return the button ids of the last card, by action."""
        button_ids = self.cloud_api.last_button_ids_by_recipient[self.address]
        return {button_id.partition(":")[0]: button_id for button_id in button_ids}

    async def send_button(self, button_id):
        await self.send_messages(build_button_message(self.address, button_id))

    async def press_button(self, action):
        await self.send_button(self.get_button_ids()[action])

    async def press_choice(self, title):
        await self.send_button(self.cloud_api.button_ids_by_title[title])
