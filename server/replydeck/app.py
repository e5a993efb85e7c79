from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask_mail import Mail
from flask_migrate import Migrate
from sqlalchemy import make_url

from replydeck.accounts.commands import account_commands
from replydeck.accounts.routes import blueprint as accounts_blueprint
from replydeck.ai.provider import AiProvider
from replydeck.ai.routes import blueprint as ai_blueprint
from replydeck.auth.landing import blueprint as landing_blueprint
from replydeck.auth.routes import blueprint as auth_blueprint
from replydeck.errors import ERROR_SCHEMA, register_error_handlers
from replydeck.extensions import REDIS_TIMEOUT_OPTIONS, db, limiter
from replydeck.health import blueprint as health_blueprint
from replydeck.json_parsing import init_json_parsing
from replydeck.mail import Mailer
from replydeck.middleware import init_middleware
from replydeck.settings import Settings
from replydeck.sync.commands import sync_commands
from replydeck.sync.routes import blueprint as sync_blueprint
from replydeck.sync.sockets import init_sockets
from replydeck.task_queue import init_task_queue
from replydeck.templates.commands import template_commands

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

# Routes that take larger bodies raise `request.max_content_length` themselves.
MAX_BODY_BYTES = 128 * 1024


def _build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "hide_parameters": True,
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "connect_args": {
                "connect_timeout": 5,
                "tcp_user_timeout": 30_000,
                # A stalled writer must neither keep its company's lock nor make others wait for it.
                "options": "-c lock_timeout=10s -c idle_in_transaction_session_timeout=60s",
            },
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUT_OPTIONS,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_HEADERS_ENABLED": True,
        # Flask-Mail's debug mode prints the message, which contains the sign-in link.
        "MAIL_DEBUG": False,
        "MAIL_SUPPRESS_SEND": False,
        "VALIDATION_ERROR_STATUS_CODE": 400,
        "VALIDATION_ERROR_SCHEMA": ERROR_SCHEMA,
        "HTTP_ERROR_SCHEMA": ERROR_SCHEMA,
    }


def create_app(settings: Settings, ai_provider: AiProvider | None, mailer: Mailer) -> APIFlask:
    app = APIFlask(
        "replydeck",
        title="Replydeck API",
        version="1",
        enable_openapi=False,
        template_folder="jinja",
    )
    app.config.update(_build_flask_config(settings))
    app.extensions.update(settings=settings, ai_provider=ai_provider, mailer=mailer)

    init_middleware(app, settings.trusted_proxy_count)
    init_json_parsing(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    limiter.init_app(app)
    init_task_queue(app, settings)
    init_sockets(app, settings.redis_url)
    register_error_handlers(app)

    for blueprint in (
        accounts_blueprint,
        ai_blueprint,
        auth_blueprint,
        health_blueprint,
        landing_blueprint,
        sync_blueprint,
    ):
        app.register_blueprint(blueprint)
    for commands in (account_commands, sync_commands, template_commands):
        app.cli.add_command(commands)
    return app
