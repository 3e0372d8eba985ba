from leadline.conversation.retrieval import split_passages


def get_texts(document):
    return [passage["text"] for passage in split_passages(document)]


def test_passage_keeps_enclosing_headings():
    passages = split_passages("# Acme\n\n## Warranty\n\nIt lasts ten years.")

    assert passages == [{"heading": "Acme\nWarranty", "text": "It lasts ten years."}]


def test_question_becomes_heading_of_its_answer():
    passages = split_passages("Q: Do you deliver?\nA: Yes, on weekdays.")

    assert passages == [{"heading": "Do you deliver?", "text": "Yes, on weekdays."}]


def test_joins_wrapped_lines():
    assert get_texts("A typical instal-\nlation takes two\ndays.") == [
        "A typical installation takes two days."
    ]


def test_table_row_names_its_columns():
    table = "| Plan | Price | Users |\n|---|---|---|\n| Basic | $20 | 5 |"

    assert get_texts(table) == ["Basic: Price $20, Users 5"]


def test_price_list_gives_one_passage_per_item():
    assert get_texts("Haircut ...... $30\nShave\t$15") == ["Haircut: $30", "Shave: $15"]


def test_short_list_becomes_one_enumeration():
    passages = split_passages("Every system includes:\n- Monitoring\n- Inspection")

    assert passages == [{"heading": "Every system includes:", "text": "Monitoring, Inspection"}]


def test_drops_page_numbers_and_link_targets():
    assert get_texts("Page 2 of 9\nSee [our terms](https://example.com/t).") == ["See our terms."]


def test_blank_document_has_no_passages():
    assert split_passages(" \n\n") == []


def test_list_without_bullets_ends_before_next_heading():
    document = "We serve these cities:\n\nDenver\n\nBoulder\n\nWarranty\n\nIt lasts ten years."

    assert get_texts(document) == ["Denver, Boulder", "It lasts ten years."]
