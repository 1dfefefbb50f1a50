"""One JSON object per log line, with the request id and without exception messages."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def _replace_exception_with_frames(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep an exception's type and frames. Its message can quote user text, so it is dropped."""
    exc_info = event.pop("exc_info", None)
    if exc_info and exc_info[0]:
        exception_type, _, exception_traceback = exc_info
        event["exception_type"] = f"{exception_type.__module__}.{exception_type.__qualname__}"
        event["frames"] = [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception_traceback)
        ]
    return event


def create_log_formatter(renderer: Processor | None = None) -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
            _replace_exception_with_frames,
        ],
        processor=renderer or structlog.processors.JSONRenderer(),
    )


def configure_logging(renderer: Processor | None = None) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter(renderer))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
