"""Fixed-window rate limits, counted in PostgreSQL so that they hold across API processes."""

import hmac
import math
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete

from app.core.errors import RateLimitedError
from app.core.resources import Resources
from app.core.settings import Settings
from app.rate_limits.models import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(client_ip: str) -> str:
    """Group IPv6 addresses by prefix, because one subscriber controls a whole /64."""
    try:
        address = IPv6Address(client_ip)
    except ValueError:
        return client_ip
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def hash_key(settings: Settings, key: str) -> str:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, key.encode(), "sha256").hex()


def build_login_keys(network: str, email: str) -> tuple[str, str]:
    """Return the keys that count logins to `email` from `network`, and from any address."""
    return f"login:email-ip:{email}:{network}", f"login:email:{email}"


async def enforce_limit(resources: Resources, key: str, max_attempt_count: int) -> None:
    """Count one attempt, and raise RateLimitedError if the window now holds too many."""
    settings = resources.settings
    now = datetime.now(UTC)
    new_expiry = now + timedelta(seconds=settings.rate_limit_window_seconds)
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=hash_key(settings, key), attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
    )
    async with resources.begin_transaction() as db:
        counter = (await db.exec(statement)).scalar_one()
    if counter.attempt_count > max_attempt_count:
        raise RateLimitedError(math.ceil((counter.expires_at - now).total_seconds()))


async def enforce_register_limit(resources: Resources, client_ip: str) -> None:
    network = get_client_network(client_ip)
    await enforce_limit(
        resources, f"register:ip:{network}", resources.settings.register_limit_per_ip
    )


async def enforce_login_limits(resources: Resources, client_ip: str, email: str) -> None:
    """The per-email limit is counted last, so one blocked client cannot lock the owner out."""
    settings = resources.settings
    network = get_client_network(client_ip)
    email_and_ip_key, email_key = build_login_keys(network, email)
    await enforce_limit(resources, f"login:ip:{network}", settings.login_limit_per_ip)
    await enforce_limit(resources, email_and_ip_key, settings.login_limit_per_email_and_ip)
    await enforce_limit(resources, email_key, settings.login_limit_per_email)


async def clear_login_limits(resources: Resources, client_ip: str, email: str) -> None:
    """Call after a password reset, so that earlier wrong guesses do not block the new password."""
    keys = build_login_keys(get_client_network(client_ip), email)
    key_hashes = [hash_key(resources.settings, key) for key in keys]
    async with resources.begin_transaction() as db:
        await db.exec(
            delete(RateLimitCounter).where(col(RateLimitCounter.key_hash).in_(key_hashes))
        )


async def enforce_reset_limits(resources: Resources, client_ip: str, email: str) -> None:
    settings = resources.settings
    network = get_client_network(client_ip)
    await enforce_limit(resources, f"reset:ip:{network}", settings.reset_limit_per_ip)
    await enforce_limit(resources, f"reset:email:{email}", settings.reset_limit_per_email)
