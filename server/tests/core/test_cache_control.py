from tests.support import create_client


def test_response_is_kept_out_of_http_caches(manager):
    assert create_client(manager).get("/leads")["Cache-Control"] == "no-store"
