from celery import shared_task

from leadline.workflows import orphaned_leads


@shared_task
def assign_orphaned_leads() -> None:
    orphaned_leads.reassign_leads_of_removed_members()
    orphaned_leads.adopt_due_leads_without_an_agent()
