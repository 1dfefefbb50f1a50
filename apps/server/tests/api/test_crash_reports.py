from sqlmodel import select

from tutti.models.crash_report import CrashReport

REPORT = {
    "appVersion": "1.0.0",
    "os": "ios 26",
    "stack": "TypeError\n    at render (index.bundle:1:200)",
    "occurredAt": "2027-01-08T10:00:00Z",
}


def test_report_is_stored(client, database):
    client.post("/crash", json=REPORT)

    with database.begin_transaction() as session:
        assert session.exec(select(CrashReport.stack)).all() == [REPORT["stack"]]


def test_oversized_report_is_refused(client):
    assert client.post("/crash", json=REPORT | {"stack": "x" * 100_000}).status_code == 413


def test_reports_are_rate_limited(create_client):
    client = create_client(crash_report_rate_per_ip="1/hour")
    client.post("/crash", json=REPORT)

    assert client.post("/crash", json=REPORT).status_code == 429
