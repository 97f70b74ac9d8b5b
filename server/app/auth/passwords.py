import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 1024

# bcrypt over an HMAC-SHA256 digest, because plain bcrypt reads only the first 72 bytes.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])

# A separate, bounded pool: a burst of logins leaves CPU and threads for other requests.
hashing_executor = ThreadPoolExecutor(
    max_workers=max(1, (os.cpu_count() or 1) // 2), thread_name_prefix="password-hashing"
)


def validate_new_password(password: str) -> str:
    """Return `password`, or raise ValueError with a message for the user."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password) > MAX_PASSWORD_LENGTH:
        raise ValueError(f"Use at most {MAX_PASSWORD_LENGTH:,} characters.")
    return password


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str, rounds: int) -> str:
    hasher = crypt_context.copy(bcrypt_sha256__rounds=rounds)
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, hasher.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, crypt_context.verify, normalize_password(password), password_hash
    )
