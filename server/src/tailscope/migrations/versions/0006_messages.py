"""Create the tables of threads, messages, blocks and the abuse reports of threads."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def build_user_column(
    name: str, *, index: bool = False, primary_key: bool = False
) -> sa.Column[int]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column(
        name, sa.Integer(), foreign_key, nullable=False, index=index, primary_key=primary_key
    )


def build_thread_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("threads.id", ondelete="CASCADE")
    return sa.Column("thread_id", sa.String(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "threads",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("listing_id", sa.String(), sa.ForeignKey("listings.id", ondelete="SET NULL")),
        sa.Column("listing_title", sa.String(), nullable=False),
        build_user_column("buyer_id", index=True),
        build_user_column("seller_id", index=True),
        sa.Column("last_message_id", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("is_seller_notified", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("listing_id", "buyer_id"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Integer(), primary_key=True),
        build_thread_column(),
        build_user_column("sender_id"),
        build_user_column("recipient_id"),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.UniqueConstraint("sender_id", "thread_id", "client_id"),
        sa.Index("ix_messages_unread", "recipient_id", "is_read", "thread_id"),
    )
    op.create_table(
        "user_blocks",
        build_user_column("blocker_id", primary_key=True),
        build_user_column("blocked_id", primary_key=True, index=True),
    )
    op.create_table(
        "thread_abuse_reports",
        sa.Column("id", sa.Integer(), primary_key=True),
        build_thread_column(),
        build_user_column("reporter_id", index=True),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
    )
