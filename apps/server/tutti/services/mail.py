import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.settings import Settings
from tutti.core.templates import render_template

# Shorter than the app's 10 s sign-in timeout, so that the app can name the cause.
SMTP_TIMEOUT_SECONDS = 7

logger = logging.getLogger(__name__)


def build_email(
    settings: Settings, recipient: str, subject: str, template_name: str, **variables: object
) -> EmailMessage:
    """Build a message from the `.txt` and `.html` templates named `template_name`."""
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template(f"{template_name}.txt", **variables))
    message.add_alternative(render_template(f"{template_name}.html", **variables), subtype="html")
    return message


async def send_email(settings: Settings, recipient: str, message: EmailMessage) -> None:
    password = settings.smtp_password
    try:
        await aiosmtplib.send(
            message,
            # The header parser decodes `=?...?=` words, so `To` can differ from the address.
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            start_tls=settings.smtp_security == "starttls",
            use_tls=settings.smtp_security == "tls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.exception("SMTP delivery failed")
        raise ServiceError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error
