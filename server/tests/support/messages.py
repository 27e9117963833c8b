from datetime import date
from uuid import uuid4

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message

# A Wednesday.
TODAY = date(2027, 2, 10)
NAMES = [
    *("Sam", "Sami", "Maria", "Extra Foods"),
    *("سام", "سامي", "حسن", "علي", "علي حسن"),
    *("דני", "ירון", "אור", "מאור", "שני"),
]
IDS = {name: uuid4() for name in NAMES}


def parse_transactions(text, currency="ILS"):
    return parse_message(text, [KnownCustomer(IDS[name], name) for name in NAMES], currency, TODAY)


def parse_transaction(text, currency="ILS"):
    [transaction] = parse_transactions(text, currency)
    return transaction
