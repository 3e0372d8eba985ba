import pytest

from leadline.conversation.retrieval import KnowledgeIndex, extract_terms, split_passages

HANDBOOK = """
Warranty
Every panel carries a 25-year warranty. Inverters are covered for 12 years.

Installation
Installation takes two to three days. We connect the meter afterwards.

Do you offer a senior discount?
Yes, seniors save five percent.

Are pets allowed in the showroom?
Pets are welcome on a leash.

Housekeeping is not needed after our crew leaves.
"""
PRICES = """
System | Panels | Price
Starter | 10 | $11,900
Family | 18 | $19,400

Gold plan
$49 a month
"""


def build_index(**documents):
    return KnowledgeIndex({name: split_passages(text) for name, text in documents.items()})


@pytest.fixture(scope="module")
def index():
    return build_index(handbook=HANDBOOK, prices=PRICES)


def test_answer_cites_its_document(index):
    assert index.find_answer("How much is the Family system?").source == "prices"


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        pytest.param("How long is the warranty?", "25-year", id="prose"),
        pytest.param("what does the starter cost", "$11,900", id="table"),
        pytest.param("is there a guarantee", "25-year", id="synonym"),
        pytest.param("can I bring my dog", "on a leash", id="more specific word"),
        pytest.param("how long is the warrenty", "25-year", id="typing error"),
        pytest.param("do i need house keeping", "Housekeeping", id="split word"),
        pytest.param("oh neat um do you know if seniors get a discount", "five", id="preamble"),
    ],
)
def test_finds_answer(index, question, expected):
    assert expected in index.find_answer(question).text


@pytest.mark.parametrize(
    "question",
    [
        pytest.param("Do you sell wind turbines?", id="unknown topic"),
        pytest.param("Do you offer a student discount?", id="other qualifier"),
        pytest.param("Does the warranty cover hail damage?", id="partly covered"),
        pytest.param("How much is an inverter?", id="no price stated"),
        pytest.param("How much is a battery?", id="price of another product"),
        pytest.param("Can you tell me more?", id="no topic"),
    ],
)
def test_declines_question_that_documents_do_not_answer(index, question):
    assert index.find_answer(question) is None


def test_answer_names_heading_that_it_depends_on(index):
    assert index.find_answer("how much is the gold plan").text == "Gold plan: $49 a month."


def test_answer_has_at_most_two_sentences():
    index = build_index(terms="Refunds take a week. Keep the receipt. Bring the box.")

    assert index.find_answer("refunds").text == "Refunds take a week. Keep the receipt."


def test_answer_from_long_sentence_has_at_most_300_characters():
    index = build_index(terms="Refunds apply to " + "unopened boxes, " * 60 + "and nothing else.")

    assert len(index.find_answer("do you give refunds").text) <= 300


def test_empty_index_declines():
    assert build_index().find_answer("How long is the warranty?") is None


def test_synonyms_share_term():
    assert extract_terms("the loans") == extract_terms("financing")


def test_question_without_subject_about_price_gets_an_amount():
    index = build_index(plans="Every plan has a free trial.\n\nStarter costs $4 a month.")

    assert "$4" in index.find_answer("how much is it").text


def test_short_faq_answer_is_spoken_whole():
    index = build_index(faq="Can you move a piano?\nWe move uprights. We do not move grand pianos.")

    assert index.find_answer("can you move a grand piano").text.startswith("We move uprights.")


@pytest.mark.parametrize(
    "question",
    [
        pytest.param("do they do outdoor seeding", id="homophone"),
        pytest.param("is there outdoor seating or anything like that", id="closing tag"),
        pytest.param("is there outdoor seating before i book a table", id="trailing clause"),
    ],
)
def test_finds_answer_despite_noise(question):
    index = build_index(
        faq="Is there outdoor seating?\nWe have a patio.\n\nCan I book a table?\nYes, online."
    )

    assert index.find_answer(question).text == "We have a patio."
