"""The tables."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from largo.db.base import Base


class Dataset(Base):
    """The result of one import. It never changes."""

    __tablename__ = "datasets"

    id: Mapped[int] = mapped_column(primary_key=True)
    # The date that the extracts state, or else the time of the import.
    data_timestamp: Mapped[datetime] = mapped_column(server_default=func.now())
    is_sample: Mapped[bool]
    extract_paths: Mapped[list[str]]
    segment_count: Mapped[int]
    # The NumPy dtype of each array, so that a loaded network equals the imported one.
    array_dtypes: Mapped[dict[str, Any]] = mapped_column(deferred=True)
    restriction_rules: Mapped[list[dict[str, Any]]] = mapped_column(deferred=True)
    turn_restrictions: Mapped[list[dict[str, Any]]] = mapped_column(deferred=True)
    car_parks: Mapped[list[dict[str, Any]]] = mapped_column(deferred=True)


class DatasetRow(Base):
    """A row written with COPY. There is no foreign key: its trigger would run once per row."""

    __abstract__ = True

    dataset_id: Mapped[int] = mapped_column(primary_key=True, sort_order=-2)
    row_index: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)


class SegmentRow(DatasetRow):
    """The columns of `Segments`. NaN means that there is no value."""

    __tablename__ = "segments"

    way_id: Mapped[int] = mapped_column(BigInteger)
    start_node_id: Mapped[int] = mapped_column(BigInteger)
    part_number: Mapped[int]
    start_junction: Mapped[int]
    end_junction: Mapped[int]
    street_name: Mapped[str | None]
    road_class: Mapped[int] = mapped_column(SmallInteger)
    length_m: Mapped[float]
    speed_kmh: Mapped[float]
    allows_forward: Mapped[bool]
    allows_backward: Mapped[bool]
    is_link: Mapped[bool]
    is_roundabout: Mapped[bool]
    is_bridge: Mapped[bool]
    is_tunnel: Mapped[bool]
    is_unpaved: Mapped[bool]
    mapped_width_m: Mapped[float]
    clearance_m: Mapped[float]
    pinch_width_m: Mapped[float]
    estimated_width_m: Mapped[float]
    start_width_m: Mapped[float]
    end_width_m: Mapped[float]
    has_width_evidence: Mapped[bool]
    alley_probability: Mapped[float]
    bend_radius_m: Mapped[float]
    has_hairpin: Mapped[bool]
    gradient_percent: Mapped[float]
    # Longitude and latitude pairs in microdegrees, as little-endian 32-bit integers.
    vertices: Mapped[bytes]


class EdgeRestrictionRow(DatasetRow):
    __tablename__ = "edge_restrictions"

    edge: Mapped[int]
    rule_index: Mapped[int]


class PlaceRow(DatasetRow):
    __tablename__ = "places"

    id: Mapped[str]
    label: Mapped[str]
    kind: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    town: Mapped[str | None]
    aliases: Mapped[list[str]]


class Release(Base):
    """A dataset, coverage and scoring model that are served together. The newest is active."""

    __tablename__ = "releases"

    # The API's modelVersion.
    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    dataset_id: Mapped[int] = mapped_column(ForeignKey(Dataset.id))
    coverage: Mapped[dict[str, Any]]
    scoring_model: Mapped[dict[str, Any]]
    # The release that a rollback restores.
    previous_version: Mapped[int | None] = mapped_column(
        ForeignKey("releases.version", ondelete="SET NULL")
    )


class Job(Base):
    """An operator's upload, from its acceptance to its result."""

    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    state: Mapped[str]
    message: Mapped[str | None]
    model_version: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    finished_at: Mapped[datetime | None]


class Report(Base):
    __tablename__ = "reports"

    install_hash: Mapped[bytes] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    segment_id: Mapped[str]
    type: Mapped[str]
    note: Mapped[str]
    created_at: Mapped[datetime]


class ReportRevision(Base):
    """One row, whose number rises in each transaction that adds or deletes reports."""

    __tablename__ = "report_revision"

    number: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)


class Trip(Base):
    __tablename__ = "trips"

    install_hash: Mapped[bytes] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    route_kind: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    state: Mapped[str]


class Tombstone(Base):
    """A request to delete an install's data. It also refuses that install's later records."""

    __tablename__ = "tombstones"

    install_hash: Mapped[bytes] = mapped_column(primary_key=True)
    requested_at: Mapped[datetime] = mapped_column(server_default=func.now())
