"""What the dev app calls in place of Apple's and Google's sign-in sheets."""

from fastapi import APIRouter

from dev.fakes.apple import create_apple_credential
from dev.fakes.google import create_google_credential
from dueleaf.auth.schemas import AppleCredential, IdentityCredential

router = APIRouter(prefix="/credentials")


@router.post("/apple")
async def issue_apple_credential(email: str) -> AppleCredential:
    return create_apple_credential(email)


@router.post("/google")
async def issue_google_credential(email: str) -> IdentityCredential:
    return create_google_credential(email, hd=email.rpartition("@")[2])
