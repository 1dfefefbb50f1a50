import email
import email.policy
import re

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.stub.state import StubState

_LINK_PATTERN = re.compile(r"""https?://[^\s"<>]+token=[^\s"<>]+""")


class MailSink:
    """An aiosmtpd handler that keeps the sign-in link of each message and delivers nothing."""

    def __init__(self, state: StubState) -> None:
        self._state = state

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        match = _LINK_PATTERN.search(body.get_content()) if body else None
        for recipient in envelope.rcpt_tos:
            self._state.emails.appendleft({"to": recipient, "link": match[0] if match else ""})
        return "250 OK"
