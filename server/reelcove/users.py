"""Access to user rows."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from reelcove.errors import ApiError
from reelcove.extensions import db
from reelcove.models import User


def get_or_create_user(email: str) -> User:
    # The no-op update makes RETURNING yield the existing row.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return db.session.scalars(statement).one()


def get_user(user_id: UUID) -> User:
    return require_user(db.session.get(User, user_id, populate_existing=True))


def lock_user(user_id: UUID) -> User:
    """Load the user and hold the row's lock until the transaction ends."""
    return require_user(db.session.get(User, user_id, populate_existing=True, with_for_update=True))


def require_user(user: User | None) -> User:
    # Another request can delete the account after this request's token was checked.
    if user is None:
        raise ApiError("unauthorized", "The account was deleted")
    return user
