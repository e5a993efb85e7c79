"""The production entry point of Celery: `celery --app replydeck.worker worker`, or `beat`."""

from celery.signals import setup_logging

from replydeck.wsgi import app as flask_app

app = flask_app.extensions["celery"]


@setup_logging.connect
def keep_log_config(**_: object) -> None:
    """Celery replaces the log configuration of wsgi.py unless this signal has a receiver."""
