from typing import Annotated

from pydantic import StringConstraints

from dueleaf.core.fields import WithoutNul
from dueleaf.core.schemas import RequestSchema

MAX_RECEIPT_LENGTH = 100_000


class ReceiptSubmission(RequestSchema):
    receipt: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_RECEIPT_LENGTH), WithoutNul
    ]
