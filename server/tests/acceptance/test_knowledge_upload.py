from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support import create_client


def test_twelve_megabyte_pdf_is_rejected_with_a_size_message(admin, agent):
    upload = SimpleUploadedFile("Full catalogue.pdf", b"%PDF-" + bytes(12 * 1024 * 1024))

    response = create_client(admin).post(
        f"/agents/{agent.id}/files", {"file": upload}, format="multipart"
    )

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]
    assert not agent.files.exists()
