"""Who may call each route of openapi.json, with a valid request.

A path parameter is filled with a new record of the kind that precedes it, so `/cheques/{id}` takes
a cheque. Elsewhere, write `<cheques>`. The kinds are in `records.py`, and `<uuid>` is a new UUID.
For any other path parameter, pass the whole `url`.
"""

from tests.support.accounts import build_business_payload
from tests.support.drafts import build_image
from tests.support.ledger import build_cheque_payload, build_entry_payload

PUBLIC, USER, MEMBER, OWNER = "public", "user", "member", "owner"
NON_MEMBER, NON_RECORDER, RECORDER = "non-member", "non-recorder", "recorder"


class Rule:
    def __init__(self, access, *, result="ok", **request_arguments):
        """`result` is "ok" or the error code for an allowed caller. The rest goes to httpx."""
        self.access = access
        self.result = result
        self.request_arguments = request_arguments


WRITE = {"clientId": "<uuid>"}
CONTACT = {"contact": "sam@dueleaf.example"}
CONTACT_CODE = CONTACT | {"code": "000000"}
PERIOD = {"from": "2027-01-01", "to": "2027-12-31"}
APPLE_CREDENTIAL = {"identityToken": "x", "nonce": "x", "authorizationCode": "x"}

RULES = {
    "GET /health": Rule(PUBLIC),
    "GET /capabilities": Rule(PUBLIC),
    "GET /privacy": Rule(PUBLIC),
    "GET /terms": Rule(PUBLIC),
    "GET /account-deletion": Rule(PUBLIC),
    "POST /auth/code": Rule(PUBLIC, json={"contact": "<uuid>@dueleaf.example"}),
    "POST /auth/verify": Rule(PUBLIC, json=CONTACT_CODE, result="code_invalid"),
    "POST /auth/apple": Rule(PUBLIC, json=APPLE_CREDENTIAL, result="unauthenticated"),
    "POST /auth/google": Rule(PUBLIC, json={"identityToken": "x"}, result="unauthenticated"),
    "POST /auth/sign-out": Rule(USER),
    "GET /me": Rule(USER),
    "PATCH /me": Rule(OWNER, json={"displayName": "Sam"}),
    "POST /me/leave": Rule(RECORDER),
    "GET /me/contacts": Rule(USER),
    "POST /me/contacts": Rule(USER, json=CONTACT_CODE, result="code_invalid"),
    "POST /me/contacts/apple": Rule(USER, json=APPLE_CREDENTIAL, result="validation_failed"),
    "POST /me/contacts/google": Rule(USER, json={"identityToken": "x"}, result="validation_failed"),
    "POST /me/contacts/{id}/remove": Rule(
        USER, url="/me/contacts/<uuid>/remove", json=CONTACT_CODE, result="not_found"
    ),
    "DELETE /me/contact-changes": Rule(USER),
    "GET /sessions": Rule(USER),
    "DELETE /sessions/{id}": Rule(USER, url="/sessions/<uuid>", result="not_found"),
    "POST /business": Rule(NON_MEMBER, json=build_business_payload()),
    "PATCH /business": Rule(OWNER, json={"name": "Nur Hardware"}),
    "POST /subscription/receipts": Rule(OWNER, json={"receipt": "dev:2027-12-31"}),
    "DELETE /account": Rule(NON_RECORDER),
    "GET /members": Rule(OWNER),
    "POST /members": Rule(OWNER, json=CONTACT | {"displayName": "Sam"}),
    "PATCH /members/{id}": Rule(OWNER, json={"displayName": "Sam"}),
    "DELETE /members/{id}": Rule(OWNER),
    # None of the callers is the invitee.
    "POST /invitations/{id}/accept": Rule(USER, result="not_found"),
    "GET /ledger": Rule(MEMBER),
    "GET /activity": Rule(MEMBER),
    "POST /customers": Rule(MEMBER, json=WRITE | {"name": "Sam"}),
    "PATCH /customers/{id}": Rule(OWNER, json=WRITE | {"name": "Samir"}),
    "POST /customers/{id}/merge": Rule(OWNER, json=WRITE | {"targetId": "<customers>"}),
    "GET /customers/{id}/history": Rule(MEMBER),
    "GET /entries": Rule(MEMBER),
    "POST /entries": Rule(MEMBER, json=build_entry_payload("<customers>") | WRITE),
    # The entry is the owner's, and a recorder can undo only their own.
    "POST /entries/{id}/undo": Rule(OWNER, json=WRITE),
    "POST /entries/{id}/correct": Rule(OWNER, json=build_entry_payload("<customers>") | WRITE),
    "GET /entries/{id}/photo": Rule(MEMBER),
    "POST /entries/{id}/photo": Rule(MEMBER, json=WRITE | {"mediaKey": "<media>"}),
    "GET /cheques": Rule(MEMBER),
    "POST /cheques": Rule(MEMBER, json=build_cheque_payload("<customers>") | WRITE),
    "PATCH /cheques/{id}": Rule(MEMBER, json=WRITE | {"location": "deposited"}),
    "POST /cheques/{id}/correct": Rule(OWNER, json=build_cheque_payload("<customers>") | WRITE),
    "POST /cheques/{id}/clear": Rule(MEMBER, json=WRITE),
    "POST /cheques/{id}/bounce": Rule(MEMBER, json=WRITE),
    "PUT /devices": Rule(MEMBER, json={"token": "<uuid>", "platform": "ios", "language": "en"}),
    "GET /reminders": Rule(MEMBER),
    "POST /reminders/enable-all": Rule(OWNER, json=WRITE),
    "GET /customers/{id}/reminder": Rule(MEMBER),
    "POST /customers/{id}/reminders": Rule(MEMBER, json=WRITE),
    "GET /entries/{id}/receipt": Rule(MEMBER),
    "GET /customers/{id}/statement-link": Rule(MEMBER),
    "POST /customers/{id}/statement-link": Rule(OWNER),
    "GET /customers/{id}/statement-pdf": Rule(MEMBER),
    "GET /s/{token}": Rule(PUBLIC, url="/s/<statements>"),
    "GET /s/{token}/pdf": Rule(PUBLIC, url="/s/<statements>/pdf"),
    "GET /backup": Rule(OWNER),
    "GET /backup/status": Rule(OWNER),
    "GET /insights": Rule(OWNER),
    "GET /reports/period": Rule(OWNER, params=PERIOD),
    "GET /reports/period/workbook": Rule(OWNER, params=PERIOD),
    "GET /insights/months": Rule(OWNER, params={"to": "2027-03-01"}),
    "GET /insights/ageing/{index}": Rule(OWNER, url="/insights/ageing/0"),
    "POST /media": Rule(MEMBER, files={"file": build_image()}),
    "GET /media/{id}": Rule(MEMBER),
    "GET /drafts": Rule(OWNER),
    "POST /drafts": Rule(OWNER, json=WRITE | {"mediaKey": "<media>"}),
    "GET /drafts/{id}": Rule(OWNER),
    "PUT /drafts/{id}/edits": Rule(OWNER, json={"amount": "30.00"}),
    "POST /drafts/{id}/approve": Rule(OWNER, json=WRITE | {"createCustomer": True}),
    "POST /drafts/{id}/reject": Rule(OWNER, json=WRITE),
    "POST /drafts/{id}/mapping": Rule(
        OWNER, json=WRITE | {"mapping": {}}, result="validation_failed"
    ),
    "POST /drafts/{id}/undo": Rule(OWNER, url="/drafts/<imports>/undo", json=WRITE),
    "GET /imports": Rule(OWNER),
    "GET /whatsapp/link": Rule(OWNER),
    "DELETE /whatsapp/link": Rule(OWNER),
    "POST /whatsapp/link-code": Rule(OWNER),
    # A session is no substitute for Meta's verify token or signature.
    "GET /webhooks/whatsapp": Rule(PUBLIC, result="unauthenticated"),
    "POST /webhooks/whatsapp": Rule(PUBLIC, result="unauthenticated"),
}
