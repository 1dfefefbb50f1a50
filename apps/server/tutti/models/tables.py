"""Importing this module registers every table in `SQLModel.metadata`."""

from tutti.models import crash_report, sync_record, tokens, usage, user

__all__ = ["crash_report", "sync_record", "tokens", "usage", "user"]
