from fastapi import APIRouter, Request, status

from dueleaf.auth import codes, providers, sessions
from dueleaf.auth.dependencies import CallerDep
from dueleaf.auth.schemas import (
    AppleCredential,
    CodeRequest,
    CodeVerification,
    IdentityCredential,
    SessionToken,
)
from dueleaf.core.dependencies import ContainerDep, TransactionDep

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=status.HTTP_204_NO_CONTENT)
async def send_code(body: CodeRequest, request: Request, container: ContainerDep) -> None:
    ip_address = request.client.host if request.client else ""
    await codes.send_code(container, body, ip_address)


@router.post("/auth/verify")
async def verify_code(body: CodeVerification, container: ContainerDep) -> SessionToken:
    return SessionToken(token=await codes.sign_in_with_code(container, body))


@router.post("/auth/apple")
async def sign_in_with_apple(body: AppleCredential, container: ContainerDep) -> SessionToken:
    return SessionToken(token=await providers.sign_in_with_apple(container, body))


@router.post("/auth/google")
async def sign_in_with_google(body: IdentityCredential, container: ContainerDep) -> SessionToken:
    return SessionToken(token=await providers.sign_in_with_google(container, body))


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(caller: CallerDep, session: TransactionDep) -> None:
    await sessions.revoke_session(session, caller.session_id)
