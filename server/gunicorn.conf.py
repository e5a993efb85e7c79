"""gunicorn reads this file when it starts in this directory."""

import os

from replydeck.logs import LOG_CONFIG

wsgi_app = "replydeck.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Sockets and AI calls mostly wait, so each is a greenlet. `preload_app` has to stay off: psycopg
# cooperates with gevent only if it is imported after the worker has patched the standard library.
worker_class = "gevent"
worker_connections = 2000

# Longer than the deadline of an AI call.
graceful_timeout = 25
# Longer than the 60 s for which common proxies reuse an idle connection.
keepalive = 75

# The control socket has one path per user, which two instances on a host would share.
control_socket_disable = True

logconfig_dict = LOG_CONFIG
