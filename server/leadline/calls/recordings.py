"""Takes a recording from the provider into file storage, then encodes and transcribes it.

A file is written before its row is updated, and deleted again if the row has gone, so a job that
outlives its lead leaves nothing behind.
"""

import logging
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO, Any
from urllib.parse import urlsplit
from urllib.request import url2pathname
from uuid import UUID

from django.conf import settings
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string

from leadline.calls.audio import UnreadableAudioError, encode_playback_audio
from leadline.calls.events import publish_call_change
from leadline.calls.locking import lock_call
from leadline.calls.models import Call, RecordingStatus, TranscriptStatus, TransferStatus
from leadline.calls.transcripts import list_spoken_lines, replace_lines
from leadline.core.task_queue import enqueue_task
from leadline.core.updates import save_changes
from leadline.providers.errors import ProviderError
from leadline.providers.speech import Recording, Transcript

logger = logging.getLogger(__name__)

PROCESSING_TIMEOUT = timedelta(minutes=15)
RETRY_DELAY = timedelta(minutes=1)
MAX_PROCESSING_ATTEMPTS = 3


def get_source_path(call_id: UUID) -> str:
    return f"recordings/{call_id.hex[:2]}/{call_id}.wav"


def get_playback_path(call_id: UUID) -> str:
    return f"recordings/{call_id.hex[:2]}/{call_id}.mp3"


def delete_recording_files(call_id: UUID) -> None:
    default_storage.delete(get_source_path(call_id))
    default_storage.delete(get_playback_path(call_id))


def replace_file(path: str, content: IO[bytes]) -> None:
    default_storage.delete(path)
    default_storage.save(path, File(content))


def store_recording(call_id: UUID, recording_url: str | None) -> None:
    """Copy the provider's file: URL into storage and wake a worker. None means no audio."""
    waiting_calls = Call.objects.filter(
        id=call_id,
        recording_status=RecordingStatus.PENDING,
        ended_at__isnull=False,
        processing_attempts=0,
    )
    if not waiting_calls.exists():
        return
    if recording_url:
        try:
            with open(url2pathname(urlsplit(recording_url).path), "rb") as source_file:
                replace_file(get_source_path(call_id), source_file)
        except OSError:
            logger.exception("Could not copy the recording of call %s", call_id)
            default_storage.delete(get_source_path(call_id))
    if waiting_calls.update(process_after=timezone.now()):
        enqueue_task("leadline.calls.tasks.process_recording", str(call_id))
    else:
        delete_recording_files(call_id)


def list_due_recordings() -> QuerySet[Call]:
    return Call.objects.filter(process_after__lte=timezone.now())


def process_call_recording(call_id: UUID) -> None:
    """Encode and transcribe the recording, unless it is not due or another worker has it."""
    is_claimed = (
        list_due_recordings()
        .filter(id=call_id)
        .update(
            process_after=timezone.now() + PROCESSING_TIMEOUT,
            processing_attempts=F("processing_attempts") + 1,
        )
    )
    call = Call.objects.filter(id=call_id).first() if is_claimed else None
    if call is None:
        return
    if call.processing_attempts > MAX_PROCESSING_ATTEMPTS:
        finish_processing(call_id, None)
        return

    try:
        if call.recording_status == RecordingStatus.PENDING:
            with default_storage.open(get_source_path(call_id)) as source_file:
                save_playback_audio(call_id, source_file)
        transcript = transcribe_call(call)
    except (FileNotFoundError, UnreadableAudioError):
        transcript = None
    except ProviderError as error:
        if error.retryable and call.processing_attempts < MAX_PROCESSING_ATTEMPTS:
            Call.objects.filter(id=call_id).update(process_after=timezone.now() + RETRY_DELAY)
            return
        transcript = None
    finish_processing(call_id, transcript)


def save_playback_audio(call_id: UUID, wav_file: IO[bytes]) -> None:
    """Store `wav_file` as the call's playable audio, with its duration and peaks."""
    with TemporaryFile() as playback_file:
        summary = encode_playback_audio(wav_file, playback_file)
        replace_file(get_playback_path(call_id), playback_file)
    with transaction.atomic():
        call = lock_call(call_id)
        if call is None:
            delete_recording_files(call_id)
            return
        changes = {
            "recording_status": RecordingStatus.READY,
            "recording_path": get_playback_path(call_id),
            "duration_sec": summary.duration_sec,
            "peaks": summary.peaks,
        }
        save_changes(call, changes)
        publish_call_change(call)


def transcribe_call(call: Call) -> Transcript:
    transfer = call.transfers.filter(status=TransferStatus.ACCEPTED).first()
    with default_storage.open(get_source_path(call.id)) as source_file:
        recording = Recording(
            audio_file=source_file,
            live_lines=list_spoken_lines(call),
            transfer_sec=transfer.accepted_at_sec if transfer else None,
        )
        return import_string(settings.SPEECH_PROVIDER)().transcribe_recording(recording)


@transaction.atomic
def finish_processing(call_id: UUID, transcript: Transcript | None) -> None:
    """Store `transcript`. None marks it as failed, and the recording too if it has no audio."""
    transaction.on_commit(lambda: default_storage.delete(get_source_path(call_id)))
    call = lock_call(call_id)
    if call is None:
        return
    changes: dict[str, Any] = {"process_after": None, "transcript_status": TranscriptStatus.FAILED}
    if call.recording_status == RecordingStatus.PENDING:
        changes["recording_status"] = RecordingStatus.FAILED
    if transcript:
        replace_lines(call, transcript.lines)
        changes["transcript_status"] = TranscriptStatus.READY
        changes["highlights"] = list(dict.fromkeys([*call.highlights, *transcript.highlights]))
    save_changes(call, changes)
    publish_call_change(call)
