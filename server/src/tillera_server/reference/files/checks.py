"""Checks that involve more than one row or file."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import combinations
from typing import get_args

from tillera_server.reference.errors import ReferenceDataError
from tillera_server.reference.files.regions import RegionFeature
from tillera_server.reference.files.rows import AdviceRow, StandardRow, VarietyRow
from tillera_server.reference.schemas import Band


def check_unique(
    rows: Sequence[RegionFeature | VarietyRow | AdviceRow | StandardRow], *columns: str
) -> None:
    first_locations: dict[str, str] = {}
    for row in rows:
        key = ", ".join(f"{column}={getattr(row, column)!r}" for column in columns)
        if key in first_locations:
            raise ReferenceDataError(f"{row.location}: {key} duplicates {first_locations[key]}")
        first_locations[key] = row.location


def check_foreign_key(
    standards: Sequence[StandardRow], column: str, known_ids: Collection[str], file_name: str
) -> None:
    for row in standards:
        value = getattr(row, column)
        if value not in known_ids:
            raise ReferenceDataError(f"{row.location}: {column}={value!r} is not in {file_name}")


def check_bands(standards: Sequence[StandardRow]) -> None:
    """Require three bands with disjoint windows for each region and variety."""
    groups: defaultdict[tuple[str, str], list[StandardRow]] = defaultdict(list)
    for row in standards:
        groups[row.region_id, row.variety_id].append(row)

    for (region_id, variety_id), rows in groups.items():
        for band in get_args(Band):
            if all(row.band != band for row in rows):
                raise ReferenceDataError(
                    f"{rows[0].location}: region_id={region_id!r}, variety_id={variety_id!r} "
                    f"has no row with band={band!r}"
                )
        for first, second in combinations(rows, 2):
            if is_in_window(first.window_start, second) or is_in_window(second.window_start, first):
                raise ReferenceDataError(
                    f"{second.location}: {describe_window(second)} overlaps "
                    f"{describe_window(first)} of {first.location}"
                )


def is_in_window(month_day: str, row: StandardRow) -> bool:
    # The app counts 29 February as 28 February.
    day, start, end = (
        value.replace("02-29", "02-28") for value in (month_day, row.window_start, row.window_end)
    )
    crosses_new_year = end < start
    return (day >= start or day <= end) if crosses_new_year else start <= day <= end


def describe_window(row: StandardRow) -> str:
    return f"the {row.band} window {row.window_start} to {row.window_end}"


def check_hybrid_coverage(
    regions: Sequence[RegionFeature],
    varieties: Sequence[VarietyRow],
    standards: Sequence[StandardRow],
) -> None:
    """Require a hybrid in every region; without one the app cannot create a project there."""
    hybrid_ids = {variety.id for variety in varieties if variety.type == "hybrid"}
    covered_region_ids = {row.region_id for row in standards if row.variety_id in hybrid_ids}
    for region in regions:
        if region.id not in covered_region_ids:
            raise ReferenceDataError(
                f"{region.location}: id={region.id!r} has no hybrid variety in standards.csv"
            )
