import pickle
from dataclasses import astuple
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.photo import recognize_photo
from dueleaf.recognition.results import ChequeReading, PhotoRefusal
from tests.recognition.photos.support import (
    EXPECTED,
    encode_image,
    open_photo,
    read_photo,
    summarize_lines,
)

ENGLISH_PAGE = "notebook-en.jpg"
BOXED_CHEQUE = "cheque-boxed.jpg"
SIMPLE_PAGES = [ENGLISH_PAGE, "notebook-ar.jpg", "notebook-he.jpg"]


@pytest.mark.parametrize("name", [*SIMPLE_PAGES, "notebook-mixed.jpg"])
def test_page_is_read_without_customers(name):
    page = recognize_photo(read_photo(name), [], "ILS")

    assert summarize_lines(page.lines) == EXPECTED[name]


@pytest.mark.parametrize("name", SIMPLE_PAGES)
def test_clear_lines_need_no_review(name):
    page = recognize_photo(read_photo(name), [], "ILS")

    assert [line.needs_review for line in page.lines] == [False, False, False]


@pytest.mark.parametrize("name", SIMPLE_PAGES)
def test_existing_customers_are_preselected(name):
    customers = [KnownCustomer(uuid4(), line["name"]) for line in EXPECTED[name]]

    page = recognize_photo(read_photo(name), customers, "ILS")

    assert [line.customer_id for line in page.lines] == [customer.id for customer in customers]


@pytest.mark.parametrize("degrees", [-12, 12, 90, 180, 270])
def test_rotated_page_is_read(degrees):
    image = open_photo(ENGLISH_PAGE).rotate(degrees, Image.Resampling.BICUBIC, expand=True)

    page = recognize_photo(encode_image(image), [], "ILS")

    assert summarize_lines(page.lines) == EXPECTED[ENGLISH_PAGE]


@pytest.mark.parametrize("factor", [0.5, 5])
def test_resolution_does_not_change_the_lines(factor):
    image = ImageOps.scale(open_photo(ENGLISH_PAGE), factor)

    page = recognize_photo(encode_image(image), [], "ILS")

    assert summarize_lines(page.lines) == EXPECTED[ENGLISH_PAGE]


def test_show_through_from_the_reverse_side_is_ignored():
    gray = open_photo(ENGLISH_PAGE).convert("L")
    reverse_side = ImageChops.offset(ImageOps.mirror(gray), 0, 30)
    image = Image.blend(gray, reverse_side, 0.1)

    page = recognize_photo(encode_image(image), [], "ILS")

    assert summarize_lines(page.lines) == EXPECTED[ENGLISH_PAGE]


def test_transparent_background_is_read_as_paper():
    gray = open_photo(ENGLISH_PAGE).convert("L")
    image = Image.merge("LA", [Image.new("L", gray.size), ImageOps.invert(gray)])

    page = recognize_photo(encode_image(image, "PNG"), [], "ILS")

    assert summarize_lines(page.lines) == EXPECTED[ENGLISH_PAGE]


def test_box_refers_to_the_image_after_exif_orientation():
    expected_box = recognize_photo(read_photo(ENGLISH_PAGE), [], "ILS").lines[0].box
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = open_photo(ENGLISH_PAGE).rotate(90, expand=True)

    page = recognize_photo(encode_image(image, exif=exif), [], "ILS")

    assert astuple(page.lines[0].box) == pytest.approx(astuple(expected_box), abs=0.01)


def test_box_of_a_sideways_page_stays_sideways():
    box = recognize_photo(read_photo(ENGLISH_PAGE), [], "ILS").lines[0].box
    image = open_photo(ENGLISH_PAGE).rotate(90, expand=True)

    page = recognize_photo(encode_image(image), [], "ILS")

    expected = (box.y, 1 - box.x - box.width, box.height, box.width)
    assert astuple(page.lines[0].box) == pytest.approx(expected, abs=0.01)


def test_page_can_be_returned_from_a_worker_process():
    page = recognize_photo(read_photo(ENGLISH_PAGE), [], "ILS")

    assert pickle.loads(pickle.dumps(page)) == page


def test_cheque_is_recognized_and_read():
    result = recognize_photo(read_photo("cheque.jpg"), [], "ILS")

    assert result == ChequeReading(Decimal("1500.00"), "Arab Bank", "000417", date(2027, 3, 5))


def test_number_is_read_from_the_code_line():
    assert recognize_photo(read_photo(BOXED_CHEQUE), [], "ILS").number == "203958"


def test_date_is_read_from_printed_boxes():
    assert recognize_photo(read_photo(BOXED_CHEQUE), [], "ILS").due_date == date(2027, 4, 11)


def test_crop_of_a_choice_shows_its_amount():
    image = open_photo(BOXED_CHEQUE)
    box = recognize_photo(read_photo(BOXED_CHEQUE), [], "ILS").choices[0].box
    left, top = box.x * image.width, box.y * image.height
    crop = image.crop((left, top, left + box.width * image.width, top + box.height * image.height))

    result = recognize_photo(encode_image(crop), [], "ILS", "cheque")

    assert result.choices[0].value == Decimal(2750)


def test_illegible_photo_declared_a_cheque_has_no_fields():
    result = recognize_photo(read_photo("unrelated.jpg"), [], "ILS", "cheque")

    assert result == ChequeReading(None, None, None, None)


@pytest.mark.parametrize("document_type", [None, "notebook"])
def test_photo_of_something_else_is_refused(document_type):
    result = recognize_photo(read_photo("unrelated.jpg"), [], "ILS", document_type)

    assert result == PhotoRefusal("document_not_recognized")


@pytest.mark.parametrize("size", [(1, 1), (9000, 2), (600, 800)])
def test_blank_image_is_refused(size):
    result = recognize_photo(encode_image(Image.new("L", size, "white")), [], "ILS")

    assert result == PhotoRefusal("document_not_recognized")


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7\n", read_photo(ENGLISH_PAGE)[:5000]],
    ids=["empty", "pdf", "truncated"],
)
def test_file_that_is_not_a_whole_image_is_refused(content):
    assert recognize_photo(content, [], "ILS") == PhotoRefusal("image_unreadable")


def test_image_over_50_megapixels_is_refused():
    content = encode_image(Image.new("1", (8000, 6300)), "PNG")

    assert recognize_photo(content, [], "ILS") == PhotoRefusal("image_too_large")
