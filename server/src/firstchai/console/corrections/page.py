"""Shows and saves the form of any correction target."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends, Request, Response

from firstchai.api.dependencies import RuntimeDependency
from firstchai.console.accounts.dependencies import EditorDependency
from firstchai.console.corrections.revisions import compute_revision
from firstchai.console.corrections.service import save_correction
from firstchai.console.corrections.target import CorrectionTarget, TargetForm
from firstchai.console.editions import get_edition
from firstchai.console.errors import FormError, StalePageError
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.rendering import render_form
from firstchai.editions.enums import EditionStatus


@dataclass(frozen=True)
class CorrectionPage:
    request: Request
    runtime: RuntimeDependency
    editor: EditorDependency
    submission: SubmissionDependency
    edition_date: date

    def show_form(
        self,
        target: CorrectionTarget[TargetForm],
        form: TargetForm | None = None,
        error: FormError | None = None,
    ) -> Response:
        with self.runtime.begin_snapshot() as session:
            edition = get_edition(session, edition_date=self.edition_date)
            target_context = target.load_context(session, edition)
        saved_values = target.get_saved_values(edition)
        revision = compute_revision(edition, [target.story_id])
        if form is None:
            form = target.form_class(data=saved_values | {"revision": revision})
        conflicting_values = {}
        # Any other refusal keeps the submitted revision, so that it cannot hide a conflict.
        if isinstance(error, StalePageError):
            form.revision.data = revision
            conflicting_values = {
                name: value for name, value in saved_values.items() if value != form[name].data
            }
        return render_form(
            self.request,
            target.template_name,
            form,
            error,
            edition=edition,
            corrections=[item for item in edition.corrections if item.story_id == target.story_id],
            saved_values=saved_values,
            conflicting_values=conflicting_values,
            return_path=target.get_return_path(edition),
            now=self.runtime.clock.get_now(),
            **target_context,
        )

    def submit_form(self, target: CorrectionTarget[TargetForm]) -> Response:
        form = target.form_class(self.submission.values)
        try:
            return self.save_form(target, form)
        except FormError as error:
            return self.show_form(target, form, error)

    def save_form(self, target: CorrectionTarget[TargetForm], form: TargetForm) -> Response:
        edition = save_correction(
            self.runtime,
            edition_date=self.edition_date,
            target=target,
            form=form,
            editor=self.editor,
        )
        is_draft = edition.status is EditionStatus.DRAFT
        notice = Notice.DRAFT_SAVED if is_draft else Notice.CORRECTION_PUBLISHED
        return redirect_with_notice(target.get_return_path(edition), notice)


CorrectionPageDependency = Annotated[CorrectionPage, Depends()]
