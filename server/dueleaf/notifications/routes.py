from fastapi import APIRouter, status

from dueleaf.auth.dependencies import CallerDep, MemberDep
from dueleaf.core.dependencies import NowDep, TransactionDep
from dueleaf.notifications import devices
from dueleaf.notifications.schemas import DeviceRegistration

router = APIRouter(tags=["notifications"])


@router.put("/devices", status_code=status.HTTP_204_NO_CONTENT)
async def register_device(
    body: DeviceRegistration,
    caller: CallerDep,
    member: MemberDep,
    session: TransactionDep,
    now: NowDep,
) -> None:
    """Send cheque notifications to the device until the session or the membership ends."""
    await devices.register_device(session, member, caller.session_id, body, now)
