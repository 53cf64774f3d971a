"""The one path by which an editor changes an edition's text or figures."""

from datetime import date

from firstchai.console.corrections.revisions import collect_values, compute_revision
from firstchai.console.corrections.target import CorrectionTarget, TargetForm
from firstchai.console.editions import lock_edition
from firstchai.console.errors import FormError, StalePageError
from firstchai.console.models import Editor
from firstchai.console.queue.actions import request_audio_update
from firstchai.database.changes import Topic, notify_change
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Correction, Edition
from firstchai.runtime import Runtime


def save_correction(
    runtime: Runtime,
    *,
    edition_date: date,
    target: CorrectionTarget[TargetForm],
    form: TargetForm,
    editor: Editor,
) -> Edition:
    """Apply form, or raise FormError. A draft changes without a note, since no reader saw it."""
    form.check_fields()
    with runtime.begin_transaction() as session:
        edition = lock_edition(session, edition_date=edition_date)
        if form.revision.data != compute_revision(edition, [target.story_id]):
            raise StalePageError
        old_values = collect_values(edition, target.story_id)
        target.apply_form(runtime, session, edition, form)
        if edition.status is EditionStatus.DRAFT:
            return edition
        if not form.note.data:
            raise FormError("A published brief changes only with a note.", field_name="note")
        previous_values = _get_replaced_values(old_values, collect_values(edition, target.story_id))
        edition.corrections.append(
            Correction(
                story_id=target.story_id,
                note=form.note.data,
                previous_values=previous_values,
                created_by=editor.email,
                created_at=runtime.clock.get_now(),
            )
        )
        edition.status = EditionStatus.CORRECTED
        notify_change(session, Topic.CONTENT)
    if previous_values:
        request_audio_update(runtime, edition_date=edition_date)
    return edition


def _get_replaced_values(old_values: dict[str, str], new_values: dict[str, str]) -> dict[str, str]:
    """Return the old value of whatever changed. It is empty for a value that was missing."""
    return {
        name: old_values.get(name, "")
        for name in old_values | new_values
        if old_values.get(name, "") != new_values.get(name, "")
    }
