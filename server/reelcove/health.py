"""The load balancer's health check."""

from sqlalchemy import select

from reelcove.api import Blueprint
from reelcove.extensions import db
from reelcove.fields import CamelCaseSchema, Choice

blueprint = Blueprint("health", __name__, description="Instance health")


class HealthSchema(CamelCaseSchema):
    status = Choice("ok")


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
@blueprint.document_errors("service_unavailable")
def get_health() -> dict[str, str]:
    """Report whether PostgreSQL answers. Sync works without Redis, so Redis is not checked."""
    db.session.execute(select(1))
    return {"status": "ok"}
