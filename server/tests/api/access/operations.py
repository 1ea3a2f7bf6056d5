"""Reads the API's operations, and builds valid requests for them from the OpenAPI schemas."""

import json
from dataclasses import dataclass

from fastapi.routing import iter_route_contexts
from pydantic.alias_generators import to_snake

from pathloom.api.policies import AccessPolicy

# Valid values, so that a request passes validation and reaches the access check.
SAMPLE_VALUES = {
    "body": "Hello",
    "choice": "saved",
    "closesAt": "2100-02-01T00:00:00Z",
    "email": "new.person@example.org",
    "externalRef": "receipt",
    "extraTimeMin": 5,
    "fullName": "New Person",
    "idempotencyKey": "route-walk",
    "isCompleted": True,
    "kind": "class",
    "method": "bank_transfer",
    "mode": "manual",
    "name": "New name",
    "opensAt": "2100-01-01T00:00:00Z",
    "optionIndexes": [0],
    "payer": "institution",
    "position": 1,
    "pricingModel": "per_test",
    "retailPrice": 9000,
    "revision": 1,
    "role": "group_manager",
    "sections": ["summary"],
    "startsAt": "2100-01-01T10:00:00Z",
    "title": "New title",
}
# Fields that are valid only together with an ID.
DEPENDENT_VALUES = {
    ("POST /assignments", "destinationGroupId"): {"mode": "self_register"},
    ("PUT /assignment-drafts", "destinationGroupId"): {"mode": "self_register"},
}
SAMPLE_FILES = {"file": ("roster.csv", b"name,email\nNew Person,new.person@example.org\n")}


@dataclass(frozen=True)
class Field:
    name: str
    location: str
    is_required: bool
    is_id: bool

    @property
    def resource(self):
        """What an ID names: "group" for `group_id`, `groupIds` and `targetGroupId`."""
        return to_snake(self.name).split("_")[-2]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    policy: AccessPolicy | None
    fields: list[Field]
    body_type: str | None

    def __str__(self):
        return f"{self.method} {self.path}"

    async def send_request(self, client, ids_by_field_name):
        values = {"path": {}, "query": {}, "body": {}}
        for field in self.fields:
            if field.name in ids_by_field_name:
                row_id = str(ids_by_field_name[field.name])
                values[field.location][field.name] = (
                    [row_id] if field.name.endswith("s") else row_id
                )
            elif field.is_required:
                values[field.location][field.name] = SAMPLE_VALUES.get(field.name, "sample")
        for field_name in ids_by_field_name:
            values["body"] |= DEPENDENT_VALUES.get((str(self), field_name), {})
        return await client.request(
            self.method,
            self.path.format(**values["path"]),
            params=values["query"],
            json={"object": values["body"], "array": []}.get(self.body_type),
            files=SAMPLE_FILES if self.body_type == "multipart" else None,
        )


def list_operations(app):
    document = app.openapi()
    policies = {
        (method, route.path): dependency.call
        for route in iter_route_contexts(app.routes)
        if route.path in document["paths"]
        for method in route.methods
        for dependency in route.dependant.dependencies
        if isinstance(dependency.call, AccessPolicy)
    }
    return [
        Operation(
            method.upper(),
            path,
            policies.get((method.upper(), path)),
            *read_fields(document, definition),
        )
        for path, definitions in document["paths"].items()
        for method, definition in definitions.items()
    ]


def read_fields(document, definition):
    """Return the fields of an operation and the type of its body."""
    fields = [
        Field(parameter["name"], parameter["in"], parameter["required"], is_id_schema(parameter))
        for parameter in definition.get("parameters", [])
    ]
    content = definition.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return fields, "multipart" if content else None
    schema = content["application/json"]["schema"]
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    fields += [
        Field(name, "body", name in schema.get("required", []), is_id_schema(field_schema))
        for name, field_schema in schema.get("properties", {}).items()
    ]
    return fields, schema.get("type", "object")


def is_id_schema(schema):
    return '"format": "uuid"' in json.dumps(schema)
