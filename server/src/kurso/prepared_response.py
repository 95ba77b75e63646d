"""A JSON body that is serialized, compressed and hashed once, then served many times."""

import gzip
import hashlib
from typing import Any

from fastapi import Request, Response

# The approximate memory of an instance with an empty body.
INSTANCE_OVERHEAD_BYTES = 3072
# The default level 9 takes over three times as long, for a body 4% smaller.
GZIP_LEVEL = 6

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The body matches the ETag in If-None-Match"}
}


class PreparedResponse:
    def __init__(self, json_body: bytes) -> None:
        gzip_body = gzip.compress(json_body, GZIP_LEVEL, mtime=0)
        # Weak, because the identity and gzip encodings share it.
        etag = f'W/"{hashlib.blake2b(json_body, digest_size=12).hexdigest()}"'
        headers = {"etag": etag, "cache-control": "no-cache", "vary": "accept-encoding"}
        gzip_headers = headers | {"content-encoding": "gzip"}
        self._etag = etag.encode()
        self._not_modified_response = Response(status_code=304, headers=headers)
        self._identity_response = Response(json_body, 200, headers, "application/json")
        self._gzip_response = Response(gzip_body, 200, gzip_headers, "application/json")
        self.byte_count = len(json_body) + len(gzip_body) + INSTANCE_OVERHEAD_BYTES

    def select_response(self, request: Request) -> Response:
        """Returns an instance that requests share, so the caller must not modify it."""
        headers = dict(request.scope["headers"])
        if self._etag in headers.get(b"if-none-match", b""):
            return self._not_modified_response
        if b"gzip" in headers.get(b"accept-encoding", b""):
            return self._gzip_response
        return self._identity_response
