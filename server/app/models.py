"""Imports every table model, so that `metadata` describes the whole schema to Alembic."""

from sqlmodel import SQLModel

from app.accounts.models import Account, DeletedAccount
from app.auth.models import AuthSession
from app.password_reset.models import PasswordResetToken
from app.photos.models import PendingDeletion, Photo
from app.rate_limits.models import RateLimitCounter
from app.sync.models import StoredRecord

__all__ = [
    "Account",
    "AuthSession",
    "DeletedAccount",
    "PasswordResetToken",
    "PendingDeletion",
    "Photo",
    "RateLimitCounter",
    "StoredRecord",
    "metadata",
]

metadata = SQLModel.metadata
