from rest_framework.views import APIView


class PublicView(APIView):
    """A route that takes no bearer token."""

    authentication_classes = ()
    permission_classes = ()
