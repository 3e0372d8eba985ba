from django.core.files.uploadedfile import SimpleUploadedFile

from leadline.intake.models import LeadImport
from tests.support import create_client


def upload_file(member):
    upload = SimpleUploadedFile("Leads.csv", b"Name,Phone\nHana Sato,212 555 0123\n")
    return create_client(member).post("/leads/imports", {"file": upload}, format="multipart")


def test_upload_past_the_rate_limit_is_refused(manager, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "import_per_organisation": (1, 3600)}
    upload_file(manager)

    response = upload_file(manager)

    assert (response.status_code, LeadImport.objects.count()) == (429, 1)
