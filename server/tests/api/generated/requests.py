"""Generates requests from the OpenAPI file, and varies their values."""

import json
from copy import deepcopy
from dataclasses import dataclass, replace
from urllib.parse import quote, urlencode

import hypothesis
import schemathesis
from schemathesis.core import NotSet

FILE_FIELD_NAMES = {"file", "logo", "screenshot"}


@dataclass(frozen=True)
class GeneratedRequest:
    method: str
    path: str
    media_type: str | None
    parts: dict
    """The values of the "path", the "query" and, if there is one, the "body"."""

    def list_values(self):
        """Return each scalar with its location, such as `("body", "items", 0, "text")`."""
        return list(iterate_scalars(self.parts))

    def replace_value(self, location, value):
        return replace(self, parts=replace_nested_value(self.parts, location, value))

    async def send_with(self, client):
        path_values = {
            name: quote(encode_value(value)) for name, value in self.parts["path"].items()
        }
        query = {name: value for name, value in self.parts["query"].items() if value is not None}
        query_string = urlencode(query, doseq=True, errors="surrogatepass")
        url = f"{self.path.format(**path_values)}?{query_string}"
        return await client.request(self.method, url, **self._encode_body())

    def _encode_body(self):
        if "body" not in self.parts:
            return {}
        if self.media_type == "application/json":
            # httpx's own encoder refuses NaN and lone surrogates, which a client can send.
            content = json.dumps(self.parts["body"])
            return {"content": content, "headers": {"Content-Type": self.media_type}}
        files = {
            name: ("upload" if name in FILE_FIELD_NAMES else None, encode_value(value))
            for name, value in self.parts["body"].items()
            if value is not None
        }
        return {"files": files}


def load_schema(openapi_document):
    """Forbid undeclared properties: the API ignores them, so they would only waste requests."""
    document = deepcopy(openapi_document)
    for schema in document["components"]["schemas"].values():
        if "properties" in schema:
            schema["additionalProperties"] = False
    return schemathesis.openapi.from_dict(document)


def generate_requests(schema_operation, *, seed, request_count):
    """Return up to `request_count` distinct requests that match the operation's schemas."""
    requests = []

    @hypothesis.seed(seed)
    @hypothesis.settings(
        max_examples=request_count,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(schema_operation.as_strategy())
    def collect_request(case):
        parts = {"path": dict(case.path_parameters), "query": dict(case.query)}
        if not isinstance(case.body, NotSet):
            parts["body"] = case.body
        request = GeneratedRequest(case.method, case.path, case.media_type, parts)
        if request not in requests:
            requests.append(request)

    collect_request()
    return requests


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def iterate_scalars(value, location=()):
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from iterate_scalars(child, (*location, key))
    else:
        yield location, value


def replace_nested_value(container, location, value):
    if not location:
        return value
    key, *child_location = location
    copy = container.copy()
    copy[key] = replace_nested_value(container[key], child_location, value)
    return copy
