"""Separates a row's name from the goods or the payment word beside it."""

from dataclasses import dataclass, replace
from itertools import pairwise

from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.vocabulary import find_meaning
from dueleaf.recognition.pages.entries import Entry
from dueleaf.recognition.pages.matching import WrittenNameMatcher
from dueleaf.recognition.pages.payments import detect_payment, is_payment_label
from dueleaf.recognition.text.scan import list_words
from dueleaf.recognition.text.words import Word

# These end a name on any page, as payment words do.
_NOTE_START_WORDS = [
    normalize_name(word)
    for word in (
        *("took", "bought", "owes", "not", "never", "hasn't"),
        *("أخذ", "أخذت", "اشترى", "اشترت", "ما", "لم"),
        *("לקח", "לקחה", "קנה", "קנתה", "חייב", "חייבת", "לא"),
    )
]
# As in "payment from Sam".
_PAYER_PREPOSITIONS = ("from", "by", "من", "מאת")
# A page has goods when this many of its rows, and this fraction of them, seem to have a note.
_MIN_ROW_COUNT = 2
_MIN_ROW_FRACTION = 0.6
# In text heights.
_MIN_COLUMN_GAP = 0.5
_MAX_NAME_WORD_COUNT = 5
_CERTAIN_EVIDENCE_COUNT = 2


@dataclass(frozen=True)
class _NameSpan:
    """Indexes into a row's words in reading order, and the evidence that the rest is a note."""

    start_index: int
    end_index: int
    evidence_count: int = _CERTAIN_EVIDENCE_COUNT
    has_keyword: bool = False


def separate_notes(entries: list[Entry], matcher: WrittenNameMatcher) -> list[Entry]:
    """Without a keyword, only the other rows tell goods from a surname."""
    spans = [_find_name_span(entry, matcher) for entry in entries]
    note_count = sum(span is not None and span.evidence_count > 0 for span in spans)
    has_goods = note_count >= max(_MIN_ROW_COUNT, _MIN_ROW_FRACTION * len(entries))
    return [
        detect_payment(_split_entry(entry, span))
        if span and (has_goods or span.has_keyword)
        else entry
        for entry, span in zip(entries, spans, strict=True)
    ]


def _find_name_span(entry: Entry, matcher: WrittenNameMatcher) -> _NameSpan | None:
    """Return None if all of the row's words seem to be its name."""
    words = entry.sort_words(entry.name_words)
    customer_word_count = _count_customer_words(entry, words, matcher)
    if customer_word_count == len(words):
        return None
    if is_payment_label(words[0]):
        has_preposition = len(words) > 1 and words[1].text.lower() in _PAYER_PREPOSITIONS
        return _NameSpan(2 if has_preposition else 1, len(words), has_keyword=True)
    for index in range(max(1, customer_word_count), len(words)):
        if _is_keyword(words[index]):
            return _NameSpan(0, index, has_keyword=True)
        evidence = [
            index == customer_word_count,
            _has_separator(entry, words[index - 1], words[index]),
            words[0].text[0].isupper() and all(word.text.islower() for word in words[index:]),
        ]
        if any(evidence):
            has_surname = index > 1
            has_keyword = any(map(_is_keyword, words[index:]))
            return _NameSpan(0, index, sum([*evidence, has_surname]), has_keyword)
    first_run = next(run for run in entry.runs if words[0] in run.words)
    word_count = sum(word in first_run.words for word in words)
    return _NameSpan(0, word_count, evidence_count=0) if word_count < len(words) else None


def _count_customer_words(entry: Entry, words: list[Word], matcher: WrittenNameMatcher) -> int:
    """Return the most leading `words` that are certainly a customer's name."""
    for count in range(min(len(words), _MAX_NAME_WORD_COUNT), 0, -1):
        name_words = [word for word in entry.name_words if word in words[:count]]
        if matcher.match_entry(replace(entry, name_words=name_words)).customer_id:
            return 0 if _continues_name(entry, words, count) else count
    return 0


def _continues_name(entry: Entry, words: list[Word], index: int) -> bool:
    """Whether `words[index]` is like "Reed" in "Sam Reed - milk" or in "Sam Reed paid"."""
    return (
        index + 1 < len(words)
        and not _has_separator(entry, words[index - 1], words[index])
        and not words[index].text.islower()
        and (
            words[index + 1].text.islower()
            or _is_keyword(words[index + 1])
            or _has_separator(entry, words[index], words[index + 1])
        )
    )


def _is_keyword(word: Word) -> bool:
    return is_payment_label(word) or normalize_name(word.text) in _NOTE_START_WORDS


def _has_separator(entry: Entry, word: Word, next_word: Word) -> bool:
    """A number or a dash between the two words leaves a gap too."""
    gap = max(next_word.left - word.right, word.left - next_word.right)
    has_punctuation = word.text[-1] in ",:-" or next_word.text[0] in "()"
    return has_punctuation or gap >= _MIN_COLUMN_GAP * entry.runs[0].box.height


def _split_entry(entry: Entry, span: _NameSpan) -> Entry:
    name_words = entry.sort_words(entry.name_words)[span.start_index : span.end_index]
    named_entry = replace(
        entry, name_words=[word for word in entry.name_words if word in name_words]
    )
    other_words = [
        word
        for word in [*entry.name_words, *entry.numbers]
        if word not in name_words and word.text.lower() not in _PAYER_PREPOSITIONS
    ]
    quantities = _list_quantities(entry)
    amounts = [number for number in entry.numbers if number not in quantities]
    named_entry = replace(named_entry, numbers=amounts)
    note_words = {*other_words, *quantities} - {named_entry.amount_word}
    return replace(
        named_entry,
        note_words=[word for word in list_words(entry.runs) if word in note_words],
        has_uncertain_layout=entry.has_uncertain_layout
        or span.evidence_count < _CERTAIN_EVIDENCE_COUNT,
    )


def _list_quantities(entry: Entry) -> list[Word]:
    """Return the numbers before a unit, as in "5 kg"."""
    return [
        word
        for word, next_word in pairwise(entry.sort_words(list_words(entry.runs)))
        if word.has_digits and find_meaning("keywords", next_word.text) == "unit"
    ]
