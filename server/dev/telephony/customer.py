"""A scripted customer, who works out what was asked from the agent's words alone."""

from collections import deque
from collections.abc import Sequence

from dev.telephony.scenarios import DEFAULT_REPLIES, Scenario, Turn
from leadline.conversation.configuration import Question
from leadline.conversation.phrases import Phrase, split_sentences
from leadline.conversation.state import ReplyKind, Topic
from leadline.conversation.suggestions import suggest_answer

TOPICS_BY_PHRASE = {
    Phrase.SCREENING_REPLY: Topic.SCREENING,
    Phrase.ASK_GOOD_TIME: Topic.OPENING,
    Phrase.ASK_HOW_TO_HELP: Topic.HELP,
    Phrase.CONFIRM_PHONE: Topic.PHONE_CONFIRMATION,
    Phrase.OFFER_MEETING: Topic.MEETING_OFFER,
    Phrase.CONFIRM_SLOT: Topic.SLOT_CONFIRMATION,
    Phrase.OFFER_CALLBACK: Topic.CALLBACK_OFFER,
    Phrase.ASK_CALLBACK_TIME: Topic.CALLBACK_TIME,
    Phrase.OFFER_PERSON: Topic.PERSON_OFFER,
    Phrase.CONFIRM_OPT_OUT: Topic.OPT_OUT_CONFIRMATION,
    Phrase.ASK_ANYTHING_ELSE: Topic.ANYTHING_ELSE,
    Phrase.ASK_MORE_QUESTIONS: Topic.ANYTHING_ELSE,
}
TOPICS_BY_SENTENCE = {
    split_sentences(variant)[-1]: topic
    for phrase, topic in TOPICS_BY_PHRASE.items()
    for variant in phrase.value
}
TOPICS_BY_REPLY_KIND: dict[str, Topic] = {
    ReplyKind.YES_NO: Topic.OPENING,
    ReplyKind.NAME: Topic.NAME,
    ReplyKind.PHONE_NUMBER: Topic.PHONE_NUMBER,
    ReplyKind.CHOICE: Topic.SLOT_CHOICE,
    ReplyKind.TIME: Topic.TIME_PREFERENCE,
}


class ScriptedCustomer:
    def __init__(self, scenario: Scenario, questions: Sequence[Question]) -> None:
        self._turns = {topic: deque(turns) for topic, turns in scenario.replies.items()}
        self._questions = questions
        self._question: Question | None = None

    def choose_greeting(self) -> Turn:
        return self._take_turn(Topic.CONNECTING) or DEFAULT_REPLIES[Topic.CONNECTING]

    def choose_reply(self, agent_text: str, expected_reply: str) -> Turn:
        if question := self._find_question(agent_text, expected_reply):
            self._question = question
            return self._take_turn(Topic.QUESTION) or suggest_answer(question)
        self._question = None
        topic = TOPICS_BY_SENTENCE.get(split_sentences(agent_text)[-1])
        topic = topic or TOPICS_BY_REPLY_KIND.get(expected_reply, Topic.HELP)
        return self._take_turn(topic) or DEFAULT_REPLIES[topic]

    def _find_question(self, agent_text: str, expected_reply: str) -> Question | None:
        """A clarification, which does not repeat the question, continues the last one."""
        asked = [question for question in self._questions if question.text in agent_text]
        if asked:
            return max(asked, key=lambda question: len(question.text))
        is_other_prompt = split_sentences(agent_text)[-1] in TOPICS_BY_SENTENCE
        is_same_kind = self._question and self._question.answer_type == expected_reply
        return self._question if is_same_kind and not is_other_prompt else None

    def _take_turn(self, topic: Topic) -> Turn:
        turns = self._turns.get(topic)
        return turns.popleft() if turns else None
