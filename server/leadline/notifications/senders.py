"""Hands one outbox message to its provider."""

from email.mime.text import MIMEText
from email.utils import formataddr, parseaddr
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.utils.module_loading import import_string

from leadline.notifications.models import Channel, FailureReason, OutboxMessage
from leadline.notifications.outbox import Email, Sms
from leadline.organisations.selectors import list_active_members
from leadline.providers.errors import ProviderError
from leadline.providers.messaging import PushMessage


class UndeliverableError(Exception):
    """No later attempt can succeed."""

    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


def send_message(message: OutboxMessage) -> None:
    """Raise UndeliverableError for a permanent failure; any other exception is transient."""
    try:
        SENDERS[message.channel](message)
    except ProviderError as error:
        if error.retryable:
            raise
        raise UndeliverableError(FailureReason.REJECTED) from error


def send_email(message: OutboxMessage) -> None:
    # A refused login or sender address stays transient: the operator can correct it.
    try:
        build_email(Email(**message.payload)).send()
    except SMTPRecipientsRefused as error:
        is_permanent = all(code >= 500 for code, _ in error.recipients.values())
        raise ProviderError("SMTP refused the recipient", retryable=not is_permanent) from error
    except SMTPDataError as error:
        raise ProviderError("SMTP refused the message", retryable=error.smtp_code < 500) from error
    except ValueError as error:
        raise ProviderError("The address cannot be encoded", retryable=False) from error


def build_email(email: Email) -> EmailMultiAlternatives:
    default_name, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    mail = EmailMultiAlternatives(
        subject=join_lines(email.subject),
        body=email.text,
        from_email=formataddr((join_lines(email.sender_name) or default_name, sender_address)),
        to=[email.to],
        reply_to=[email.reply_to] if email.reply_to else [],
        headers={"Message-ID": email.message_id},
    )
    if email.calendar:
        # Base64 preserves the CRLF line ends that iCalendar requires.
        part = MIMEText(email.calendar, "calendar", "utf-8")
        part.set_param("method", email.calendar_method)
        part.add_header("Content-Disposition", "inline", filename="invite.ics")
        mail.attach(part)
    return mail


def join_lines(text: str) -> str:
    return " ".join(text.split())


def send_sms(message: OutboxMessage) -> None:
    sms = Sms(**message.payload)
    # Checked on every attempt, because the recipient can opt out between two of them.
    if import_string(settings.DO_NOT_CALL_CHECK)(message.organisation_id, sms.to_number):
        raise UndeliverableError(FailureReason.DO_NOT_CALL)
    if not sms.from_number:
        raise UndeliverableError(FailureReason.NO_SENDER)
    import_string(settings.SMS_SENDER)().send_sms(
        from_number=sms.from_number, to_number=sms.to_number, text=sms.text
    )


def send_push(message: OutboxMessage) -> None:
    member_id = UUID(message.payload["member_id"])
    recipients = list_active_members(message.organisation_id).filter(notifications_enabled=True)
    if not recipients.filter(id=member_id).exists():
        raise UndeliverableError(FailureReason.REJECTED)
    fields = message.payload["message"]
    record_ids = {name: UUID(fields[name]) for name in ("call_id", "meeting_id") if fields[name]}
    import_string(settings.PUSH_SENDER)().send_push(
        member_id=member_id, message=PushMessage(**fields | record_ids)
    )


SENDERS = {
    Channel.EMAIL.value: send_email,
    Channel.SMS.value: send_sms,
    Channel.PUSH.value: send_push,
}
