import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support import create_client


@pytest.fixture
def post_form(anonymous_client, organisation):
    """Post as a form tool does, with the secret in the query."""

    def post_body(body, *, query="", **options):
        path = f"/intake/{organisation.id}?secret={organisation.intake_secret}&{query}"
        return anonymous_client.post(path, body, **options)

    return post_body


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def upload_file(client):
    def upload_content(content, *, api_client=client):
        content = content.encode() if isinstance(content, str) else content
        body = {"file": SimpleUploadedFile("leads.csv", content)}
        return api_client.post("/leads/imports", body, format="multipart")

    return upload_content


@pytest.fixture
def import_file(client, upload_file, after_commit):
    """Upload, confirm and run an import. Return its result with its skipped rows."""

    def import_content(content, *, api_client=client, **confirmation):
        path = f"/leads/imports/{upload_file(content, api_client=api_client).json()['id']}"
        with after_commit():
            api_client.post(f"{path}/confirm", confirmation)
        skipped_rows = api_client.get(f"{path}/skipped-rows").json()["results"]
        return {**api_client.get(path).json(), "skippedRows": skipped_rows}

    return import_content
