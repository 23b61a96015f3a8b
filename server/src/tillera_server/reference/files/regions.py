"""Reads regions.geojson and validates each boundary."""

import re
from pathlib import Path
from typing import Annotated, Any, Literal, Self

import shapely
from pydantic import BaseModel, Field, model_validator
from shapely.geometry import shape

from tillera_server.reference.errors import locate_validation_error
from tillera_server.reference.files.text import read_text
from tillera_server.reference.schemas import MultiPolygon, Polygon, RegionProperties

WGS84_EXTENT = shapely.box(-180, -90, 180, 90)


class FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: Annotated[list[dict[str, Any]], Field(min_length=1)]


class RegionFeature(BaseModel):
    location: str
    type: Literal["Feature"]
    properties: RegionProperties
    geometry: Annotated[Polygon | MultiPolygon, Field(discriminator="type")]

    @property
    def id(self) -> str:
        return self.properties.id

    @model_validator(mode="after")
    def check_boundary(self) -> Self:
        if defect := find_boundary_defect(self.geometry):
            raise ValueError(f"the polygon of id={self.id!r} is invalid: {defect}")
        return self


def read_region_features(path: Path) -> list[RegionFeature]:
    text = read_text(path)
    with locate_validation_error(path.name):
        collection = FeatureCollection.model_validate_json(text)

    line_numbers = find_feature_line_numbers(text)
    features = []
    for index, feature in enumerate(collection.features):
        location = f"{path.name} feature {index + 1}"
        if len(line_numbers) == len(collection.features):
            location = f"{path.name} line {line_numbers[index]}"
        with locate_validation_error(location):
            features.append(RegionFeature.model_validate({**feature, "location": location}))
    return features


def find_feature_line_numbers(text: str) -> list[int]:
    # The JSON parser reports no positions, so each feature is found by its "type" member.
    return [
        line_number
        for line_number, line in enumerate(text.split("\n"), start=1)
        for _ in re.finditer(r'"type"\s*:\s*"Feature"', line)
    ]


def find_boundary_defect(boundary: Polygon | MultiPolygon) -> str | None:
    polygons = [boundary.coordinates] if isinstance(boundary, Polygon) else boundary.coordinates
    # Shapely closes an open ring silently, so it cannot report one.
    for rings in polygons:
        for ring in rings:
            if ring[0] != ring[-1]:
                return f"a ring starts at {ring[0]} and ends at {ring[-1]}"

    geometry = shape(boundary.model_dump())
    if not geometry.is_valid:
        return shapely.is_valid_reason(geometry)
    if not WGS84_EXTENT.covers(geometry):
        return f"bounds={geometry.bounds} are not WGS 84 longitudes and latitudes"
    return None
