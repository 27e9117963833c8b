import math

import pytest

from dueleaf.recognition.speech.audio import decode_audio
from dueleaf.recognition.speech.decoder import compute_decoder_costs
from dueleaf.recognition.speech.grammar import Transition
from dueleaf.recognition.speech.pronunciation import load_english_dictionary
from dueleaf.recognition.speech.search import Sentence, Word


def build_sentence(text):
    transitions = [Transition(0, word, load_english_dictionary()[word], 0) for word in text.split()]
    words = (Word(item, tuple(item.pronunciations[0].split())) for item in transitions)
    return Sentence(0, tuple(words))


@pytest.fixture
def samples(read_voice_note):
    return decode_audio(read_voice_note("sam-took-250.wav"))


@pytest.mark.parametrize(
    "other_text",
    ["sam paid two hundred fifty", "sam took two hundred", "sam took two hundred fifty six"],
)
def test_spoken_sentence_costs_less_than_another(samples, other_text):
    sentences = [build_sentence(other_text), build_sentence("sam took two hundred fifty")]

    other_cost, spoken_cost = compute_decoder_costs(samples, sentences)

    assert spoken_cost < other_cost < math.inf


def test_sentence_that_is_too_long_for_the_audio_has_an_infinite_cost(samples):
    assert compute_decoder_costs(samples, [build_sentence("seventeen " * 30)]) == [math.inf]
