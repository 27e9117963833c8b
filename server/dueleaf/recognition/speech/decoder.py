"""Decodes speech with pocketsphinx, on a grammar of candidate sentences."""

import math
from collections.abc import Sequence

from pocketsphinx import Decoder

from dueleaf.recognition.speech.audio import Samples
from dueleaf.recognition.speech.grammar import UNKNOWN_SPEECH
from dueleaf.recognition.speech.pronunciation import get_first_choice_phones
from dueleaf.recognition.speech.search import Sentence

_CONFIGURATION = {
    "lm": None,
    "dict": None,
    "loglevel": "FATAL",
    "bestpath": False,
    # The default makes a pause cost more than a short word, which is then heard in its place.
    "silprob": 0.3,
    # No pruning, so that every sentence gets a score.
    "maxhmmpf": -1,
    **dict.fromkeys(("beam", "pbeam", "wbeam"), 0.0),
}
# pocketsphinx divides its log-likelihoods by this.
_SCORE_SCALE = 1024
_START_STATE = 0

# The pronunciations of one word.
_Variants = tuple[str, ...]


def compute_decoder_costs(samples: Samples, sentences: Sequence[Sentence]) -> list[float]:
    """Return the negative log-likelihood of `samples` given each sentence, less a constant."""
    # A prefix tree, in which each sentence ends in a state of its own.
    targets: dict[tuple[int, _Variants], int] = {}
    final_states = []
    for sentence in sentences:
        state = _START_STATE
        for variants in _list_word_variants(sentence):
            state = targets.setdefault((state, variants), len(targets) + 1)
        final_states.append(state)

    decoder = Decoder(**_CONFIGURATION)
    transitions = [
        (source, target, 1.0, _add_word(decoder, phones))
        for (source, variants), target in targets.items()
        for phones in variants
    ]
    grammar = decoder.create_fsg("grammar", _START_STATE, final_states[0], transitions)
    decoder.add_fsg("grammar", grammar)
    decoder.activate_search("grammar")
    decoder.start_utt()
    decoder.process_raw(samples.tobytes(), full_utt=True)
    decoder.end_utt()

    costs = []
    for state in final_states:
        # The hypothesis is the best path to the final state, so one decoding scores them all.
        grammar.set_final_state(state)
        hypothesis = decoder.hyp()
        costs.append(-math.log(hypothesis.score) * _SCORE_SCALE if hypothesis else math.inf)
    return costs


def _list_word_variants(sentence: Sentence) -> list[_Variants]:
    """Return each word as the phone network heard it, and as the grammar has it."""
    words: list[list[tuple[str, ...]]] = []
    for transition, phones in sentence.words:
        if not transition.phrase:
            words[-1][0] += phones
        elif transition.phrase == UNKNOWN_SPEECH:
            words.append([phones])
        else:
            words.append([phones, *map(get_first_choice_phones, transition.pronunciations)])
    # The English acoustic model has no KH.
    return [
        tuple(sorted({" ".join(phones).replace("KH", "HH") for phones in word})) for word in words
    ]


def _add_word(decoder: Decoder, phones: str) -> str:
    # Named after its phones, so that no customer's name reaches the decoder.
    word = phones.replace(" ", "_")
    if decoder.lookup_word(word) is None:
        decoder.add_word(word, phones, update=False)
    return word
