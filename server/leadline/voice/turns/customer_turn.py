from dataclasses import dataclass

from leadline.conversation.interpreter import is_backchannel


@dataclass
class CustomerTurn:
    """Times are on the event loop's clock.

    Attributes:
        is_overlapping: It started while the agent was speaking, too early to be an answer.
        is_paused: The customer is quiet, and the transcript has been requested.
        is_noise: It was transcribed while it went on, and did not interrupt the agent.
        is_closed: Further sound counts as silence, so that it ends.
        stable_ms: The time since `text` changed, or was last checked for a change.
        timeout_ms: The silence that ends it, or None until `text` covers all of its speech.
    """

    start_sec: float
    is_overlapping: bool
    text: str = ""
    duration_ms: int = 0
    speech_ms: int = 0
    is_paused: bool = False
    is_noise: bool = False
    is_closed: bool = False
    stable_ms: int = 0
    timeout_ms: int | None = None
    speech_end_time: float = 0
    commit_time: float = 0
    recognition_sec: float = 0

    @property
    def has_content(self) -> bool:
        """False for a cough, a hesitation, and "uh-huh" while the agent speaks."""
        return not is_backchannel(self.text) if self.is_overlapping else bool(self.text.strip())

    def update_text(self, text: str) -> None:
        if text != self.text:
            self.text, self.stable_ms = text, 0
