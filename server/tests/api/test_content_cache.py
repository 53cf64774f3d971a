from sqlalchemy import text

from firstchai.editions.enums import EditionStatus
from tests.clock import wait_until
from tests.factories.editions import create_correction, create_edition


def get_edition_status(client):
    return client.get("/editions/latest").json()["status"]


def test_repeated_read_runs_no_query(session, start_client, executed_statements):
    create_edition(session)
    with start_client() as client:
        client.get("/editions/latest")
        executed_statements.clear()

        client.get("/editions/latest")

    assert executed_statements == []


def test_matching_etag_gives_304(client, session):
    create_edition(session)
    etag = client.get("/editions/latest").headers["ETag"]

    response = client.get("/editions/latest", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_body_is_gzipped_only_on_request(client, session):
    create_edition(session)

    gzipped = client.get("/editions/latest", headers={"Accept-Encoding": "gzip"})
    identity = client.get("/editions/latest", headers={"Accept-Encoding": "identity"})

    assert gzipped.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in identity.headers
    assert gzipped.json() == identity.json()


def test_change_reaches_every_worker(session, start_client):
    edition = create_edition(session)
    with start_client() as first_client, start_client() as second_client:
        assert get_edition_status(first_client) == get_edition_status(second_client) == "published"

        create_correction(session, edition)

        assert wait_until(lambda: get_edition_status(first_client) == "corrected")
        assert wait_until(lambda: get_edition_status(second_client) == "corrected")


def test_lost_listener_connection_clears_the_cache(session, start_client):
    edition = create_edition(session)
    with start_client() as client:
        get_edition_status(client)
        edition.status = EditionStatus.CORRECTED
        session.commit()

        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

        assert wait_until(lambda: get_edition_status(client) == "corrected")
