from datetime import timedelta

from dueleaf.auth.jobs import purge_expired_credentials
from dueleaf.core.jobs import Job

JOBS = [
    Job(purge_expired_credentials, timedelta(minutes=10)),
]
