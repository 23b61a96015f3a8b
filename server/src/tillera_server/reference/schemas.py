"""The body of GET /reference. Its limits also validate the data files and reach the app."""

from typing import Annotated, Literal

from pydantic import Field

from tillera_server.schemas import ApiModel

MONTH_DAY_PATTERN = (
    r"^((0[1-9]|1[0-2])-(0[1-9]|[12][0-9])|(0[13-9]|1[0-2])-30|(0[13578]|1[02])-31)$"
)

Band = Literal["early", "optimal", "late"]
VarietyType = Literal["hybrid", "line"]

Version = Annotated[int, Field(ge=1, le=2**31 - 1)]
Identifier = Annotated[str, Field(max_length=64, pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]*$")]
Name = Annotated[str, Field(min_length=1, max_length=100)]
Advice = Annotated[str, Field(min_length=1, max_length=1_000)]
MonthDay = Annotated[str, Field(pattern=MONTH_DAY_PATTERN)]
SeedsPerUnit = Annotated[int, Field(ge=10_000, le=10_000_000)]
UnitPrice = Annotated[float, Field(ge=0, le=2_000)]
ThousandGrainWeight = Annotated[float, Field(ge=20, le=70)]
SeedDensity = Annotated[int, Field(ge=50, le=400)]
PlantDensity = Annotated[int, Field(ge=0, le=1_000)]

Position = Annotated[list[float], Field(min_length=2, max_length=2)]
LinearRing = Annotated[list[Position], Field(min_length=4)]
PolygonRings = Annotated[list[LinearRing], Field(min_length=1)]


class Polygon(ApiModel):
    """A GeoJSON Polygon: the outer ring, then its holes. Positions are [lon, lat]."""

    type: Literal["Polygon"]
    coordinates: PolygonRings


class MultiPolygon(ApiModel):
    """A GeoJSON MultiPolygon."""

    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[PolygonRings], Field(min_length=1)]


class Centroid(ApiModel):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]


class RegionProperties(ApiModel):
    id: Identifier
    name: Name
    country_code: Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
    centroid: Centroid


class Region(RegionProperties):
    boundary: Polygon | MultiPolygon


class Variety(ApiModel):
    id: Identifier
    name: Name
    type: VarietyType
    seeds_per_unit: SeedsPerUnit
    default_unit_price: UnitPrice
    default_tgw: ThousandGrainWeight


class RegionalStandard(ApiModel):
    """One sowing band of a variety in a region. Window ends are inclusive."""

    region_id: Identifier
    variety_id: Identifier
    band: Band
    window_start: MonthDay
    window_end: MonthDay
    target_seeds_m2: SeedDensity
    min_plants_m2: PlantDensity
    max_plants_m2: PlantDensity
    advice_low: Advice
    advice_ok: Advice
    advice_high: Advice


class ReferencePayload(ApiModel):
    version: Version
    regions: Annotated[list[Region], Field(min_length=1)]
    varieties: Annotated[list[Variety], Field(min_length=1)]
    standards: Annotated[list[RegionalStandard], Field(min_length=1)]
    translations: Annotated[
        dict[str, dict[str, str]],
        Field(description="Per language code, a map from English text to its translation."),
    ]

    def serialize_body(self) -> bytes:
        return self.model_dump_json().encode()
