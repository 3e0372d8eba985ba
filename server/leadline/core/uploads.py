from urllib.parse import unquote

from django.core.files.uploadedfile import UploadedFile


def get_upload_name(upload: UploadedFile) -> str:
    """Return the name of `upload` as the user knows it, on one line.

    React Native's FormData percent-encodes the `filename` parameter, which Django leaves as sent.
    """
    name = " ".join(unquote(str(upload.name)).split())
    return "".join(character for character in name if character.isprintable())
