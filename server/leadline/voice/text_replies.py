"""Acts on text messages sent to a business's number. Only an opt-out has an effect."""

import re

from leadline.conversation.interpreter import Intent, classify_intent
from leadline.leads.do_not_call import add_do_not_call_entry
from leadline.leads.models import DoNotCallReason
from leadline.organisations.models import PhoneNumber
from leadline.providers.telephony import TextMessage

# Carriers' standard keywords. Each counts only as the whole message, unlike "cancel my meeting".
OPT_OUT_KEYWORD = re.compile(
    r"\W*(?:stop(?: ?all)?|unsubscribe|cancel|end|quit|revoke|opt\W?out)\W*", re.IGNORECASE
)


def handle_text_reply(message: TextMessage) -> None:
    if not (message.from_number and is_opt_out(message.text)):
        return
    if phone_number := PhoneNumber.objects.filter(number=message.to_number).first():
        add_do_not_call_entry(
            organisation_id=phone_number.organisation_id,
            phone=message.from_number,
            reason=DoNotCallReason.OPTED_OUT,
        )


def is_opt_out(text: str) -> bool:
    prediction = classify_intent(text)
    is_request = prediction.intent == Intent.OPT_OUT and prediction.is_certain
    return is_request or OPT_OUT_KEYWORD.fullmatch(text) is not None
