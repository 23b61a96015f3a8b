"""The application factory."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError

from tillera_server import health
from tillera_server.database import create_database_engine, describe_database_error
from tillera_server.forecast import router as forecast
from tillera_server.reference import router as reference
from tillera_server.reference.body_cache import BodyCache
from tillera_server.schemas import ErrorResponse
from tillera_server.settings import ApiSettings

logger = logging.getLogger(__name__)


def create_app(settings: ApiSettings | None = None) -> FastAPI:
    """Build the app that uvicorn serves. `settings` defaults to the environment."""
    settings = settings or ApiSettings()
    # Every line of uvicorn's access log starts with the client address.
    logging.getLogger("uvicorn.access").disabled = True

    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.body_cache = BodyCache(app.state.engine)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        expose_headers=[forecast.ATTRIBUTION_HEADER],
    )
    return app


def create_api() -> FastAPI:
    """Build the routes without settings or an engine, which suffices for the OpenAPI file."""
    api = FastAPI(
        title="Tillera API",
        version=version("tillera-server"),
        # The documentation page loads its scripts from a third-party CDN.
        docs=None,
        lifespan=dispose_engine_at_shutdown,
        exception_handlers={SQLAlchemyError: handle_database_error},
        responses={
            503: {"model": ErrorResponse, "description": "The database or the data is unavailable."}
        },
    )
    api.include_router(reference.router)
    api.include_router(forecast.router)
    api.include_router(health.router)
    return api


@asynccontextmanager
async def dispose_engine_at_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
    logger.error("%s: %s", request.url.path, describe_database_error(error))
    body = ErrorResponse(detail="The database is unavailable.")
    return JSONResponse(body.model_dump(), status_code=503)
