from django.http import HttpRequest, JsonResponse

from dev.demo.organisation import DEMO_MEMBERS
from dev.mailbox import list_messages


def list_demo_accounts(request: HttpRequest) -> JsonResponse:
    accounts = [
        {"email": member.email, "name": member.name, "role": member.role} for member in DEMO_MEMBERS
    ]
    return JsonResponse(accounts, safe=False)


def list_mailbox_messages(request: HttpRequest) -> JsonResponse:
    # An unescaped "+" in the query arrives as a space.
    recipient = request.GET.get("to", "").replace(" ", "+")
    return JsonResponse(list_messages(recipient), safe=False)
