from contextlib import closing

from sqlalchemy import text

from tutti.core.database import Database


def test_idle_connection_that_mysql_closed_is_replaced(settings, database, monkeypatch):
    monkeypatch.setattr("tutti.core.database.PING_IDLE_SECONDS", 0)
    with closing(Database(settings)) as tested_database:
        with tested_database.begin_transaction() as session:
            connection_id = session.scalar(text("SELECT CONNECTION_ID()"))
        with database.begin_transaction() as session:
            session.exec(text(f"KILL {connection_id}"))

        with tested_database.begin_transaction() as session:
            assert session.scalar(text("SELECT CONNECTION_ID()")) != connection_id
