import uuid

import httpx
import pytest
from django.core.asgi import get_asgi_application

from leadline.core.request_size import KILOBYTE, MEGABYTE, RequestSizeLimiter

UPLOAD_PATH = f"/agents/{uuid.UUID(int=1)}/files"


async def post_body(path, content):
    transport = httpx.ASGITransport(RequestSizeLimiter(get_asgi_application()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, content=content)


@pytest.mark.parametrize(
    ("path", "size_bytes", "stated_limit"),
    [
        ("/auth/code", 256 * KILOBYTE + 1, "256 KB"),
        (UPLOAD_PATH, 11 * MEGABYTE, "10 MB"),
        ("/leads/imports", 51 * MEGABYTE, "50 MB"),
    ],
)
async def test_oversized_body_is_refused_with_its_limit(path, size_bytes, stated_limit):
    response = await post_body(path, bytes(size_bytes))

    assert response.status_code == 413
    assert stated_limit in response.json()["message"]


async def test_body_without_a_declared_length_is_counted():
    async def generate_chunks():
        for _ in range(300):
            yield bytes(KILOBYTE)

    response = await post_body("/auth/code", generate_chunks())

    assert response.status_code == 413


@pytest.mark.django_db(transaction=True)
async def test_upload_within_its_limit_reaches_the_route():
    response = await post_body(UPLOAD_PATH, bytes(10 * MEGABYTE))

    assert response.json()["error"] == "unauthenticated"
