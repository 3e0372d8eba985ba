"""Stores past calls of the demo organisation."""

import io
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any

from dev.clips.recording import render_recording
from dev.demo.conversations import Conversation
from leadline.calls import models
from leadline.calls.models import Call, CallStatus, RecordingStatus, TranscriptStatus
from leadline.calls.recordings import save_playback_audio
from leadline.conversation.highlights import build_highlights
from leadline.conversation.qualification import evaluate_qualification, is_answer_accepted
from leadline.leads.models import Lead
from leadline.voice.dialogue import Dialogue

RING_DURATION = timedelta(seconds=25)


def create_call(lead: Lead, started_at: datetime, **fields: Any) -> Call:
    """Store a call that, unless `fields` say otherwise, went out and was not answered."""
    assert lead.agent is not None
    defaults = {
        "direction": models.Direction.OUTBOUND,
        "status": CallStatus.NO_ANSWER,
        "ended_at": started_at + RING_DURATION,
    }
    return Call.objects.create(
        organisation=lead.organisation,
        lead=lead,
        agent=lead.agent,
        phone=lead.phone,
        created_at=started_at,
        started_at=started_at,
        transcript_status=TranscriptStatus.READY,
        **defaults | fields,
    )


def create_answered_call(
    lead: Lead, started_at: datetime, conversation: Conversation, dialogue: Dialogue
) -> Call:
    questions = dialogue.configuration.questions
    values = {answer.question_id: answer.value for answer in dialogue.state.answers}
    qualification = evaluate_qualification(questions, values)
    duration_sec = round(conversation.lines[-1].end_sec)
    is_transferred = conversation.transfer_reason is not None
    call = create_call(
        lead,
        started_at,
        direction=dialogue.configuration.direction,
        status=CallStatus.TRANSFERRED if is_transferred else CallStatus.COMPLETED,
        outcome=dialogue.result.outcome,
        answered_at=started_at,
        ended_at=started_at + timedelta(seconds=duration_sec),
        duration_sec=duration_sec,
        transferred_to=lead.owner if is_transferred else None,
        questions=[asdict(question) for question in questions],
        score=qualification.score,
        qualified=qualification.is_qualified,
        highlights=build_highlights(dialogue.configuration, dialogue.state),
        recording_status=RecordingStatus.FAILED,
    )
    create_transcript(call, conversation)
    create_answers(call, conversation, dialogue)
    if lead.owner and conversation.transfer_reason is not None:
        rep_line = next(line for line in conversation.lines if line.speaker == "rep")
        call.transfers.create(
            rep=lead.owner,
            status=models.TransferStatus.ACCEPTED,
            reason=conversation.transfer_reason,
            accepted_at_sec=int(rep_line.start_sec),
            created_at=started_at,
        )
    return call


def create_transcript(call: Call, conversation: Conversation) -> None:
    # The gaps between the lines' positions leave room for markers.
    spacing = len(conversation.markers) + 1
    models.TranscriptLine.objects.bulk_create(
        models.TranscriptLine(
            call=call,
            position=index * spacing,
            at_sec=int(line.start_sec),
            speaker=line.speaker,
            text=line.text,
        )
        for index, line in enumerate(conversation.lines)
    )
    models.Marker.objects.bulk_create(
        models.Marker(
            call=call,
            position=line_index * spacing + offset,
            at_sec=int(conversation.lines[line_index].start_sec),
            type=marker.type,
            detail=marker.detail,
        )
        for offset, (line_index, marker) in enumerate(conversation.markers, start=1)
    )


def create_answers(call: Call, conversation: Conversation, dialogue: Dialogue) -> None:
    answers = {answer.question_id: answer for answer in dialogue.state.answers}
    models.Answer.objects.bulk_create(
        models.Answer(
            lead=call.lead,
            call=call,
            created_at=call.started_at,
            question_id=question.id,
            question_text=question.text,
            position=position,
            value=answer.value,
            at_sec=int(conversation.lines[answer.at_second].start_sec),
            accepted_answer=question.accepted_answer,
            is_accepted=is_answer_accepted(question, answer.value),
        )
        for position, question in enumerate(dialogue.configuration.questions)
        if (answer := answers.get(question.id))
    )


def attach_recording(call: Call, conversation: Conversation) -> None:
    save_playback_audio(call.id, io.BytesIO(render_recording(conversation.lines)))
