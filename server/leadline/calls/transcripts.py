"""Stores and broadcasts a call's lines and markers."""

from collections.abc import Sequence

from django.db import transaction
from django.db.models import Max

from leadline.calls.events import publish_transcript_event
from leadline.calls.models import Call, Marker, TranscriptLine
from leadline.conversation.payment import redact_card_numbers
from leadline.providers.speech import SpokenLine


@transaction.atomic
def add_transcript_entry(call: Call, entry: TranscriptLine | Marker) -> None:
    """Store `entry` once, unless `call` was deleted. `call` names the event's audience."""
    if not Call.objects.select_for_update(no_key=True).filter(id=call.id).values_list("id"):
        return
    entry.call_id = call.id
    timing = {"position": entry.position, "at_sec": entry.at_sec}
    if isinstance(entry, Marker):
        entry.detail = redact_card_numbers(entry.detail)
        Marker.objects.bulk_create([entry], ignore_conflicts=True)
        publish_transcript_event(
            "call.marker", call, marker_type=entry.type, detail=entry.detail, **timing
        )
    else:
        entry.text = redact_card_numbers(entry.text)
        TranscriptLine.objects.bulk_create([entry], ignore_conflicts=True)
        publish_transcript_event(
            "call.line", call, speaker=entry.speaker, text=entry.text, **timing
        )


def publish_partial_line(call: Call, *, speaker: str, text: str) -> None:
    publish_transcript_event("call.partial", call, speaker=speaker, text=redact_card_numbers(text))


def list_spoken_lines(call: Call) -> list[SpokenLine]:
    rows = call.lines.order_by("at_sec", "position").values_list("at_sec", "speaker", "text")
    return [SpokenLine(*row) for row in rows]  # type: ignore[arg-type]


def replace_lines(call: Call, final_lines: Sequence[SpokenLine]) -> None:
    """Make `final_lines` the transcript. An unchanged line keeps its position and latency."""
    rows = [(line.at_sec, line.speaker, redact_card_numbers(line.text)) for line in final_lines]
    stored_lines = {(line.at_sec, line.speaker, line.text): line for line in call.lines.all()}
    last_position = max(
        entries.aggregate(position=Max("position", default=0))["position"]
        for entries in (call.lines, call.markers)
    )
    call.lines.exclude(
        id__in=[stored_lines[row].id for row in rows if row in stored_lines]
    ).delete()
    new_rows = (row for row in rows if row not in stored_lines)
    TranscriptLine.objects.bulk_create(
        TranscriptLine(call=call, position=position, at_sec=at_sec, speaker=speaker, text=text)
        for position, (at_sec, speaker, text) in enumerate(new_rows, start=last_position + 1)
    )
