from fastapi import APIRouter

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.billing.schemas import ReceiptSubmission
from dueleaf.billing.service import apply_receipt
from dueleaf.businesses.schemas import BusinessRead
from dueleaf.businesses.service import serialize_business
from dueleaf.core.dependencies import ContainerDep

router = APIRouter(tags=["billing"])


@router.post("/subscription/receipts")
async def submit_receipt(
    body: ReceiptSubmission, owner: OwnerDep, container: ContainerDep
) -> BusinessRead:
    """Have the store verify a receipt, and extend the subscription to the day that it pays for."""
    return serialize_business(container, await apply_receipt(container, owner, body.receipt))
