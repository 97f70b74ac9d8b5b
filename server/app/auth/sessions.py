"""Creates, checks, rotates and revokes sessions."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.access import deny_access, lock_account
from app.accounts.models import Account
from app.auth.models import AuthSession
from app.auth.schemas import SessionResponse, User
from app.auth.tokens import TokenClaims, TokenType, decode_token, encode_token
from app.core.errors import InvalidTokenError
from app.core.resources import Resources
from app.core.settings import Settings
from app.events.schemas import SessionRevokedEvent
from app.events.service import publish_event


def calculate_session_expiry(settings: Settings) -> datetime:
    return datetime.now(UTC) + timedelta(days=settings.refresh_token_ttl_days)


def issue_tokens(
    settings: Settings, account: Account, auth_session: AuthSession
) -> SessionResponse:
    def sign_token(token_type: TokenType, expires_at: datetime) -> str:
        claims = TokenClaims(
            token_type=token_type,
            account_id=account.id,
            session_id=auth_session.id,
            generation=auth_session.generation,
            expiry_timestamp=int(expires_at.timestamp()),
        )
        return encode_token(claims, settings.secret_key)

    access_expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_ttl_seconds)
    return SessionResponse(
        access_token=sign_token("access", access_expires_at),
        refresh_token=sign_token("refresh", auth_session.expires_at),
        user=User(id=account.id, email=account.email),
    )


def create_session(db: AsyncSession, settings: Settings, account: Account) -> SessionResponse:
    auth_session = AuthSession(account_id=account.id, expires_at=calculate_session_expiry(settings))
    db.add(auth_session)
    return issue_tokens(settings, account, auth_session)


async def is_session_active(resources: Resources, session_id: UUID) -> bool:
    statement = "SELECT 1 FROM auth_sessions WHERE id = %(id)s"
    return await resources.execute_statement(statement, {"id": session_id}) == 1


async def verify_access(resources: Resources, claims: TokenClaims) -> None:
    """Raise unless `claims` come from an unexpired access token of an unrevoked session."""
    if claims.is_usable_as("access") and await is_session_active(resources, claims.session_id):
        return
    async with resources.begin_transaction() as db:
        await deny_access(db, claims.account_id)


async def refresh_session(resources: Resources, refresh_token: str) -> SessionResponse:
    """Exchange a refresh token for its successor.

    The previous token stays valid until its successor is used, so a refresh whose response was
    lost can be repeated. An older token proves that two clients hold the session, and revokes it.
    """
    settings = resources.settings
    claims = decode_token(refresh_token, settings.secret_key)
    async with resources.begin_transaction() as db:
        account = await lock_account(db, claims.account_id)
        auth_session = await db.get(AuthSession, claims.session_id)
        if auth_session is None or not claims.is_usable_as("refresh"):
            raise InvalidTokenError

        # The token's generation exceeds the stored one after a restore from a database backup.
        if claims.generation >= auth_session.generation - 1:
            auth_session.generation = claims.generation + 1
            auth_session.expires_at = calculate_session_expiry(settings)
            return issue_tokens(settings, account, auth_session)

        await revoke_session(db, claims)
    raise InvalidTokenError


async def log_out(resources: Resources, refresh_token: str) -> None:
    """Revoke the token's session. A token that identifies no session is not an error."""
    with suppress(InvalidTokenError):
        claims = decode_token(refresh_token, resources.settings.secret_key)
        async with resources.begin_transaction() as db:
            await lock_account(db, claims.account_id)
            if claims.is_usable_as("refresh"):
                await revoke_session(db, claims)


async def revoke_session(db: AsyncSession, claims: TokenClaims) -> None:
    await db.exec(delete(AuthSession).where(col(AuthSession.id) == claims.session_id))
    await publish_event(db, claims.account_id, SessionRevokedEvent(), claims.session_id)


async def revoke_all_sessions(db: AsyncSession, account_id: UUID) -> None:
    await db.exec(delete(AuthSession).where(col(AuthSession.account_id) == account_id))
    await publish_event(db, account_id, SessionRevokedEvent())
