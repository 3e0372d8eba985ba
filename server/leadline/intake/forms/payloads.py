"""Reads each form tool's payload into one list of labelled values."""

import json
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Any

from leadline.core.errors import ApplicationError
from leadline.intake.call_permission import is_agreement
from leadline.intake.field_matching import LeadField, SourceField, match_label
from leadline.intake.models import FormTool
from leadline.intake.values import clean_text

FRAMER_ID_HEADER = "Framer-Webhook-Submission-Id"
FIELDS_BY_INPUT_TYPE = {
    **dict.fromkeys(("phone_number", "INPUT_PHONE_NUMBER", "tel"), LeadField.PHONE),
    **dict.fromkeys(("email", "INPUT_EMAIL"), LeadField.EMAIL),
    **dict.fromkeys(("legal", "acceptance"), LeadField.CONSENT),
}
LABEL_KEYS = ("label", "question", "name", "key")
VALUE_KEYS = ("value", "values", "answer")
ELEMENTOR_KEY = re.compile(r"fields\[([^\]]+)\]\[(\w+)\]")
JOTFORM_KEY = re.compile(r"q\d+_(.+)")
GRAVITY_FORMS_KEY = re.compile(r"\d+(\.\d+)?")


@dataclass(frozen=True)
class FormPost:
    """`submission_id` is the same in a redelivery, and empty when the tool sends none."""

    tool: FormTool
    fields: list[SourceField]
    submission_id: str = ""
    is_test: bool = False


def read_form_post(body: Any, headers: Mapping[str, str]) -> FormPost:
    try:
        return read_payload(body, headers)
    except (AttributeError, KeyError, RecursionError, TypeError, ValueError) as error:
        raise ApplicationError(
            "unreadable", "The post doesn't hold the fields of one form submission."
        ) from error


def read_payload(body: Any, headers: Mapping[str, str]) -> FormPost:
    match body:
        case [dict(submission)]:
            return read_payload(submission, headers)
        case {"form_response": dict(response)}:
            return FormPost(FormTool.TYPEFORM, read_typeform(response), get_text(response, "token"))
        case {"data": {"fields": list(fields)}, "eventId": _}:
            return FormPost(FormTool.TALLY, list(read_tally(fields)), get_text(body, "eventId"))
        case {"payload": {"data": dict(data)} as payload}:
            return FormPost(FormTool.WEBFLOW, list(flatten_fields(data)), get_text(payload, "id"))
        case {"data": dict(data), "site": _}:
            return FormPost(FormTool.WEBFLOW, list(flatten_fields(data)), get_text(body, "_id"))
        case {"rawRequest": str(raw_request)}:
            fields = list(read_jotform(json.loads(raw_request)))
            return FormPost(FormTool.JOTFORM, fields, get_text(body, "submissionID"))
        case {"user_column_data": list(columns)}:
            fields = [read_google_column(column) for column in columns]
            is_test = body.get("is_test") is True
            return FormPost(FormTool.GOOGLE_ADS, fields, get_text(body, "lead_id"), is_test)
        case {"form_id": _} if any(map(GRAVITY_FORMS_KEY.fullmatch, body)):
            entry_id = [body.get(key) for key in ("form_id", "id", "date_created")]
            submission_id = format_value(entry_id) if body.get("id") else ""
            return FormPost(FormTool.GRAVITY_FORMS, list(read_gravity_forms(body)), submission_id)
        case dict() if any(map(ELEMENTOR_KEY.match, body)):
            return FormPost(FormTool.ELEMENTOR, read_elementor(body))
    tool = FormTool.FRAMER if FRAMER_ID_HEADER in headers else FormTool.OTHER
    submission_id = headers.get(FRAMER_ID_HEADER) or headers.get("Idempotency-Key", "")
    return FormPost(tool, list(flatten_fields(body)), submission_id)


def format_value(value: Any) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case float() if value.is_integer():
            return str(int(value))
        case dict():
            return format_value(list(value.values()))
        case list():
            return ", ".join(filter(None, map(format_value, value)))
    return clean_text(str(value))


def get_text(values: dict[str, Any], key: str) -> str:
    return format_value(values.get(key))


def create_field(label: Any, value: Any, input_type: str = "") -> SourceField:
    label_text = " ".join(format_value(label).split()) or "Untitled field"
    return SourceField(label_text, [format_value(value)], FIELDS_BY_INPUT_TYPE.get(input_type))


def flatten_fields(values: dict[str, Any], prefix: str = "") -> Iterator[SourceField]:
    """Yield {"contact": {"phone": ...}} as the field "contact phone"."""
    for key, value in values.items():
        if isinstance(value, dict):
            yield from flatten_fields(value, f"{prefix}{key} ")
        elif isinstance(value, list) and value and all(map(is_named_value, value)):
            yield from map(read_named_value, value)
        else:
            yield create_field(prefix + key.removesuffix("[]"), value)


def is_named_value(item: Any) -> bool:
    """Tell whether `item` is like {"name": "phone", "value": ...}."""
    return (
        isinstance(item, dict)
        and any(key in item for key in LABEL_KEYS)
        and any(key in item for key in VALUE_KEYS)
    )


def read_named_value(item: dict[str, Any]) -> SourceField:
    label = next(filter(None, map(item.get, LABEL_KEYS)), "")
    return create_field(label, [item.get(key) for key in VALUE_KEYS], get_text(item, "type"))


def read_typeform(response: dict[str, Any]) -> list[SourceField]:
    """A skipped question is in the definition and not among the answers."""
    answers = {answer["field"]["id"]: answer for answer in response["answers"]}
    questions = {answer_id: answer["field"] for answer_id, answer in answers.items()}
    definitions = response.get("definition", {}).get("fields", [])
    questions |= {definition["id"]: definition for definition in definitions}
    fields = []
    for question_id, question in questions.items():
        answer = answers.get(question_id, {})
        value = answer.get(answer.get("type"))
        if isinstance(value, dict):
            value = [value.get(key) for key in ("label", "labels", "other", "amount")]
        label = question.get("title") or question.get("ref")
        fields.append(create_field(label, value, question.get("type", "")))
    return [*fields, *flatten_fields(response.get("hidden") or {})]


def read_tally(fields: list[dict[str, Any]]) -> Iterator[SourceField]:
    """Choices arrive as option IDs, and each checkbox again as a field "<key>_<option ID>"."""
    option_keys = {
        f"{field.get('key')}_{option['id']}"
        for field in fields
        for option in field.get("options") or []
    }
    for field in fields:
        if field.get("key") in option_keys:
            continue
        value = field.get("value")
        options = {option["id"]: option["text"] for option in field.get("options") or []}
        if options:
            option_ids = value if isinstance(value, list) else [value]
            value = [options.get(option_id, option_id) for option_id in option_ids]
        yield create_field(field.get("label"), value, field.get("type", ""))
        for text in options.values() if field.get("type") == "CHECKBOXES" else ():
            if match_label(text) == LeadField.CONSENT and is_agreement(text):
                yield create_field(text, text in (value or []))


def read_jotform(answers: dict[str, Any]) -> Iterator[SourceField]:
    for key, value in answers.items():
        if not (match := JOTFORM_KEY.fullmatch(key)):
            continue
        parts = value if isinstance(value, dict) else {}
        if parts.keys() & {"first", "last"}:
            yield create_field("First name", parts.get("first"))
            yield create_field("Last name", parts.get("last"))
        elif parts.keys() & {"full", "area"}:
            country_code = get_text(parts, "country").lstrip("+")
            number = " ".join(get_text(parts, name) for name in ("full", "area", "phone"))
            yield create_field(
                match[1], f"+{country_code} {number}" if country_code else number, "tel"
            )
        else:
            yield create_field(match[1], value)


def read_google_column(column: dict[str, Any]) -> SourceField:
    """The name of a standard column is free text, while its ID is fixed, such as PHONE_NUMBER."""
    column_id = get_text(column, "column_id")
    is_standard = match_label(column_id) != LeadField.EXTRA
    label = column_id if is_standard else column.get("column_name") or column_id
    return create_field(label, column.get("string_value"))


def read_gravity_forms(entry: dict[str, Any]) -> Iterator[SourceField]:
    """Keys are "<field ID>.<input ID>". The set of inputs tells a name from a consent box."""
    inputs_by_field: dict[str, dict[str, str]] = {}
    for key in filter(GRAVITY_FORMS_KEY.fullmatch, entry):
        field_id, _, input_id = key.partition(".")
        inputs_by_field.setdefault(field_id, {})[input_id] = get_text(entry, key)
    for field_id, inputs in inputs_by_field.items():
        if "3" in inputs and "6" in inputs and "1" not in inputs:
            yield create_field("First name", inputs["3"])
            yield create_field("Last name", inputs["6"])
        elif inputs.keys() == {"1", "2", "3"} and is_gravity_consent(inputs):
            yield create_field(inputs["2"] or "Consent", inputs["1"] == "1", "acceptance")
        else:
            yield create_field(f"Field {field_id}", inputs)


def is_gravity_consent(inputs: dict[str, str]) -> bool:
    """A consent field's inputs are its state, its wording and the form's revision number."""
    return inputs["1"] in ("", "1") and inputs["3"].isdigit()


def read_elementor(body: dict[str, Any]) -> list[SourceField]:
    attributes_by_field: dict[str, dict[str, Any]] = {}
    for key, value in body.items():
        if match := ELEMENTOR_KEY.fullmatch(key):
            attributes_by_field.setdefault(match[1], {})[match[2]] = value
    return [
        create_field(field.get("title") or field_id, field.get("value"), field.get("type", ""))
        for field_id, field in attributes_by_field.items()
    ]
