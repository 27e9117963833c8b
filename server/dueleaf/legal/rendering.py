from dueleaf.core.i18n import Language, LocalizedText, isolate_text
from dueleaf.core.settings import Settings
from dueleaf.legal.document import Document
from dueleaf.pages.rendering import PageTemplate

DOCUMENT_PAGE = PageTemplate("legal/templates/document.html")

CONTACT_HEADING = LocalizedText(en="Contact", ar="للتواصل", he="יצירת קשר")
LANGUAGE_NAME = LocalizedText(en="English", ar="العربية", he="עברית")


def render_document(document: Document, language: Language, settings: Settings) -> str:
    return DOCUMENT_PAGE.render(
        language,
        document=document,
        operator_name=isolate_text(settings.operator_name, language),
        operator_email=settings.operator_email,
        contact_heading=CONTACT_HEADING.render(language),
        other_languages={
            other: LANGUAGE_NAME.render(other) for other in Language if other is not language
        },
    )
