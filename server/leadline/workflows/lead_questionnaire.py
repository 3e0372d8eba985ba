"""A lead's latest answers, laid over the questions that its agent asks now."""

from dataclasses import dataclass
from uuid import UUID

from leadline.calls.models import Answer
from leadline.calls.selectors import list_lead_answers
from leadline.leads.models import Lead


@dataclass(frozen=True)
class QuestionnaireItem:
    question_id: UUID
    question: str
    qualifying: bool
    answer: Answer | None


def list_questionnaire_items(lead: Lead) -> list[QuestionnaireItem]:
    """Return the agent's questions in order, then the answers to questions it no longer asks.

    An answered question keeps the wording with which it was asked.
    """
    answers = {answer.question_id: answer for answer in list_lead_answers(lead)}
    items = []
    for question in lead.agent.questions.all() if lead.agent else []:
        answer = answers.pop(question.id, None)
        text = answer.question_text if answer else question.text
        items.append(QuestionnaireItem(question.id, text, question.qualifying, answer))
    return items + [
        QuestionnaireItem(answer.question_id, answer.question_text, False, answer)
        for answer in answers.values()
    ]
