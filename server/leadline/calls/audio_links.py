"""Signed, expiring tokens that let a player fetch one recording without a bearer header."""

from datetime import timedelta
from uuid import UUID

from django.core import signing

from leadline.accounts.models import Session
from leadline.calls.models import Call, RecordingStatus
from leadline.calls.selectors import list_calls
from leadline.core.errors import ForbiddenError, NotFoundError
from leadline.organisations.models import Member, MemberStatus

AUDIO_LINK_LIFETIME = timedelta(minutes=15)


def create_signer(call_id: UUID) -> signing.TimestampSigner:
    return signing.TimestampSigner(salt=f"call-audio:{call_id}")


def create_audio_token(call: Call, *, member: Member, session: Session) -> str:
    return create_signer(call.id).sign_object([str(member.id), str(session.id)])


def get_recording_path(call_id: UUID, token: str) -> str:
    """Return the recording's path if the token's holder is signed in and may open the call."""
    try:
        member_id, session_id = create_signer(call_id).unsign_object(
            token, max_age=AUDIO_LINK_LIFETIME
        )
    except signing.BadSignature as error:
        raise ForbiddenError(
            "link_expired", "This link has expired. Open the call again."
        ) from error
    member = Member.objects.filter(
        id=member_id, status=MemberStatus.ACTIVE, user__sessions=session_id
    ).first()
    if member is None:
        raise ForbiddenError("forbidden", "You no longer have access to this recording.")
    call = list_calls(member).filter(id=call_id, recording_status=RecordingStatus.READY).first()
    if call is None:
        raise NotFoundError("recording")
    return call.recording_path
