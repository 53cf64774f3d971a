"""Serves the part of Inter that the pages use, a tenth of the size of the whole font."""

import gzip
from functools import cache

import fontpkg
import uharfbuzz
from fastapi import APIRouter, Request, Response

from firstchai.web.assets import LONG_CACHE_CONTROL

# A browser draws any other character in the next font of --font-family.
CODE_POINT_RANGES = (
    (0x0020, 0x017F),  # Basic Latin to Latin Extended-A
    (0x2010, 0x2026),  # Dashes, quotation marks and the ellipsis
    (0x20AC, 0x20B9),  # Currency signs from the euro to the rupee
    (0x2212, 0x2212),  # Minus sign
)
WEIGHT_RANGE = (400, 800)
TABULAR_FIGURES_TAG = int.from_bytes(b"tnum")

router = APIRouter()


def _subset_font() -> bytes:
    face = uharfbuzz.Face(fontpkg.path("Inter").read_bytes())
    subset_input = uharfbuzz.SubsetInput()
    for first, last in CODE_POINT_RANGES:
        subset_input.unicode_set.add_range(first, last)
    subset_input.layout_feature_tag_set.add(TABULAR_FIGURES_TAG)
    subset_input.set_axis_range(face, "wght", *WEIGHT_RANGE)
    subset_input.pin_axis_to_default(face, "opsz")
    content: bytes = uharfbuzz.subset(face, subset_input).blob.data
    return content


@cache
def _encode_font(*, is_gzipped: bool) -> bytes:
    content = _subset_font()
    return gzip.compress(content) if is_gzipped else content


@router.get("/fonts/inter-latin.ttf")
def read_font(request: Request) -> Response:
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")
    headers = {"Cache-Control": LONG_CACHE_CONTROL, "Vary": "Accept-Encoding"}
    if accepts_gzip:
        headers["Content-Encoding"] = "gzip"
    return Response(_encode_font(is_gzipped=accepts_gzip), headers=headers, media_type="font/ttf")
