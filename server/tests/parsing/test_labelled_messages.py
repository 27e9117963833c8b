import pytest

from evaluation.text import load_messages, parse_labelled_message, score_message

MESSAGES = [*load_messages("tuning"), *load_messages("free-form-tuning")]
COMPLETE_MESSAGES = [message for message in MESSAGES if not message.is_known_incomplete]


def get_text(message):
    return message.text


@pytest.mark.parametrize("message", COMPLETE_MESSAGES, ids=get_text)
def test_message_is_read_as_labelled(message):
    assert score_message(message) == "right"


@pytest.mark.parametrize(
    "message", [message for message in MESSAGES if message.is_known_incomplete], ids=get_text
)
def test_incomplete_reading_has_no_wrong_value(message):
    assert score_message(message) != "wrong"


@pytest.mark.parametrize(
    "message",
    [message for message in COMPLETE_MESSAGES if "note" in message.expected[0]],
    ids=get_text,
)
def test_note_is_as_labelled(message):
    assert parse_labelled_message(message)[0].note == message.expected[0]["note"]
