import re
from http import HTTPStatus

from fastapi import APIRouter

from firstchai.api.dependencies import RuntimeDependency
from firstchai.delivery.configuration import find_whatsapp_config, is_push_configured
from firstchai.delivery.push.registrations import delete_registration, save_registration
from firstchai.delivery.schemas import ChannelsResponse, PushTokenRequest, PushTokenResponse
from firstchai.delivery.whatsapp.router import router as whatsapp_router
from firstchai.public_urls import get_podcast_feed_url
from firstchai.settings import Settings
from firstchai.users.device import DeviceDependency

router = APIRouter(tags=["delivery"])
router.include_router(whatsapp_router)


@router.post("/devices/push-token")
def register_push_token(
    request: PushTokenRequest, runtime: RuntimeDependency, device: DeviceDependency
) -> PushTokenResponse:
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        if not is_push_configured(runtime.settings, request.platform):
            # A stored token would duplicate the local notifications once the platform is set up.
            delete_registration(session, device=device)
            return PushTokenResponse(server_delivers=False)
        registration = save_registration(session, device=device, request=request, now=now)
        return PushTokenResponse(server_delivers=registration.disabled_at is None)


@router.delete("/devices/push-token", status_code=HTTPStatus.NO_CONTENT)
def delete_push_token(runtime: RuntimeDependency, device: DeviceDependency) -> None:
    with runtime.begin_transaction() as session:
        delete_registration(session, device=device)


@router.get("/channels")
async def read_channels(runtime: RuntimeDependency) -> ChannelsResponse:
    settings = runtime.settings
    feed_url = get_podcast_feed_url(settings)
    return ChannelsResponse(
        telegram_url=settings.telegram_channel_url,
        whatsapp_url=_build_whatsapp_url(settings),
        podcast_feed_url=feed_url if settings.speech_base_url else None,
        apple_podcasts_url=settings.podcast_apple_url,
        spotify_url=settings.podcast_spotify_url,
        youtube_url=settings.podcast_youtube_url,
    )


def _build_whatsapp_url(settings: Settings) -> str | None:
    digits = re.sub(r"[^0-9]", "", settings.whatsapp_phone_number or "").lstrip("0")
    if digits and find_whatsapp_config(settings):
        return f"https://wa.me/{digits}?text=START"
    return None
