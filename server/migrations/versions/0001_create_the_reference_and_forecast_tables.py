"""Create the reference and forecast tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "reference_release",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("translations", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_reference_release")),
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("country_code", sa.String(), nullable=False),
        sa.Column("centroid", sa.JSON(), nullable=False),
        sa.Column("boundary", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
    )
    op.create_table(
        "varieties",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("seeds_per_unit", sa.Integer(), nullable=False),
        sa.Column("default_unit_price", sa.Double(), nullable=False),
        sa.Column("default_tgw", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_varieties")),
    )
    op.create_table(
        "forecast_days",
        sa.Column("region_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("t_min", sa.Double(), nullable=False),
        sa.Column("t_max", sa.Double(), nullable=False),
        sa.Column("rain_mm", sa.Double(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["regions.id"],
            name=op.f("fk_forecast_days_region_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("region_id", "date", name=op.f("pk_forecast_days")),
    )
    op.create_table(
        "regional_standards",
        sa.Column("region_id", sa.String(), nullable=False),
        sa.Column("variety_id", sa.String(), nullable=False),
        sa.Column("band", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.String(), nullable=False),
        sa.Column("window_end", sa.String(), nullable=False),
        sa.Column("target_seeds_m2", sa.Integer(), nullable=False),
        sa.Column("min_plants_m2", sa.Integer(), nullable=False),
        sa.Column("max_plants_m2", sa.Integer(), nullable=False),
        sa.Column("advice_low", sa.String(), nullable=False),
        sa.Column("advice_ok", sa.String(), nullable=False),
        sa.Column("advice_high", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_regional_standards_region_id")
        ),
        sa.ForeignKeyConstraint(
            ["variety_id"], ["varieties.id"], name=op.f("fk_regional_standards_variety_id")
        ),
        sa.PrimaryKeyConstraint(
            "region_id", "variety_id", "band", name=op.f("pk_regional_standards")
        ),
    )


def downgrade() -> None:
    op.drop_table("regional_standards")
    op.drop_table("forecast_days")
    op.drop_table("varieties")
    op.drop_table("regions")
    op.drop_table("reference_release")
