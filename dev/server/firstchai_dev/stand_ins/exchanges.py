"""Serves the URL paths of NSE, BSE, Cboe and Nasdaq, each with its reply for a missing file."""

from collections.abc import Callable
from http import HTTPStatus
from mimetypes import guess_type

from fastapi import FastAPI, Request, Response
from fastapi.responses import HTMLResponse
from starlette.datastructures import Headers

ERROR_PAGE = "<!DOCTYPE html><html><body><h1>This page is not available</h1></body></html>"


class ExchangeStandIn:
    """One base URL serves all four exchanges.

    load_file receives the name of a dated file, "cboe_quote_<symbol>", "nasdaq_quote_<symbol>" or
    "nasdaq100", and returns None when there is no such file. See exchange_loaders.py.
    """

    def __init__(self, load_file: Callable[[str], bytes | None]) -> None:
        self.load_file = load_file
        self.request_headers: dict[str, Headers] = {}
        """The headers of the latest request for each file name."""
        self.queued_errors: dict[str, list[int]] = {}
        """Status codes that the next requests for a file name receive, with an HTML body."""
        self.application = FastAPI()
        self._add_route("/content/indices/ind_close_all_{date}.csv", "ind_close_all_{date}.csv")
        self._add_route("/archives/equities/bhavcopy/pr/PR{date}.zip", "PR{date}.zip")
        self._add_route(
            "/bsedata/Index_Bhavcopy/INDEXSummary_{date}.csv",
            "INDEXSummary_{date}.csv",
            missing_status=HTTPStatus.OK,
        )
        self._add_route("/api/global/delayed_quotes/quotes/_{symbol}.json", "cboe_quote_{symbol}")
        self._add_route("/api/quote/list-type/nasdaq100", "nasdaq100")
        self._add_route("/api/quote/{symbol}/info", "nasdaq_quote_{symbol}")

    def _add_route(
        self, path: str, name_template: str, missing_status: HTTPStatus = HTTPStatus.NOT_FOUND
    ) -> None:
        @self.application.get(path)
        def serve_file(request: Request) -> Response:
            file_name = name_template.format_map(request.path_params)
            self.request_headers[file_name] = request.headers
            if status_codes := self.queued_errors.get(file_name):
                return HTMLResponse(ERROR_PAGE, status_codes.pop(0))
            content = self.load_file(file_name)
            if content is None:
                return HTMLResponse(ERROR_PAGE, missing_status)
            return Response(content, media_type=guess_type(path)[0] or "application/json")
