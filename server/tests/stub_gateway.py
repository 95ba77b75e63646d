"""A loopback server that replies as gorush does in sync mode."""

import json
from threading import Event

from tests.support import WAIT_TIMEOUT_SECONDS, StubHttpServer, StubRequestHandler, wait_until


class GatewayRequestHandler(StubRequestHandler):
    def do_POST(self):  # noqa: N802
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status_code, reply = self.server.handle_push(body["notifications"])
        self.send_response(status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(json.dumps(reply).encode())


class StubGateway(StubHttpServer):
    def __init__(self):
        super().__init__(GatewayRequestHandler)
        self.notifications = []
        self.enabled_platforms = {1, 2}
        self.error_by_token = {}
        self.forced_reply = None
        self.reply_gate = Event()
        self.reply_gate.set()

    def handle_push(self, notifications):
        self.notifications += notifications
        self.reply_gate.wait(WAIT_TIMEOUT_SECONDS)
        if len(notifications) > 100:
            return 400, {"code": 400, "message": "Number of notifications over limit(100)"}
        enabled = [item for item in notifications if item["platform"] in self.enabled_platforms]
        logs = [
            {"notif_id": item["notif_id"], "type": "failed-push", "token": "****", "error": error}
            for item in enabled
            if (error := self.error_by_token.get(item["tokens"][0]))
        ]
        return self.forced_reply or (200, {"success": "ok", "counts": len(enabled), "logs": logs})

    async def wait_for_notifications(self, count):
        async def has_received_count():
            return len(self.notifications) >= count

        await wait_until(has_received_count)
