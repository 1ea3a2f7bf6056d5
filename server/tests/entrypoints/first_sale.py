"""The requests from a new platform to a paid and scored attempt, as the app sends them."""

from datetime import UTC, datetime, timedelta

import pyotp

from tests.support.accounts import PASSWORD
from tests.support.images import encode_image

OPERATOR_EMAIL = "noor@example.org"
FOUNDER = {"email": "selasi@example.org", "fullName": "Selasi Doe"}
CANDIDATE = {"email": "zoe@example.org", "fullName": "Zoé Diallo"}
INSTITUTION = {
    "name": "Volta Skills",
    "type": "school",
    "country": "GH",
    "currency": "USD",
    "timeZone": "Africa/Accra",
    "primaryColor": "#1A5E9A",
    "secondaryColor": "#BE185D",
    "idempotencyKey": "first-institution",
}


class ApiUser:
    """One person's requests. Each must succeed, and returns its JSON body."""

    def __init__(self, client):
        self._client = client
        self._headers = {}

    async def send_request(self, method, path, **options):
        response = await self._client.request(method, path, headers=self._headers, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def get_json(self, path):
        return await self.send_request("GET", path)

    async def post_json(self, path, /, **body):
        return await self.send_request("POST", path, json=body)

    async def authenticate_with(self, path, /, **body):
        """Post to a route that starts a session, and set up MFA if it asks for that."""
        login = await self.post_json(path, **body)
        if mfa_token := login.get("mfaToken"):
            setup = await self.post_json("/auth/mfa/setup", mfaToken=mfa_token)
            code = pyotp.TOTP(setup["secret"]).now()
            login = await self.post_json("/auth/mfa/verify", mfaToken=mfa_token, code=code)
        self._headers = {"Authorization": f"Bearer {login['accessToken']}"}


async def prepare_platform(operator):
    await operator.authenticate_with("/auth/login", email=OPERATOR_EMAIL, password=PASSWORD)
    setting = {"unitsPerUsd": "1", "bankInstructions": "Example Bank, account 0012 3456"}
    await operator.send_request("PUT", "/operator/currencies/USD", json=setting)


async def create_institution(admin, operator, mailbox):
    await admin.post_json("/auth/register", **FOUNDER)
    code = await mailbox.wait_for_code(FOUNDER["email"])
    await admin.authenticate_with(
        "/auth/register/confirm", **FOUNDER, password=PASSWORD, code=code, isFounder=True
    )
    creation = await admin.send_request(
        "POST", "/institutions", data=INSTITUTION, files={"logo": ("logo.png", encode_image())}
    )
    await admin.authenticate_with("/auth/switch", membershipId=creation["membershipId"])
    await operator.post_json(f"/operator/institutions/{creation['institutionId']}/approve")


async def assign_career_interests(admin, *, retail_price):
    [assessment] = (await admin.get_json("/catalog?category=Interests"))["items"]
    subscription = await admin.post_json(
        "/subscriptions",
        assessmentId=assessment["id"],
        pricingModel="per_test",
        retailPrice=retail_price,
    )
    group = await admin.post_json("/groups", name="Evening Class", kind="class")
    await admin.post_json("/candidates", **CANDIDATE, groupId=group["id"])
    current_time = datetime.now(UTC)
    await admin.post_json(
        "/assignments",
        subscriptionId=subscription["id"],
        groupIds=[group["id"]],
        opensAt=current_time.isoformat(),
        closesAt=(current_time + timedelta(days=14)).isoformat(),
        payer="candidate",
        mode="manual",
        idempotencyKey="first-assignment",
    )


async def accept_invitation(candidate, mailbox):
    """Return the ID of the candidate's only attempt."""
    code = await mailbox.wait_for_code(CANDIDATE["email"])
    await candidate.authenticate_with("/invitations/redeem", code=code, password=PASSWORD)
    [attempt] = (await candidate.get_json("/attempts"))["items"]
    return attempt["id"]


async def pay_by_reference(candidate, operator, attempt_id):
    payment = await candidate.post_json("/payments", attemptId=attempt_id, method="bank_transfer")
    page = await operator.get_json(f"/operator/payments?search={payment['reference']}")
    [match] = page["items"]
    await operator.post_json(f"/operator/payments/{match['id']}/confirm", externalRef="TX-1")


async def take_test(candidate, attempt_id, *, option_index):
    items = (await candidate.post_json(f"/attempts/{attempt_id}/start"))["items"]
    answers = [
        {"itemId": item["id"], "optionIndexes": [option_index], "revision": 1} for item in items
    ]
    await candidate.send_request("PUT", f"/attempts/{attempt_id}/answers", json=answers)
    await candidate.post_json(f"/attempts/{attempt_id}/submit")
