from firstchai.pipeline.models import Run, RunKind, RunOutcome
from tests.clock import NOW, TODAY


def create_run(session, **overrides):
    fields = {
        "kind": RunKind.EDITION,
        "target_date": TODAY,
        "outcome": RunOutcome.SUCCEEDED,
        "started_at": NOW,
    }
    run = Run(**fields | overrides)
    session.add(run)
    session.commit()
    return run
