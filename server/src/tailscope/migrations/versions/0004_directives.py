"""Create the directive tables and their full-text index."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "directives",
        sa.Column("row_id", sa.Integer(), primary_key=True),
        sa.Column("id", sa.String(), nullable=False, unique=True),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("sort_key", sa.String(), nullable=False, index=True),
        sa.Column("kinds", sa.JSON(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("amendment", sa.String(), nullable=True),
        sa.Column("docket", sa.String(), nullable=True),
        sa.Column("document_url", sa.String(), nullable=True),
        sa.Column("is_emergency", sa.Boolean(), nullable=False),
        sa.Column("is_recurring", sa.Boolean(), nullable=False),
        sa.Column("source_hash", sa.String(), nullable=False),
        sa.Column("is_final_rule", sa.Boolean(), nullable=False),
        sa.Column("is_historical", sa.Boolean(), nullable=False),
        sa.Column("is_rescission_notice", sa.Boolean(), nullable=False),
        sa.Column("predecessor_numbers", sa.JSON(), nullable=False),
        sa.Column("successor_numbers", sa.JSON(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("superseded_by", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("makes", sa.JSON(), nullable=False),
        sa.Column("models", sa.JSON(), nullable=False),
        sa.Column("applicability", sa.String(), nullable=True),
        sa.Column("summary", sa.String(), nullable=True),
        sa.Column("full_text", sa.String(), nullable=True),
        schema="reference",
    )
    op.create_table(
        "supersedures",
        sa.Column("predecessor_id", sa.String(), primary_key=True),
        sa.Column("successor_id", sa.String(), primary_key=True),
        schema="reference",
    )
    op.execute(
        """
        CREATE VIRTUAL TABLE reference.directive_keywords USING fts5(
            subject, title, makes, models, amendment, docket, summary, applicability, full_text,
            content='directives', content_rowid='row_id', tokenize='porter unicode61'
        )
        """
    )
