"""The tables of the reference data. `sort_index` keeps the order of the data files."""

from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillera_server.database import Base


class ReleaseRecord(Base):
    """The published version. The table has one row, or none before the first import."""

    __tablename__ = "reference_release"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # JSON keeps the key order, which JSONB does not; the served body must equal the exported one.
    translations: Mapped[dict[str, dict[str, str]]] = mapped_column(JSON)


class RegionRecord(Base):
    __tablename__ = "regions"

    id: Mapped[str] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    country_code: Mapped[str]
    centroid: Mapped[dict[str, float]] = mapped_column(JSON)
    boundary: Mapped[dict[str, Any]] = mapped_column(JSON)


class VarietyRecord(Base):
    __tablename__ = "varieties"

    id: Mapped[str] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    name: Mapped[str]
    type: Mapped[str]
    seeds_per_unit: Mapped[int]
    default_unit_price: Mapped[float]
    default_tgw: Mapped[float]


class StandardRecord(Base):
    __tablename__ = "regional_standards"

    region_id: Mapped[str] = mapped_column(ForeignKey(RegionRecord.id), primary_key=True)
    variety_id: Mapped[str] = mapped_column(ForeignKey(VarietyRecord.id), primary_key=True)
    band: Mapped[str] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    window_start: Mapped[str]
    window_end: Mapped[str]
    target_seeds_m2: Mapped[int]
    min_plants_m2: Mapped[int]
    max_plants_m2: Mapped[int]
    advice_low: Mapped[str]
    advice_ok: Mapped[str]
    advice_high: Mapped[str]
