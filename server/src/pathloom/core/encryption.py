import hmac

from cryptography.fernet import Fernet

from pathloom.core.settings import Settings


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def hash_code(settings: Settings, code: str) -> str:
    """Hash with a key, so that a copy of the database cannot be searched for a 6-digit `code`."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, code.encode(), "sha256").hex()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(settings.encryption_key.get_secret_value())
