from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container


async def get_container(request: Request) -> Container:
    container: Container = request.app.state.container
    return container


ContainerDep = Annotated[Container, Depends(get_container)]


async def get_current_time(container: ContainerDep) -> datetime:
    return container.clock.now()


async def begin_transaction(container: ContainerDep) -> AsyncIterator[AsyncSession]:
    async with container.database.begin() as session:
        yield session


async def begin_snapshot(container: ContainerDep) -> AsyncIterator[AsyncSession]:
    async with container.database.begin_snapshot() as session:
        yield session


NowDep = Annotated[datetime, Depends(get_current_time)]

# With the default scope, the commit would follow the response, and a failed one would return 200.
TransactionDep = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
SnapshotDep = Annotated[AsyncSession, Depends(begin_snapshot, scope="function")]

# The `{id}` of a path, under a parameter name that says what it identifies.
PathId = Annotated[UUID, Path(alias="id")]
