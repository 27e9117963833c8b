from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.transaction import ParsedTransaction
from evaluation.text import load_messages, score_message

TODAY = date(2027, 2, 10)
NAMES = [
    "Sam",
    "Sami",
    "Maria",
    "سام",
    "سامي",
    "حسن",
    "علي حسن",
    "דני",
    "ירון",
    "אור",
    "מאור",
    "שני",
]
IDS = {name: uuid4() for name in NAMES}


def parse_transactions(text, currency="ILS"):
    return parse_message(text, [KnownCustomer(IDS[name], name) for name in NAMES], currency, TODAY)


def parse_transaction(text, currency="ILS"):
    [transaction] = parse_transactions(text, currency)
    return transaction


@pytest.mark.parametrize(
    "message",
    [*load_messages("tuning"), *load_messages("free-form-tuning")],
    ids=lambda message: message.text,
)
def test_labelled_message_is_right_unless_marked_as_incomplete(message):
    assert score_message(message) == ("incomplete" if message.is_known_incomplete else "right")


def test_plain_message_fills_customer_type_and_amount():
    expected = ParsedTransaction("Sam", IDS["Sam"], "debt", Decimal("250.00"))

    assert replace(parse_transaction("sam took 250"), suggested_customer_ids=()) == expected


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
        "Sam's cheque for 250 returned",
        "Sam's cheque for 250 cleared",
        "Sam's check came back 250",
        "سامي دفع 250 ولا لا",
        "فاتورة سامي 250 غير مدفوعة",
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
    "amount_text",
    [
        "-60",
        "0",
        "1e3",
        "half",
        "200-300",
        "100 200",
        "3 x 50",
        "50% of 300",
        "250 no 200",
        "250, not 200",
        "3 cheques of 500",
        "100 dollars",
        "1000000000000",
        "مية ونص",
        "a few hundred",
        "200 something",
        "אלפים",
        "2 cheques",
        "شيكين كل واحد 500",
        "لحمة ب 8 وخبز ب 7",
        "3 كيلو لحمة ب 9 الكيلو",
        "100 بالدولار",
        "تلت المبلغ",
        "750 فلس",
    ],
)
def test_unclear_amount_is_empty(amount_text):
    assert parse_transaction(f"Sam paid {amount_text}").amount is None


def test_three_decimals_are_unclear_in_a_three_decimal_currency():
    assert parse_transaction("Sam paid 2,400", currency="JOD").amount is None


@pytest.mark.parametrize(
    ("amount_text", "expected"),
    [
        ("one thousand two hundred and five", "1205.00"),
        ("two and a half thousand", "2500.00"),
        ("twenty-five", "25.00"),
        ("twelve point seven five", "12.75"),
        ("12 shekels and 50 אגורות", "12.50"),
        ("3 آلاف و500", "3500.00"),
        ("مية وخمسة وعشرين", "125.00"),
        ("שנים עשר אלף ומאה", "12100.00"),
        ("200 out of 500", "200.00"),
        ("3 bags at 50 total 150", "150.00"),
        ("iPhone 13 for 2500", "2500.00"),
        ("200 0501234567", "200.00"),
        ("200 at 10:30", "200.00"),
        ("200 a week ago", "200.00"),
        ("3 pounds of beef 45", "45.00"),
        ("WD40 8.50", "8.50"),
        ("a phone 900", "900.00"),
        ("12 شيكل ونص", "12.50"),
        ("كيلو ونص لحمة 100", "100.00"),
        ("ب 15 خبز", "15.00"),
    ],
)
def test_amount_is_read_among_words_and_other_numbers(amount_text, expected):
    assert str(parse_transaction(f"Sam took {amount_text}").amount) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Sam Brown took 50",
        "Sam Wood took 50",
        "Kevin took 50 for Sam",
        "Sam and Kevin took 50",
        "Maria paid 300 for Sam",
        "سامي دفع 300 عن حسن",
        "דני שילם 300 על ירון",
        "وسام اخذ 50",
        "علي سامي اخذ 50",
        "على حسن 50",
        "לירון לקח 50",
        "קיבלתי מאור 50",
        "got 50 from Sam Wood",
        "دفع وسام 50",
        "היום לירון לקח 50",
        "קיבלתי מלירון 50",
    ],
)
def test_name_that_may_be_someone_else_is_not_preselected(text):
    assert parse_transaction(text).customer_id is None


def test_pronoun_is_not_joined_to_the_name_before_it():
    assert parse_transaction("Sam I gave him 50").customer_id == IDS["Sam"]


def test_name_with_a_preposition_may_open_the_owners_sentence():
    assert parse_transaction("מדני קיבלתי 200").customer_id == IDS["דני"]


def test_both_readings_of_a_prefixed_name_are_suggested():
    suggested_ids = parse_transaction("קיבלתי מאור 50").suggested_customer_ids

    assert suggested_ids[:2] == (IDS["מאור"], IDS["אור"])


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Sam took 250 Kevin paid 100", "Kevin"),
        ("Sam took 250, Bill paid 100", "Bill"),
        ("سامي اخذ 250 وفادي دفع 100", "فادي"),
        ("سامي اخذ 250، وليد دفع 100", "وليد"),
        ("سامي اخذ 250 ومنى دفعت 100", "منى"),
    ],
)
def test_unknown_name_starts_its_own_transaction(text, expected_name):
    assert parse_transactions(text)[1].customer_name == expected_name


@pytest.mark.parametrize(
    "text",
    ["Sam took 250, Maria sorted 100", "Sam took 250\nMaria 100", "I gave Sam 500 and took 100"],
)
def test_type_is_not_carried_into_an_unclear_clause(text):
    assert parse_transactions(text)[1].type is None


@pytest.mark.parametrize(
    "text",
    [
        "Sam cheque 500 #123456",
        "Sam cheque 500 Leumi ١٢٣٤٥٦",
        "cheque 123456 for 500 from Sam",
        "Sam paid 500, cheque 123456",
    ],
)
def test_cheque_number_is_not_the_amount(text):
    transaction = parse_transaction(text)

    assert (transaction.amount, transaction.number) == (500, "123456")


def test_unlisted_bank_is_kept_as_typed():
    assert parse_transaction("Sam cheque 500, Alpha Bank").bank == "Alpha Bank"


@pytest.mark.parametrize("bank", ["QNB الأهلي", "بنك الخليج الدولي"])
def test_listed_bank_keeps_the_rest_of_its_name(bank):
    assert parse_transaction(f"Sam cheque 500 {bank}").bank == bank


@pytest.mark.parametrize(
    ("text", "expected"),
    [("bank Leumi", "Leumi"), ("Chase bank", "Chase"), ("بنك الراجحي", "الراجحي")],
)
def test_word_bank_is_no_part_of_a_name_that_stands_alone(text, expected):
    assert parse_transaction(f"Sam cheque 500 {text}").bank == expected


def test_due_date_of_a_debt_is_a_note():
    transaction = parse_transaction("Sam took 250 due Friday")

    assert (transaction.occurred_on, transaction.note) == (None, "due Friday")


def test_fraction_is_not_a_date():
    assert parse_transaction("Sam took 250 pipe 1/2").occurred_on is None


def test_direction_marks_and_vowel_marks_change_nothing():
    assert parse_transaction("\u200fأَخَذَ سامِي \u202a٢٥٠\u202c") == parse_transaction("اخذ سامي 250")


@pytest.mark.parametrize("text", ["", "  \n", "👍", "good morning"])
def test_message_without_a_transaction_gives_one_empty_result(text):
    assert parse_transaction(text).is_empty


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


@pytest.mark.parametrize(
    "text", ["gave Sam back 20", "gave Sam a 20 discount", "נתתי לדני 30 עודף"]
)
def test_refund_is_not_a_debt(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["Sam cleared 50", "سامي بعت 50", "דני שם 50"])
def test_ambiguous_word_between_name_and_amount_is_a_verb(text):
    assert parse_transaction(text).type == "payment"


def test_ali_before_a_customer_is_the_preposition():
    assert parse_transaction("سجل علي سامي 50").customer_id == IDS["سامي"]


@pytest.mark.parametrize("text", ["תרשום שדני לקח 50", "לדני יש חוב 50", "מדני 50 מזומן"])
def test_prefix_is_split_from_a_customers_name(text):
    assert parse_transaction(text).customer_id == IDS["דני"]


@pytest.mark.parametrize("goods", ["خبزاً", "كيسين", "البضاعة"])
def test_inflected_word_for_goods_ends_the_name(goods):
    assert parse_transaction(f"اشترى سامي {goods} ب 50").customer_id == IDS["سامي"]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Pizza Roma owes 50", "Pizza Roma"),
        ("Joe's Pizza owes 50", "Joe's Pizza"),
        ("got 50 from Lee Plumbing", "Lee Plumbing"),
        ("got 50 from Chase", "Chase"),
        ("נתן שילם 50", "נתן"),
        ("سجل على ام رامي 50", "ام رامي"),
    ],
)
def test_unknown_name_may_hold_a_listed_word(text, expected_name):
    assert parse_transaction(text).customer_name == expected_name


@pytest.mark.parametrize("text", ["Sam paid 300 of the 500", "سامي دفع 300 من 500"])
def test_whole_debt_is_not_the_amount_of_a_part_payment(text):
    assert parse_transaction(text).amount == 300


def test_number_before_a_remainder_word_starts_the_note():
    assert parse_transaction("Sam paid 100, 50 left").note == "50 left"


def test_month_between_two_day_numbers_gives_no_date():
    assert parse_transaction("Sam paid 20 Feb 3").occurred_on is None


def test_day_on_which_a_cheque_is_promised_is_not_its_due_date():
    assert parse_transaction("Sam will bring a cheque tomorrow").due_date is None


@pytest.mark.parametrize(
    "text",
    [
        "Sam took 40 yesterday and 25 today",
        "Sam paid 40 cash and 25 by card",
        "got 40 from Kevin and 25 from Raj",
    ],
)
def test_parallel_phrases_are_separate_transactions(text):
    assert [item.amount for item in parse_transactions(text)] == [40, 25]


def test_amount_of_another_customer_is_not_given_to_the_first():
    assert parse_transactions("Sam took 3 sodas, Maria 35")[0].amount is None


@pytest.mark.parametrize(
    "text", ["1. Sam took 40\n2. 25 on Maria", "١- سامي اخذ ٤٠\n٢- حسن دفع ٢٥"]
)
def test_line_numbers_are_not_amounts(text):
    assert [item.amount for item in parse_transactions(text)] == [40, 25]


def test_amount_before_a_dash_is_not_a_line_number():
    assert parse_transaction("50 - Sam paid").amount == 50


def test_each_heading_applies_to_the_lines_below_it():
    transactions = parse_transactions("Debts\nSam 30\nSami 20\n\nPayments\nMaria 40")

    assert [item.type for item in transactions] == ["debt", "debt", "payment"]


def test_date_before_the_first_name_applies_to_every_transaction():
    assert parse_transactions("ok today Sam took 30 and Maria paid 40")[1].occurred_on == TODAY


def test_date_of_one_line_is_not_carried_to_the_next():
    assert parse_transactions("Payments:\nSam 30 yesterday\nMaria 40")[1].occurred_on is None


@pytest.mark.parametrize("text", ["guess what, Sam paid 50", "Sam wandered over and paid 50"])
def test_preamble_is_not_a_note(text):
    assert parse_transaction(text).note is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sam paid 45 (his wife brought it)", "his wife brought it"),
        ("Sam took a new battery 140", "new battery"),
        ("سامي دفع 210 عن الفاتورة 318", "الفاتورة 318"),
    ],
)
def test_note_keeps_the_fillers_that_belong_to_it(text, expected):
    assert parse_transaction(text).note == expected


@pytest.mark.parametrize("name", ["مايا", "يانا", "موزة", "عبد الباقي", "ضيف الله", "שימי"])
def test_new_name_that_resembles_a_listed_word_is_kept(name):
    assert parse_transaction(f"{name} 50").customer_name == name


@pytest.mark.parametrize(("text", "name"), [("קיבלתי מארז 50", "ארז"), ("قبضت من جمعة 50", "جمعة")])
def test_preposition_and_name_are_not_read_as_one_listed_phrase(text, name):
    assert parse_transaction(text).customer_name == name


@pytest.mark.parametrize(
    "text",
    [
        "Sam's check for 500 was stopped",
        "bad check from Sam 500",
        "شيك سامي 500 طلع فاضي",
        "شيك سامي 500 رفضه البنك",
        "הצ'ק של דני 500 קפץ",
    ],
)
def test_bounced_cheque_has_no_type(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text", ["Sam dodged a payment of 500", "سامي ضيع شيك 500", "דני איבד צ'ק 500"]
)
def test_payment_after_an_unlisted_verb_has_no_type(text):
    assert parse_transaction(text).type is None


def test_payment_that_is_due_has_no_type():
    assert parse_transaction("Sam payment 500 due Friday").type is None


@pytest.mark.parametrize("text", ["Sam took fifty two days ago", "Sam paid 100 weeks ago"])
def test_period_count_that_may_be_the_amount_gives_no_date(text):
    assert parse_transaction(text).occurred_on is None


@pytest.mark.parametrize("name", ["ושני", "שני"])
def test_name_that_is_a_number_word_is_not_added_to_the_amount(name):
    transactions = parse_transactions(f"דני לקח חמישים {name} לקחה שלושים")

    assert [(item.customer_name, item.amount) for item in transactions] == [
        ("דני", 50),
        ("שני", 30),
    ]


def test_number_word_that_is_a_name_counts_before_a_currency():
    assert parse_transaction("דני לקח חמישים ושני שקלים").amount == 52


@pytest.mark.parametrize(
    ("amount_text", "expected"),
    [("بدينارين خبز", "2.00"), ("دينارين ونص", "2.50"), ("دينار وربع", "1.25")],
)
def test_currency_word_may_hold_the_count(amount_text, expected):
    assert str(parse_transaction(f"سامي اخذ {amount_text}", currency="JOD").amount) == expected


def test_dual_of_a_foreign_currency_is_not_an_amount():
    assert parse_transaction("سامي دفع دولارين").amount is None


def test_new_name_with_an_amount_repeats_the_type():
    transaction = parse_transactions("Sam took 20 and Kevin 30")[1]

    assert (transaction.customer_name, transaction.type, transaction.amount) == (
        "Kevin",
        "debt",
        30,
    )


@pytest.mark.parametrize(
    "text", ["Sam took 20 and gum 3", "Sam took Camel 20 and Heineken 30", "سامي اخذ 20 وفادي 30"]
)
def test_amount_is_empty_when_an_unlisted_word_may_be_goods_or_a_name(text):
    assert parse_transaction(text).amount is None


def test_ali_spelt_as_the_preposition_gives_no_type():
    assert parse_transaction("على صرفلي 50").type is None


def test_ali_spelt_as_the_preposition_starts_a_full_name():
    assert parse_transaction("على سامي دفع 50").customer_name == "على سامي"


def test_money_from_a_name_that_starts_with_a_listed_word_is_not_a_debt():
    assert parse_transaction("got 300 from Total Auto").type is None


@pytest.mark.parametrize(
    "text",
    ["Sam dropped off his car, brakes 200", "سامي جاب السيارة تصليح 80", "דני הביא את הרכב 800"],
)
def test_car_that_is_brought_for_repair_is_not_a_payment(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize("text", ["سامي كان عليه 200 ودفع 50", "דני היה חייב 200 ושילם 50"])
def test_earlier_balance_is_not_a_new_debt(text):
    assert [item.type for item in parse_transactions(text)] == [None, "payment"]


@pytest.mark.parametrize(
    "text", ["Sam bought 50 cash", "سامي اشترى ب 50 كاش", "דני קנה ב 50 במזומן"]
)
def test_cash_sale_is_not_a_debt(text):
    assert parse_transaction(text).type is None


@pytest.mark.parametrize(
    "text", ["Sam paid yesterday's 40", "سامي دفع 40 حق امبارح", "דני שילם 40 של אתמול"]
)
def test_date_of_the_paid_debt_is_not_the_date_of_the_payment(text):
    assert parse_transaction(text).occurred_on is None
