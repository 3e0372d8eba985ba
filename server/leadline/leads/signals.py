from django.dispatch import Signal

# Sent with `lead_ids` in the transaction that saved the name, email or phone of those leads.
search_text_changed = Signal()
