"""Hypothesis strategies for the requests that openapi.json describes, valid or not."""

import json
from pathlib import Path
from urllib.parse import quote

from hypothesis import strategies
from hypothesis_jsonschema import from_schema

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [(method, path) for path, methods in OPENAPI["paths"].items() for method in methods]

BOUNDARY_VALUES = [
    *("", " ", "\0", "a\0b", "\ud800", "a\udfffb", "%", "'", "\\", "🫖", "a" * 5000),
    *("0000-00-00", "0001-01-01", "9999-12-31", "2027-02-30", "9999-12", "2027-13", "24:00"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59Z"),
    *(-1, 0, 2**31, 2**63, -(10**100), 10**400, 1e308, float("inf"), float("nan")),
    *(None, True, [], {}, [2**63] * 5),
]
BOUNDARIES = strategies.sampled_from(BOUNDARY_VALUES)


def get_field_schemas(method, path):
    """Return the JSON schema of each input, by its location and name."""
    operation = OPENAPI["paths"][path][method]
    schemas = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in operation.get("parameters", [])
    }
    if "requestBody" in operation:
        body = _resolve_reference(operation["requestBody"]["content"]["application/json"]["schema"])
        for name, schema in body["properties"].items():
            schemas["body", name] = _resolve_reference(schema)
    return schemas


def generate_overrides(schemas):
    """Give any subset of the fields a boundary value, or a random one that its schema allows."""
    formats = {"uuid": strategies.uuids().map(str)}
    values = {
        field: from_schema(schema, custom_formats=formats) | BOUNDARIES
        for field, schema in schemas.items()
    }
    return strategies.fixed_dictionaries({}, optional=values)


def generate_device_headers(known_headers):
    nicknames = (strategies.just("newcomer") | strategies.text() | BOUNDARIES).map(_quote_value)
    new_devices = strategies.builds("{}; nickname={}".format, strategies.uuids(), nicknames)
    values = new_devices | BOUNDARIES.map(_quote_value)
    unknown_headers = strategies.fixed_dictionaries({}, optional={"X-Device-Id": values})
    return strategies.sampled_from(known_headers) | unknown_headers


def send_request(client, method, path, *, fields, headers):
    def select_fields(location, convert=_quote_value):
        return {name: convert(value) for (kind, name), value in fields.items() if kind == location}

    query = "&".join(f"{name}={value}" for name, value in select_fields("query").items())
    body = select_fields("body", convert=lambda value: value)
    return client.request(
        method,
        f"{path.format_map(select_fields('path'))}?{query}",
        headers=headers | select_fields("header") | {"Content-Type": "application/json"},
        content=json.dumps(body) if body else None,
    )


def _resolve_reference(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def _quote_value(value):
    return quote(str(value), safe="", errors="surrogatepass")
