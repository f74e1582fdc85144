"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "datasets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "data_timestamp",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("extract_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("segment_count", sa.Integer(), nullable=False),
        sa.Column("array_dtypes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("restriction_rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("turn_restrictions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("car_parks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_datasets")),
    )
    op.create_table(
        "edge_restrictions",
        sa.Column("dataset_id", sa.Integer(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("edge", sa.Integer(), nullable=False),
        sa.Column("rule_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("dataset_id", "row_index", name=op.f("pk_edge_restrictions")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("model_version", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_table(
        "places",
        sa.Column("dataset_id", sa.Integer(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("town", sa.Text(), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("dataset_id", "row_index", name=op.f("pk_places")),
    )
    op.create_table(
        "report_revision",
        sa.Column("number", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_report_revision")),
    )
    op.create_table(
        "reports",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("segment_id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("install_hash", "id", name=op.f("pk_reports")),
    )
    op.create_table(
        "segments",
        sa.Column("dataset_id", sa.Integer(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("way_id", sa.BigInteger(), nullable=False),
        sa.Column("start_node_id", sa.BigInteger(), nullable=False),
        sa.Column("part_number", sa.Integer(), nullable=False),
        sa.Column("start_junction", sa.Integer(), nullable=False),
        sa.Column("end_junction", sa.Integer(), nullable=False),
        sa.Column("street_name", sa.Text(), nullable=True),
        sa.Column("road_class", sa.SmallInteger(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double(), nullable=False),
        sa.Column("allows_forward", sa.Boolean(), nullable=False),
        sa.Column("allows_backward", sa.Boolean(), nullable=False),
        sa.Column("is_link", sa.Boolean(), nullable=False),
        sa.Column("is_roundabout", sa.Boolean(), nullable=False),
        sa.Column("is_bridge", sa.Boolean(), nullable=False),
        sa.Column("is_tunnel", sa.Boolean(), nullable=False),
        sa.Column("is_unpaved", sa.Boolean(), nullable=False),
        sa.Column("mapped_width_m", sa.Double(), nullable=False),
        sa.Column("clearance_m", sa.Double(), nullable=False),
        sa.Column("pinch_width_m", sa.Double(), nullable=False),
        sa.Column("estimated_width_m", sa.Double(), nullable=False),
        sa.Column("start_width_m", sa.Double(), nullable=False),
        sa.Column("end_width_m", sa.Double(), nullable=False),
        sa.Column("has_width_evidence", sa.Boolean(), nullable=False),
        sa.Column("alley_probability", sa.Double(), nullable=False),
        sa.Column("bend_radius_m", sa.Double(), nullable=False),
        sa.Column("has_hairpin", sa.Boolean(), nullable=False),
        sa.Column("gradient_percent", sa.Double(), nullable=False),
        sa.Column("vertices", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("dataset_id", "row_index", name=op.f("pk_segments")),
    )
    op.create_table(
        "tombstones",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "requested_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("install_hash", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "trips",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("route_kind", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("install_hash", "id", name=op.f("pk_trips")),
    )
    op.create_table(
        "releases",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("dataset_id", sa.Integer(), nullable=False),
        sa.Column("coverage", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("scoring_model", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("previous_version", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dataset_id"], ["datasets.id"], name=op.f("fk_releases_dataset_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_version"],
            ["releases.version"],
            name=op.f("fk_releases_previous_version"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_releases")),
    )
    op.execute("INSERT INTO report_revision (number) VALUES (0)")


def downgrade() -> None:
    op.drop_table("releases")
    op.drop_table("trips")
    op.drop_table("tombstones")
    op.drop_table("segments")
    op.drop_table("reports")
    op.drop_table("report_revision")
    op.drop_table("places")
    op.drop_table("jobs")
    op.drop_table("edge_restrictions")
    op.drop_table("datasets")
