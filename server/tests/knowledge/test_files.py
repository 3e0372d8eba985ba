from datetime import timedelta
from functools import partial

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus
from leadline.knowledge.selectors import load_knowledge_index
from leadline.knowledge.tasks import enqueue_pending_files
from tests.factories.knowledge import KnowledgeFileFactory, create_pdf
from tests.support import create_client, run_in_parallel

WARRANTY_QUESTION = "How long is the warranty?"


@pytest.fixture
def client(admin):
    return create_client(admin)


def upload_file(client, agent, name="Terms.txt", content=b"No deposit is needed.", **headers):
    body = {"file": SimpleUploadedFile(name, content)}
    return client.post(f"/agents/{agent.id}/files", body, format="multipart", headers=headers)


def list_files(client, agent):
    return client.get(f"/agents/{agent.id}/files").json()["results"]


def list_stored_paths(file_storage):
    return [path for path in file_storage.parent.rglob("*") if path.is_file()]


def test_uploaded_pdf_answers_questions(client, agent, after_commit):
    with after_commit():
        upload_file(client, agent, "Terms.PDF", create_pdf("The warranty lasts 25 years."))

    answer = load_knowledge_index(agent.id).find_answer(WARRANTY_QUESTION)

    assert (answer.text, answer.source) == ("The warranty lasts 25 years.", "Terms.PDF")


def test_unreadable_file_shows_its_error(client, agent, after_commit):
    with after_commit():
        upload_file(client, agent, "Scan.pdf", create_pdf())

    [listed_file] = list_files(client, agent)

    assert listed_file["status"] == "failed"
    assert "scan" in listed_file["error"]


def test_unready_file_answers_nothing(agent):
    KnowledgeFileFactory(agent=agent, status=KnowledgeFileStatus.PROCESSING)

    assert load_knowledge_index(agent.id).find_answer(WARRANTY_QUESTION) is None


def test_other_type_is_refused(client, agent):
    response = upload_file(client, agent, "Prices.xlsx")

    assert (response.status_code, response.json()["error"]) == (400, "unsupported_file_type")
    assert list_files(client, agent) == []


def test_empty_file_is_refused(client, agent):
    assert upload_file(client, agent, content=b"").json()["message"] == "This file is empty."


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("Caf%C3%A9%20prices.txt", "Café prices.txt"),
        ("50% off.txt", "50% off.txt"),
        ("Terms%00.txt", "Terms.txt"),
    ],
)
def test_percent_encoded_file_name_is_decoded(client, agent, sent_name, expected_name):
    assert upload_file(client, agent, name=sent_name).json()["fileName"] == expected_name


def test_file_name_does_not_choose_the_storage_path(client, agent, file_storage):
    file_id = upload_file(client, agent, "../../outside.txt").json()["id"]

    assert list_stored_paths(file_storage) == [file_storage / "knowledge" / file_id]


def test_replayed_upload_stores_one_file(client, agent):
    for _ in range(2):
        upload_file(client, agent, **{"Idempotency-Key": "first-try"})

    assert len(list_files(client, agent)) == 1


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_parallel_uploads_becomes_the_twentieth_file(admin, agent):
    KnowledgeFileFactory.create_batch(19, agent=agent)
    uploads = [partial(upload_file, create_client(admin), agent) for _ in range(2)]

    responses = run_in_parallel(uploads)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert agent.files.count() == 20


def test_retry_reads_a_failed_file_again(client, agent, after_commit):
    failed_file = KnowledgeFileFactory(agent=agent, status="failed", error="Too slow.")

    with after_commit():
        client.post(f"/agents/{agent.id}/files/{failed_file.id}/retry")

    assert [(row["status"], row["error"]) for row in list_files(client, agent)] == [("ready", "")]


def test_removal_deletes_the_stored_copy(client, agent, after_commit, file_storage):
    knowledge_file = KnowledgeFileFactory(agent=agent)

    with after_commit():
        client.delete(f"/agents/{agent.id}/files/{knowledge_file.id}")

    assert list_stored_paths(file_storage) == []


def test_removed_file_no_longer_answers(client, agent):
    knowledge_file = KnowledgeFileFactory(agent=agent)
    load_knowledge_index(agent.id)

    client.delete(f"/agents/{agent.id}/files/{knowledge_file.id}")

    assert load_knowledge_index(agent.id).find_answer(WARRANTY_QUESTION) is None


def test_sweep_reads_a_file_whose_wake_up_was_lost(client, agent):
    upload_file(client, agent)

    enqueue_pending_files()

    assert KnowledgeFile.objects.get().status == "ready"


@pytest.mark.parametrize(("age_min", "expected_status"), [(1, "processing"), (4, "ready")])
def test_sweep_takes_over_only_an_expired_claim(agent, age_min, expected_status):
    started_at = timezone.now() - timedelta(minutes=age_min)
    KnowledgeFileFactory(agent=agent, status="processing", processing_started_at=started_at)

    enqueue_pending_files()

    assert KnowledgeFile.objects.get().status == expected_status
