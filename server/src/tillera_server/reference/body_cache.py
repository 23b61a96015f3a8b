"""Keeps the serialised and compressed payload of the published version in memory."""

import gzip
from dataclasses import dataclass
from threading import Lock

from sqlalchemy import Engine

from tillera_server.reference.repository import read_payload


@dataclass(frozen=True)
class ReferenceBody:
    version: int
    uncompressed: bytes
    compressed: bytes


class BodyCache:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._lock = Lock()
        self._body: ReferenceBody | None = None

    def get_body(self, version: int) -> ReferenceBody:
        """Return the body of `version`, or of a newer version that has just replaced it."""
        with self._lock:
            if self._body is None or self._body.version != version:
                payload = read_payload(self._engine)
                content = payload.serialize_body()
                self._body = ReferenceBody(payload.version, content, gzip.compress(content))
            return self._body
