"""The two fonts of a cheque's code line, drawn for this project on the grids of ISO 1004.

e13b.txt has cells of 0.0065 inches. Its symbols are T (transit), A (amount), U (on-us) and
D (dash). cmc7.txt has a column for each of a glyph's seven bars and for each of its two long
intervals, since a photo blurs the short ones. Its symbols only separate fields, so each is S.
"""

from importlib.resources import files
from typing import Literal

import cv2
import numpy as np

from dueleaf.recognition.text.ink import Array

FontName = Literal["e13b", "cmc7"]

# In pixels, at 6 a millimetre.
GLYPH_HEIGHT = 18
GLYPH_PITCH = 19
_GLYPH_WIDTHS = {"e13b": 14, "cmc7": 15}


def load_glyphs(font_name: FontName) -> list[tuple[str, Array]]:
    """Return each character and its ink, from 0 to 1, in a cell that is GLYPH_PITCH wide."""
    width = _GLYPH_WIDTHS[font_name]
    left_margin = (GLYPH_PITCH - width) // 2
    margins = ((0, 0), (left_margin, GLYPH_PITCH - width - left_margin))
    glyphs = []
    for block in files(__name__).joinpath(f"{font_name}.txt").read_text().split("\n\n"):
        for character, *rows in zip(*map(str.split, block.splitlines()), strict=True):
            bitmap = np.array([[cell == "#" for cell in row] for row in rows], np.float32)
            ink = cv2.resize(bitmap, (width, GLYPH_HEIGHT), interpolation=cv2.INTER_AREA)
            glyphs.append((character, np.pad(ink, margins)))
    return glyphs
