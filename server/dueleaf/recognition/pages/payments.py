"""Tells from the words beside a name whether its row is a payment."""

from dataclasses import replace

from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.vocabulary import find_meaning
from dueleaf.recognition.pages.entries import Entry
from dueleaf.recognition.pages.matching import score_words
from dueleaf.recognition.text.words import Word

# The messages' vocabulary has many more, but some of them are names, such as נתן and واصل.
_PAYMENT_LABELS = [
    normalize_name(label)
    for label in (
        *("paid", "payment", "repaid", "pd", "jama"),
        *("دفع", "دفعت", "دفعة", "سدد", "سددت", "سداد", "تسديد"),
        *("שילם", "שילמה", "שילמו", "תשלום"),
    )
]
# With one of these keywords in its note, a row may be neither a debt nor a payment.
_AMBIGUOUS_MEANINGS = {
    "pay",
    "payment",
    "receive",
    "return",
    "discount",
    "cheque",
    "method",
    "give",
    "reduce",
}
# Differences of log-likelihood from the unaided reading.
_CERTAIN_LABEL_DEFICIT = 2
_POSSIBLE_LABEL_DEFICIT = 7


def is_payment_label(word: Word) -> bool:
    return normalize_name(word.text) in _PAYMENT_LABELS


def detect_payment(entry: Entry) -> Entry:
    """Move a payment word out of the entry's note, into `is_payment`."""
    deficits = {word: _compute_label_deficit(word) for word in entry.note_words if word.has_letters}
    meanings = {find_meaning("keywords", word.text.strip("()-:,.")) for word in deficits}
    if "negation" in meanings:
        return replace(entry, has_uncertain_layout=True)
    label = min(deficits, key=deficits.__getitem__, default=None)
    if label is None or deficits[label] > _POSSIBLE_LABEL_DEFICIT:
        return (
            replace(entry, has_uncertain_layout=True) if meanings & _AMBIGUOUS_MEANINGS else entry
        )
    # "Sam 250 paid" and "Sam milk paid 20" may mark a debt as settled.
    is_first_word = entry.sort_words([*entry.note_words, *entry.numbers])[0] is label
    is_uncertain = not is_first_word or deficits[label] > _CERTAIN_LABEL_DEFICIT
    return replace(
        entry,
        note_words=[word for word in entry.note_words if word is not label],
        is_payment=True,
        has_uncertain_layout=entry.has_uncertain_layout or is_uncertain,
    )


def _compute_label_deficit(word: Word) -> float:
    best_score = max(score_words([word], label) for label in _PAYMENT_LABELS)
    return score_words([word], word.text) - best_score
