import json

import pytest
from fastapi import FastAPI, Request, Response

from firstchai_dev.background_server import serve_in_background


class FeedServer:
    """Serves feeds on a loopback port, and lists them in a catalogue file."""

    def __init__(self, catalogue_path):
        self.catalogue_path = catalogue_path
        self.base_url = None
        self.responses = {}
        self.requests = []
        self.request_barrier = None
        self.application = FastAPI()
        self.application.get("/{name}")(self.handle_request)

    def handle_request(self, name: str, request: Request):
        self.requests.append(request)
        if self.request_barrier:
            self.request_barrier.wait()
        return self.responses[name]

    def add_news_feed(self, name, content=b"", *, status_code=200, headers=None, **fields):
        self.responses[name] = Response(content, status_code, headers)
        self.add_catalogue_entry("news", name, {"publisher": "Deccan Ledger"} | fields)

    def add_voices_feed(self, name, content):
        self.responses[name] = Response(content)
        self.add_catalogue_entry("voices", name, {"category": "product"})

    def add_catalogue_entry(self, table_name, name, fields):
        entry = {"name": name, "url": f"{self.base_url}/{name}"} | fields
        with self.catalogue_path.open("a") as file:
            file.write(f"[[{table_name}]]\n")
            file.writelines(f"{key} = {json.dumps(value)}\n" for key, value in entry.items())


@pytest.fixture
def feed_server(settings, tmp_path):
    settings.feed_catalogue_path = tmp_path / "feeds.toml"
    server = FeedServer(settings.feed_catalogue_path)
    with serve_in_background(server.application) as server.base_url:
        yield server
