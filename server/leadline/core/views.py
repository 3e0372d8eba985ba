from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicView(APIView):
    """A route that takes no bearer token and answers whatever the Accept header says.

    Its clients are form tools and audio players, whose headers are not ours to choose.
    """

    authentication_classes = ()
    permission_classes = ()

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        return JSONRenderer(), JSONRenderer.media_type
