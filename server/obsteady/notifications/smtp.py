"""Delivery to the SMTP server at SMTP_URL."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from urllib.parse import unquote

from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 30


class MailDeliveryError(Exception):
    """The SMTP server is unreachable or did not accept the message."""


def send_mail(smtp_url: AnyUrl, message: EmailMessage) -> None:
    """Block until the server accepts `message`, or raise MailDeliveryError."""
    try:
        _transmit_message(smtp_url, message)
    except OSError as error:
        raise MailDeliveryError(f"SMTP delivery to {smtp_url.host} failed: {error!r}") from error


def _transmit_message(smtp_url: AnyUrl, message: EmailMessage) -> None:
    with closing(_connect(smtp_url)) as client:
        client.ehlo_or_helo_if_needed()
        # With a login, starttls raises if the server lacks it, so no password is sent in clear.
        if smtp_url.scheme == "smtp" and (smtp_url.username or client.has_extn("starttls")):
            client.starttls(context=ssl.create_default_context())
        if smtp_url.username:
            client.login(unquote(smtp_url.username), unquote(smtp_url.password or ""))
        client.send_message(message)
        # The message is accepted. Reporting a failed QUIT would cause a duplicate.
        with suppress(OSError):
            client.quit()


def _connect(smtp_url: AnyUrl) -> smtplib.SMTP:
    host = (smtp_url.host or "").strip("[]")
    port = smtp_url.port or 0  # 0 selects the protocol's default port.
    if smtp_url.scheme == "smtps":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
