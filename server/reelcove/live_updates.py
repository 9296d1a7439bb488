"""Socket.IO notifications, relayed between instances through Redis."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO, join_room
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from reelcove.auth.tokens import authenticate_token
from reelcove.extensions import db
from reelcove.models import SocketConnection

MAX_MESSAGE_BYTES = 4096


def init_live_updates(app: Flask) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        # gunicorn's gevent worker patches these threads into greenlets.
        async_mode="threading",
        # One WebSocket needs no sticky session, which long polling would.
        transports=["websocket"],
        message_queue=app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
        # The token is in the handshake and no cookie exists, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def handle_connect(auth: Any = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = authenticate_token(token) if isinstance(token, str) else None
    if session is None:
        return False
    db.session.add(SocketConnection(id=get_socket_id(), session_id=session.id))
    try:
        db.session.commit()
    except IntegrityError:  # The session was revoked during the handshake.
        return False
    join_room(get_user_room(session.user_id))
    return True


def handle_disconnect(reason: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.id == get_socket_id()))
    db.session.commit()


def notify_sync_changed(user_id: UUID) -> None:
    """Tell the user's devices to pull. Runs in the background, so Redis cannot delay a push."""
    socketio = get_socketio()
    socketio.start_background_task(socketio.emit, "sync.changed", to=get_user_room(user_id))


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    """Close the connections in the background, on whichever instance holds each."""
    socketio = get_socketio()
    server = socketio.server  # type: ignore[attr-defined]  # The stubs omit `server`.
    for socket_id in socket_ids:
        socketio.start_background_task(server.disconnect, socket_id)
