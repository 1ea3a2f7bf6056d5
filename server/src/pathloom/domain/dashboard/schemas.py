from enum import StrEnum

from pathloom.core.schemas import Schema
from pathloom.domain.enrollment.schemas import DraftSummary
from pathloom.domain.progress.schemas import AssignmentSummary, ProgressCounts


class SetupStepName(StrEnum):
    REGISTER = "register"
    BRAND = "brand"
    SUBSCRIBE = "subscribe"
    GROUP = "group"
    LAUNCH = "launch"
    MONITOR = "monitor"
    ANALYZE = "analyze"
    WITHDRAW = "withdraw"


class SetupStep(Schema):
    name: SetupStepName
    is_done: bool


class Dashboard(Schema):
    counts: ProgressCounts
    """Over the attempts of every active assignment."""
    unfinished_count: int
    """The open attempts among `counts`, except those of deactivated candidates."""
    active_assignment_count: int
    active_assignments: list[AssignmentSummary]
    """The few that close next."""
    late_submission_count: int
    failed_delivery_count: int
    setup_steps: list[SetupStep]
    """Empty for a group manager."""
    drafts: list[DraftSummary]
    """The caller's own. Empty for a group manager, who cannot buy."""
