"""An HTTP transport that connects to public IP addresses only."""

import socket
from collections.abc import Callable
from ipaddress import IPv6Address, ip_address

from httpx2 import BaseTransport, ConnectError, HTTPTransport, Limits, Request, Response

HostResolver = Callable[[str], list[str]]


def resolve_host(host: str) -> list[str]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    if isinstance(parsed_address, IPv6Address) and (
        parsed_address.is_site_local or parsed_address.sixtofour
    ):
        return False
    # is_reserved covers the other IPv6 prefixes that embed an IPv4 address, such as NAT64.
    return parsed_address.is_global and not (
        parsed_address.is_multicast or parsed_address.is_reserved
    )


class PublicAddressTransport(BaseTransport):
    """Checks every request, so each hop of a redirect is covered.

    It connects to the address that it checked: a second DNS lookup could return a private one.
    """

    def __init__(
        self, resolver: HostResolver = resolve_host, transport: BaseTransport | None = None
    ) -> None:
        self._resolver = resolver
        # The pool is keyed by IP address, so a reused connection could belong to another host.
        self._transport = transport or HTTPTransport(limits=Limits(max_keepalive_connections=0))

    def handle_request(self, request: Request) -> Response:
        if request.url.scheme not in ("http", "https"):
            raise ConnectError(f"scheme {request.url.scheme!r} is not http or https")
        host = request.url.raw_host.decode("ascii")
        pinned_request = Request(
            request.method,
            request.url.copy_with(host=self._resolve_public_address(host)),
            headers=request.headers,
            stream=request.stream,
            extensions={**request.extensions, "sni_hostname": host},
        )
        return self._transport.handle_request(pinned_request)

    def _resolve_public_address(self, host: str) -> str:
        try:
            addresses = self._resolver(host)
        except (OSError, UnicodeError) as error:
            raise ConnectError(f"cannot resolve host {host!r}: {error}") from error
        if not addresses or not all(map(is_public_address, addresses)):
            raise ConnectError(f"host {host!r} does not resolve to public addresses only")
        return addresses[0]
