from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/accounts", views.list_demo_accounts),
    path("dev/mailbox", views.list_mailbox_messages),
    path("", include("dev.simulator.urls")),
    path("", include("config.urls")),
]
