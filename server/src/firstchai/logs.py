"""JSON logs on standard error, for structlog and the standard logging module alike."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor

# At the INFO level, the HTTP libraries log request URLs, which hold the Telegram bot token and
# APNs device tokens. Alembic logs its own set-up at the start of every command.
WARNING_LEVEL_LOGGER_NAMES = ("httpx2", "httpcore2", "alembic")
# The DETAIL line of a PostgreSQL error quotes the values of the row.
DATABASE_DETAIL_PATTERN = re.compile(r"(?<=DETAIL:  ).*")


def _redact_row_values(logger: object, method_name: str, event: EventDict) -> EventDict:
    return {
        key: DATABASE_DETAIL_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                _redact_row_values,
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in WARNING_LEVEL_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
