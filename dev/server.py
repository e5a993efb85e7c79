"""The development entry point: the real Flask app with the fakes handed in.

Run it as `python -m dev.server`. It prints `Listening on <URL>` when it accepts requests.
"""

import argparse
import logging
import os
import signal
import sys
from contextlib import ExitStack

import psycopg
from celery.contrib.testing.worker import start_worker
from flask import Flask
from flask_migrate import upgrade
from psycopg import sql
from pydantic import SecretStr
from sqlalchemy import make_url
from werkzeug.serving import make_server

from dev.routes import create_dev_blueprint
from dev.seed import seed_database
from replydeck.ai.http_provider import create_ai_provider
from replydeck.ai.settings import AiSettings
from replydeck.app import create_app
from replydeck.mail import SmtpMailer
from replydeck.settings import MailSettings, Settings
from tests.database import create_temporary_database
from tests.fakes.ai_provider import FakeAiProvider
from tests.fakes.mailer import RecordingMailer

HOST = "127.0.0.1"
DEFAULT_DATABASE_URL = "postgresql:///replydeck_dev"
SECRET_KEY = SecretStr("development-only-key-that-protects-nothing")
SERVICE_VARIABLE_PREFIXES = ("AI_", "MAIL_", "REDIS_")
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql")
    admin_url = url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(admin_url, autocommit=True, connect_timeout=5) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(str(url.database))))


def create_dev_app(database_url: str, public_url: str) -> Flask:
    """Use the real provider and SMTP server where their settings are present, else the fakes."""
    ai_settings = AiSettings()
    settings = Settings(
        database_url=database_url, public_url=public_url, secret_key=SECRET_KEY, ai=ai_settings
    )
    real_provider = create_ai_provider(ai_settings)
    fake_provider = None if real_provider else FakeAiProvider()
    recording_mailer = RecordingMailer()
    app = create_app(
        settings,
        real_provider or fake_provider,
        SmtpMailer(MailSettings()) if os.environ.get("MAIL_SERVER") else recording_mailer,
    )
    app.register_blueprint(create_dev_blueprint(recording_mailer, fake_provider))
    with app.app_context():
        upgrade()
        seed_database()
    return app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument(
        "--isolated",
        action="store_true",
        help="use a temporary database, and ignore the AI, mail and Redis settings",
    )
    return parser.parse_args()


def run_server(port: int, *, is_isolated: bool) -> None:
    with ExitStack() as resources:
        if is_isolated:
            for name in [name for name in os.environ if name.startswith(SERVICE_VARIABLE_PREFIXES)]:
                del os.environ[name]
            database_url = resources.enter_context(create_temporary_database())
        else:
            database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
            create_database_if_missing(database_url)

        app = create_dev_app(database_url, f"http://localhost:{port}")
        if os.environ.get("REDIS_URL"):
            # The worker is a thread, so that it shares the recorded mails with the API.
            resources.enter_context(
                start_worker(app.extensions["celery"], perform_ping_check=False)
            )

        # Werkzeug logs query strings, and a sign-in link's has the token.
        logging.getLogger("werkzeug").setLevel(logging.WARNING)
        server = make_server(HOST, port, app, threaded=True)
        print(f"Listening on http://{HOST}:{port}", flush=True)
        server.serve_forever()


def handle_stop_signal(*_: object) -> None:
    """Exit through the context managers, so that a temporary database is dropped.

    Ctrl-C arrives from both the terminal and the launcher, so later signals are ignored.
    """
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def main() -> None:
    arguments = parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    try:
        run_server(arguments.port, is_isolated=arguments.isolated)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL. ({cause})")


if __name__ == "__main__":
    main()
