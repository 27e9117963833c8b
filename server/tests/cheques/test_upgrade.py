import psycopg

from tests.support.migrations import ROWS_BY_TABLE, create_upgraded_database, get_stored_id


def test_cheque_that_was_recorded_again_replaces_the_bounced_one(monkeypatch):
    cheques = {row["id"]: row for row in ROWS_BY_TABLE["cheques"]}
    bounced_id, later_id = get_stored_id("bounced cheque"), get_stored_id("deducted cheque")
    identity = {
        name: cheques[bounced_id][name] for name in ["customer_id", "bank_key", "number_key"]
    }
    cheques[later_id] = cheques[later_id] | identity
    monkeypatch.setitem(ROWS_BY_TABLE, "cheques", list(cheques.values()))

    with create_upgraded_database() as database_url, psycopg.connect(database_url) as connection:
        links = connection.execute("""
            SELECT cheques.id::text, bounced.id::text, bounced.replacement_count
            FROM cheques JOIN cheques AS bounced ON bounced.id = cheques.replaces_cheque_id
        """).fetchall()

    assert links == [(later_id, bounced_id, 1)]
