"""GET /reference."""

import re
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response

from tillera_server.database import EngineDependency, run_with_timeout
from tillera_server.reference.body_cache import BodyCache
from tillera_server.reference.repository import read_version
from tillera_server.reference.schemas import ReferencePayload

# A shared cache may answer for a minute; the phone's own cache must always revalidate.
CACHE_HEADERS = {"Cache-Control": "public, max-age=0, s-maxage=60", "Vary": "Accept-Encoding"}

router = APIRouter()


@router.get(
    "/reference",
    operation_id="getReference",
    response_model=ReferencePayload,
    responses={304: {"description": "`since` equals the published version."}},
)
async def get_reference(
    request: Request,
    engine: EngineDependency,
    since: Annotated[int, Query(ge=0, description="The version that the client has.")] = 0,
) -> Response:
    """Return the regions, varieties, standards and translations."""
    version = await run_with_timeout(read_version, engine)
    if version is None:
        raise HTTPException(503, "No reference data has been imported.")
    if since == version:
        return Response(status_code=304, headers=CACHE_HEADERS)

    body_cache: BodyCache = request.app.state.body_cache
    body = await run_with_timeout(body_cache.get_body, version)
    if is_gzip_accepted(request.headers.get("Accept-Encoding", "")):
        headers = {**CACHE_HEADERS, "Content-Encoding": "gzip"}
        return Response(body.compressed, media_type="application/json", headers=headers)
    return Response(body.uncompressed, media_type="application/json", headers=CACHE_HEADERS)


def is_gzip_accepted(accept_encoding: str) -> bool:
    # A quality value of 0 refuses the coding.
    codings = accept_encoding.lower().replace(" ", "").split(",")
    return any(re.fullmatch(r"gzip(;q=[0.]*[1-9][0-9.]*)?", coding) for coding in codings)
