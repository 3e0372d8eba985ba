from django.db.models import Func, TextField


class FoldText(Func):
    """Lowers case and removes accents, so that "jose" finds "José"."""

    template = (
        r"lower(regexp_replace(normalize(%(expressions)s, NFKD), '[\u0300-\u036f]', '', 'g'))"
    )
    output_field = TextField()
