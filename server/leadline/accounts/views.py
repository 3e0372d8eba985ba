from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leadline.accounts import serializers
from leadline.accounts.authentication import get_session
from leadline.accounts.services import send_sign_in_code
from leadline.core.rate_limits import get_client_address
from leadline.core.schema import describe_refusals
from leadline.core.serializers import parse_body
from leadline.core.views import PublicView
from leadline.workflows.sessions import refresh_memberships, sign_in, sign_out


class SignInCodeView(PublicView):
    @extend_schema(
        operation_id="sendSignInCode",
        request=serializers.SignInCodeSerializer,
        responses={200: serializers.SignInCodeSerializer, **describe_refusals(429)},
    )
    def post(self, request: Request) -> Response:
        """Email a six-digit code. The reply is the same whether or not the address is known."""
        body = parse_body(serializers.SignInCodeSerializer, request)
        send_sign_in_code(email=body["email"], client_address=get_client_address(request))
        return Response(serializers.SignInCodeSerializer(body).data)


class VerificationView(PublicView):
    @extend_schema(
        operation_id="verifySignInCode",
        request=serializers.VerificationSerializer,
        responses={200: serializers.SignInSerializer, **describe_refusals(429)},
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a token, accepting pending invitations."""
        body = parse_body(serializers.VerificationSerializer, request)
        result = sign_in(**body, client_address=get_client_address(request))
        return Response(serializers.SignInSerializer(result).data)


class SessionView(APIView):
    @extend_schema(operation_id="getAccount", responses=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user and their memberships, accepting pending invitations."""
        user = get_session(request).user
        account = {"email": user.email, "memberships": refresh_memberships(user)}
        return Response(serializers.AccountSerializer(account).data)

    @extend_schema(operation_id="revokeSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Revoke the token and close its sockets."""
        sign_out(get_session(request))
        return Response(status=204)
