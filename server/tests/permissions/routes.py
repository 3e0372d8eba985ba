"""Who may call each route, and a valid request for it. "{name}" is a record of records.py."""

from dataclasses import dataclass, field

ADMIN = ("admin",)
MANAGER = ("admin", "manager")
REP = ("admin", "manager", "rep")

# Routes that no membership guards. Each has a credential of its own, or returns nothing private.
UNSCOPED_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /auth/session",
    "DELETE /auth/session",
    "POST /organisations",
    "POST /intake/{org_id}",
    "GET /forms/{form_token}",
    "POST /forms/{form_token}",
    "GET /voices/{voice_id}/sample",
    "GET /calls/{call_id}/recording.mp3",
}


@dataclass(frozen=True)
class Route:
    """`data` is the query of a GET and otherwise the body. `upload` is a file's name and bytes."""

    name: str
    roles: tuple[str, ...]
    data: dict = field(default_factory=dict)
    upload: tuple[str, bytes] | None = None


ROUTES = [
    Route("GET /me", REP),
    Route("PATCH /me", REP, {"away": True}),
    Route("GET /organisation", REP),
    Route("PATCH /organisation", ADMIN, {"name": "Renamed"}),
    Route("POST /organisation/intake-secret", ADMIN),
    Route("PATCH /organisation/stage-labels", MANAGER, {"won": "Signed"}),
    Route("GET /team", MANAGER),
    Route("POST /team", ADMIN, {"email": "invitee@example.com", "role": "rep"}),
    Route("GET /team/{member_id}", MANAGER),
    Route("PATCH /team/{member_id}", ADMIN, {"role": "admin"}),
    Route("DELETE /team/{member_id}", ADMIN),
    Route("GET /phone-numbers", ADMIN),
    Route("GET /voices", ADMIN),
    Route("POST /transfer-rule-previews", ADMIN, {"transferRules": "When qualified"}),
    Route("GET /agents", MANAGER),
    Route("POST /agents", ADMIN, {"name": "Miles", "phoneNumber": "{phone_number}"}),
    Route("GET /agents/{agent_id}", ADMIN),
    Route("PATCH /agents/{agent_id}", ADMIN, {"phoneNumber": "{phone_number}"}),
    Route("DELETE /agents/{agent_id}", ADMIN),
    Route(
        "PUT /agents/{agent_id}/questions",
        ADMIN,
        {"questions": [{"id": "{questionnaire_item_id}", "text": "Budget?"}]},
    ),
    Route("GET /agents/{agent_id}/files", ADMIN),
    Route("POST /agents/{agent_id}/files", ADMIN, upload=("Terms.txt", b"No deposit.")),
    Route("DELETE /agents/{agent_id}/files/{file_id}", ADMIN),
    Route("POST /agents/{agent_id}/files/{file_id}/retry", ADMIN),
    Route("GET /agents/{agent_id}/unanswered-questions", ADMIN),
    Route("DELETE /agents/{agent_id}/unanswered-questions/{question_id}", ADMIN),
    Route("POST /agents/{agent_id}/test-conversations", ADMIN),
    Route("POST /test-conversations/{conversation_id}/messages", ADMIN, {"text": "Yes"}),
    Route("GET /leads", REP, {"ownerId": "{rep_id}"}),
    Route("GET /leads/counts", REP, {"ownerId": "{rep_id}"}),
    Route("POST /leads", REP, {"phone": "+12125550199"}),
    Route("GET /leads/{lead_id}", REP),
    Route("PATCH /leads/{lead_id}", REP, {"name": "Renamed"}),
    Route("PATCH /leads/{lead_id}", MANAGER, {"ownerId": "{rep_id}"}),
    Route("DELETE /leads/{lead_id}", MANAGER),
    Route("POST /leads/{lead_id}/follow-up", REP),
    Route("GET /leads/export", MANAGER, {"ownerId": "{rep_id}"}),
    Route("GET /leads/imports", MANAGER),
    Route("POST /leads/imports", MANAGER, upload=("Leads.csv", b"Phone\n+12125550199\n")),
    Route("GET /leads/imports/{import_id}", MANAGER),
    Route("PUT /leads/imports/{import_id}/columns", MANAGER, {"leadFields": ["extra", "phone"]}),
    Route("POST /leads/imports/{import_id}/confirm", MANAGER),
    Route("GET /leads/imports/{import_id}/skipped-rows", MANAGER),
    Route("GET /form-connection", ADMIN),
    Route("GET /form-connection/deliveries", ADMIN),
    Route("POST /form-connection/test-lead", ADMIN),
    Route("GET /do-not-call", MANAGER),
    Route("POST /do-not-call", MANAGER, {"phone": "+12125550199"}),
    Route("POST /do-not-call/{entry_id}/lift", ADMIN, {"consentWording": "Asked by email"}),
    Route("GET /calls", REP, {"leadId": "{lead_id}", "agentId": "{agent_id}"}),
    Route("GET /calls/totals", REP),
    Route("POST /calls", REP, {"leadId": "{lead_id}"}),
    Route("GET /calls/{call_id}", REP),
    Route("GET /meetings", REP, {"leadId": "{lead_id}", "repId": "{rep_id}"}),
    Route(
        "GET /meetings/days",
        REP,
        {"fromDate": "2027-01-11", "toDate": "2027-01-17", "repId": "{rep_id}"},
    ),
    Route("GET /meetings/slots", REP, {"leadId": "{lead_id}", "repId": "{rep_id}"}),
    Route(
        "POST /meetings",
        REP,
        {"leadId": "{lead_id}", "repId": "{rep_id}", "startsAt": "{starts_at}"},
    ),
    Route("GET /meetings/{meeting_id}", REP),
    Route("POST /meetings/{meeting_id}/cancel", REP),
    Route(
        "POST /meetings/{meeting_id}/reschedule",
        REP,
        {"repId": "{rep_id}", "startsAt": "{starts_at}"},
    ),
    Route("GET /dashboard", REP),
]
