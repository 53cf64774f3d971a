import pytest
import uharfbuzz

FONT_URL = "/fonts/inter-latin.ttf"
TRUETYPE_SIGNATURE = b"\x00\x01\x00\x00"


@pytest.fixture
def face(client):
    return uharfbuzz.Face(client.get(FONT_URL).content)


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_font_is_served_in_an_accepted_encoding(client, accepted, expected):
    response = client.get(FONT_URL, headers={"Accept-Encoding": accepted})

    assert response.headers.get("content-encoding") == expected
    assert response.content.startswith(TRUETYPE_SIGNATURE)


def test_font_download_is_under_50_kilobytes(client):
    assert int(client.get(FONT_URL).headers["content-length"]) < 50_000


def test_font_has_the_signs_and_accents_of_business_news(face):
    assert [character for character in "₹€£−×·’“”—…éš" if ord(character) not in face.unicodes] == []


def test_font_keeps_tabular_figures(face):
    assert "tnum" in face.get_language_feature_tags("GSUB")
