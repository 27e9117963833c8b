import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from types import SimpleNamespace


class RecordingHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(
            SimpleNamespace(path=self.path, headers=self.headers, body=body)
        )
        is_authorized = self.server.required_authorization in (None, self.headers["Authorization"])
        self.send_response(self.server.status_code if is_authorized else 401)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())

    def do_POST(self):
        self.do_GET()


@contextmanager
def run_mock_server(response_body):
    """Answer every request on loopback with `status_code` and `response_body`, and record it."""
    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        server.status_code = 200
        server.required_authorization = None
        server.response_body = response_body
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
