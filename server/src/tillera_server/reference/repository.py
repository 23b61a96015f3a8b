"""Reads and replaces the reference data in the database."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Connection, Engine, delete, select, text
from sqlalchemy.dialects.postgresql import insert

from tillera_server.database import fetch_rows
from tillera_server.reference.errors import ReferenceDataError
from tillera_server.reference.models import (
    RegionRecord,
    ReleaseRecord,
    StandardRecord,
    VarietyRecord,
)
from tillera_server.reference.schemas import Centroid, ReferencePayload
from tillera_server.schemas import ApiModel

VERSION_QUERY = select(ReleaseRecord.version)


def read_version(engine: Engine) -> int | None:
    rows = fetch_rows(engine, VERSION_QUERY)
    return rows[0].version if rows else None


def read_centroids(engine: Engine) -> dict[str, Centroid]:
    query = select(RegionRecord.id, RegionRecord.centroid).order_by(RegionRecord.sort_index)
    return {row.id: Centroid.model_validate(row.centroid) for row in fetch_rows(engine, query)}


def read_payload(engine: Engine) -> ReferencePayload:
    """Read the published payload. At least one version must have been imported."""
    # One snapshot serves all four queries, so a concurrent import cannot mix two versions.
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        return select_payload(connection)


def import_payload(engine: Engine, payload: ReferencePayload) -> bool:
    """Publish `payload` in one transaction. Return False if it is already published."""
    with engine.begin() as connection:
        # EXCLUSIVE mode serialises imports and does not block readers.
        connection.execute(text(f"LOCK TABLE {ReleaseRecord.__tablename__} IN EXCLUSIVE MODE"))
        published_version = connection.scalar(VERSION_QUERY)
        if published_version is None or payload.version > published_version:
            replace_payload(connection, payload)
            return True
        if select_payload(connection) == payload:
            return False
        raise ReferenceDataError(
            f"version.txt line 1: version={payload.version}: the files differ from the published "
            f"version {published_version}; set the version to {published_version + 1} or higher"
        )


def select_payload(connection: Connection) -> ReferencePayload:
    def select_records(model: type[RegionRecord | VarietyRecord | StandardRecord]) -> Sequence[Any]:
        rows = connection.execute(select(model).order_by(model.sort_index))
        return [row._asdict() for row in rows]

    release = connection.execute(select(ReleaseRecord.version, ReleaseRecord.translations)).one()
    return ReferencePayload(
        version=release.version,
        regions=select_records(RegionRecord),
        varieties=select_records(VarietyRecord),
        standards=select_records(StandardRecord),
        translations=release.translations,
    )


def replace_payload(connection: Connection, payload: ReferencePayload) -> None:
    for model in (StandardRecord, VarietyRecord, ReleaseRecord):
        connection.execute(delete(model))

    # Deleting a region cascades to its forecast, so the regions that remain are updated in place.
    region_ids = [region.id for region in payload.regions]
    connection.execute(delete(RegionRecord).where(RegionRecord.id.not_in(region_ids)))
    insert_region = insert(RegionRecord)
    upsert_region = insert_region.on_conflict_do_update(
        index_elements=[RegionRecord.id], set_=dict(insert_region.excluded)
    )
    connection.execute(upsert_region, build_rows(payload.regions))

    connection.execute(insert(VarietyRecord), build_rows(payload.varieties))
    connection.execute(insert(StandardRecord), build_rows(payload.standards))
    connection.execute(
        insert(ReleaseRecord).values(version=payload.version, translations=payload.translations)
    )


def build_rows(items: Sequence[ApiModel]) -> list[dict[str, Any]]:
    return [
        {**item.model_dump(by_alias=False), "sort_index": index} for index, item in enumerate(items)
    ]
