import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from sqlmodel import col, delete, select
from sqlmodel.sql.expression import SelectOfScalar

from app.accounts.models import Account
from app.auth.passwords import hash_password
from app.auth.sessions import revoke_all_sessions
from app.core.mail import Mail
from app.core.resources import Resources
from app.core.settings import Settings
from app.password_reset.models import PasswordResetToken
from app.password_reset.templating import render_template

RESET_PAGE_PATH = "/reset-password"
TOKEN_BYTES = 32


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def build_reset_mail(settings: Settings, email: str, token: str) -> Mail:
    context = {
        "email": email,
        "link": f"{str(settings.public_url).rstrip('/')}{RESET_PAGE_PATH}?token={token}",
        "ttl_minutes": settings.reset_token_ttl_minutes,
    }
    return Mail(
        recipient=email,
        subject="Reset your Coatbook password",
        text=render_template("mail.txt", **context),
        html=render_template("mail.html", **context),
    )


async def send_reset_mail(resources: Resources, email: str) -> None:
    """Mail a reset link if `email` has an account.

    This runs as a job, so the response time reveals nothing and the queue never holds a token.
    """
    settings = resources.settings
    token = secrets.token_urlsafe(TOKEN_BYTES)
    expires_at = datetime.now(UTC) + timedelta(minutes=settings.reset_token_ttl_minutes)
    async with resources.begin_transaction() as db:
        account = (
            await db.exec(select(Account).where(Account.email == email).with_for_update())
        ).first()
        if account is None:
            return
        db.add(
            PasswordResetToken(
                token_hash=hash_token(token), account_id=account.id, expires_at=expires_at
            )
        )
    await resources.mailer.send_mail(build_reset_mail(settings, email, token))


def select_account_by_token(token: str) -> SelectOfScalar[Account]:
    return (
        select(Account)
        .join(PasswordResetToken)
        .where(
            PasswordResetToken.token_hash == hash_token(token),
            PasswordResetToken.expires_at > datetime.now(UTC),
        )
    )


async def find_email_by_token(resources: Resources, token: str) -> str | None:
    """Look the token up without consuming it, because mail scanners open links."""
    async with resources.begin_transaction() as db:
        account = (await db.exec(select_account_by_token(token))).first()
    return account.email if account else None


async def reset_password(resources: Resources, token: str, password: str) -> bool:
    """Set the password and revoke all sessions and reset links. False if `token` is invalid."""
    password_hash = await hash_password(password, resources.settings.bcrypt_rounds)
    async with resources.begin_transaction() as db:
        account = (
            await db.exec(select_account_by_token(token).with_for_update(of=Account))
        ).first()
        # A concurrent request may have consumed the token while this one waited for the lock.
        if account is None or not await db.get(PasswordResetToken, hash_token(token)):
            return False
        account.password_hash = password_hash
        await db.exec(
            delete(PasswordResetToken).where(col(PasswordResetToken.account_id) == account.id)
        )
        await revoke_all_sessions(db, account.id)
    return True
