import pytest
from django.db.migrations.recorder import MigrationRecorder


def test_health_needs_no_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.django_db
def test_server_is_ready_without_redis(client, settings, unused_tcp_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unused_tcp_port}"

    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


@pytest.mark.django_db
def test_server_with_a_pending_migration_is_not_ready(client):
    MigrationRecorder.Migration.objects.filter(app="leads").delete()

    assert client.get("/ready").status_code == 503
