"""A JSON body that is serialized, compressed and hashed once, then served many times."""

import gzip
import hashlib
from typing import Any

from fastapi import Request, Response

# The approximate memory of an instance with an empty body.
INSTANCE_OVERHEAD_BYTES = 1024

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The body matches the ETag in If-None-Match"}
}


class PreparedResponse:
    def __init__(self, json_body: bytes) -> None:
        self._body = json_body
        self._gzip_body = gzip.compress(json_body, mtime=0)
        # Weak, because the identity and gzip encodings share it.
        self._etag = f'W/"{hashlib.blake2b(json_body, digest_size=12).hexdigest()}"'
        self._headers = {"etag": self._etag, "cache-control": "no-cache", "vary": "accept-encoding"}
        self._gzip_headers = {**self._headers, "content-encoding": "gzip"}
        self.byte_count = len(self._body) + len(self._gzip_body) + INSTANCE_OVERHEAD_BYTES

    def create_response(self, request: Request) -> Response:
        headers = request.headers
        if self._etag in headers.get("if-none-match", ""):
            return Response(status_code=304, headers=self._headers)
        if "gzip" in headers.get("accept-encoding", ""):
            return Response(self._gzip_body, 200, self._gzip_headers, "application/json")
        return Response(self._body, 200, self._headers, "application/json")
