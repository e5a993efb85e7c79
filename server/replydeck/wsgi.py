"""The production entry point of gunicorn and of the `flask` command."""

import gc
from logging import captureWarnings
from logging.config import dictConfig

from replydeck.ai.http_provider import create_ai_provider
from replydeck.app import create_app
from replydeck.logs import LOG_CONFIG
from replydeck.mail import SmtpMailer
from replydeck.settings import load_production_settings

dictConfig(LOG_CONFIG)
captureWarnings(True)
settings = load_production_settings()
app = create_app(settings, create_ai_provider(settings.ai), SmtpMailer(settings))

# Everything loaded so far lives until exit, so garbage collections need not traverse it.
gc.freeze()
