"""Registration and login."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from app.accounts.models import Account
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import SessionResponse
from app.auth.sessions import create_session
from app.core.errors import EmailTakenError, InvalidCredentialsError
from app.core.resources import Resources


async def register_account(resources: Resources, email: str, password: str) -> SessionResponse:
    password_hash = await hash_password(password, resources.settings.bcrypt_rounds)
    account = Account(email=email, password_hash=password_hash)
    async with resources.begin_transaction() as db:
        db.add(account)
        try:
            await db.flush()
        except IntegrityError as error:
            raise EmailTakenError from error
        return create_session(db, resources.settings, account)


async def log_in(resources: Resources, email: str, password: str) -> SessionResponse:
    # Two transactions, so that no connection is held while bcrypt runs.
    async with resources.begin_transaction() as db:
        account = (await db.exec(select(Account).where(Account.email == email))).first()

    if account is None:
        # Takes as long as a verification, so the response time does not reveal unknown emails.
        await hash_password(password, resources.settings.bcrypt_rounds)
        raise InvalidCredentialsError
    if not await verify_password(password, account.password_hash):
        raise InvalidCredentialsError

    async with resources.begin_transaction() as db:
        # A password reset or an account deletion may have committed during the verification.
        current_account = await db.get(Account, account.id, with_for_update=True)
        if current_account is None or current_account.password_hash != account.password_hash:
            raise InvalidCredentialsError
        return create_session(db, resources.settings, current_account)
