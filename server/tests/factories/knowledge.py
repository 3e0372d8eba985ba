import io

import docx
import factory
from factory.django import DjangoModelFactory
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, DictionaryObject, NameObject

from leadline.conversation.retrieval import split_passages
from leadline.knowledge.models import KnowledgeFile, KnowledgeFileStatus
from tests.factories.agents import AgentFactory


class KnowledgeFileFactory(DjangoModelFactory):
    """A ready file that holds `text`."""

    class Meta:
        model = KnowledgeFile

    class Params:
        text = "The warranty covers panels for 25 years."

    agent = factory.SubFactory(AgentFactory)
    file = factory.django.FileField(data=b"The warranty lasts 25 years.")
    file_name = "Warranty terms.txt"
    size_bytes = factory.LazyAttribute(lambda file: len(file.text))
    status = KnowledgeFileStatus.READY
    passages = factory.LazyAttribute(lambda file: split_passages(file.text))


def create_pdf(text="", **encryption):
    writer = PdfWriter()
    page = writer.add_blank_page(600, 800)
    font = {"/Type": "/Font", "/Subtype": "/Type1", "/BaseFont": "/Helvetica"}
    font_object = DictionaryObject({NameObject(key): NameObject(font[key]) for key in font})
    fonts = DictionaryObject({NameObject("/F1"): font_object})
    page[NameObject("/Resources")] = DictionaryObject({NameObject("/Font"): fonts})
    content = DecodedStreamObject()
    content.set_data(f"BT /F1 12 Tf 72 700 Td ({text}) Tj ET".encode("latin-1"))
    page.replace_contents(content)
    if encryption:
        writer.encrypt(algorithm="AES-256", **encryption)
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def create_docx(body_xml):
    """Return a DOCX whose body holds the WordprocessingML element `body_xml`."""
    namespaces = (
        'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" '
        'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"'
    )
    document = docx.Document()
    document.element.body.insert(
        0, docx.oxml.parse_xml(body_xml.replace(">", f" {namespaces}>", 1))
    )
    output = io.BytesIO()
    document.save(output)
    return output.getvalue()
