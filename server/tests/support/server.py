"""Real server processes on loopback ports."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from obsteady.settings import Settings
from tests.support.database import SERVER_DIRECTORY, TemporaryDatabase
from tests.support.polling import TIMEOUT_SECONDS, wait_until

TOKEN_SECRET = "token-secret-of-temporary-test-servers"


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen[bytes]
    port: int
    database: TemporaryDatabase
    directory: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def events_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/phone-entries/events"

    @property
    def upload_directory(self) -> Path:
        return self.directory / "uploads"

    def read_log(self) -> str:
        return (self.directory / "server.log").read_text()

    def is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"server exited:\n{self.read_log()}")
        return "Uvicorn running on" in self.read_log()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(database: TemporaryDatabase, directory: Path) -> dict[str, str]:
    # Without this filter, the developer's own SMTP_URL would reach the test server.
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return environment | {
        "DATABASE_URL": database.url,
        "TOKEN_SECRET": TOKEN_SECRET,
        "UPLOAD_DIRECTORY": str(directory / "uploads"),
    }


@contextmanager
def run_server(
    database: TemporaryDatabase,
    *uvicorn_options: str,
    factory: str = "obsteady.main:create_app",
    **settings: str,
) -> Iterator[Server]:
    """Yield a running uvicorn process. `settings` are additional environment variables."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)]
    with TemporaryDirectory() as directory, open(f"{directory}/server.log", "wb") as log_file:
        process = subprocess.Popen(
            [*command, *uvicorn_options],
            cwd=SERVER_DIRECTORY,
            env=build_environment(database, Path(directory)) | settings,
            stdout=log_file,
            stderr=log_file,
        )
        server = Server(process, port, database, Path(directory))
        try:
            wait_until(server.is_listening)
            yield server
        finally:
            process.terminate()
            try:
                process.wait(TIMEOUT_SECONDS)
            finally:
                process.kill()
