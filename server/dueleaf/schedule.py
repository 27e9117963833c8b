from datetime import timedelta

from dueleaf.auth.jobs import purge_expired_credentials
from dueleaf.backups.jobs import send_due_backups
from dueleaf.core.jobs import Job
from dueleaf.reminders.jobs import queue_monthly_reminders

JOBS = [
    Job(purge_expired_credentials, timedelta(minutes=10)),
    Job(queue_monthly_reminders, timedelta(minutes=1)),
    Job(send_due_backups, timedelta(minutes=1)),
]
