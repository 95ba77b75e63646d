import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult


class Inbox:
    """The handler of a real SMTP server."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.logins = []
        self.is_available = True

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def record_login(self, _server, _session, _envelope, _mechanism, login):
        self.logins.append(tuple(login))
        return AuthResult(success=True)

    def create_protocol(self):
        return SMTP(
            self, hostname="localhost", authenticator=self.record_login, auth_require_tls=False
        )

    def get_subjects(self):
        return [message["Subject"] for message in self.messages]


@pytest.fixture
async def inbox():
    handler = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(handler.create_protocol, "127.0.0.1", 0) as server:
        handler.port = server.sockets[0].getsockname()[1]
        yield handler
