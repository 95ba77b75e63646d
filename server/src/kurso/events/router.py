import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from kurso.events.hub import EventHub
from kurso.events.schemas import AuthenticateMessage
from kurso.installations.repository import hash_install_id

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


async def receive_message(websocket: WebSocket) -> str:
    """Returns "" for a binary frame, on which `WebSocket.receive_text` raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_install_id(websocket: WebSocket) -> UUID:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await receive_message(websocket)
        return AuthenticateMessage.model_validate_json(message).install_id
    except (TimeoutError, ValidationError):
        reason = "the first message must be an AuthenticateMessage"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from None


async def forward_messages(queue: asyncio.Queue[str], websocket: WebSocket) -> None:
    while True:
        await websocket.send_text(await queue.get())


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    try:
        install_id = await receive_install_id(websocket)
        with hub.open_queue(hash_install_id(install_id)) as queue:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(forward_messages(queue, websocket))
                # Later messages are read only to detect the disconnection.
                while True:
                    await receive_message(websocket)
    except* WebSocketDisconnect:
        pass
