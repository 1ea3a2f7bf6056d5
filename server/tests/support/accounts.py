"""Drives the public account routes as the app does."""

import re

import pyotp

from dev.fakes.mail_sender import get_mail_text
from pathloom.core.encryption import encrypt_text
from pathloom.domain.users.passwords import PASSWORD_HASHER

PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long password"
PASSWORD_HASH = PASSWORD_HASHER.hash(PASSWORD)
TOTP_SECRET = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP"
WRONG_CODE = "abcdef"


def get_error(response):
    return response.status_code, response.json()["code"]


class AccountDriver:
    def __init__(self, create_client, factory, settings, deliver_mails):
        self.create_client = create_client
        self.client = create_client()
        self.factory = factory
        self.settings = settings
        self.deliver_mails = deliver_mails

    async def create_user(self, *, has_mfa=False, **overrides):
        secret = encrypt_text(self.settings, TOTP_SECRET) if has_mfa else None
        return await self.factory.create_user(
            password_hash=PASSWORD_HASH,
            mfa_enabled=has_mfa,
            encrypted_totp_secret=secret,
            **overrides,
        )

    async def create_member(self, institution, role, *, has_mfa=False):
        user = await self.create_user(has_mfa=has_mfa)
        return await self.factory.create_member(institution, role, user=user)

    async def post_json(self, path, **body):
        return await self.client.post(path, json=body)

    async def log_in(self, email, password=PASSWORD, **fields):
        return await self.post_json("/auth/login", email=email, password=password, **fields)

    async def start_challenge(self, email):
        return (await self.log_in(email)).json()["mfaToken"]

    def generate_totp_code(self, secret=TOTP_SECRET):
        return pyotp.TOTP(secret).at(self.factory.clock.current_time)

    async def verify_code(self, mfa_token, code=None):
        code = code or self.generate_totp_code()
        return await self.post_json("/auth/mfa/verify", mfaToken=mfa_token, code=code)

    async def set_up_mfa(self, mfa_token):
        secret = (await self.post_json("/auth/mfa/setup", mfaToken=mfa_token)).json()["secret"]
        return (await self.verify_code(mfa_token, self.generate_totp_code(secret))).json()

    async def complete_login(self, email, **fields):
        result = (await self.log_in(email, **fields)).json()
        return (
            (await self.verify_code(result["mfaToken"])).json() if "mfaToken" in result else result
        )

    def create_signed_in_client(self, tokens):
        return self.create_client(headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    async def sign_in(self, email, **fields):
        return self.create_signed_in_client(await self.complete_login(email, **fields))

    async def refresh_tokens(self, tokens):
        return await self.post_json("/auth/refresh", refreshToken=tokens["refreshToken"])

    async def read_mailed_code(self):
        """Return the code of the last mail, or None if it has none."""
        match = re.search(r"Your code: (\S+)", get_mail_text((await self.deliver_mails())[-1]))
        return match and match[1]
