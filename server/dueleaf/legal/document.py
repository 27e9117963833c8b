from dataclasses import dataclass

from dueleaf.core.i18n import LocalizedText


@dataclass(frozen=True)
class Section:
    heading: LocalizedText
    paragraphs: list[LocalizedText]


@dataclass(frozen=True, kw_only=True)
class Document:
    title: LocalizedText
    # Takes `operator`.
    introduction: LocalizedText
    sections: list[Section]
