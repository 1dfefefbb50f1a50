from dataclasses import dataclass, field
from uuid import uuid4

from sqlmodel import SQLModel

SOURCE_TEXT = "Where is the station?"


@dataclass
class SignedInUser:
    """One device's session."""

    id: str
    email: str
    token: str
    install_id: str = field(default_factory=lambda: str(uuid4()))

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}", "X-Install-Id": self.install_id}


def post_translation(client, headers=None, **fields):
    defaults = {
        "sourceText": SOURCE_TEXT,
        "sourceLang": "auto",
        "targetLangs": ["es"],
        "engineMode": "combined",
    }
    return client.post("/translate", json=defaults | fields, headers=headers)


def get_usage(client, headers=None):
    return client.get("/usage", headers=headers).json()


def dump_database(database):
    """Return every row of every table as one string."""
    with database.begin_transaction() as session:
        tables = SQLModel.metadata.sorted_tables
        return repr([tuple(row) for table in tables for row in session.exec(table.select())])
