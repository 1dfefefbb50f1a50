from secrets import token_urlsafe

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from tutti.api.dependencies import Authorization, Context, IpHash
from tutti.core.templates import render_template
from tutti.schemas.accounts import SignInLinkRequest, SignInResult, VerifyLinkRequest
from tutti.services.accounts.sessions import revoke_session
from tutti.services.accounts.sign_in import redeem_sign_in_token, send_sign_in_link

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=204)
async def request_link(context: Context, ip_hash: IpHash, request: SignInLinkRequest) -> None:
    """Emails a sign-in link. The answer is the same whether or not the account exists."""
    await send_sign_in_link(context, ip_hash, request.email)


@router.post("/verify")
async def verify_link(context: Context, request: VerifyLinkRequest) -> SignInResult:
    return await context.database.run_transaction(
        redeem_sign_in_token, context.settings, request.token
    )


@router.post("/sign-out", status_code=204)
async def end_session(context: Context, authorization: Authorization = None) -> None:
    user = await context.database.run_transaction(revoke_session, authorization or "")
    context.event_publisher.request_reauthentication(user.id)


@router.get("/open", include_in_schema=False)
async def render_link_page() -> HTMLResponse:
    """The target of the emailed link: a page that passes the URL's fragment to the app."""
    nonce = token_urlsafe()
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "frame-ancestors 'none'"
    )
    return HTMLResponse(
        render_template("open_app.html", nonce=nonce),
        headers={"Content-Security-Policy": policy, "Referrer-Policy": "no-referrer"},
    )
