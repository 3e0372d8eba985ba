from charset_normalizer import from_bytes

# What Notepad and Excel write. Unrestricted detection misreads short Western European files.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def decode_text(content: bytes) -> str | None:
    """Return the text of a user's file, or None when `content` is not text."""
    match = from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=0.6).best()
    return None if match is None else str(match)
