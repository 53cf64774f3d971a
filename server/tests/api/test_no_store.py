from firstchai.application import create_api
from tests.factories.editions import create_edition
from tests.factories.users import create_device_headers


def test_every_device_route_forbids_storing(client):
    responses = [
        client.request(method, path, headers=create_device_headers())
        for path, operations in create_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    ]

    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


def test_content_stays_revalidatable(client, session):
    create_edition(session)

    assert client.get("/editions/latest").headers["Cache-Control"] == "no-cache"
