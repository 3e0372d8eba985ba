from http import HTTPStatus

from asgiref.sync import async_to_sync

from leadline.providers.asterisk.ari import AriClient, AriError
from leadline.providers.asterisk.configuration import TRUNK_ENDPOINT, load_configuration
from leadline.providers.asterisk.numbers import build_dial_string, is_e164, is_permitted_destination
from leadline.providers.errors import ProviderError


class SipSmsSender:
    """Sends a SIP MESSAGE through the trunk. ARI does not report the carrier's response."""

    def __init__(self) -> None:
        self._configuration = load_configuration()

    def send_sms(self, *, from_number: str, to_number: str, text: str) -> None:
        if not is_e164(from_number):
            raise ProviderError("from_number is not an E.164 number", retryable=False)
        if not is_permitted_destination(to_number, self._configuration.allowed_regions):
            raise ProviderError(
                "to_number is not an ordinary number in ALLOWED_CALL_REGIONS", retryable=False
            )
        async_to_sync(self._send_message)(from_number, to_number, text)

    async def _send_message(self, from_number: str, to_number: str, text: str) -> None:
        dial_string = build_dial_string(to_number, self._configuration.dial_prefix)
        message = {"from": from_number, "to": f"pjsip:{dial_string}", "body": text}
        client = AriClient(self._configuration.url, self._configuration.password)
        try:
            # ARI would accept a message for a dead trunk, and lose it.
            trunk = await client.send_request("GET", f"endpoints/PJSIP/{TRUNK_ENDPOINT}")
            if trunk["state"] != "online":
                raise ProviderError("The SIP trunk is not reachable")
            await client.send_request("PUT", "endpoints/sendMessage", **message)
        except AriError as error:
            error.retryable = error.status != HTTPStatus.BAD_REQUEST
            raise
        finally:
            await client.close_connection()
