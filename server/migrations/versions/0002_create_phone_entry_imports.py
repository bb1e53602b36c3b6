"""Create phone entry imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "phone_entry_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "institution_id",
            sa.Uuid(),
            sa.ForeignKey("institutions.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            postgresql.TIMESTAMP(timezone=True, precision=3),
            server_default=sa.text("now()"),
            nullable=False,
            index=True,
        ),
        sa.Column("preview", postgresql.JSONB(), nullable=False),
        sa.Column("replace_row_numbers", postgresql.ARRAY(sa.Integer())),
        sa.Column("result", postgresql.JSONB()),
    )


def downgrade() -> None:
    op.drop_table("phone_entry_imports")
