SCALE = {
    "key": "social",
    "name": "Helping",
    "description": "Working with people",
    "minScore": 1,
    "maxScore": 5,
    "recommendations": {"low": "Low", "middle": "Middle", "high": "High"},
}


def build_item(item_type="likert5", scores=(), **overrides):
    options = [{"label": f"Option {index}", "score": score} for index, score in enumerate(scores)]
    item = {"text": "Teach", "type": item_type, "scaleKey": "social", "isReversed": False}
    return item | {"options": options} | overrides


def build_definition(**overrides):
    return {
        "title": "Interests",
        "description": "What you enjoy",
        "category": "Interests",
        "durationMin": 10,
        "isTimed": False,
        "hasTotalScore": False,
        "wholesaleCost": 500,
        "currency": "USD",
        "scales": [SCALE],
        "items": [build_item()],
    } | overrides


async def create_draft(operator_client, **overrides):
    """Return the URL of a new draft."""
    response = await operator_client.post(
        "/operator/assessments", json=build_definition(**overrides)
    )
    return f"/operator/assessments/{response.json()['id']}"
