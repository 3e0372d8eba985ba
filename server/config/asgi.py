import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
os.environ.setdefault("DATABASE_POOL_SIZE", "10")
django.setup(set_prefix=False)

from leadline.core.asgi_handler import SynchronousViewHandler  # noqa: E402
from leadline.core.request_size import RequestSizeLimiter  # noqa: E402
from leadline.notifications.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestSizeLimiter(SynchronousViewHandler()),
        "websocket": URLRouter([path("events", EventConsumer.as_asgi())]),
    }
)
