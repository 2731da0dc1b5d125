"""Create the market revision table and the triggers that maintain it."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

UPSERT_REVISION = """
    INSERT INTO market_revisions (make_key, model_key, family, revision)
    VALUES ({row}.make_key, {row}.model_key, {row}.family, random())
    ON CONFLICT (make_key, model_key) DO UPDATE
    SET revision = excluded.revision, family = coalesce(excluded.family, family);
"""
CACHED_COLUMNS = (
    "state, make_key, model_key, family, year, tail_number, price_usd, is_sample, published_at"
)
TRIGGERS = [
    ("insert", "INSERT", ["NEW"]),
    ("update", f"UPDATE OF {CACHED_COLUMNS}", ["OLD", "NEW"]),
    ("delete", "DELETE", ["OLD"]),
]


def upgrade() -> None:
    op.create_table(
        "market_revisions",
        sa.Column("make_key", sa.String(), primary_key=True),
        sa.Column("model_key", sa.String(), primary_key=True),
        sa.Column("family", sa.String(), nullable=True, index=True),
        sa.Column("revision", sa.Integer(), nullable=False),
    )
    for name, event, rows in TRIGGERS:
        statements = "".join(UPSERT_REVISION.format(row=row) for row in rows)
        op.execute(
            f"CREATE TRIGGER market_revision_after_{name} AFTER {event} ON listings "
            f"BEGIN {statements} END"
        )
    # Runs the update trigger for the existing listings.
    op.execute("UPDATE listings SET state = state")
