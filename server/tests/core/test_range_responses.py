import io

import pytest

from leadline.core.range_responses import CHUNK_SIZE_BYTES, create_range_response


def request_range(rf, header, content=b"0123456789"):
    request = rf.get("/", headers={"Range": header})
    return create_range_response(request, io.BytesIO(content), "audio/wav")


@pytest.mark.parametrize(
    ("header", "expected_range", "expected_content"),
    [
        ("bytes=0-1", "bytes 0-1/10", b"01"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=8-99", "bytes 8-9/10", b"89"),
    ],
)
def test_range_selects_its_bytes(rf, header, expected_range, expected_content):
    response = request_range(rf, header)

    assert response.status_code == 206
    assert (response["Content-Range"], response.content) == (expected_range, expected_content)


def test_range_past_the_end_is_not_satisfiable(rf):
    assert request_range(rf, "bytes=10-").status_code == 416


def test_unreadable_range_returns_the_whole_file(rf):
    response = request_range(rf, "seconds=1-2")

    assert (response.status_code, response.content) == (200, b"0123456789")


async def test_long_range_is_streamed_whole(rf):
    content = bytes(range(256)) * (CHUNK_SIZE_BYTES // 100)

    response = request_range(rf, "bytes=3-", content)

    assert b"".join([chunk async for chunk in response]) == content[3:]
