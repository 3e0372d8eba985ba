"""Senders that record their messages. The `sent_sms` and `sent_pushes` fixtures expose them."""

from types import SimpleNamespace


class RecordingSmsSender:
    messages = []

    def send_sms(self, *, from_number, to_number, text):
        self.messages.append(
            SimpleNamespace(from_number=from_number, to_number=to_number, text=text)
        )


class RecordingPushSender:
    messages = []

    def send_push(self, *, member_id, message):
        self.messages.append(SimpleNamespace(member_id=member_id, message=message))
