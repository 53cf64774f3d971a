"""The resolver and the inner transport are both injected, so no test opens a socket."""

import pytest
from httpx2 import Client, ConnectError, MockTransport, Response

from firstchai.pipeline.download import DownloadError, download_url
from firstchai.public_address_transport import PublicAddressTransport

PUBLIC_ADDRESS = "93.184.216.34"


@pytest.fixture
def sent_requests():
    return []


@pytest.fixture
def create_client(sent_requests):
    def create_guarded_client(resolver, response=None):
        def handle_request(request):
            sent_requests.append(request)
            return response or Response(200)

        return Client(transport=PublicAddressTransport(resolver, MockTransport(handle_request)))

    return create_guarded_client


@pytest.mark.parametrize(
    ("address", "expected_url"),
    [
        (PUBLIC_ADDRESS, "https://93.184.216.34:8443/story?id=1"),
        ("2606:2800:220:1::1", "https://[2606:2800:220:1::1]:8443/story?id=1"),
    ],
)
def test_request_goes_to_the_checked_address(create_client, sent_requests, address, expected_url):
    create_client(lambda host: [address]).get("https://example.com:8443/story?id=1")

    assert [str(request.url) for request in sent_requests] == [expected_url]


def test_host_header_and_tls_name_keep_the_host(create_client, sent_requests):
    create_client(lambda host: [PUBLIC_ADDRESS]).get("https://example.com/story")

    assert sent_requests[0].headers["Host"] == "example.com"
    assert sent_requests[0].extensions["sni_hostname"] == "example.com"


@pytest.mark.parametrize(
    "addresses",
    [
        ["127.0.0.1"],
        ["0.0.0.0"],
        ["10.0.0.5"],
        ["172.16.0.5"],
        ["192.168.1.5"],
        ["169.254.10.10"],
        ["100.64.0.5"],
        ["224.0.0.5"],
        ["::1"],
        ["fe80::5"],
        ["fd12::5"],
        ["fec0::5"],
        ["::ffff:10.0.0.5"],
        ["64:ff9b::10.0.0.5"],
        ["2002:a00:5::"],
        [PUBLIC_ADDRESS, "10.0.0.5"],
        [],
    ],
    ids=str,
)
def test_host_with_a_non_public_address_is_refused(create_client, sent_requests, addresses):
    with pytest.raises(ConnectError, match="does not resolve to public addresses only"):
        create_client(lambda host: addresses).get("https://example.com/story")

    assert sent_requests == []


def test_redirect_to_a_private_host_is_refused(create_client, sent_requests):
    addresses = {"example.com": [PUBLIC_ADDRESS], "intranet.example.com": ["10.0.0.5"]}
    redirect = Response(302, headers={"Location": "http://intranet.example.com/"})

    with pytest.raises(DownloadError, match="does not resolve to public addresses only"):
        download_url(create_client(addresses.get, redirect), "https://example.com/story")

    assert [request.url.host for request in sent_requests] == [PUBLIC_ADDRESS]


def test_other_scheme_is_refused(create_client):
    with pytest.raises(ConnectError, match="scheme 'ftp' is not http or https"):
        create_client(lambda host: [PUBLIC_ADDRESS]).get("ftp://example.com/story")


def test_resolver_failure_raises_connect_error(create_client):
    def resolve_host(host):
        raise OSError("unknown name")

    with pytest.raises(ConnectError, match="cannot resolve host"):
        create_client(resolve_host).get("https://example.com/story")
