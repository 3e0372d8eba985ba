class ProviderError(Exception):
    """An external system failed. `retryable` states whether the same request can succeed later."""

    def __init__(self, message: str, *, retryable: bool = True) -> None:
        super().__init__(message)
        self.retryable = retryable
