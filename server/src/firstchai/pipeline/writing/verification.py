"""The second model call, which checks what deterministic rules cannot."""

from pydantic import Field

from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.model.task import Task
from firstchai.pipeline.validation.violation import Violation, ViolationKind


class ClaimCheck(Reply):
    claim: Line
    evidence: Line
    is_supported: bool


class Verification(Reply):
    checks: list[ClaimCheck] = Field(min_length=1)

    def list_violations(self) -> list[Violation]:
        return [
            Violation(
                ViolationKind.UNSUPPORTED_CLAIM,
                f'claim "{check.claim}" is not supported: {check.evidence}',
            )
            for check in self.checks
            if not check.is_supported
        ]


def define_verification_task(name: str) -> Task[Verification]:
    return Task(name, Verification, shared_prompt_names=("shared/checks",))


CLAIM_VERIFICATION_TASK = define_verification_task("claim_verification")
