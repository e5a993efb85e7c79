"""The production processes and the services around them, each on a free loopback port."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import ExitStack, contextmanager, suppress
from email import message_from_bytes, policy
from pathlib import Path

import httpx
import socketio
from aiosmtpd.controller import Controller
from redis import Redis, RedisError

from tests.fakes.mailer import extract_token

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"
SECRET_KEY = "test-secret-key-of-at-least-32-characters"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, timeout_seconds=60):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} was false for {timeout_seconds} s")
        time.sleep(0.05)
    return result


class ManagedProcess:
    """A command in its own process group, which can be killed and started again."""

    def __init__(self, command, log_path, is_ready, environment=None):
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._is_ready = is_ready
        self._environment = environment
        self._process = None

    def start(self):
        """Start the command unless it is running. `wait_until_ready` waits for it."""
        if self._process:
            return
        with self._log_path.open("w") as log:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def wait_until_ready(self):
        wait_until(lambda: self._process.poll() is not None or self._is_ready())
        assert self._process.poll() is None, self.read_log()

    def send_signal(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal_number)

    def kill(self):
        if self._process:
            self.send_signal(signal.SIGKILL)
            self._process.wait()
            self._process = None

    def read_log(self):
        return self._log_path.read_text()


class SmtpServer:
    """Records messages. While `is_hanging` is true, it never acknowledges or keeps one."""

    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.messages = []
        self.is_hanging = False
        self.hung_message_count = 0
        self._controller = Controller(self, hostname=HOST, port=self.port, **controller_options)

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_hanging:
            self.hung_message_count += 1
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_token(self, recipient):
        """Remove the oldest message for `recipient`, and return its sign-in token."""
        message = wait_until(lambda: next((m for m in self.messages if m["To"] == recipient), None))
        self.messages.remove(message)
        return extract_token(message.get_body("plain").get_content())


class ProductionStack:
    """gunicorn with two workers, a Celery worker with beat, Redis and an SMTP server."""

    def __init__(self, database_url, directory, smtp, environment_overrides):
        port, redis_port = find_free_port(), find_free_port()
        self.url = f"http://{HOST}:{port}"
        self.redis_url = f"redis://{HOST}:{redis_port}"
        self.smtp = smtp
        self.http = httpx.Client(base_url=self.url, timeout=30, trust_env=False)
        self.environment = {
            **{name: value for name, value in os.environ.items() if not name.startswith("AI_")},
            # Keeps a developer's server/.env out of the `flask` command.
            "FLASK_SKIP_DOTENV": "1",
            "FLASK_APP": "replydeck.wsgi",
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": SECRET_KEY,
            "PUBLIC_URL": self.url,
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(smtp.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "Replydeck <sign-in@replydeck.example>",
            **environment_overrides,
        }
        self.redis = ManagedProcess(
            [
                "redis-server",
                "--bind",
                HOST,
                "--port",
                redis_port,
                "--save",
                "",
                "--dir",
                directory,
            ],
            directory / "redis.log",
            self._is_redis_ready,
        )
        self.web = ManagedProcess(
            [sys.executable, "-m", "gunicorn", f"--bind={HOST}:{port}", "--workers=2"],
            directory / "web.log",
            self._is_web_ready,
            self.environment,
        )
        worker_options = ["--concurrency=2", "--without-mingle", "--beat"]
        self.worker = ManagedProcess(
            [
                *(sys.executable, "-m", "celery", "--app=replydeck.worker", "worker"),
                *(*worker_options, f"--schedule={directory / 'beat-schedule'}"),
            ],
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

    def _is_redis_ready(self):
        with suppress(RedisError), Redis.from_url(self.redis_url) as redis:
            return redis.ping()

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
