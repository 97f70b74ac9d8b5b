from typing import Annotated

from fastapi import APIRouter, Form, Response, status
from fastapi.responses import HTMLResponse

from app.auth.passwords import MIN_PASSWORD_LENGTH, validate_new_password
from app.core.dependencies import ClientIpDep, JobQueueDep, ResourcesDep
from app.core.schemas import describe_errors
from app.password_reset import service
from app.password_reset.schemas import PasswordResetRequest
from app.password_reset.templating import render_template
from app.rate_limits.service import clear_login_limits, enforce_reset_limits

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    # The page's URL holds the token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["auth"])


def render_page(template_name: str, status_code: int, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **context), status_code, PAGE_HEADERS)


def render_form_page(token: str, email: str, error_message: str | None = None) -> HTMLResponse:
    return render_page(
        "form.html",
        status.HTTP_422_UNPROCESSABLE_CONTENT if error_message else status.HTTP_200_OK,
        token=token,
        email=email,
        error_message=error_message,
        min_length=MIN_PASSWORD_LENGTH,
    )


def render_invalid_link_page() -> HTMLResponse:
    return render_page("invalid_link.html", status.HTTP_400_BAD_REQUEST)


@router.post(
    "/auth/reset",
    status_code=status.HTTP_202_ACCEPTED,
    response_class=Response,
    responses=describe_errors(422, 429, 503),
)
async def request_password_reset(
    body: PasswordResetRequest,
    client_ip: ClientIpDep,
    job_queue: JobQueueDep,
    resources: ResourcesDep,
) -> None:
    """Mail a reset link. The response is the same whether or not the email has an account."""
    await enforce_reset_limits(resources, client_ip, body.email)
    await job_queue.enqueue_reset_mail(body.email)


@router.get(service.RESET_PAGE_PATH, include_in_schema=False)
async def show_reset_form(resources: ResourcesDep, token: str = "") -> HTMLResponse:
    email = await service.find_email_by_token(resources, token)
    if email is None:
        return render_invalid_link_page()
    return render_form_page(token, email)


@router.post(service.RESET_PAGE_PATH, include_in_schema=False)
async def submit_reset_form(
    client_ip: ClientIpDep,
    resources: ResourcesDep,
    token: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    email = await service.find_email_by_token(resources, token)
    if email is None:
        return render_invalid_link_page()
    try:
        validate_new_password(password)
    except ValueError as error:
        return render_form_page(token, email, str(error))
    if not await service.reset_password(resources, token, password):
        return render_invalid_link_page()
    await clear_login_limits(resources, client_ip, email)
    return render_page("success.html", status.HTTP_200_OK, email=email)
