from datetime import timedelta

from dueleaf.accounts.notices import send_queued_emails
from dueleaf.auth.jobs import purge_expired_credentials
from dueleaf.backups.jobs import send_due_backups
from dueleaf.billing.jobs import renew_subscriptions
from dueleaf.core.jobs import Job
from dueleaf.deletion.jobs import purge_deleted_accounts
from dueleaf.drafts.jobs import purge_expired_drafts
from dueleaf.drafts.recognition_jobs import fail_abandoned_drafts, recognize_drafts
from dueleaf.media.jobs import purge_unused_media
from dueleaf.notifications.jobs import purge_push_deliveries, send_cheque_notifications
from dueleaf.reminders.jobs import queue_monthly_reminders
from dueleaf.whatsapp.jobs import process_whatsapp_messages, purge_whatsapp_messages

JOBS = [
    Job(send_queued_emails, timedelta(minutes=5)),
    Job(purge_expired_credentials, timedelta(minutes=10)),
    Job(send_cheque_notifications, timedelta(minutes=1)),
    Job(purge_push_deliveries, timedelta(hours=1)),
    Job(queue_monthly_reminders, timedelta(minutes=1)),
    Job(send_due_backups, timedelta(minutes=1)),
    Job(process_whatsapp_messages, timedelta(seconds=1)),
    Job(purge_whatsapp_messages, timedelta(hours=1)),
    Job(recognize_drafts, timedelta(seconds=1)),
    Job(fail_abandoned_drafts, timedelta(minutes=1)),
    Job(purge_expired_drafts, timedelta(hours=1)),
    Job(purge_unused_media, timedelta(hours=1)),
    Job(renew_subscriptions, timedelta(hours=1)),
    Job(purge_deleted_accounts, timedelta(minutes=1)),
]
