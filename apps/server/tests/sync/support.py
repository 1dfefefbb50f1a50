from datetime import UTC, datetime, timedelta
from uuid import uuid4

# The device's clock is years off, which must not matter.
DEVICE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def build_preset(name="Trip"):
    return {"name": name, "langs": ["es", "fr"]}


def build_change(data, record_id=None, kind="preset", age_seconds=0):
    edited_at = DEVICE_TIME - timedelta(seconds=age_seconds)
    return {
        "kind": kind,
        "id": record_id or str(uuid4()),
        "editedAt": edited_at.isoformat(),
        "data": data,
    }


def push_changes(client, user, *changes):
    body = {"sentAt": DEVICE_TIME.isoformat(), "changes": changes}
    return client.post("/sync/push", json=body, headers=user.headers).raise_for_status().json()


def pull_page(client, user, after_revision=0):
    response = client.get(f"/sync/pull?afterRevision={after_revision}", headers=user.headers)
    return response.raise_for_status().json()


def pull_data(client, user, after_revision=0):
    return [change["data"] for change in pull_page(client, user, after_revision)["changes"]]
