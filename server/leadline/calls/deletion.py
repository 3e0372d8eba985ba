from leadline.calls.events import publish_call_change
from leadline.calls.recordings import delete_recording_files
from leadline.knowledge.models import UnansweredQuestion
from leadline.leads.models import Lead


def erase_lead_calls(lead: Lead) -> None:
    """Delete the locked lead's calls with their answers, questions, transcripts and recordings.

    A gateway hangs up a live call as soon as it finds the row gone. Files are deleted before the
    commit: after it, a failure would leave audio that no row refers to and no retry finds.
    """
    for call in lead.calls.select_for_update():
        publish_call_change(call)
        delete_recording_files(call.id)
    UnansweredQuestion.objects.filter(call_id__in=lead.calls.values("id")).delete()
    lead.calls.all().delete()
