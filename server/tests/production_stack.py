"""The production processes and the services around them, each on a free loopback port."""

import os
import subprocess
import sys
import tempfile
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path

import httpx
import socketio

from tests.app_settings import SECRET_KEY
from tests.loopback import HOST, find_free_port
from tests.managed_process import SERVER_DIRECTORY, ManagedProcess, RedisProcess
from tests.smtp_server import SmtpServer


class ProductionStack:
    """gunicorn with two workers, a Celery worker with beat, Redis and an SMTP server."""

    def __init__(self, database_url, directory, smtp, environment_overrides):
        port = find_free_port()
        self.url = f"http://{HOST}:{port}"
        self.redis = RedisProcess(directory)
        self.smtp = smtp
        self.http = httpx.Client(base_url=self.url, timeout=30, trust_env=False)
        self.environment = {
            **{name: value for name, value in os.environ.items() if not name.startswith("AI_")},
            # Keeps a developer's server/.env out of the `flask` command.
            "FLASK_SKIP_DOTENV": "1",
            "FLASK_APP": "replydeck.wsgi",
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis.url,
            "SECRET_KEY": SECRET_KEY,
            "PUBLIC_URL": self.url,
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(smtp.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "Replydeck <sign-in@replydeck.example>",
            **environment_overrides,
        }
        self.web = ManagedProcess(
            [sys.executable, "-m", "gunicorn", f"--bind={HOST}:{port}", "--workers=2"],
            directory / "web.log",
            self._is_web_ready,
            self.environment,
        )
        celery_command = [sys.executable, "-m", "celery", "--app=replydeck.worker"]
        beat_options = ["--beat", f"--schedule={directory / 'beat-schedule'}"]
        self.worker = ManagedProcess(
            [*celery_command, "worker", "--concurrency=2", "--without-mingle", *beat_options],
            directory / "worker.log",
            lambda: " ready." in self.worker.read_log(),
            self.environment,
        )

    def start(self):
        """Start each process that is not running, and wait until all are ready."""
        self.redis.start()
        self.redis.wait_until_ready()
        self.web.start()
        self.worker.start()
        self.web.wait_until_ready()
        self.worker.wait_until_ready()

    def run_flask(self, *arguments):
        """Run a `flask` command, require exit status 0, and return its stdout."""
        result = subprocess.run(
            [sys.executable, "-m", "flask", *map(str, arguments)],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
        )
        assert result.returncode == 0, result.stderr
        return result.stdout

    def sign_in(self, email):
        """Sign in through the received mail, and return the session token."""
        self.http.post("/auth/link", json={"email": email}).raise_for_status()
        response = self.http.post("/auth/verify", json={"token": self.smtp.wait_for_token(email)})
        return response.raise_for_status().json()["sessionToken"]

    @contextmanager
    def connect_socket(self, session_token):
        """Yield a client whose `receive(timeout=...)` returns `[event_name]`."""
        with socketio.SimpleClient() as client:
            client.connect(
                self.url, auth={"token": session_token}, transports=["websocket"], wait_timeout=30
            )
            yield client

    def _is_web_ready(self):
        with suppress(httpx.TransportError):
            return self.http.get("/health/live").is_success


@contextmanager
def run_production_stack(database_url, **environment_overrides):
    """Yield a started stack. The database is not migrated: `run_flask("db", "upgrade")` does it."""
    with ExitStack() as resources:
        directory = Path(resources.enter_context(tempfile.TemporaryDirectory()))
        smtp = resources.enter_context(SmtpServer())
        stack = ProductionStack(database_url, directory, smtp, environment_overrides)
        for process in (stack.redis, stack.web, stack.worker):
            resources.callback(process.kill)
        resources.callback(stack.http.close)
        stack.start()
        yield stack
