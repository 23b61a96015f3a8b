"""GET /health."""

from typing import Literal

from fastapi import APIRouter, Response

from tillera_server.database import EngineDependency, run_with_timeout
from tillera_server.reference.repository import read_version
from tillera_server.schemas import ApiModel

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"]
    reference_version: int | None


@router.get("/health", operation_id="getHealth")
async def get_health(engine: EngineDependency, response: Response) -> Health:
    """Report that the database answers. `referenceVersion` is null before the first import."""
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok", reference_version=await run_with_timeout(read_version, engine))
