"""Sign-in codes and session tokens."""

import logging
import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework_simplejwt.tokens import AccessToken

from leadline.accounts.models import Session, SignInCode, User
from leadline.core.errors import ApplicationError, UnavailableError
from leadline.core.rate_limits import enforce_rate_limit, refund_request

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_GUESS_COUNT = 5


def send_sign_in_code(*, email: str, client_address: str) -> None:
    """Email a new code. It bypasses the outbox so that the code is stored only as a hash."""
    enforce_rate_limit("sign_in_code_per_address", client_address)
    email_counter = enforce_rate_limit("sign_in_code_per_email", email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    text = (
        f"Your Leadline sign-in code is {code}.\n\n"
        "It works once, for ten minutes. If you didn't ask for it, ignore this email.\n"
    )
    try:
        send_mail(f"{code} is your Leadline code", text, None, [email])
    except (OSError, ValueError) as error:
        logger.error("Sending a sign-in code failed: %s", type(error).__name__)
        refund_request(email_counter)
        raise UnavailableError(
            "email_unavailable", "We couldn't send the code. Check the address and try again."
        ) from error
    # Stored last, or each refunded request would allow further guesses.
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "guess_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )


def verify_sign_in_code(*, email: str, code: str, client_address: str) -> User:
    """Return the user who owns `email`. Every failure gives the same refusal."""
    enforce_rate_limit("sign_in_guess_per_address", client_address)
    if not consume_guess(email, code):
        raise ApplicationError(
            "invalid_code", "That code is wrong or has expired. Check it, or ask for a new one."
        )
    user, _ = User.objects.get_or_create(email=email)
    return user


@transaction.atomic
def consume_guess(email: str, code: str) -> bool:
    usable_codes = SignInCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), guess_count__lt=MAX_GUESS_COUNT
    )
    stored_code = usable_codes.select_for_update().first()
    if stored_code is None:
        return False
    if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.delete()
        return True
    stored_code.guess_count += 1
    stored_code.save(update_fields=["guess_count"])
    return False


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def issue_token(user: User) -> str:
    token = AccessToken.for_user(user)
    Session.objects.create(id=token["jti"], user=user, expires_at=timezone.now() + token.lifetime)
    return str(token)
