import subprocess
from email.message import EmailMessage

import pytest
from pydantic import AnyUrl

from obsteady.notifications.smtp import MailDeliveryError, send_mail
from tests.support.smtp import run_smtp_server


@pytest.fixture
def tls_options(tmp_path):
    """A self-signed certificate for 127.0.0.1."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test"
        " -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    return {name: (tmp_path / f"{name}.pem").read_text() for name in ("key", "cert")}


@pytest.fixture
def trusted_tls_options(tls_options, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "cert.pem"))
    return tls_options


def send_test_mail(smtp_url):
    message = EmailMessage()
    message["From"] = message["To"] = "educator@example.org"
    send_mail(AnyUrl(smtp_url), message)


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_login_is_decoded_and_sent_over_tls(trusted_tls_options, scheme):
    with run_smtp_server(secure=scheme == "smtps", **trusted_tls_options) as smtp_server:
        send_test_mail(f"{scheme}://unit%40example.org:p%2Fw@{smtp_server.address}")

        [delivery] = smtp_server.read_deliveries()
    assert (delivery.login, delivery.is_encrypted) == ("unit@example.org:p/w", True)


def test_starttls_is_used_without_a_login(trusted_tls_options):
    with run_smtp_server(**trusted_tls_options) as smtp_server:
        send_test_mail(f"smtp://{smtp_server.address}")

        assert smtp_server.read_deliveries()[0].is_encrypted


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_untrusted_certificate_is_refused(tls_options, scheme):
    with (
        run_smtp_server(secure=scheme == "smtps", **tls_options) as smtp_server,
        pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_test_mail(f"{scheme}://{smtp_server.address}")


def test_login_is_never_sent_without_tls():
    with (
        run_smtp_server(disabledCommands=["STARTTLS"], allowInsecureAuth=True) as smtp_server,
        pytest.raises(MailDeliveryError, match="STARTTLS"),
    ):
        send_test_mail(f"smtp://unit:password@{smtp_server.address}")
