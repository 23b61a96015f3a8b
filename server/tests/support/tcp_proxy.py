"""A loopback TCP proxy that simulates database outages without touching PostgreSQL."""

import select
import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

from tests.support.processes import LOOPBACK_HOST


class TcpProxy(ThreadingTCPServer):
    def __init__(self, upstream_address):
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.upstream_address = upstream_address
        self.clients = []
        self.is_down = False
        self.is_relaying = threading.Event()
        self.is_relaying.set()

    def start_outage(self):
        """Close the open connections and every new one, as a stopped server does."""
        self.is_down = True
        for client in self.clients:
            with suppress(OSError):
                client.shutdown(socket.SHUT_RDWR)

    def start_stall(self):
        """Keep connections open and relay nothing, as a suspended server does."""
        self.is_relaying.clear()

    def restore_service(self):
        self.is_down = False
        self.is_relaying.set()

    def verify_request(self, request, client_address):
        return not self.is_down

    def server_close(self):
        self.is_relaying.set()
        self.start_outage()
        super().server_close()


class RelayHandler(BaseRequestHandler):
    def handle(self):
        self.server.clients.append(self.request)
        with socket.create_connection(self.server.upstream_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                sender = select.select(list(peers), [], [])[0][0]
                self.server.is_relaying.wait()
                chunk = sender.recv(65536)
                if not chunk:
                    return
                peers[sender].sendall(chunk)
