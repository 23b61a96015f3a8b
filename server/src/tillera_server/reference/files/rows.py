"""The columns of varieties.csv, advice.csv and standards.csv."""

from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, Field, WrapValidator, model_validator

from tillera_server.reference.files.cells import (
    check_month_day,
    convert_to_lower_case,
    parse_number,
    strip_euro_sign,
)
from tillera_server.reference.files.table import TableRow
from tillera_server.reference.schemas import (
    Advice,
    Band,
    Identifier,
    Name,
    PlantDensity,
    SeedDensity,
    SeedsPerUnit,
    ThousandGrainWeight,
    UnitPrice,
    VarietyType,
)

NUMBER = WrapValidator(parse_number)
ANY_CASE = BeforeValidator(convert_to_lower_case)
MONTH_DAY = AfterValidator(check_month_day)

# The id of a row in another file, which check_foreign_key looks up.
ForeignKey = Annotated[str, Field(min_length=1)]


class VarietyRow(TableRow):
    id: Identifier
    name: Name
    type: Annotated[VarietyType, ANY_CASE]
    seeds_per_unit: Annotated[SeedsPerUnit, NUMBER]
    default_unit_price: Annotated[UnitPrice, NUMBER, BeforeValidator(strip_euro_sign)]
    default_tgw: Annotated[ThousandGrainWeight, NUMBER]
    # Empty where the name is the same in every language.
    name_fr: str = ""
    name_de: str = ""


class AdviceRow(TableRow):
    id: Identifier
    en: Advice
    fr: Advice
    de: Advice


class StandardRow(TableRow):
    region_id: ForeignKey
    variety_id: ForeignKey
    band: Annotated[Band, ANY_CASE]
    window_start: Annotated[str, MONTH_DAY]
    window_end: Annotated[str, MONTH_DAY]
    target_seeds_m2: Annotated[SeedDensity, NUMBER]
    min_plants_m2: Annotated[PlantDensity, NUMBER]
    max_plants_m2: Annotated[PlantDensity, NUMBER]
    advice_low_id: ForeignKey
    advice_ok_id: ForeignKey
    advice_high_id: ForeignKey

    @model_validator(mode="after")
    def check_plant_range(self) -> Self:
        if self.min_plants_m2 > self.max_plants_m2:
            raise ValueError(
                f"min_plants_m2={self.min_plants_m2} exceeds max_plants_m2={self.max_plants_m2}"
            )
        return self
