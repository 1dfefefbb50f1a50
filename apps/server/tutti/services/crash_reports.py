from sqlmodel import Session

from tutti.models.crash_report import CrashReport
from tutti.schemas.crash_reports import CrashReportRequest
from tutti.services.context import ServiceContext


async def store_crash_report(
    context: ServiceContext, ip_hash: str, report: CrashReportRequest
) -> None:
    rate = context.settings.crash_report_rate_per_ip
    await context.rate_limiter.enforce_rate(rate, f"crash:{ip_hash}")
    await context.database.run_transaction(Session.add, CrashReport.model_validate(report))
