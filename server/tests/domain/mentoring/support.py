"""The test clock starts on Monday 1 March 2027 at 09:00 UTC."""

PROFILE = {
    "headline": "Laboratory scientist",
    "about": "",
    "languages": ["English", "Twi"],
    "interestAreas": ["investigative", "social"],
    "menteeLimit": 10,
    "sessionLengthMin": 30,
    "location": "https://meet.example.org/room",
}
TUESDAY_MORNINGS = {
    "timeZone": "Africa/Accra",
    "windows": [{"weekday": 1, "startMinute": 600, "endMinute": 720}],
    "blockedDates": [],
}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


async def list_items(client, path, **params):
    return read_json(await client.get(path, params=params))["items"]


async def save_profile(client, **overrides):
    (await client.put("/mentor-profile", json=PROFILE | overrides)).raise_for_status()


def put_availability(client, **overrides):
    return client.put("/mentor-profile/availability", json=TUESDAY_MORNINGS | overrides)


def post_request(client, mentor, time="10:00", **overrides):
    """Request `time` on the first Tuesday."""
    body = {"mentorId": str(mentor.id), "startsAt": f"2027-03-02T{time}:00Z", "note": "Subjects"}
    return client.post("/mentor-sessions", json=body | overrides)


def post_action(client, session, action, **body):
    return client.post(f"/mentor-sessions/{session['id']}/{action}", json=body)


async def get_state(client, session):
    return read_json(await client.get(f"/mentor-sessions/{session['id']}"))["state"]


def post_assignment(client, mentor, *candidates):
    body = {"mentorId": str(mentor.id), "candidateIds": [str(member.id) for member in candidates]}
    return client.post("/connections", json=body)


def post_message(client, connection_id, body="Hello"):
    """Use `body` as the idempotency key too."""
    return client.post(
        f"/conversations/{connection_id}/messages", json={"body": body, "idempotencyKey": body}
    )
