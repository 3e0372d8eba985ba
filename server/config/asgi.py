import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
os.environ.setdefault("DATABASE_POOL_SIZE", "10")
django_application = get_asgi_application()

from leadline.core.request_size import RequestSizeLimiter  # noqa: E402
from leadline.notifications.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestSizeLimiter(django_application),
        "websocket": URLRouter([path("events", EventConsumer.as_asgi())]),
    }
)
