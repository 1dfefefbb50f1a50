import asyncio
from collections.abc import Coroutine, Iterable
from typing import TypeVar

T = TypeVar("T")


async def gather_results(coroutines: Iterable[Coroutine[object, None, T]]) -> list[T]:
    """Run concurrently. The first exception cancels the rest and is raised as is, ungrouped."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        return await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
