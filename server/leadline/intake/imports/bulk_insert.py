"""Inserts rows with COPY, which takes a fraction of the time that bulk_create spends in Python."""

from collections.abc import Sequence
from operator import attrgetter
from typing import TypeVar

from django.db import IntegrityError, connection, transaction
from django.db.models import JSONField, Model
from psycopg import sql
from psycopg.types.json import Jsonb

Instance = TypeVar("Instance", bound=Model)


def insert_instances(model: type[Instance], instances: Sequence[Instance]) -> Sequence[Instance]:
    """Insert `instances`, whose primary keys are set. Return those that broke no unique index."""
    try:
        with transaction.atomic():
            copy_instances(model, instances)
    except IntegrityError:
        rows = model._default_manager.filter(pk__in=[instance.pk for instance in instances])
        earlier_keys = set(rows.values_list("pk", flat=True))
        model._default_manager.bulk_create(instances, ignore_conflicts=True)
        inserted_keys = set(rows.values_list("pk", flat=True)) - earlier_keys
        return [instance for instance in instances if instance.pk in inserted_keys]
    return instances


def copy_instances(model: type[Instance], instances: Sequence[Instance]) -> None:
    fields = [field for field in model._meta.concrete_fields if not field.generated]
    json_indexes = [index for index, field in enumerate(fields) if isinstance(field, JSONField)]
    get_values = attrgetter(*(field.attname for field in fields))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model._meta.db_table),
        sql.SQL(", ").join(sql.Identifier(str(field.column)) for field in fields),
    )
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(statement) as copy,
    ):
        for instance in instances:
            values = list(get_values(instance))
            for index in json_indexes:
                values[index] = Jsonb(values[index])
            copy.write_row(values)
