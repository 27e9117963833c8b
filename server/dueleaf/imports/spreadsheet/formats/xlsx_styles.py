"""Reads the cell styles and the comments of an XLSX file, which Calamine does not report."""

import posixpath
from dataclasses import dataclass
from xml.etree import ElementTree
from zipfile import ZipFile

from dueleaf.imports.spreadsheet.marks import BLACK, NO_MARKS, WHITE, Marks, build_marks
from dueleaf.imports.spreadsheet.table import MAX_XML_BYTES, check_size

# Black and white as references to the theme and to the legacy palette.
_COLORS_BY_REFERENCE = {
    "theme=1": BLACK,
    "indexed=8": BLACK,
    "theme=0": WHITE,
    "indexed=9": WHITE,
    "indexed=64": None,
    "auto=1": None,
}


@dataclass(frozen=True)
class CellStyle:
    number_format: str = ""
    marks: Marks = NO_MARKS


DEFAULT_STYLE = CellStyle()
# The ids of the built-in number and accounting formats. None shows over two decimals.
_BUILT_IN_FORMATS = {str(format_id): "0.00" for format_id in [*range(1, 9), *range(37, 45)]}


def read_styles(archive: ZipFile) -> dict[int, CellStyle]:
    """Return the cell styles by their index."""
    if "xl/styles.xml" not in archive.namelist():
        return {}
    styles = _parse_part(archive, "xl/styles.xml")
    codes_by_id = _BUILT_IN_FORMATS | {
        element.attrib["numFmtId"]: element.attrib["formatCode"]
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    fonts, fills = styles.iterfind("{*}fonts/{*}font"), styles.iterfind("{*}fills/{*}fill")
    font_marks = {str(index): _read_font_marks(font) for index, font in enumerate(fonts)}
    fill_marks = {str(index): _read_fill_marks(fill) for index, fill in enumerate(fills)}
    return {
        index: CellStyle(
            codes_by_id.get(style.get("numFmtId", ""), ""),
            font_marks.get(style.get("fontId", ""), NO_MARKS)
            | fill_marks.get(style.get("fillId", ""), NO_MARKS),
        )
        for index, style in enumerate(styles.iterfind("{*}cellXfs/{*}xf"))
    }


def read_comment_references(archive: ZipFile, sheet_path: str) -> set[str]:
    """Return the references, such as "B7", of the cells that have a comment."""
    directory, file_name = posixpath.split(sheet_path)
    relationships_path = f"{directory}/_rels/{file_name}.rels"
    if relationships_path not in archive.namelist():
        return set()
    for relationship in _parse_part(archive, relationships_path):
        if relationship.attrib["Type"].endswith("/comments"):
            path = posixpath.normpath(posixpath.join(directory, relationship.attrib["Target"]))
            comments = _parse_part(archive, path.removeprefix("/")).iterfind(".//{*}comment")
            return {comment.attrib["ref"] for comment in comments}
    return set()


def _parse_part(archive: ZipFile, path: str) -> ElementTree.Element:
    check_size(archive.getinfo(path).file_size, MAX_XML_BYTES)
    return ElementTree.fromstring(archive.read(path))


def _read_font_marks(font: ElementTree.Element) -> Marks:
    strike = font.find("{*}strike")
    is_struck_out = strike is not None and strike.get("val") not in ("0", "false")
    return build_marks(_read_color(font.find("{*}color")), None, is_struck_out=is_struck_out)


def _read_fill_marks(fill: ElementTree.Element) -> Marks:
    color = fill.find("{*}patternFill[@patternType='solid']/{*}fgColor")
    return build_marks(None, _read_color(color), is_struck_out=False)


def _read_color(color: ElementTree.Element | None) -> str | None:
    if color is None:
        return None
    if argb := color.get("rgb"):
        return argb[-6:].lower()
    reference = " ".join(f"{name}={value}" for name, value in color.items())
    return _COLORS_BY_REFERENCE.get(reference, reference)
