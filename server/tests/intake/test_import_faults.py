"""Imports that overlap or lose their worker."""

import pytest

from leadline.intake.imports import runner
from leadline.intake.models import ImportStatus, LeadImport
from leadline.leads.models import Lead
from tests.factories.intake import create_draft_import
from tests.support import run_in_parallel

PHONES = [f"212555{line:04}" for line in range(1000, 1900)]


def start_import(member, phones):
    """Return the ID of a running import that no worker has been told about."""
    draft = create_draft_import(member, "\n".join(["Phone", *phones]).encode())
    LeadImport.objects.filter(id=draft.id).update(status=ImportStatus.RUNNING)
    return draft.id


def test_parallel_imports_of_the_same_numbers_make_each_lead_once(transactional_db, admin):
    first_id, second_id = start_import(admin, PHONES), start_import(admin, PHONES[::-1])

    run_in_parallel([lambda: runner.run_batch(first_id), lambda: runner.run_batch(second_id)])

    counts = LeadImport.objects.order_by("created_count").values_list("status", "created_count")
    assert list(counts) == [("completed", 0), ("completed", len(PHONES))]


def test_batch_that_a_worker_never_commits_is_imported_once(admin, monkeypatch):
    def exit_worker(*arguments):
        raise SystemExit

    import_id = start_import(admin, PHONES[:3])
    with monkeypatch.context() as patch:
        patch.setattr(runner, "finish_import", exit_worker)
        with pytest.raises(SystemExit):
            runner.run_import(import_id)

    runner.run_import(import_id)

    assert (LeadImport.objects.get().created_count, Lead.objects.count()) == (3, 3)
