from django.conf import settings

from config.celery import app

SCHEDULER_TASK_NAME = "leadline.calls.tasks.schedule_calls"


def get_priority(task_name):
    return app.amqp.router.route({}, task_name)["priority"]


def test_scheduler_is_served_before_every_other_periodic_task():
    other_names = settings.PERIODIC_TASK_INTERVALS_SEC.keys() - {SCHEDULER_TASK_NAME}

    assert get_priority(SCHEDULER_TASK_NAME) < min(map(get_priority, other_names))


def test_every_periodic_task_exists():
    assert settings.PERIODIC_TASK_INTERVALS_SEC.keys() - app.tasks.keys() == set()
