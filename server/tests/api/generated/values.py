"""The values that a schema cannot supply: real ones, and those at the limits of a column."""

import json
import re
from base64 import urlsafe_b64encode

from pydantic.alias_generators import to_snake

from tests.api.access.operations import SAMPLE_FILES, SAMPLE_VALUES
from tests.support.images import encode_image

REAL_VALUE_PROBABILITY = 0.9
REAL_VALUES = {
    "bankInstructions": ["Example Bank"],
    "cardPaymentUrl": [None],
    "closesAt": [SAMPLE_VALUES["closesAt"]],
    "country": ["GH", "AQ"],
    "currency": ["USD", "KWD", "UGX", "XXX"],
    "cursor": [""],
    "email": [SAMPLE_VALUES["email"], "elodie@northgate.example"],
    "file": [SAMPLE_FILES["file"][1]],
    "logo": [encode_image()],
    "opensAt": [SAMPLE_VALUES["opensAt"]],
    "optionIndexes": [0],
    "screenshot": [encode_image()],
    "timeZone": ["Africa/Accra", "Pacific/Kiritimati"],
    "unitsPerUsd": ["1", "0.00000001", "9999999999"],
}

EDGE_TEXTS = ["a\x00b", "a\ud800b", " ", "%_\\", "ﷺ" * 120, "٣" * 6]
EDGE_NUMBERS = [-1, 2**31, 10**12, 2**63, float("nan")]
EDGE_DATES = ["0001-01-01", "9999-12-31", "0001-01", "9999-12"]
EDGE_TIMES = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2199-12-31T23:59:59Z"]
ANY_ID = "00000000-0000-0000-0000-000000000000"
# The lists sort by up to three columns, and the last is usually an ID.
EDGE_CURSORS = [
    urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for value in ["a\x00b", 2**63, EDGE_TIMES[0]]
    for sort_key in ([value], [value, ANY_ID], [0, value, ANY_ID])
]


def get_field_name(location):
    return next(key for key in reversed(location) if isinstance(key, str))


def list_real_values(field_name, ids_by_resource):
    if match := re.search(r"([a-z]+)_ids?$", to_snake(field_name)):
        return [str(row_id) for row_id in ids_by_resource[match[1]]]
    return REAL_VALUES.get(field_name)


def mix_in_real_values(request, ids_by_resource, random):
    for location, _value in request.list_values():
        real_values = list_real_values(get_field_name(location), ids_by_resource)
        if real_values and random.random() < REAL_VALUE_PROBABILITY:
            request = request.replace_value(location, random.choice(real_values))
    return request


def list_edge_values(field_name, value):
    if field_name.endswith(("_id", "Id", "Ids")):
        return []
    if field_name == "cursor":
        return EDGE_CURSORS + EDGE_TIMES
    if type(value) in (int, float):
        return EDGE_NUMBERS
    if re.match(r"\d{4}-\d\d", str(value)):
        return EDGE_DATES + EDGE_TIMES
    return EDGE_TEXTS


def derive_edge_requests(requests):
    """Give each field each edge value, in the first of `requests` that has the field."""
    visited_fields = set()
    for request in requests:
        for location, value in request.list_values():
            field = tuple(key for key in location if isinstance(key, str))
            if value is not None and field not in visited_fields:
                visited_fields.add(field)
                for edge_value in list_edge_values(field[-1], value):
                    yield request.replace_value(location, edge_value)
