"""Create the tables of the aircraft registry."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "engines",
        sa.Column("code", sa.String(), primary_key=True),
        sa.Column("registry_make", sa.String(), nullable=False),
        sa.Column("registry_model", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("engine_type", sa.String()),
        sa.Column("horsepower", sa.Integer()),
        sa.Column("thrust_lb", sa.Integer()),
        schema="reference",
    )
    op.create_table(
        "model_codes",
        sa.Column("code", sa.String(), primary_key=True),
        sa.Column("model_id", sa.String(), nullable=False),
        sa.Column("registry_make", sa.String(), nullable=False),
        sa.Column("registry_model", sa.String(), nullable=False),
        sa.Column("registration_count", sa.Integer(), nullable=False),
        sa.Index("ix_model_codes_model_id", "model_id"),
        schema="reference",
    )
    op.create_table(
        "aircraft_models",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("make", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("marketing_name", sa.String()),
        sa.Column("family", sa.String()),
        sa.Column("configuration", sa.String(), nullable=False),
        sa.Column("certification", sa.String(), nullable=False),
        sa.Column("aircraft_type", sa.String(), nullable=False),
        sa.Column("engine_type", sa.String()),
        sa.Column("engine_count", sa.Integer()),
        sa.Column("seat_count", sa.Integer()),
        sa.Column("engine_code", sa.String()),
        sa.Column("year_from", sa.Integer()),
        sa.Column("year_to", sa.Integer()),
        sa.Column("registration_count", sa.Integer(), nullable=False),
        sa.Index("ix_aircraft_models_family", "family"),
        schema="reference",
    )
    op.create_table(
        "registrations",
        sa.Column("tail_number", sa.String(), primary_key=True),
        sa.Column("model_id", sa.String(), nullable=False),
        sa.Column("model_code", sa.String()),
        sa.Column("engine_code", sa.String()),
        sa.Column("serial_number", sa.String()),
        sa.Column("year", sa.Integer()),
        sa.Column("certification", sa.String(), nullable=False),
        sa.Column("airworthiness_class", sa.String()),
        sa.Column("owner_type", sa.String()),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("expiration_date", sa.Date()),
        sa.Column("cancellation_date", sa.Date()),
        sa.Column("last_action_date", sa.Date()),
        schema="reference",
        sqlite_with_rowid=False,
    )
