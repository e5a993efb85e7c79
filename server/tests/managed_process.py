import os
import signal
import subprocess
from contextlib import suppress
from pathlib import Path

from redis import Redis, RedisError

from tests.loopback import HOST, find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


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


class RedisProcess(ManagedProcess):
    """A Redis server on a free port, without persistence."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://{HOST}:{port}"
        command = ["redis-server", "--bind", HOST, "--port", port, "--save", "", "--dir", directory]
        super().__init__(command, directory / "redis.log", self._is_reachable)

    def _is_reachable(self):
        with suppress(RedisError), Redis.from_url(self.url) as redis:
            return redis.ping()
