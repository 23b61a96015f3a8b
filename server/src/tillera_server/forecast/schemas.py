"""The body of GET /forecast."""

import datetime
from typing import Annotated

from pydantic import Field

from tillera_server.schemas import ApiModel

FORECAST_DAY_COUNT = 10


class ForecastDay(ApiModel):
    """One day in the region's local time. Temperatures are in degrees Celsius."""

    date: datetime.date
    t_min: float
    t_max: float
    rain_mm: Annotated[float, Field(ge=0)]


Forecast = Annotated[list[ForecastDay], Field(min_length=1, max_length=FORECAST_DAY_COUNT)]
