from dataclasses import dataclass

from tutti.core.errors import LimitExceededError
from tutti.core.plans import PLAN_LIMITS, LimitName, Limits, Plan
from tutti.models.user import User


@dataclass(frozen=True, slots=True)
class Caller:
    """The sender of a request. `device_id` and `ip_hash` are hashes of its install id and IP."""

    user: User | None
    device_id: str | None
    ip_hash: str

    @property
    def user_id(self) -> str | None:
        return self.user.id if self.user else None

    @property
    def subject_id(self) -> str:
        """The identity that usage is metered by."""
        return self.recipient_id or self.ip_hash

    @property
    def recipient_id(self) -> str | None:
        """The identity that events are sent to. Strangers share an IP, so it never is one."""
        return self.user_id or self.device_id

    @property
    def plan(self) -> Plan:
        return self.user.plan if self.user else Plan.FREE

    @property
    def limits(self) -> Limits:
        return PLAN_LIMITS[self.plan]

    def check_target_count(self, target_count: int) -> None:
        if target_count > self.limits.targets_per_job:
            raise LimitExceededError(
                LimitName.TARGETS_PER_JOB,
                f"target_count={target_count} exceeds "
                f"targets_per_job={self.limits.targets_per_job}",
            )
