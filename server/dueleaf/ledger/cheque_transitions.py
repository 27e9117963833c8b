"""Which step a cheque can take in which state. It runs fixtures/cheque-examples.json."""

from enum import StrEnum, auto

from dueleaf.core.errors import (
    ApiError,
    ChequeNotBouncedError,
    ChequeNotPendingError,
    ChequeReplacedError,
)
from dueleaf.ledger.models import Cheque


class ChequeState(StrEnum):
    PENDING = auto()
    CLEARED = auto()
    BOUNCED = auto()
    # Bounced, with a replacement that is not cancelled.
    REPLACED = auto()
    CANCELLED = auto()


class ChequeStep(StrEnum):
    UPDATE = auto()
    CLEAR = auto()
    BOUNCE = auto()
    UNDO_BOUNCE = auto()
    REPLACE = auto()
    CORRECT = auto()
    CANCEL = auto()


# The states that allow each step, and its refusal in any other state.
TRANSITIONS: dict[ChequeStep, tuple[set[ChequeState], type[ApiError]]] = {
    ChequeStep.UPDATE: ({ChequeState.PENDING}, ChequeNotPendingError),
    ChequeStep.CLEAR: ({ChequeState.PENDING}, ChequeNotPendingError),
    ChequeStep.BOUNCE: ({ChequeState.PENDING}, ChequeNotPendingError),
    ChequeStep.UNDO_BOUNCE: ({ChequeState.BOUNCED}, ChequeReplacedError),
    ChequeStep.REPLACE: ({ChequeState.BOUNCED, ChequeState.REPLACED}, ChequeNotBouncedError),
    ChequeStep.CORRECT: ({ChequeState.PENDING, ChequeState.CLEARED}, ChequeNotPendingError),
    ChequeStep.CANCEL: (
        {ChequeState.PENDING, ChequeState.CLEARED, ChequeState.BOUNCED},
        ChequeReplacedError,
    ),
}


def get_cheque_state(cheque: Cheque) -> ChequeState:
    if cheque.is_cancelled:
        return ChequeState.CANCELLED
    return ChequeState.REPLACED if cheque.replacement_count else ChequeState(cheque.status)


def check_transition(cheque: Cheque, step: ChequeStep) -> None:
    """A step that undoes an entry checks that entry first, which can give `already_undone`."""
    allowed_states, error_class = TRANSITIONS[step]
    state = get_cheque_state(cheque)
    if state not in allowed_states:
        raise error_class(f"cheque_id={cheque.id} has state={state}, which refuses step={step}")
