from typing import Literal

from tutti.schemas.base import ApiModel


class Health(ApiModel):
    status: Literal["ok"] = "ok"
