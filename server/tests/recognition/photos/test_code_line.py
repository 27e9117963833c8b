import numpy as np
import pytest
from PIL import Image, ImageOps

from dueleaf.recognition.cheques.code_line import find_code_line
from dueleaf.recognition.cheques.glyphs import GLYPH_HEIGHT, load_glyphs
from dueleaf.recognition.cheques.layouts import parse_code_line
from dueleaf.recognition.text.ink import TextBox, extract_ink
from dueleaf.recognition.text.orientation import scan_upright
from dueleaf.recognition.text.scan import TextRun
from tests.recognition.photos.support import open_photo

CODE_LINES = {"e13b": "U012345U T67D89T 1234567890U A01A", "cmc7": "S0123456S12 78900S1234567890S"}


def read_drawn_line(font_name, text, scale=1.5, degrees=0):
    """In `text`, "#" is half a 2 and half a 5."""
    glyphs = dict(load_glyphs(font_name))
    glyphs |= {" ": glyphs["0"] * 0, "#": (glyphs["2"] + glyphs["5"]) / 2}
    line = np.hstack([glyphs[character] for character in text])
    image = ImageOps.scale(Image.fromarray((np.pad(line, 80) * 200).astype(np.uint8)), scale)
    ink = np.asarray(image.rotate(-degrees, Image.Resampling.BICUBIC))
    size = (line.shape[1] * scale, GLYPH_HEIGHT * scale * 1.1)
    box = TextBox(image.width / 2, image.height / 2, *size, np.radians(degrees))
    return find_code_line(ink, [[TextRun(box, [], 0, 0)]])[0]


def read_photographed_line(name):
    scan = scan_upright(extract_ink(np.asarray(open_photo(name).convert("L"))))
    return find_code_line(scan.ink, scan.rows)[0]


def test_every_digit_of_another_e13b_font_is_read():
    text = read_photographed_line("cheque-boxed.jpg")

    assert "U203958UT89461T7012345678U" in text.replace(" ", "")


def test_notebook_page_has_no_code_line():
    assert read_photographed_line("notebook-mixed.jpg") == ""


@pytest.mark.parametrize(("font_name", "text"), CODE_LINES.items())
@pytest.mark.parametrize(("scale", "degrees"), [(0.7, 0), (2.5, 4)])
def test_size_and_tilt_do_not_change_the_text(font_name, text, scale, degrees):
    assert read_drawn_line(font_name, text, scale, degrees) == text


def test_ambiguous_digit_is_unreadable():
    assert read_drawn_line("e13b", "U01#345U T6789T 1234567890U").startswith("U01?345U")


@pytest.mark.parametrize(
    "code_line",
    [
        "U0000417U 500211012T 426160U 31",
        "?? 3 U0000417UT000301234T1234567890U",
        "T68 U0000417U 49D14075T 1234567890U 11",
        "T123456789T 12345678U 0000417",
        "S0000417S12 63400S0000123456S",
        "5090S0000417101999S001234500000325S",
        "S0000417 S123456789012S 123456789012S",
    ],
)
def test_number_is_found_in_each_layout(code_line):
    assert parse_code_line(code_line, "ILS").number == "0000417"


@pytest.mark.parametrize(
    "code_line",
    [
        "U000?17U 500211012T 426160U 31",
        "U000 17U 500211012T 426160U 31",
        "???????U 500211012T 426160U 31",
        "??????? U1234567890U",
        "T123456789T 12345678U 041?",
        "??00417S12 63400S0000123456S",
        "S???????S1263400S0000123456S",
    ],
)
def test_damaged_number_is_not_replaced_by_other_digits(code_line):
    assert parse_code_line(code_line, "ILS").number is None
