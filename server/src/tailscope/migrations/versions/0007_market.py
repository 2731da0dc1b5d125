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
ROWS_BY_EVENT = {"insert": ["NEW"], "update": ["OLD", "NEW"], "delete": ["OLD"]}
IS_PUBLIC = "{row}.state IN ('active', 'sold')"
# Every column that comparables.py reads.
COMPARED_COLUMNS = [
    "state",
    "make_key",
    "model_key",
    "family",
    "tail_number",
    "year",
    "price_usd",
    "is_sample",
    "published_at",
]
HAS_CHANGED = " OR ".join(f"OLD.{name} IS NOT NEW.{name}" for name in COMPARED_COLUMNS)


def upgrade() -> None:
    op.create_table(
        "market_revisions",
        sa.Column("make_key", sa.String(), primary_key=True),
        sa.Column("model_key", sa.String(), primary_key=True),
        sa.Column("family", sa.String(), nullable=True, index=True),
        sa.Column("revision", sa.Integer(), nullable=False),
    )
    for event, rows in ROWS_BY_EVENT.items():
        statements = "".join(UPSERT_REVISION.format(row=row) for row in rows)
        condition = " OR ".join(IS_PUBLIC.format(row=row) for row in rows)
        if event == "update":
            condition = f"({condition}) AND ({HAS_CHANGED})"
        op.execute(
            f"CREATE TRIGGER market_revision_after_{event} AFTER {event} ON listings "
            f"WHEN {condition} BEGIN {statements} END"
        )
    op.execute(
        "INSERT INTO market_revisions (make_key, model_key, family, revision) "
        "SELECT make_key, model_key, max(family), random() FROM listings "
        "GROUP BY make_key, model_key"
    )
