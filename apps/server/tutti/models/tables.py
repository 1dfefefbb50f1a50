"""Importing this module registers every table in `SQLModel.metadata`."""

from tutti.models import crash_report, document, sync_record, tokens, usage, user

__all__ = ["crash_report", "document", "sync_record", "tokens", "usage", "user"]
