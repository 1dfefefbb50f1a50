import asyncio
from collections.abc import Coroutine, Iterable
from typing import TypeVar

T = TypeVar("T")


async def gather_results(coroutines: Iterable[Coroutine[object, None, T]]) -> list[T]:
    """Run concurrently. The first exception cancels and awaits the rest, and is not grouped."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        return await asyncio.gather(*tasks)
    except BaseException:
        for task in tasks:
            # Cancelling twice would interrupt the task's own cleanup.
            if not task.cancelling():
                task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
        raise
