"""What the APNs and FCM clients share: the notification, and caching of the bearer token."""

import asyncio
from abc import ABC, abstractmethod
from collections.abc import Hashable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

import httpx2

from firstchai.clock import Clock
from firstchai.delivery.http_requests import send_request
from firstchai.delivery.outcomes import Outcome, OutcomeKind


@dataclass(frozen=True)
class Notification:
    type: Literal["morning", "teaser"]
    """Also the Android channel id and the collapse key."""
    title: str
    body: str
    ids: Mapping[str, str]

    def build_data(self) -> dict[str, str]:
        return {"type": self.type, **self.ids}


@dataclass(frozen=True)
class Push:
    token: str = field(repr=False)
    notification: Notification
    expires_at: datetime


@dataclass(frozen=True)
class Credential:
    authorization_header: str = field(repr=False)
    endpoint_url: str
    renew_at: datetime


# Outlives a run, because APNs refuses a provider token that changes within 20 minutes.
_cached_credentials: dict[Hashable, Credential] = {}


class PushClient(ABC):
    """Serves one run, in which it creates at most one credential."""

    def __init__(
        self, http_clients: Iterator[httpx2.AsyncClient], *, clock: Clock, cache_key: Hashable
    ) -> None:
        self._http_clients = http_clients
        self._clock = clock
        self._cache_key = cache_key
        self._renewal: asyncio.Task[Credential | Outcome] | None = None

    async def send_push(self, push: Push) -> Outcome:
        cached = _cached_credentials.get(self._cache_key)
        if self._renewal is None and cached and self._clock.get_now() < cached.renew_at:
            outcome = await self._send_with_credential(push, cached)
            if outcome.kind is not OutcomeKind.STOPPED:
                return outcome
        if self._renewal is None:
            self._renewal = asyncio.create_task(self._create_credential())
        renewed = await self._renewal
        if isinstance(renewed, Outcome):
            return renewed
        _cached_credentials[self._cache_key] = renewed
        return await self._send_with_credential(push, renewed)

    async def _send_with_credential(self, push: Push, credential: Credential) -> Outcome:
        request = self._build_request(push, endpoint_url=credential.endpoint_url)
        request.headers["Authorization"] = credential.authorization_header
        http_client = next(self._http_clients)
        return await send_request(http_client, request, parse_response=self._parse_response)

    @abstractmethod
    async def _create_credential(self) -> Credential | Outcome:
        """On failure, return the outcome of every push that needed the credential."""

    @abstractmethod
    def _build_request(self, push: Push, *, endpoint_url: str) -> httpx2.Request: ...

    @abstractmethod
    def _parse_response(self, response: httpx2.Response) -> Outcome: ...
