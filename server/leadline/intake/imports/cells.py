from leadline.intake.export_format import unescape_cell
from leadline.intake.values import clean_text

Row = list[str]


def read_cell(text: str) -> str:
    """Undo the two ways in which exports protect text from a spreadsheet: '+1 and ="+1"."""
    text = clean_text(text)
    if text.startswith('="') and text.endswith('"') and text.count('"') == 2:
        return text[2:-1]
    return unescape_cell(text)
