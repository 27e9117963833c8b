"""Posts a signed WhatsApp webhook to the dev server, which prints the assistant's reply."""

import argparse
import json
import os
import sys
import time
from pathlib import Path
from typing import Any
from uuid import uuid4

import httpx

from dev.fakes.whatsapp import CHAT_SETTINGS, PHONE_NUMBER_ID
from dueleaf.adapters.whatsapp_chat import compute_signature

DEFAULT_SENDER = "+12025550177"
BUTTON_ACTIONS = ("approve", "choose", "reject")


def build_message(sender: str, message_type: str, content: object) -> dict[str, object]:
    return {
        "id": f"wamid.{uuid4().hex}",
        "from": sender.removeprefix("+"),
        "timestamp": str(int(time.time())),
        "type": message_type,
        message_type: content,
    }


def build_button_message(sender: str, button_id: str) -> dict[str, object]:
    content = {"type": "button_reply", "button_reply": {"id": button_id}}
    return build_message(sender, "interactive", content)


def build_webhook_request(**value: object) -> dict[str, Any]:
    """Return the arguments of an httpx `post` for one change with `value`, such as its messages."""
    metadata = {"phone_number_id": PHONE_NUMBER_ID}
    change = {"field": "messages", "value": {"metadata": metadata, **value}}
    webhook = {"object": "whatsapp_business_account", "entry": [{"changes": [change]}]}
    body = json.dumps(webhook).encode()
    headers = {
        "Content-Type": "application/json",
        "X-Hub-Signature-256": compute_signature(body, CHAT_SETTINGS.app_secret),
    }
    return {"url": "/webhooks/whatsapp", "content": body, "headers": headers}


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--api-url", default=f"http://127.0.0.1:{os.environ.get('PORT', '8000')}")
    parser.add_argument("--sender", default=DEFAULT_SENDER, help="an E.164 number")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("text", help="send a text or a link code").add_argument("text")
    for name in ("audio", "image", "document"):
        commands.add_parser(name, help=f"send a file as {name}").add_argument("path", type=Path)
    for name in BUTTON_ACTIONS:
        commands.add_parser(name, help=f"press the first {name} button of the last card")
    return parser.parse_args()


def _build_command_message(
    client: httpx.Client, arguments: argparse.Namespace
) -> dict[str, object]:
    sender, command = arguments.sender, arguments.command
    if command == "text":
        return build_message(sender, "text", {"body": arguments.text})
    if command in BUTTON_ACTIONS:
        for button_id in client.get("/dev/whatsapp/buttons", params={"recipient": sender}).json():
            if button_id.startswith(command):
                return build_button_message(sender, button_id)
        sys.exit(f"The last card of sender={sender} has no {command} button.")
    media_id = client.post("/dev/whatsapp/media", content=arguments.path.read_bytes()).json()
    return build_message(sender, command, {"id": media_id})


def main() -> None:
    arguments = _parse_arguments()
    try:
        with httpx.Client(base_url=arguments.api_url) as client:
            message = _build_command_message(client, arguments)
            client.post(**build_webhook_request(messages=[message])).raise_for_status()
    except (httpx.HTTPError, OSError) as error:
        sys.exit(f"The webhook was not posted to api_url={arguments.api_url}: {error}")
    print(f"Posted {message['id']}")


if __name__ == "__main__":
    main()
