from fastapi import APIRouter, status

from dueleaf.auth.dependencies import CallerDep
from dueleaf.core.dependencies import NowDep, TransactionDep
from dueleaf.deletion.service import mark_account_deleted

router = APIRouter(tags=["deletion"])


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(caller: CallerDep, session: TransactionDep, now: NowDep) -> None:
    """Delete the caller's account, and an owner's business with it. A recorder leaves first."""
    if caller.member is not None:
        caller.member.require_owner()
    await mark_account_deleted(session, caller.user_id, now)
