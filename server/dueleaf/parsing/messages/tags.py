"""A tag is a part of a message together with its role."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum, auto
from functools import cached_property

from dueleaf.parsing.dates import DateMatch


class TagKind(StrEnum):
    # Verbs and nouns that give the direction. meaning.py says what each one records.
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
    REDUCE = auto()
    OTHER_VERB = auto()
    DEBT = auto()
    PAYMENT = auto()
    CHEQUE = auto()
    DISCOUNT = auto()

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
    # A NUMBER may be money. A NUMERAL is known not to be: a quantity, a reference or a time.
    NUMBER = auto()
    NUMERAL = auto()
    DATE = auto()
    WORD = auto()


# A tag has the name of each group of its kind as a label.
KINDS_BY_GROUP = {
    "customer_verb": {"take", "buy", "owe", "pay", "settle", "return", "give"},
    "owner_verb": {"sell", "receive", "owner_give", "owner_receive", "reduce"},
    "preposition": {"from", "to", "on"},
    "date_preposition": {"due", "date_marker", "on", "to", "price"},
    "qualifier": {"negation", "promise", "remainder"},
    "padding": {"filler", "modifier", "subordinator", "add", "account", "title"},
    "boundary": {"conjunction", "separator", "newline"},
    "money": {"number", "currency"},
    "numeric": {"number", "numeral"},
    "goods": {"word", "detail"},
    "product": {"word", "detail", "unit", "numeral"},
    "person": {"customer", "word", "relative"},
    "surname": {"detail", "method", "unit", "bank_name", "title"},
    "content": {"word", "detail", "method", "number", "numeral", "unit", "each", "vague", "date"}
    | {"foreign_currency", "reference", "customer", "relative", "bank_name"},
}
KINDS_BY_GROUP["verb"] = {"other_verb"}.union(
    KINDS_BY_GROUP["customer_verb"], KINDS_BY_GROUP["owner_verb"]
)
KINDS_BY_GROUP["direction"] = {*KINDS_BY_GROUP["verb"], "debt", "payment", "cheque"}


@dataclass(frozen=True, eq=False)
class Tag:
    """The part of `message` from the offset `start` to the offset `end`."""

    kind: TagKind
    message: str
    start: int
    end: int
    labels: frozenset[str] = frozenset()
    value: Decimal | None = None
    # Also set for a number such as "5.3", which may be a date.
    date: DateMatch | None = None
    # Another customer that the same letters can name: לירון is Liron, or "to Yaron".
    alternative_name: str | None = None

    @property
    def text(self) -> str:
        """As typed, but on one line."""
        return " ".join(self.message[self.start : self.end].split())

    @cached_property
    def encoded_labels(self) -> str:
        groups = [group for group, kinds in KINDS_BY_GROUP.items() if self.kind in kinds]
        return f"<,{','.join([self.kind, *groups, *self.labels])},>"

    def has_label(self, *labels: str) -> bool:
        """Whether any of `labels` is the tag's kind, a group of its kind or one of its labels."""
        return any(f",{label}," in self.encoded_labels for label in labels)

    def add_labels(self, *labels: str) -> "Tag":
        return replace(self, labels=self.labels.union(labels))


def select_tags(tags: Sequence[Tag], *labels: str) -> list[Tag]:
    return [tag for tag in tags if tag.has_label(*labels)]


def has_tag(tags: Sequence[Tag], *labels: str) -> bool:
    return any(tag.has_label(*labels) for tag in tags)


def merge_tags(tags: Sequence[Tag], kind: TagKind) -> Tag:
    """Return one tag for the consecutive `tags`, with the labels and the value of the first."""
    tag = replace(tags[0], kind=kind, end=tags[-1].end)
    if len(tags) > 2:
        tag = tag.add_labels("many_words")
    return tag.add_labels("merged") if len(tags) > 1 else tag
