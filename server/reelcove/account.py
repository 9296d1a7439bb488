"""The account resource."""

from reelcove.api import Blueprint
from reelcove.auth.sessions import delete_sessions
from reelcove.auth.tokens import get_current_session
from reelcove.extensions import db
from reelcove.live_updates import disconnect_sockets
from reelcove.models import DeviceSession
from reelcove.users import lock_user

blueprint = Blueprint("account", __name__, description="The signed-in user's account")


@blueprint.delete("/account")
@blueprint.require_session
@blueprint.response(204)
def delete_account() -> None:
    """Delete the user with every session and record."""
    user = lock_user(get_current_session().user_id)
    socket_ids = delete_sessions(DeviceSession.user_id == user.id)
    db.session.delete(user)
    db.session.commit()
    disconnect_sockets(socket_ids)
