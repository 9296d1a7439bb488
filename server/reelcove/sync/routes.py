"""The /sync routes."""

from datetime import datetime

from flask import Response, stream_with_context

from reelcove.api import Blueprint
from reelcove.auth.tokens import get_current_session
from reelcove.live_updates import notify_sync_changed
from reelcove.sync.backup import clear_backup
from reelcove.sync.export import export_backup
from reelcove.sync.pull import PullPage, pull_records
from reelcove.sync.push import PushResult, push_records
from reelcove.sync.records import PushedRecord
from reelcove.sync.schemas import (
    BackupExportSchema,
    PullQuerySchema,
    PullResponseSchema,
    PushRequestSchema,
    PushResponseSchema,
)

blueprint = Blueprint("sync", __name__, url_prefix="/sync", description="The user's backup")


@blueprint.post("/push")
@blueprint.require_session
@blueprint.arguments(PushRequestSchema, as_kwargs=True)
@blueprint.response(200, PushResponseSchema)
@blueprint.document_errors(
    "backup_replaced", "payload_too_large", "quota_exceeded", "validation_failed"
)
def push_changes(records: list[PushedRecord], backup_id: str | None = None) -> PushResult:
    """Store each record that is later than the stored one. An error stores nothing."""
    user_id = get_current_session().user_id
    result = push_records(user_id, records, backup_id)
    if result.stored_count > 0:
        notify_sync_changed(user_id)
    return result


@blueprint.get("/pull")
@blueprint.require_session
@blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PullResponseSchema)
@blueprint.document_errors("backup_replaced", "validation_failed")
def pull_changes(
    limit: int, since: datetime | None = None, backup_id: str | None = None
) -> PullPage:
    """Return the records and tombstones that were stored after the cursor `since`."""
    return pull_records(get_current_session().user_id, since, backup_id, limit)


@blueprint.get("/backup")
@blueprint.require_session
@blueprint.response(200, BackupExportSchema)
def get_backup() -> Response:
    """Download all that is stored for the user."""
    return Response(
        stream_with_context(export_backup(get_current_session().user_id)),
        mimetype="application/json",
        headers={"Content-Disposition": 'attachment; filename="reelcove-backup.json"'},
    )


@blueprint.delete("/backup")
@blueprint.require_session
@blueprint.response(204)
def delete_backup() -> None:
    """Delete every record and change `backupId`."""
    user_id = get_current_session().user_id
    clear_backup(user_id)
    notify_sync_changed(user_id)
