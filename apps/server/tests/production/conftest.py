import pytest

from dev.stack import open_stack
from dev.stub.credentials import STUB_API_KEY


@pytest.fixture(scope="package")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "server.log"


@pytest.fixture(scope="package")
def production_stack(stub_server, log_path):
    """A complete production environment with one Gemini key, whose vendor is the stub."""
    variables = {
        "SECRET_KEY": "a-production-secret-key-of-enough-length",
        "PUBLIC_URL": "https://tutti.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(stub_server.smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "sign-in@tutti.example",
        "GEMINI_API_KEY": STUB_API_KEY,
        "GEMINI_BASE_URL": stub_server.url,
    }
    with log_path.open("a") as log_file, open_stack(log_file, **variables) as stack:
        yield stack
