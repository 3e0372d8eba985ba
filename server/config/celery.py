import os
from typing import Any

from celery import Celery, Task
from celery.signals import task_prerun

from leadline.core.connections import close_broken_connection

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("leadline")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
app.set_default()


@task_prerun.connect
def check_database_connection(task: Task, **details: Any) -> None:
    """A worker keeps its connection between tasks (CELERY_DB_REUSE_MAX)."""
    if not task.request.is_eager:
        close_broken_connection()
