import json

import pytest

from dev.fixtures import read_fixture
from dueleaf.cheques.duplicates import is_same_bank


@pytest.mark.parametrize("example", json.loads(read_fixture("bank-examples.json")))
def test_bank_names_match_as_in_the_app(example):
    assert is_same_bank(example["first"], example["second"]) is example["isMatch"]
