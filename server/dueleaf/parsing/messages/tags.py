"""A tag is a part of a message together with its role."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from dueleaf.parsing.dates import DateMatch


class TagKind(StrEnum):
    # Verbs and nouns that give the direction. direction.py says what each one records.
    TAKE = auto()
    BUY = auto()
    OWE = auto()
    PAY = auto()
    SETTLE = auto()
    RETURN = auto()
    GIVE = auto()
    SELL = auto()
    RECEIVE = auto()
    OWNER_GIVE = auto()
    OWNER_RECEIVE = auto()
    CLAIM = auto()
    REDUCE = auto()
    OTHER_VERB = auto()
    DEBT = auto()
    PAYMENT = auto()
    CHEQUE = auto()

    # These give the direction only in context: "add 50 to Sam", "cash from Sam", "oil on account".
    ADD = auto()
    METHOD = auto()
    ACCOUNT = auto()

    # Words that say who gives to whom.
    FROM = auto()
    TO = auto()
    ON = auto()
    FROM_PRONOUN = auto()
    TO_PRONOUN = auto()
    OWNER = auto()

    # Words that show that no money moved.
    NEGATION = auto()
    PROMISE = auto()
    QUESTION = auto()
    REVERSAL = auto()
    REMAINDER = auto()

    # Words that say what the number beside them is.
    CURRENCY = auto()
    FOREIGN_CURRENCY = auto()
    MINOR_UNIT = auto()
    PRICE = auto()
    TOTAL = auto()
    RATE = auto()
    TIMES = auto()
    EACH = auto()
    ALTERNATIVE = auto()
    VAGUE = auto()
    UNIT = auto()
    REFERENCE = auto()
    NUMBER_MARKER = auto()

    # Words that introduce a date or a bank.
    DUE = auto()
    DATE_MARKER = auto()
    BANK = auto()
    BANK_NAME = auto()

    # "Mr Sam" is Sam, "Sam's brother" is someone else, and in "Sam cement" the name has ended.
    TITLE = auto()
    POSSESSIVE = auto()
    RELATIVE = auto()
    DETAIL = auto()

    FILLER = auto()
    # A filler that belongs to the note beside it: "new tyres".
    MODIFIER = auto()
    # The Hebrew prefix for "that".
    SUBORDINATOR = auto()
    CONJUNCTION = auto()
    SEPARATOR = auto()
    NEWLINE = auto()

    CUSTOMER = auto()
    NUMBER = auto()
    DATE = auto()
    WORD = auto()


CUSTOMER_VERBS = (
    TagKind.TAKE,
    TagKind.BUY,
    TagKind.OWE,
    TagKind.PAY,
    TagKind.SETTLE,
    TagKind.RETURN,
    TagKind.GIVE,
)
OWNER_VERBS = (
    TagKind.SELL,
    TagKind.RECEIVE,
    TagKind.OWNER_GIVE,
    TagKind.OWNER_RECEIVE,
    TagKind.CLAIM,
    TagKind.REDUCE,
)
VERBS = (*CUSTOMER_VERBS, *OWNER_VERBS, TagKind.OTHER_VERB)
DIRECTIONS = (*VERBS, TagKind.DEBT, TagKind.PAYMENT, TagKind.CHEQUE)
PREPOSITIONS = (TagKind.FROM, TagKind.TO, TagKind.ON)
QUALIFIERS = (TagKind.NEGATION, TagKind.PROMISE, TagKind.REMAINDER)
FILLERS = (TagKind.FILLER, TagKind.MODIFIER, TagKind.SUBORDINATOR, TagKind.ADD, TagKind.ACCOUNT)
BOUNDARIES = (TagKind.CONJUNCTION, TagKind.SEPARATOR, TagKind.NEWLINE)
# The kinds that precede the first tag of a sentence.
SENTENCE_STARTS = (None, TagKind.SEPARATOR, TagKind.NEWLINE)
MONEY = (TagKind.NUMBER, TagKind.CURRENCY)
GOODS = (TagKind.WORD, TagKind.DETAIL)
DATE_MARKERS = (TagKind.DUE, TagKind.DATE_MARKER, TagKind.ON, TagKind.TO, TagKind.PRICE)


@dataclass(frozen=True, eq=False)
class Tag:
    """`text` is the part of the message from the offset `start` on, as typed."""

    kind: TagKind
    text: str
    start: int
    value: Decimal | None = None
    # Also set for a number such as "5.3", which may be a date.
    date: DateMatch | None = None
    # Another customer that the same letters can name: לירון is Liron, or "to Yaron".
    alternative_name: str | None = None

    @property
    def end(self) -> int:
        return self.start + len(self.text)


def get_kind(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Return the kind of `tags[index]`, or None when `index` is out of range."""
    return tags[index].kind if 0 <= index < len(tags) else None


def has_kind(tags: Sequence[Tag], *kinds: TagKind) -> bool:
    return any(tag.kind in kinds for tag in tags)


def find_indexes(tags: Sequence[Tag], *kinds: TagKind) -> list[int]:
    return [index for index, tag in enumerate(tags) if tag.kind in kinds]


def get_previous_kind(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Return the kind of the last tag before `index` that is not a filler or a title."""
    index -= 1
    while get_kind(tags, index) in (*FILLERS, TagKind.TITLE):
        index -= 1
    return get_kind(tags, index)


def get_typed_text(message: str, tags: Sequence[Tag]) -> str:
    """Return the part of `message` that the consecutive `tags` cover, on one line."""
    return " ".join(message[tags[0].start : tags[-1].end].split())
