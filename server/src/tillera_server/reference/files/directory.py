"""Builds the reference payload from the five files of a data directory."""

from collections.abc import Sequence
from pathlib import Path

from pydantic import BaseModel

from tillera_server.reference.errors import ReferenceDataError, locate_validation_error
from tillera_server.reference.files.checks import (
    check_bands,
    check_foreign_key,
    check_hybrid_coverage,
    check_unique,
)
from tillera_server.reference.files.regions import read_region_features
from tillera_server.reference.files.rows import AdviceRow, StandardRow, VarietyRow
from tillera_server.reference.files.table import read_table
from tillera_server.reference.files.text import read_text
from tillera_server.reference.schemas import (
    ReferencePayload,
    Region,
    RegionalStandard,
    Variety,
    Version,
)

# The app refuses a larger payload, because it must fit in one AsyncStorage value on Android.
MAX_PAYLOAD_BYTES = 1_500_000


class VersionFile(BaseModel):
    version: Version


def read_directory(directory: Path) -> ReferencePayload:
    """Return the validated payload, or raise ReferenceDataError for the first defect."""
    version = read_version_file(directory / "version.txt")
    regions = read_region_features(directory / "regions.geojson")
    varieties = read_table(directory / "varieties.csv", VarietyRow)
    advice = read_table(directory / "advice.csv", AdviceRow)
    standards = read_table(directory / "standards.csv", StandardRow)

    for rows in (regions, varieties, advice):
        check_unique(rows, "id")
    check_unique(standards, "region_id", "variety_id", "band")
    advice_texts = {row.id: row.en for row in advice}
    check_foreign_key(standards, "region_id", {row.id for row in regions}, "regions.geojson")
    check_foreign_key(standards, "variety_id", {row.id for row in varieties}, "varieties.csv")
    for column in ("advice_low_id", "advice_ok_id", "advice_high_id"):
        check_foreign_key(standards, column, advice_texts, "advice.csv")
    check_bands(standards)
    check_hybrid_coverage(regions, varieties, standards)

    payload = ReferencePayload(
        version=version,
        regions=[Region(**dict(row.properties), boundary=row.geometry) for row in regions],
        varieties=[Variety.model_validate(row) for row in varieties],
        standards=[build_standard(row, advice_texts) for row in standards],
        translations=build_translations(varieties, advice),
    )
    check_payload_size(payload)
    return payload


def read_version_file(path: Path) -> int:
    with locate_validation_error(f"{path.name} line 1"):
        return VersionFile.model_validate({"version": read_text(path).strip()}).version


def build_standard(row: StandardRow, advice_texts: dict[str, str]) -> RegionalStandard:
    return RegionalStandard(
        **dict(row),
        advice_low=advice_texts[row.advice_low_id],
        advice_ok=advice_texts[row.advice_ok_id],
        advice_high=advice_texts[row.advice_high_id],
    )


def build_translations(
    varieties: Sequence[VarietyRow], advice: Sequence[AdviceRow]
) -> dict[str, dict[str, str]]:
    entries = [(row.location, row.name, row.name_fr, row.name_de) for row in varieties]
    entries += [(row.location, row.en, row.fr, row.de) for row in advice]

    translations: dict[str, dict[str, str]] = {"fr": {}, "de": {}}
    for location, english, french, german in entries:
        for language, text in (("fr", french), ("de", german)):
            if text and translations[language].setdefault(english, text) != text:
                raise ReferenceDataError(
                    f"{location}: {english!r} already has another {language} translation"
                )
    return translations


def check_payload_size(payload: ReferencePayload) -> None:
    size = len(payload.serialize_body())
    if size > MAX_PAYLOAD_BYTES:
        raise ReferenceDataError(
            f"The payload of {size:,} bytes exceeds the limit of {MAX_PAYLOAD_BYTES:,}; simplify "
            "the boundaries in regions.geojson, shorten advice.csv or remove rows of standards.csv"
        )
