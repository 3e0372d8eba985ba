from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class SynchronousViewHandler(ASGIHandler):
    """Runs a request's middleware and view in one call to a thread.

    All of them are synchronous, and Django's handler moves between the event loop and the thread
    for each middleware method, the view and the renderer.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
