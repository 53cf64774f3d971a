"""JSON logs on standard error, for structlog and the standard logging module alike."""

import logging

import structlog
from structlog.typing import Processor

# These libraries log request URLs, which hold the Telegram bot token and APNs device tokens.
URL_LOGGER_NAMES = ("httpx2", "httpcore2")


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
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for logger_name in URL_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
