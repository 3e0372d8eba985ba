from functools import partial

from django.db import transaction

from leadline.calls.events import publish_call_change
from leadline.calls.recordings import delete_recording_files
from leadline.knowledge.models import UnansweredQuestion
from leadline.leads.models import Lead


def erase_lead_calls(lead: Lead) -> None:
    """Delete the locked lead's calls with their answers, questions, transcripts and recordings.

    A gateway hangs up a live call as soon as it finds the row gone.
    """
    for call in lead.calls.select_for_update():
        publish_call_change(call)
        transaction.on_commit(partial(delete_recording_files, call.id))
    UnansweredQuestion.objects.filter(call_id__in=lead.calls.values("id")).delete()
    lead.calls.all().delete()
