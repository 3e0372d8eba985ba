"""The layout of an exported lead list, which the importer recognises."""

import re

# Columns that an import reads back.
CONTACT_LABELS = ("Name", "Phone", "Email", "Time zone", "Stage", "Consent", "Do not call")
ID_LABEL = "Leadline ID"
# Columns that Leadline derives. An import leaves them out unless the user keeps them.
REPORT_LABELS = (
    "Consent date",
    "Consent source",
    "Consent wording",
    "Score",
    "Owner",
    "Source",
    "Created",
    "Last contact",
    ID_LABEL,
)
ANSWER_PREFIX = "Answer: "
EXTRA_FIELD_PREFIX = "Field: "

# Leading apostrophes are part of the pattern so that escaping is reversible for any text.
FORMULA_START = re.compile(r"'*\s*[=+\-@＝＋－＠]")


def escape_cell(text: str) -> str:
    """Make a spreadsheet show `text` as text, not as a formula or a rounded number."""
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text
