"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.container import create_dev_container
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dev.settings import DevSettings
from dueleaf.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    app = create_app(create_dev_container(DevSettings(), FakeClock(), MessageLog()))
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
