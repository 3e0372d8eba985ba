import uuid

from rest_framework.request import Request


def derive_record_id(request: Request, *, namespace: uuid.UUID) -> uuid.UUID:
    """Return the ID for the record that `request` creates.

    Requests with the same Idempotency-Key header in one `namespace` (the acting user's or member's
    ID) get the same ID, so a retry finds the first request's record.
    """
    key = request.headers.get("Idempotency-Key")
    return uuid.uuid5(namespace, f"{request.path}:{key}") if key else uuid.uuid4()
