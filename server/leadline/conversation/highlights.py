"""Summarises a conversation from what was said, without a language model."""

import re

from leadline.conversation.actions import Outcome
from leadline.conversation.configuration import CallConfiguration
from leadline.conversation.qualification import is_answer_accepted
from leadline.conversation.question_labels import get_question_label
from leadline.conversation.spoken_forms import format_date_time
from leadline.conversation.state import ConversationState, NoteKind, get_call_result

MAX_NOTES_PER_KIND = 3
GENERIC_NEED = re.compile(r"interested in your (?:services?|products?)$")
NOTE_LABELS = {
    NoteKind.NEED: "Need",
    NoteKind.OBJECTION: "Objection",
    NoteKind.ANSWERED_QUESTION: "Asked",
    NoteKind.UNANSWERED_QUESTION: "Still needs an answer",
}
OUTCOME_SUMMARIES = {
    Outcome.OPTED_OUT: "Asked not to be called again.",
    Outcome.WRONG_NUMBER: "Wrong number. It will not be called again.",
    Outcome.NOT_INTERESTED: "Not interested. Follow-up is paused for review.",
}


def build_highlights(configuration: CallConfiguration, state: ConversationState) -> list[str]:
    """Return needs, answers, objections, questions asked and the next step, in that order."""
    if not get_call_result(configuration, state).is_contact:
        return []
    highlights = _list_notes(state, NoteKind.NEED)
    values = {answer.question_id: answer.value for answer in state.answers}
    for question in configuration.questions:
        if value := values.get(question.id):
            is_miss = question.qualifying and not is_answer_accepted(question, value)
            suffix = f" (needed: {question.accepted_answer})" if is_miss else ""
            label = get_question_label(question.text).rstrip(".:")
            separator = "" if label.endswith("?") else ":"
            highlights.append(f"{label}{separator} {value}{suffix}")
    for kind in (NoteKind.OBJECTION, NoteKind.ANSWERED_QUESTION, NoteKind.UNANSWERED_QUESTION):
        highlights += _list_notes(state, kind)
    return [*highlights, describe_next_step(configuration, state)]


def describe_next_step(configuration: CallConfiguration, state: ConversationState) -> str:
    result, zone = get_call_result(configuration, state), configuration.zone
    if result.outcome in OUTCOME_SUMMARIES:
        return OUTCOME_SUMMARIES[result.outcome]
    if result.outcome == Outcome.TRANSFERRED:
        return f"Transferred to the team. {state.transfer_reason}."
    if state.meeting_at:
        host = f" with {state.representative_name}" if state.representative_name else ""
        return f"Next step: meeting{host} on {format_date_time(state.meeting_at, zone)}."
    if result.outcome == Outcome.CALLBACK and state.callback:
        if state.callback.is_for_person:
            return "Next step: expects a call from a team member."
        time = f" on {format_date_time(state.callback.at, zone)}" if state.callback.at else ""
        return f"Next step: call back{time}."
    if state.is_meeting_declined:
        return "No meeting for now."
    return "No next step was agreed." if result.is_finished else "The call ended early."


def _list_notes(state: ConversationState, kind: NoteKind) -> list[str]:
    texts = [
        note.text
        for note in state.notes
        if note.kind == kind and not GENERIC_NEED.search(note.text)
    ]
    return [f"{NOTE_LABELS[kind]}: {text}" for text in texts[:MAX_NOTES_PER_KIND]]
