"""The child process of extraction.extract_text: a file on stdin, {text} or {failure} on stdout."""

import json
import resource
import sys

from leadline.core.request_size import MEGABYTE
from leadline.knowledge.document_text import read_document_text
from leadline.knowledge.errors import ExtractionError

MAX_MEMORY_BYTES = 768 * MEGABYTE


def main() -> None:
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        result = {"text": read_document_text(sys.stdin.buffer.read(), extension=sys.argv[1])}
    except ExtractionError as error:
        result = {"failure": error.failure}
    json.dump(result, sys.stdout)


if __name__ == "__main__":
    main()
