import pytest

from tests.support.messages import parse_transaction


@pytest.mark.parametrize(
    "text",
    [
        "Sam 250",
        "Sam did not take 250",
        "has Sam paid 250",
        "Sam paid 250 tomorrow",
        "Sam will bring a cheque for 250",
        "Sam payment 250 not received",
        "Sam paid 250, cancel that",
        "سامي دفع 250 ولا لا",
        "التزم سامي بسداد 250",
        "הפקדתי את הצ'ק של דני 250",
    ],
)
def test_type_is_empty_unless_the_message_says_that_money_moved(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text",
    [
        "paid Sam 200",
        "Sam lent me 200",
        "Sam is owed 200",
        "I gave Sam a cheque for 200",
        "سامي دفعت له 200",
        "دفعت لفادي 200",
        "سامي له دين 200",
        "دفعت عن سامي 200",
    ],
)
def test_type_is_empty_when_the_owner_pays_or_owes(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text", ["Sam setled 50", "Sam paiddd 50", "Sam repiad 50", "سامي دفععع 50"]
)
def test_verb_with_a_repeated_missing_or_swapped_letter_is_read(text):
    assert parse_transaction(text).type == "payment"


def test_swapped_letters_are_not_corrected_in_hebrew():
    assert parse_transaction("דני שלים 50").type is None


@pytest.mark.parametrize("text", ["add 50 to Sam", "תרשום לדני 50", "سامي سكر 50 عالحساب"])
def test_charge_to_an_account_is_a_debt(text):
    assert parse_transaction(text).type == "debt"


@pytest.mark.parametrize(
    "text", ["add 50 cash to Sam", "add 50 credit to Sam", "Sam 50 on account"]
)
def test_account_entry_that_may_be_a_payment_has_no_type(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["50 cash from Sam", "حوالة من سامي 50", "נכנס 50 מדני"])
def test_money_that_arrives_from_a_customer_is_a_payment(text):
    assert parse_transaction(text).type == "payment"


def test_payment_added_to_an_account_is_the_customers_payment():
    assert parse_transaction("תרשום לדני תשלום 50").type == "payment"


@pytest.mark.parametrize("text", ["gave Sam back 20", "נתתי לדני 30 עודף"])
def test_refund_is_not_a_debt(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["Sam cleared 50", "سامي بعت 50", "דני שם 50"])
def test_ambiguous_word_between_name_and_amount_is_a_verb(text):
    assert parse_transaction(text).type == "payment"


def test_promised_cheque_is_a_promise():
    assert parse_transaction("Sam will bring a cheque tomorrow").type == "promise"


@pytest.mark.parametrize(
    "text",
    [
        "Sam's check for 500 was stopped",
        "Sam's cheque for 250 returned",
        "Sam's check came back 250",
        "شيك سامي 500 طلع فاضي",
        "شيك سامي 500 رفضه البنك",
        "הצ'ק של דני 500 קפץ",
    ],
)
def test_bounced_cheque_is_not_a_new_cheque(text):
    assert parse_transaction(text).type == "cheque_bounce"


@pytest.mark.parametrize(
    "text", ["Sam dodged a payment of 500", "سامي ضيع شيك 500", "דני איבד צ'ק 500"]
)
def test_payment_after_an_unlisted_verb_has_no_type(text):
    assert parse_transaction(text).type is None


def test_payment_that_is_due_has_no_type():
    assert parse_transaction("Sam payment 500 due Friday").type is None


def test_ali_spelt_as_the_preposition_gives_no_type():
    assert parse_transaction("على صرفلي 50").type is None


def test_money_from_a_name_that_starts_with_a_listed_word_is_not_a_debt():
    assert parse_transaction("got 300 from Total Auto").type is None


@pytest.mark.parametrize(
    "text",
    ["Sam dropped off his car, brakes 200", "سامي جاب السيارة تصليح 80", "דני הביא את הרכב 800"],
)
def test_car_that_is_brought_for_repair_is_not_a_payment(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text", ["Sam bought 50 cash", "سامي اشترى ب 50 كاش", "דני קנה ב 50 במזומן"]
)
def test_cash_sale_is_not_a_debt(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["Sam's cheque cleared", "شيك سامي انصرف", "הצ'ק של דני נפרע"])
def test_cleared_cheque_is_not_a_new_cheque(text):
    assert parse_transaction(text).type == "cheque_clear"


@pytest.mark.parametrize(
    "text",
    [
        "has Sam's cheque cleared?",
        "شيك سامي ما انصرف",
        "Sam paid 500 instead of the bounced cheque",
    ],
)
def test_cheque_is_not_settled_by_a_question_a_denial_or_an_aside(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["paid rent 900", "paid the supplier 900", "دفعت ايجار 900"])
def test_owners_expense_has_no_type(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text", ["got tiles from Sam 500", "استلمت بضاعة من سامي ب 500", "קיבלתי סחורה מדני ב-500"]
)
def test_goods_from_a_customer_are_offered_as_a_return_first(text):
    assert parse_transaction(text).choices[0].value == "return"


@pytest.mark.parametrize(
    "text", ["Sam will come tomorrow", "I will pay Sam tomorrow", "Sam was supposed to pay Monday"]
)
def test_only_the_customers_future_payment_is_a_promise(text):
    assert parse_transaction(text).type is None
