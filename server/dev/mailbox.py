"""A Maildir that receives development email over SMTP, and SMS directly."""

import mailbox
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import getaddresses
from pathlib import Path
from typing import Any

from django.conf import settings


def open_mailbox() -> mailbox.Maildir:
    directory = get_mailbox_directory()
    for subdirectory in ("tmp", "new", "cur"):
        (directory / subdirectory).mkdir(parents=True, exist_ok=True)
    return mailbox.Maildir(directory)


def get_mailbox_directory() -> Path:
    return Path(settings.FILE_STORAGE_DIRECTORY) / "mailbox"


def list_messages(recipient: str = "", *, limit: int = 100) -> list[dict[str, Any]]:
    """Return the newest messages first, only those to `recipient` unless it is empty."""
    open_mailbox()
    paths = sorted(
        (get_mailbox_directory() / "new").iterdir(),
        key=lambda path: path.stat().st_mtime_ns,
        reverse=True,
    )
    messages = []
    for path in paths:
        message = describe_message(message_from_bytes(path.read_bytes(), policy=policy.default))
        if not recipient or message["to"].lower() == recipient.lower():
            messages.append(message)
        if len(messages) == limit:
            break
    return messages


def describe_message(message: Any) -> dict[str, Any]:
    calendars = [part for part in message.walk() if part.get_content_type() == "text/calendar"]
    return {
        "to": str(message["X-Sms-To"] or getaddresses([str(message["To"])])[0][1]),
        "subject": str(message["Subject"]),
        "text": message.get_body(("plain",)).get_content(),
        "calendar": calendars[0].get_content() if calendars else None,
    }


class MailboxSmsSender:
    def send_sms(self, *, from_number: str, to_number: str, text: str) -> None:
        message = EmailMessage()
        message["X-Sms-To"] = to_number
        message["Subject"] = f"SMS from {from_number}"
        message.set_content(text)
        open_mailbox().add(message)
