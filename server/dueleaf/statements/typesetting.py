"""Runs in a child process, so it imports nothing of the application."""

from pathlib import Path
from typing import cast

import fontpkg_rubik
import typst

PACKAGE_DIRECTORY = Path(__file__).parents[1]
TEMPLATE_PATH = PACKAGE_DIRECTORY / "statements/templates/statement.typ"
# Typst evicts a cached layout after this many compilations have not used it.
CACHE_COMPILATION_COUNT = 10


def typeset_statement(document_json: str) -> bytes:
    """The template reads `document_json` as data, so users' text is never evaluated as markup."""
    compiler = typst.Compiler(
        root=PACKAGE_DIRECTORY, font_paths=[fontpkg_rubik.ROOT], ignore_system_fonts=True
    )
    pdf = compiler.compile(TEMPLATE_PATH, sys_inputs={"document": document_json}, pdf_tags=False)
    _evict_layout_cache(compiler)
    return cast(bytes, pdf)


def _evict_layout_cache(compiler: typst.Compiler) -> None:
    """The process is reused, and would otherwise keep 400 MB for each recent long statement."""
    for _ in range(CACHE_COMPILATION_COUNT):
        compiler.compile(b"")
