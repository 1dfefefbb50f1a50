"""The only credentials that the stub accepts."""

STUB_API_KEY = "test-secret-key"
STUB_ACCESS_KEY_ID = "TESTACCESSKEY"
