"""The readiness probe."""

from typing import Literal

from fastapi import APIRouter

from tailscope.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()
