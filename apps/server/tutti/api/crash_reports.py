from fastapi import APIRouter

from tutti.api.dependencies import Context, IpHash
from tutti.schemas.crash_reports import CrashReportRequest
from tutti.services.crash_reports import store_crash_report

MAX_REPORT_BYTES = 32 * 1024

router = APIRouter(tags=["crash reports"])


@router.post("/crash", status_code=204, max_body_size=MAX_REPORT_BYTES)
async def create_crash_report(
    context: Context, ip_hash: IpHash, report: CrashReportRequest
) -> None:
    await store_crash_report(context, ip_hash, report)
