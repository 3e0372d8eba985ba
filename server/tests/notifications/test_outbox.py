import socket
from datetime import timedelta
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller
from django.db import connection, connections, transaction

from leadline.notifications.models import FailureReason, MessageStatus, OutboxMessage
from leadline.notifications.outbox import Email, Push, Sms, queue_message
from leadline.notifications.tasks import delete_old_messages, deliver_due_messages
from leadline.providers.errors import ProviderError
from leadline.providers.messaging import PushMessage
from tests.factories.leads import DoNotCallEntryFactory
from tests.support import run_in_parallel, wait_until

SMS = Sms(from_number="+16465550100", to_number="+12125550100", text="Confirmed")


class SmtpHandler:
    def __init__(self):
        self.recipient_reply = None
        self.data_reply = "250 OK"
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply or "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content))
        return self.data_reply


class RejectingSmsSender:
    def send_sms(self, **sms):
        raise ProviderError("The number is not allowed", retryable=False)


class CrashingSmsSender:
    def send_sms(self, **sms):
        raise RuntimeError("Unexpected failure")


@pytest.fixture
def smtp_server(settings):
    """A loopback SMTP server that is down until the test calls `start`."""
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        settings.EMAIL_HOST, settings.EMAIL_PORT = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    controller = Controller(
        SmtpHandler(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT, ready_timeout=30
    )
    yield controller
    controller.stop(no_assert=True)


@pytest.fixture
def queue(organisation):
    def queue_content(content=None, **options):
        content = content or Email("elena@example.com", "Confirmed", "See you soon.")
        return queue_message(content, organisation_id=organisation.id, **options)

    return queue_content


def deliver_and_reload(message):
    deliver_due_messages()
    message.refresh_from_db()


def test_message_is_sent_after_commit(queue, after_commit, mailoutbox):
    with after_commit():
        queue()

    assert [email.subject for email in mailoutbox] == ["Confirmed"]


def test_message_of_a_rolled_back_transaction_is_not_sent(queue, mailoutbox):
    with transaction.atomic():
        queue()
        transaction.set_rollback(True)

    deliver_due_messages()

    assert mailoutbox == []


def test_sweep_sends_a_message_whose_wake_up_was_lost_once(queue, mailoutbox):
    queue()

    deliver_due_messages()
    deliver_due_messages()

    assert len(mailoutbox) == 1


def test_sent_message_keeps_no_personal_text(queue):
    message = queue()

    deliver_and_reload(message)

    assert (message.status, message.payload) == (MessageStatus.SENT, {})


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_sent_message_is_deleted_after_ninety_days(clock, queue, age_days, expected_count):
    deliver_and_reload(queue())
    clock.shift(timedelta(days=age_days))

    delete_old_messages()

    assert OutboxMessage.objects.count() == expected_count


def test_message_is_sent_when_smtp_returns(clock, queue, smtp_server):
    queue()
    deliver_due_messages()
    smtp_server.start()
    clock.shift(timedelta(seconds=5))

    deliver_due_messages()

    assert [email["Subject"] for email in smtp_server.handler.messages] == ["Confirmed"]


def test_retry_delay_doubles_up_to_fifteen_minutes(clock, queue, smtp_server):
    message = queue()
    delays_sec = []

    for _ in range(10):
        attempted_at = message.next_attempt_at
        clock.move_to(attempted_at)
        deliver_and_reload(message)
        delays_sec.append((message.next_attempt_at - attempted_at).total_seconds())

    assert delays_sec == [5, 10, 20, 40, 80, 160, 320, 640, 900, 900]


def test_retry_keeps_the_message_id(clock, queue, smtp_server):
    smtp_server.handler.data_reply = "451 Try again later"
    smtp_server.start()
    queue()
    deliver_due_messages()
    clock.shift(timedelta(seconds=5))

    deliver_due_messages()

    first_email, second_email = smtp_server.handler.messages
    assert first_email["Message-ID"] == second_email["Message-ID"]


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [("550 No such user", MessageStatus.FAILED), ("450 Mailbox busy", MessageStatus.PENDING)],
)
def test_only_a_permanent_smtp_refusal_ends_the_retries(queue, smtp_server, reply, expected_status):
    smtp_server.handler.recipient_reply = reply
    smtp_server.start()
    message = queue()

    deliver_and_reload(message)

    assert message.status == expected_status


def test_failure_log_omits_the_recipient(queue, smtp_server, caplog):
    smtp_server.handler.recipient_reply = "450 elena@example.com is busy"
    smtp_server.start()
    queue()

    deliver_due_messages()

    [record] = [record for record in caplog.records if record.name.startswith("leadline")]
    assert "elena" not in record.getMessage()


def test_expired_message_fails_and_keeps_no_text(clock, queue, mailoutbox):
    message = queue(lifetime=timedelta(seconds=30))
    clock.shift(timedelta(seconds=30))

    deliver_and_reload(message)

    assert (message.failure_reason, message.payload, mailoutbox) == (FailureReason.EXPIRED, {}, [])


def test_permanent_provider_error_ends_the_retries(settings, queue):
    settings.SMS_SENDER = f"{__name__}.RejectingSmsSender"
    message = queue(SMS)

    deliver_and_reload(message)

    assert message.failure_reason == FailureReason.REJECTED


def test_crashing_sender_does_not_block_later_messages(clock, settings, queue, mailoutbox):
    settings.SMS_SENDER = f"{__name__}.CrashingSmsSender"
    queue(SMS)
    clock.shift(timedelta(seconds=1))
    queue()

    deliver_due_messages()

    assert len(mailoutbox) == 1


def test_opt_out_after_queueing_stops_the_sms(organisation, queue, sent_sms):
    queue(SMS)
    DoNotCallEntryFactory(organisation=organisation, phone=SMS.to_number)

    deliver_due_messages()

    assert sent_sms == []


def test_push_is_retried_while_redis_is_unreachable(settings, queue, rep):
    settings.PUSH_SENDER = "leadline.notifications.push.WebSocketPushSender"
    message = queue(Push(rep.id, PushMessage("meeting", "Meeting confirmed", "Elena Marsh")))

    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        deliver_and_reload(message)

    assert (message.status, message.attempt_count) == (MessageStatus.PENDING, 1)


@pytest.mark.django_db(transaction=True)
def test_parallel_workers_send_each_message_once(organisation, mailoutbox):
    OutboxMessage.objects.bulk_create(build_unannounced_messages(organisation, 20))

    run_in_parallel([deliver_due_messages] * 4)
    wait_until(lambda: deliver_due_messages() or len(mailoutbox) >= 20)

    assert sorted(int(email.subject) for email in mailoutbox) == list(range(20))


@pytest.mark.django_db(transaction=True)
def test_message_held_by_a_worker_is_sent_after_that_worker_dies(organisation, mailoutbox):
    OutboxMessage.objects.bulk_create(build_unannounced_messages(organisation, 1))
    worker_connection = connections.create_connection(connection.alias)
    worker_connection.set_autocommit(False)
    worker_connection.cursor().execute(f"SELECT FROM {OutboxMessage._meta.db_table} FOR UPDATE")
    deliver_due_messages()
    assert mailoutbox == []

    worker_connection.close()

    assert wait_until(lambda: deliver_due_messages() or len(mailoutbox)) == 1


def build_unannounced_messages(organisation, message_count):
    """Return rows as `queue_message` leaves them when Redis loses the wake-up."""
    return [
        OutboxMessage(
            organisation=organisation,
            channel="email",
            payload={"to": "elena@example.com", "subject": str(index), "text": "Hello"},
            expires_at=organisation.created_at + timedelta(days=1),
        )
        for index in range(message_count)
    ]
