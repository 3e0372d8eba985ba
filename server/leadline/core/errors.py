"""Refusals that services raise. The API renders each as {error, message} plus its `extra` keys."""

from typing import Any


class ApplicationError(Exception):
    """`code` is stable and for programs; `message` is a sentence for the user."""

    status = 400

    def __init__(self, code: str, message: str, **extra: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.extra = extra


class InvalidFieldError(ApplicationError):
    """One request field, named as in the API, has an unacceptable value."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("invalid", message, fields={field_name: message})


class UnauthorisedError(ApplicationError):
    status = 401


class ForbiddenError(ApplicationError):
    status = 403


class NotFoundError(ApplicationError):
    status = 404

    def __init__(self, noun: str) -> None:
        super().__init__("not_found", f"This {noun} doesn't exist or was deleted.")


class ConflictError(ApplicationError):
    status = 409


class TooLargeError(ApplicationError):
    status = 413


class RateLimitedError(ApplicationError):
    status = 429


class UnavailableError(ApplicationError):
    status = 503
