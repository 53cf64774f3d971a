"""Runs the stand-ins for everything that sends a message, and collects what they received."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

from firstchai.clock import Clock
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.runtime import SettingValues
from firstchai_dev.stand_ins.apns import ApnsStandIn
from firstchai_dev.stand_ins.fcm import FcmStandIn
from firstchai_dev.stand_ins.smtp import SmtpStandIn
from firstchai_dev.stand_ins.telegram import TelegramStandIn
from firstchai_dev.stand_ins.whatsapp import WhatsAppStandIn

Outbox = dict[str, Sequence[object]]


class DeliveryStandIns:
    def __init__(self, clock: Clock) -> None:
        self._smtp = SmtpStandIn()
        self._apns = ApnsStandIn(clock=clock)
        self._fcm = FcmStandIn(clock=clock)
        self._telegram = TelegramStandIn()
        self._whatsapp = WhatsAppStandIn()

    @contextmanager
    def serve_in_background(self, key_directory: Path) -> Iterator[SettingValues]:
        """Yield settings that replace any real ones, so that no sample reaches a real reader."""
        with (
            self._smtp.serve_in_background() as smtp_values,
            serve_in_background(self._apns.application) as apns_url,
            serve_in_background(self._fcm.application) as fcm_url,
            serve_in_background(self._telegram.application) as telegram_url,
            serve_in_background(self._whatsapp.application) as whatsapp_url,
        ):
            yield {
                **smtp_values,
                **self._apns.create_settings(apns_url, key_directory=key_directory),
                **self._fcm.create_settings(fcm_url, key_directory=key_directory),
                **self._telegram.create_settings(telegram_url),
                **self._whatsapp.create_settings(whatsapp_url),
            }

    def get_outbox(self) -> Outbox:
        return {
            "smtp": self._smtp.messages,
            "apns": self._apns.notifications,
            "fcm": self._fcm.messages,
            "telegram": [
                {"text": message.text, "hasAudio": message.audio is not None}
                for message in self._telegram.messages
            ],
            "whatsapp": self._whatsapp.messages,
        }
