from collections.abc import Mapping

import httpx

# Servers commonly close an idle connection after 5 s, which fails a request sent at that moment.
KEEP_ALIVE_SEC = 2


def build_bearer_headers(api_key: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {api_key}"} if api_key else {}


def create_speech_client(
    url: str, *, headers: Mapping[str, str], timeout_sec: float | None
) -> httpx.AsyncClient:
    """The pool has no limit, so that no live call's request waits for another call's."""
    limits = httpx.Limits(max_keepalive_connections=20, keepalive_expiry=KEEP_ALIVE_SEC)
    return httpx.AsyncClient(base_url=url, headers=headers, timeout=timeout_sec, limits=limits)
