"""A loopback HTTP server that speaks the /v1/forecast protocol."""

import json
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl, urlsplit

from tests.support.processes import LOOPBACK_HOST


def build_point(t_min=4.0, **series_overrides):
    today = datetime.now(UTC).date()
    return {
        "utc_offset_seconds": 0,
        "daily": {
            "time": [str(today + timedelta(days=index)) for index in range(10)],
            "temperature_2m_min": [t_min] * 10,
            "temperature_2m_max": [15.0] * 10,
            "precipitation_sum": [1.5] * 10,
            **series_overrides,
        },
    }


class FakeForecastSource(HTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), ForecastHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.requests = []
        self.set_response([build_point(), build_point()])

    def set_response(self, body, status=200):
        self.status = status
        self.body = body if isinstance(body, str) else json.dumps(body)


class ForecastHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        self.server.requests.append((url.path, dict(parse_qsl(url.query))))
        self.send_response(self.server.status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(self.server.body.encode())
