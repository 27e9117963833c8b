from fastapi import APIRouter, status

from dueleaf.accounts import contacts, sessions
from dueleaf.accounts.identities import list_identities
from dueleaf.accounts.schemas import ContactList, ContactRead, SessionList
from dueleaf.auth.dependencies import CallerDep
from dueleaf.auth.schemas import AppleCredential, ContactCode, IdentityCredential
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep, TransactionDep

router = APIRouter(tags=["accounts"])


@router.get("/me/contacts")
async def list_contacts(caller: CallerDep, session: SnapshotDep, now: NowDep) -> ContactList:
    """List the caller's ways to sign in, oldest first."""
    identities = await list_identities(session, caller.user_id)
    return ContactList(items=[contacts.serialize_contact(identity, now) for identity in identities])


@router.post("/me/contacts")
async def add_contact(body: ContactCode, caller: CallerDep, container: ContainerDep) -> ContactRead:
    """Add an email address or a phone number, with its code from `POST /auth/code`."""
    return await contacts.add_contact(container, caller, body)


@router.post("/me/contacts/apple")
async def link_apple(
    body: AppleCredential, caller: CallerDep, container: ContainerDep
) -> ContactRead:
    return await contacts.link_apple(container, caller, body)


@router.post("/me/contacts/google")
async def link_google(
    body: IdentityCredential, caller: CallerDep, container: ContainerDep
) -> ContactRead:
    return await contacts.link_google(container, caller, body)


@router.post("/me/contacts/{id}/remove", status_code=status.HTTP_204_NO_CONTENT)
async def remove_contact(
    identity_id: PathId, body: ContactCode, caller: CallerDep, container: ContainerDep
) -> None:
    """Remove a way to sign in, with a fresh code to it or to a contact with `canRemoveOthers`."""
    await contacts.remove_contact(container, caller, identity_id, body)


@router.delete("/me/contact-changes", status_code=status.HTTP_204_NO_CONTENT)
async def dismiss_contact_changes(caller: CallerDep, session: TransactionDep) -> None:
    """Empty `contactChanges` of `GET /me` for this session."""
    await sessions.dismiss_contact_changes(session, caller.session_id)


@router.get("/sessions")
async def list_sessions(caller: CallerDep, session: SnapshotDep) -> SessionList:
    return SessionList(items=await sessions.list_sessions(session, caller))


@router.delete("/sessions/{id}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(session_id: PathId, caller: CallerDep, session: TransactionDep) -> None:
    await sessions.revoke_own_session(session, caller.user_id, session_id)
