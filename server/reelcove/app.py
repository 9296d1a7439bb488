"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from reelcove import account, health
from reelcove.api import ReelcoveApi
from reelcove.auth import routes as auth_routes
from reelcove.auth.tokens import jwt
from reelcove.config import load_config
from reelcove.errors import register_error_handlers
from reelcove.extensions import db, limiter, mail, migrate
from reelcove.json_provider import OrjsonProvider
from reelcove.live_updates import init_live_updates
from reelcove.sync import routes as sync_routes
from reelcove.sync.record_schemas import register_record_components
from reelcove.task_queue import init_task_queue

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the application from environment variables. Opens no connection."""
    app = Flask("reelcove", static_folder=None)
    app.config.from_mapping(load_config(environment))
    app.json = OrjsonProvider(app)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_task_queue(app)
    init_live_updates(app)

    api = ReelcoveApi(app)
    register_record_components(api.spec)
    for module in (auth_routes, sync_routes, account, health):
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(forbid_caching)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    return app


def forbid_caching(response: Response) -> Response:
    response.cache_control.no_store = True
    return response
