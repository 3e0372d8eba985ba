"""Writes to meetings. Each takes its row locks in the order member, lead, meeting."""

from collections.abc import Callable, Iterable
from datetime import datetime
from itertools import chain
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from leadline.core.errors import ConflictError, NotFoundError
from leadline.core.updates import save_changes
from leadline.leads.models import Lead, Stage
from leadline.leads.ownership import assign_owner
from leadline.leads.selectors import lock_lead
from leadline.leads.stages import advance_stage, revert_meeting_stage
from leadline.meetings.booking_rules import (
    SlotUnavailableError,
    iterate_free_reps,
    require_free_slot,
)
from leadline.meetings.events import publish_meeting_change
from leadline.meetings.models import MEETING_DURATION, Meeting, MeetingCreator, MeetingStatus
from leadline.meetings.notices import Change, notify_participants, notify_previous_rep
from leadline.meetings.selectors import filter_upcoming
from leadline.meetings.slots import find_free_slots, find_lead_slots
from leadline.organisations.models import Member

COMPLETION_BATCH_SIZE = 1000


def book_meeting(
    *,
    lead: Lead,
    starts_at: datetime,
    rep: Member | None = None,
    actor: Member | None = None,
    meeting_id: UUID | None = None,
) -> Meeting:
    """Book `rep` or, without one, the lead's owner or anyone else who is free.

    `actor` is None for the agent. A repeated `meeting_id` returns the first booking.
    """
    meeting_id = meeting_id or uuid4()
    if meeting := Meeting.objects.filter(id=meeting_id).first():
        return meeting
    try:
        return try_each_rep(
            [rep] if rep else iterate_free_reps(lead, starts_at),
            lambda candidate: create_meeting(meeting_id, lead.id, candidate, starts_at, actor),
        )
    except SlotUnavailableError as error:
        if rep:
            slots = find_free_slots([rep], starts_from=starts_at, lead_id=lead.id)
        else:
            slots = find_lead_slots(
                lead, organisation_id=lead.organisation_id, starts_from=starts_at
            )
        raise error.with_next_slot(slots) from None


def reschedule_meeting(
    meeting: Meeting, *, starts_at: datetime, rep: Member | None = None, actor: Member | None = None
) -> Meeting:
    """Move the meeting to `starts_at` with `rep` (default: its own representative).

    When the agent (`actor` None) names no `rep`, anyone who is free can take the meeting.
    """
    preferred_rep = rep or meeting.rep
    other_reps = () if rep or actor else iterate_free_reps(meeting.lead, starts_at)
    try:
        return try_each_rep(
            chain([preferred_rep], other_reps),
            lambda candidate: move_meeting(meeting, candidate, starts_at, actor),
        )
    except SlotUnavailableError as error:
        slots = find_free_slots(
            [preferred_rep],
            starts_from=starts_at,
            lead_id=meeting.lead_id,
            ignored_meeting_id=meeting.id,
        )
        raise error.with_next_slot(slots) from None


def hand_over_meeting(meeting: Meeting) -> bool:
    """Give the meeting, at its time, to another member. Return False when nobody is free."""
    try:
        try_each_rep(
            iterate_free_reps(meeting.lead, meeting.starts_at),
            lambda candidate: move_meeting(meeting, candidate, meeting.starts_at),
        )
    except ConflictError:
        publish_meeting_change(meeting)
        return False
    return True


def try_each_rep(reps: Iterable[Member], save_meeting: Callable[[Member], Meeting]) -> Meeting:
    """Return the first result of `save_meeting`. A refused attempt releases its locks."""
    refusal = SlotUnavailableError("slot_taken", "Nobody is free at that time.")
    for rep in reps:
        try:
            with transaction.atomic():
                return save_meeting(lock_member(rep.id))
        except SlotUnavailableError as error:
            refusal = error
    raise refusal


def create_meeting(
    meeting_id: UUID, lead_id: UUID, rep: Member, starts_at: datetime, actor: Member | None
) -> Meeting:
    lead = lock_lead(lead_id)
    if lead is None:
        raise NotFoundError("lead")
    # A replay of this request may have committed while this one waited for the locks.
    if meeting := Meeting.objects.filter(id=meeting_id).first():
        return meeting
    require_free_slot(rep=rep, lead_id=lead.id, starts_at=starts_at, meeting_id=meeting_id)
    meeting = Meeting.objects.create(
        id=meeting_id,
        organisation=lead.organisation,
        lead=lead,
        rep=rep,
        starts_at=starts_at,
        ends_at=starts_at + MEETING_DURATION,
        created_by=MeetingCreator.USER if actor else MeetingCreator.AGENT,
    )
    if lead.owner_id is None:
        assign_owner(lead, rep, actor=actor)
    advance_stage(lead, Stage.MEETING_BOOKED, actor=actor)
    notify_participants(meeting, Change.BOOKED)
    publish_meeting_change(meeting)
    return meeting


def move_meeting(
    meeting: Meeting, rep: Member, starts_at: datetime, actor: Member | None = None
) -> Meeting:
    meeting = lock_meeting(meeting)
    require_open(meeting)
    previous_rep, previous_start = meeting.rep, meeting.starts_at
    if (rep, starts_at) == (previous_rep, previous_start):
        return meeting
    require_free_slot(rep=rep, lead_id=meeting.lead_id, starts_at=starts_at, meeting_id=meeting.id)
    save_changes(
        meeting,
        {
            "rep": rep,
            "starts_at": starts_at,
            "ends_at": starts_at + MEETING_DURATION,
            "sequence": meeting.sequence + 1,
        },
    )
    if rep != previous_rep:
        notify_previous_rep(meeting, previous_rep, previous_start)
    if meeting.lead.owner_id is None:
        assign_owner(meeting.lead, rep, actor=actor)
    notify_participants(meeting, Change.RESCHEDULED, actor=actor, is_new_rep=rep != previous_rep)
    publish_meeting_change(meeting, previous_rep.id)
    return meeting


@transaction.atomic
def cancel_meeting(meeting: Meeting, *, actor: Member | None = None) -> Meeting:
    """Cancelling a cancelled meeting changes nothing."""
    meeting = lock_meeting(meeting)
    if meeting.status == MeetingStatus.CANCELLED:
        return meeting
    require_open(meeting)
    save_changes(meeting, {"status": MeetingStatus.CANCELLED, "sequence": meeting.sequence + 1})
    if not meeting.lead.meetings.exclude(status=MeetingStatus.CANCELLED).exists():
        revert_meeting_stage(meeting.lead, actor=actor)
    notify_participants(meeting, Change.CANCELLED, actor=actor)
    publish_meeting_change(meeting)
    return meeting


def cancel_lead_meetings(lead: Lead) -> None:
    """Cancel the locked lead's upcoming meetings. The notices outlive the lead's deletion."""
    for meeting in filter_upcoming(lead.meetings.all()):
        cancel_meeting(meeting)


@transaction.atomic
def complete_ended_meetings() -> None:
    ended = Meeting.objects.filter(status=MeetingStatus.CONFIRMED, ends_at__lte=timezone.now())
    unlocked = ended.select_for_update(skip_locked=True, no_key=True, of=["self"])
    meetings = list(unlocked.select_related("lead")[:COMPLETION_BATCH_SIZE])
    ended.filter(id__in=[meeting.id for meeting in meetings]).update(status=MeetingStatus.COMPLETED)
    for meeting in meetings:
        publish_meeting_change(meeting)


def lock_member(member_id: UUID) -> Member:
    # Without this lock, simultaneous bookings deadlock on the exclusion constraint.
    members = Member.objects.select_for_update(no_key=True, of=["self"])
    return members.select_related("organisation").get(id=member_id)


def lock_meeting(meeting: Meeting) -> Meeting:
    """Lock the meeting's lead, then the meeting, and return its current state."""
    lead = lock_lead(meeting.lead_id)
    if lead is None:
        raise NotFoundError("meeting")
    meeting = Meeting.objects.select_for_update(no_key=True).get(id=meeting.id)
    meeting.lead, meeting.organisation = lead, lead.organisation
    return meeting


def require_open(meeting: Meeting) -> None:
    if meeting.status == MeetingStatus.CANCELLED:
        raise ConflictError("meeting_closed", "This meeting was cancelled.")
    if meeting.status == MeetingStatus.COMPLETED or meeting.ends_at <= timezone.now():
        raise ConflictError("meeting_closed", "This meeting has already ended.")
