from fastapi import APIRouter

from dueleaf.auth.dependencies import CallerDep, OwnerDep
from dueleaf.businesses import account, service
from dueleaf.businesses.schemas import Account, BusinessCreate, BusinessRead, BusinessUpdate
from dueleaf.core.dependencies import ContainerDep, TransactionDep
from dueleaf.tenancy.models import BackupFrequency
from dueleaf.writes.service import begin_transaction

router = APIRouter(tags=["businesses"])


@router.get("/me")
async def get_account(caller: CallerDep, container: ContainerDep) -> Account:
    return await account.get_account(container, caller)


@router.post("/business")
async def create_business(
    body: BusinessCreate, caller: CallerDep, container: ContainerDep, session: TransactionDep
) -> BusinessRead:
    business = await service.create_business(session, caller.user_id, body, container.clock.now())
    return service.serialize_business(container, business)


@router.patch("/business")
async def update_business(
    body: BusinessUpdate, owner: OwnerDep, container: ContainerDep
) -> BusinessRead:
    await service.confirm_backup_email(container, owner, body)
    # Backups continue after expiry, so stopping them must not need a subscription.
    only_stops_backups = body.model_dump(exclude_unset=True) == {
        "backup_frequency": BackupFrequency.OFF
    }
    async with begin_transaction(container, owner, allow_expired=only_stops_backups) as transaction:
        await service.update_business(transaction, body)
    return service.serialize_business(container, transaction.business)
