"""The dev server's Runtime, built from a description that a child process can receive as JSON."""

from dataclasses import replace
from http import HTTPStatus
from typing import Any

from httpx2 import MockTransport, Response
from pydantic import BaseModel

from firstchai.runtime import Runtime, create_runtime
from firstchai.settings import Settings
from firstchai_dev.clock import SharedClock
from firstchai_dev.databases import REPOSITORY_ROOT

SettingValues = dict[str, Any]
"""JSON values by the name of a Settings field."""

ENV_FILE_PATH = REPOSITORY_ROOT / ".env"
OFFLINE_PAGE_TRANSPORT = MockTransport(lambda request: Response(HTTPStatus.NOT_FOUND))


class RuntimeConfig(BaseModel):
    setting_values: SettingValues
    clock: SharedClock
    fetches_live_pages: bool


def load_settings(setting_values: SettingValues) -> Settings:
    """setting_values take precedence over the environment and .env."""
    return Settings(_env_file=ENV_FILE_PATH, **setting_values)


def create_dev_runtime(config: RuntimeConfig) -> Runtime:
    runtime = replace(create_runtime(load_settings(config.setting_values)), clock=config.clock)
    if config.fetches_live_pages:
        return runtime
    return replace(runtime, page_transport=OFFLINE_PAGE_TRANSPORT)
