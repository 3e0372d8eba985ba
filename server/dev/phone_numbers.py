import random

from leadline.organisations.models import Organisation, PhoneNumber


def allocate_fictional_number(organisation: Organisation) -> PhoneNumber:
    """Assign an unused number from the North American fictional range, 555-0100 to 555-0199."""
    while True:
        number = f"+1{random.randint(501, 989)}55501{random.randint(0, 99):02d}"
        phone_number, is_new = PhoneNumber.objects.get_or_create(
            number=number, defaults={"organisation": organisation}
        )
        if is_new:
            return phone_number
