"""Create the tables of listings, their photos and their abuse reports."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

KEY_COLUMNS = ("make_key", "model_key", "family_key")


def upgrade() -> None:
    op.create_table(
        "listings",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column(
            "seller_id",
            sa.Integer(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("state_before_hiding", sa.String(), nullable=True),
        sa.Column("make", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("marketing_name", sa.String(), nullable=True),
        sa.Column("model_id", sa.String(), nullable=True),
        sa.Column("family", sa.String(), nullable=True),
        sa.Column("make_key", sa.String(), nullable=False),
        sa.Column("model_key", sa.String(), nullable=False),
        sa.Column("family_key", sa.String(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("tail_number", sa.String(), nullable=True),
        sa.Column("price_usd", sa.Integer(), nullable=False),
        sa.Column("total_time_hr", sa.Double(), nullable=False),
        sa.Column("engine_time_hr", sa.Double(), nullable=True),
        sa.Column("engine_time_basis", sa.String(), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=True),
        sa.Column("description", sa.String(), nullable=False),
        sa.Index(
            "ix_listings_newest", "state", "published_at", "id", "price_usd", "year", *KEY_COLUMNS
        ),
        sa.Index("ix_listings_price", "state", "price_usd", "id", "year", *KEY_COLUMNS),
        sa.Index(
            "ix_listings_make", "state", *KEY_COLUMNS, "year", "price_usd", "published_at", "id"
        ),
        sa.Index(
            "ix_listings_comparables",
            "make_key",
            "model_key",
            "published_at",
            "id",
            "state",
            "price_usd",
            "year",
            "tail_number",
            "is_sample",
        ),
    )
    op.create_table(
        "listing_photos",
        sa.Column(
            "listing_id",
            sa.String(),
            sa.ForeignKey("listings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.create_table(
        "listing_abuse_reports",
        sa.Column(
            "listing_id",
            sa.String(),
            sa.ForeignKey("listings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "reporter_id",
            sa.Integer(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
    )
