"""One submission by Hana Sato in each tool's shape. Each function returns the post's arguments."""

import json
from urllib.parse import urlencode

WORDING = "I agree to an automated call"


def encode_form(fields):
    return {"body": urlencode(fields), "content_type": "application/x-www-form-urlencoded"}


def create_html_post(is_ticked):
    fields = [("Full Name", "Hana Sato"), ("E-mail", "hana@example.com"), ("TEL", "212.555.0123")]
    consent = [("consent", "no"), ("consent", "yes")] if is_ticked else [("consent", "no")]
    return encode_form([*fields, ("Roof", "Flat"), *consent])


def create_webflow_post(is_ticked):
    data = {
        "Name": "Hana Sato",
        "Email 2": "hana@example.com",
        "Phone Number": 2125550123,
        "Roof": "Flat",
        "Consent": "true" if is_ticked else "false",
    }
    payload = {"name": "Quote form", "id": "65f1", "siteId": "64aa", "data": data}
    return {"body": {"triggerType": "form_submission", "payload": payload}}


def create_typeform_post(is_ticked):
    questions = [
        ("Hi! What's your name?", "short_text", "text", "Hana Sato"),
        ("Where do we send the quote?", "email", "email", "hana@example.com"),
        ("How do we reach you?", "phone_number", "phone_number", "+12125550123"),
        ("Roof", "multiple_choice", "choice", {"id": "c1", "label": "Flat"}),
        ("Automated calls", "legal", "boolean", is_ticked),
    ]
    definitions, answers = [], []
    for index, (title, field_type, answer_type, value) in enumerate(questions):
        field = {"id": f"f{index}", "type": field_type}
        definitions.append({**field, "title": title})
        answers.append({"type": answer_type, answer_type: value, "field": field})
    response = {"token": "a3a1", "definition": {"fields": definitions}, "answers": answers}
    return {"body": {"event_type": "form_response", "form_response": response}}


def create_tally_post(is_ticked):
    roofs = [{"id": "o1", "text": "Flat"}, {"id": "o2", "text": "Pitched"}]
    fields = [
        {"key": "q1", "label": "Your name", "type": "INPUT_TEXT", "value": "Hana Sato"},
        {"key": "q2", "label": None, "type": "INPUT_EMAIL", "value": "hana@example.com"},
        {"key": "q3", "label": "Reach me", "type": "INPUT_PHONE_NUMBER", "value": "+12125550123"},
        {"key": "q4", "label": "Roof", "type": "DROPDOWN", "value": ["o1"], "options": roofs},
        {
            "key": "q5",
            "label": None,
            "type": "CHECKBOXES",
            "value": ["o3"] if is_ticked else None,
            "options": [{"id": "o3", "text": WORDING}],
        },
        {"key": "q5_o3", "label": f"({WORDING})", "type": "CHECKBOXES", "value": is_ticked or None},
    ]
    return {"body": {"eventId": "e-1", "eventType": "FORM_RESPONSE", "data": {"fields": fields}}}


def create_jotform_post(is_ticked):
    answers = {
        "slug": "submit/2410",
        "q3_name": {"first": "Hana", "last": "Sato"},
        "q12_email": "hana@example.com",
        "q13_phoneNumber": {"full": "(212) 555-0123"},
        "q14_Roof": "Flat",
        "q15_iAgree": [WORDING] if is_ticked else "",
    }
    body = {"formID": "2410", "submissionID": "5871", "rawRequest": json.dumps(answers)}
    return {"body": body, "format": "multipart"}


def create_elementor_post(is_ticked):
    return encode_form(
        {
            "No Label name": "Hana Sato",
            "Email": "hana@example.com",
            "No Label field_7c1e": "(212) 555-0123",
            "Roof": "Flat",
            "Acceptance": "on" if is_ticked else "",
            "form_id": "4f2a",
            "form_name": "Quote form",
        }
    )


def create_advanced_elementor_post(is_ticked):
    fields = [
        ("name", "text", "", "Hana Sato"),
        ("email", "email", "Email", "hana@example.com"),
        ("field_1", "tel", "Reach me", "212 555 0123"),
        ("field_2", "select", "Roof", "Flat"),
        ("field_3", "acceptance", "", "on" if is_ticked else ""),
    ]
    values = {"form[name]": "Quote form"}
    for field_id, *attributes in fields:
        for name, value in zip(("type", "title", "value"), attributes, strict=True):
            values[f"fields[{field_id}][{name}]"] = value
    return encode_form(values)


def create_contact_form_7_post(is_ticked):
    return {
        "body": {
            "your-name": "Hana Sato",
            "your-email": "hana@example.com",
            "tel-482": "2125550123",
            "Roof": ["Flat"],
            "acceptance-17": "1" if is_ticked else "",
        }
    }


def create_gravity_forms_post(is_ticked):
    entry = {"id": "88", "form_id": "2", "ip": "192.0.2.4", "date_created": "2027-01-12 15:00:00"}
    name = {"1.2": "", "1.3": "Hana", "1.4": "", "1.6": "Sato", "1.8": ""}
    consent = {"5.1": "1" if is_ticked else "", "5.2": WORDING, "5.3": "3"}
    contact = {"2": "hana@example.com", "3": "(212) 555-0123", "4": "Flat"}
    return {"body": {**entry, **name, **contact, **consent}}


def create_framer_post(is_ticked):
    body = {"Name": "Hana Sato", "Email": "hana@example.com", "Phone": "2125550123", "Roof": "Flat"}
    headers = {"Framer-Webhook-Submission-Id": "7d1c"}
    return {"body": {**body, "Consent": is_ticked}, "headers": headers}


def create_google_ads_post(is_ticked):
    columns = [
        ("FULL_NAME", "Full Name", "Hana Sato"),
        ("EMAIL", "User Email", "hana@example.com"),
        ("PHONE_NUMBER", "User Phone", "+12125550123"),
        ("COMPANY_NAME", "Company Name", "Flat"),
        ("may_we_call_you?", "", "Yes" if is_ticked else "No"),
    ]
    keys = ("column_id", "column_name", "string_value")
    column_data = [dict(zip(keys, column, strict=True)) for column in columns]
    return {"body": {"lead_id": "Cj0K", "form_id": 41, "user_column_data": column_data}}


def create_zapier_post(is_ticked):
    contact = {"firstName": "Hana", "lastName": "Sato", "mobilePhone": "1-212-555-0123"}
    body = {"contact": contact, "work_email": "Hana@Example.com", "Roof": "Flat"}
    return {"body": [{**body, "opt_in": str(is_ticked)}]}


POSTS_WITH_IDS = [
    create_webflow_post,
    create_typeform_post,
    create_tally_post,
    create_jotform_post,
    create_gravity_forms_post,
    create_framer_post,
    create_google_ads_post,
]
ALL_POSTS = [
    *POSTS_WITH_IDS,
    create_html_post,
    create_elementor_post,
    create_advanced_elementor_post,
    create_contact_form_7_post,
    create_zapier_post,
]
