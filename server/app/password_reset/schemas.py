from app.auth.schemas import Email
from app.core.schemas import ApiModel


class PasswordResetRequest(ApiModel):
    email: Email
