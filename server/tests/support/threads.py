from contextlib import contextmanager
from threading import Thread


@contextmanager
def serve_in_thread(server):
    """Run a socketserver server for the duration of the block."""
    with server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
