"""The `reelcove-openapi` command."""

import json
import secrets
from pathlib import Path

from reelcove.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    # The factory opens no connection, so these values only have to be well-formed.
    app = create_app(
        {
            "DATABASE_URL": "postgresql://unused.invalid/unused",
            "REDIS_URL": "redis://unused.invalid",
            "JWT_SECRET_KEY": secrets.token_hex(),
            "MAIL_SERVER": "unused.invalid",
            "MAIL_DEFAULT_SENDER": "unused@unused.invalid",
        }
    )
    return json.dumps(app.extensions["openapi"].to_dict(), indent=2) + "\n"


def write_openapi_file() -> None:
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
