"""A real local SMTP server: the npm package smtp-server, from the app's node_modules."""

import json
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_string, policy
from email.message import EmailMessage
from pathlib import Path
from tempfile import NamedTemporaryFile

from tests.support.polling import wait_until

SCRIPT_PATH = Path(__file__).with_name("smtpServer.mjs")


@dataclass(frozen=True)
class Delivery:
    recipients: list[str]
    login: str | None
    is_encrypted: bool
    source: str

    @property
    def message(self) -> EmailMessage:
        return message_from_string(self.source, EmailMessage, policy=policy.default)


@dataclass(frozen=True)
class SmtpServer:
    output_path: Path

    @property
    def address(self) -> str:
        return f"127.0.0.1:{wait_until(self._read_lines)[0]}"

    def read_deliveries(self) -> list[Delivery]:
        return [Delivery(**json.loads(line)) for line in self._read_lines()[1:]]

    def _read_lines(self) -> list[str]:
        """Return the complete lines."""
        return self.output_path.read_text().split("\n")[:-1]


@contextmanager
def run_smtp_server(**options: object) -> Iterator[SmtpServer]:
    command = ["node", str(SCRIPT_PATH), json.dumps(options)]
    with NamedTemporaryFile() as output, subprocess.Popen(command, stdout=output) as process:
        try:
            yield SmtpServer(Path(output.name))
        finally:
            process.kill()
