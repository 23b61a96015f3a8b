"""GET /forecast."""

from datetime import UTC, datetime
from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, HTTPException, Query, Request, Response

from tillera_server.database import EngineDependency, run_with_timeout
from tillera_server.forecast.repository import read_forecast
from tillera_server.forecast.schemas import Forecast
from tillera_server.reference.schemas import Identifier
from tillera_server.schemas import ErrorResponse
from tillera_server.settings import ApiSettings

ATTRIBUTION_HEADER = "X-Forecast-Attribution"

router = APIRouter()


@router.get(
    "/forecast",
    operation_id="getForecast",
    responses={
        200: {
            "headers": {
                ATTRIBUTION_HEADER: {
                    "description": "The credit to show beside the forecast, as percent-encoded "
                    "UTF-8. Absent when the server has none configured.",
                    "schema": {"type": "string"},
                }
            }
        },
        404: {"model": ErrorResponse, "description": "`regionId` is unknown."},
    },
)
async def get_forecast(
    request: Request,
    response: Response,
    engine: EngineDependency,
    region_id: Annotated[Identifier, Query(alias="regionId")],
) -> Forecast:
    """Return up to ten days from today, for the region's centroid."""
    days = await run_with_timeout(read_forecast, engine, region_id, datetime.now(UTC))
    if days is None:
        raise HTTPException(404, f"regionId={region_id!r} is unknown.")
    if not days:
        raise HTTPException(503, f"regionId={region_id!r} has no current forecast.")

    settings: ApiSettings = request.app.state.settings
    if settings.forecast_attribution:
        response.headers[ATTRIBUTION_HEADER] = quote(settings.forecast_attribution, safe="")
    response.headers["Cache-Control"] = "public, max-age=0, s-maxage=600"
    return days
