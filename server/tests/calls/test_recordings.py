from datetime import timedelta

import pytest

from dev.clips.recording import TimedLine, render_recording
from leadline.calls.deletion import erase_lead_calls
from leadline.calls.models import Call, TranscriptLine
from leadline.calls.recordings import process_call_recording, store_recording
from leadline.calls.tasks import process_due_recordings
from leadline.providers.errors import ProviderError
from leadline.providers.speech import SpokenLine, Transcript
from tests.factories.calls import (
    TranscriptLineFactory,
    create_recorded_call,
    create_unprocessed_call,
)

HELLO = [TimedLine(0, "customer", "Hello?")]


@pytest.fixture
def use_transcriber(monkeypatch):
    """A function that makes its argument the speech provider's `transcribe_recording`."""
    return lambda transcribe: monkeypatch.setattr(
        "dev.speech.FakeSpeechProvider.transcribe_recording", staticmethod(transcribe)
    )


def list_stored_suffixes(file_storage):
    return sorted(path.suffix for path in file_storage.glob("recordings/*/*"))


def get_statuses():
    return Call.objects.values_list("recording_status", "transcript_status").get()


def raise_outage(recording):
    raise ProviderError("The recogniser is down")


def test_processing_keeps_only_the_playable_file(organisation, file_storage, after_commit):
    with after_commit():
        create_recorded_call(organisation)

    assert list_stored_suffixes(file_storage) == [".mp3"]


def test_peaks_show_where_the_speech_is(organisation):
    call = create_recorded_call(organisation, render_recording([TimedLine(27, "agent", "Got it.")]))

    assert (len(call.peaks), call.duration_sec) == (56, 29)
    assert (max(call.peaks[:50]), max(call.peaks[50:])) == (0, 1)


def test_failed_transcript_leaves_the_audio_playable(organisation):
    create_recorded_call(organisation, render_recording(HELLO, is_transcribable=False))

    assert get_statuses() == ("ready", "failed")


def test_unreadable_audio_fails_recording_and_transcript(organisation):
    create_recorded_call(organisation, b"not audio")

    assert get_statuses() == ("failed", "failed")


def test_recogniser_outage_is_retried_by_the_sweep(
    organisation, use_transcriber, clock, after_commit
):
    use_transcriber(raise_outage)
    create_recorded_call(organisation)
    assert get_statuses() == ("ready", "pending")
    use_transcriber(lambda recording: Transcript([]))
    clock.shift(timedelta(minutes=1))

    with after_commit():
        process_due_recordings()

    assert get_statuses() == ("ready", "ready")


def test_transcript_fails_after_three_attempts(organisation, use_transcriber, clock):
    use_transcriber(raise_outage)
    call = create_unprocessed_call(organisation)

    for _ in range(3):
        process_call_recording(call.id)
        clock.shift(timedelta(minutes=1))

    assert get_statuses() == ("ready", "failed")


def test_transcript_adds_to_the_live_lines_and_highlights(organisation, use_transcriber):
    call = create_unprocessed_call(organisation, highlights=["Owns the home"])
    live_line = TranscriptLineFactory(call=call)
    rep_line = SpokenLine(9, "rep", "I'll send a quote.")
    use_transcriber(
        lambda recording: Transcript([*recording.live_lines, rep_line], ["Wants a quote"])
    )

    process_call_recording(call.id)

    call.refresh_from_db()
    assert (call.lines.first(), call.lines.last().text) == (live_line, rep_line.text)
    assert call.highlights == ["Owns the home", "Wants a quote"]


def test_erasing_a_leads_calls_deletes_their_files(organisation, file_storage, after_commit):
    call = create_recorded_call(organisation)

    with after_commit():
        erase_lead_calls(call.lead)

    assert list_stored_suffixes(file_storage) == []


def test_deletion_during_transcription_recreates_nothing(
    organisation, use_transcriber, file_storage, after_commit
):
    call = create_unprocessed_call(organisation)

    def transcribe_slowly(recording):
        erase_lead_calls(call.lead)
        return Transcript([SpokenLine(0, "customer", "Hello?")])

    use_transcriber(transcribe_slowly)
    with after_commit():
        process_call_recording(call.id)

    assert (Call.objects.count(), TranscriptLine.objects.count()) == (0, 0)
    assert list_stored_suffixes(file_storage) == []


def test_recording_of_a_deleted_call_is_not_stored(
    organisation, tmp_path, file_storage, after_commit
):
    call = create_unprocessed_call(organisation)
    with after_commit():
        erase_lead_calls(call.lead)
    provider_file = tmp_path / "provider.wav"
    provider_file.write_bytes(render_recording(HELLO))

    store_recording(call.id, provider_file.as_uri())

    assert list_stored_suffixes(file_storage) == []
