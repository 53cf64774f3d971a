from functools import partial

import pytest

from firstchai.console import review_mail
from firstchai.console.review_mail import send_review_requests
from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.mail import MailError
from tests.clock import NOW, YESTERDAY
from tests.concurrency import run_concurrently
from tests.factories.editions import create_edition
from tests.factories.editors import EMAIL, create_editor

pytestmark = pytest.mark.usefixtures("editor")


def test_mail_links_to_the_review_page(runtime, edition, mailbox):
    send_review_requests(runtime)

    [message] = mailbox
    assert message.subject == "Review the brief for Friday, 8 January"
    assert message.body.endswith("\nhttps://firstchai.example.com/console/editions/2027-01-08")


def test_concurrent_and_repeated_calls_mail_each_editor_once(runtime, session, edition, mailbox):
    create_editor(session, "rohan@example.com")

    run_concurrently([partial(send_review_requests, runtime)] * 4)
    send_review_requests(runtime)

    assert sorted(message.recipients for message in mailbox) == [[EMAIL], ["rohan@example.com"]]


@pytest.mark.parametrize(
    "overrides", [{"status": EditionStatus.DRAFT}, {"edition_date": YESTERDAY}]
)
def test_draft_or_old_edition_sends_no_mail(runtime, session, mailbox, overrides):
    create_edition(session, **overrides)
    send_review_requests(runtime)
    assert mailbox == []


def test_reviewed_edition_sends_no_mail(runtime, session, edition, mailbox):
    edition.get_section(SectionId.STOCK_MARKET).reviewed_at = NOW
    session.commit()

    send_review_requests(runtime)

    assert mailbox == []


def test_failed_mail_is_retried_by_the_next_call(runtime, edition, mailbox, monkeypatch):
    def refuse_mail(settings, **message):
        raise MailError("451 try again later")

    with monkeypatch.context() as patch:
        patch.setattr(review_mail, "send_mail", refuse_mail)
        send_review_requests(runtime)
    send_review_requests(runtime)

    assert len(mailbox) == 1


def test_call_with_nothing_due_runs_one_query(runtime, edition, mailbox, executed_statements):
    send_review_requests(runtime)
    executed_statements.clear()

    send_review_requests(runtime)

    assert len(executed_statements) == 1


def test_call_without_smtp_runs_no_query(runtime, edition, executed_statements):
    send_review_requests(runtime)
    assert executed_statements == []
