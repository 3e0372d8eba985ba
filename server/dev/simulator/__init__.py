"""A page and JSON endpoints that stand in for the outside world: forms and callers."""
