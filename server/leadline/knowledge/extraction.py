"""Parses uploads in a child process, so that no file can exhaust the worker's time or memory."""

import json
import subprocess
import sys
from pathlib import Path

from leadline.knowledge.errors import ExtractionError, ExtractionFailure

EXTRACTION_TIMEOUT_SEC = 60
SERVER_DIRECTORY = Path(__file__).parents[2]


def extract_text(content: bytes, extension: str) -> str:
    """Return the text of a file whose type is `extension`, or raise ExtractionError."""
    try:
        process = subprocess.run(
            [sys.executable, "-m", "leadline.knowledge.extraction_process", extension],
            input=content,
            cwd=SERVER_DIRECTORY,
            capture_output=True,
            timeout=EXTRACTION_TIMEOUT_SEC,
            check=True,
        )
    except subprocess.SubprocessError as error:
        raise ExtractionError(ExtractionFailure.TOO_COMPLEX) from error
    result = json.loads(process.stdout)
    if "failure" in result:
        raise ExtractionError(ExtractionFailure(result["failure"]))
    return result["text"]
