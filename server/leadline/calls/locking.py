from uuid import UUID

from leadline.calls.models import Call
from leadline.leads.selectors import lock_lead


def lock_call(call_id: UUID) -> Call | None:
    """Lock the call's lead and then the call. Return None when the call was deleted."""
    lead_id = Call.objects.filter(id=call_id).values_list("lead_id", flat=True).first()
    lead = lock_lead(lead_id) if lead_id else None
    calls = Call.objects.select_related("organisation", "agent")
    call = calls.select_for_update(no_key=True, of=["self"]).filter(id=call_id).first()
    if call and lead:
        call.lead = lead
    return call
