from datetime import date

from firstchai.jobs.broker import open_broker
from firstchai.jobs.job import Job, JobKind, QueueName


def drain_jobs(runtime):
    """Remove and return the waiting jobs. The engine fixture does not empty the broker."""
    jobs = []
    with open_broker(runtime) as broker:
        channel = broker.connection.default_channel
        for queue_name in QueueName:
            while message := channel.basic_get(queue_name.value, no_ack=True):
                kind, target_date = message.payload[0]
                jobs.append(Job(JobKind(kind), date.fromisoformat(target_date)))
    return jobs
