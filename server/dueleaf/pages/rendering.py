"""The layout and the security headers that every public HTML page shares."""

import base64
import hashlib

from jinja2 import Environment, PackageLoader, StrictUndefined

from dueleaf.core.i18n import Language

LAYOUT_STYLESHEET_PATH = "pages/templates/layout.css"
PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

_environment = Environment(
    loader=PackageLoader("dueleaf", "."),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class PageTemplate:
    """A page that is one response: its styles are inline, and it can load nothing else."""

    def __init__(self, template_path: str, *stylesheet_paths: str) -> None:
        """The paths are relative to the `dueleaf` package."""
        self._template = _environment.get_template(template_path)
        self._stylesheet = "\n".join(
            _environment.get_template(path).render()
            for path in (LAYOUT_STYLESHEET_PATH, *stylesheet_paths)
        )
        self.headers = _build_headers(self._stylesheet)

    def render(self, language: Language, **context: object) -> str:
        return self._template.render(language=language, stylesheet=self._stylesheet, **context)


def _build_headers(stylesheet: str) -> dict[str, str]:
    stylesheet_hash = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    directives = [
        "default-src 'none'",
        f"style-src 'sha256-{stylesheet_hash}'",
        # The icon is a data URL. Without one, browsers request /favicon.ico.
        "img-src data:",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
    return PRIVACY_HEADERS | {"Content-Security-Policy": "; ".join(directives)}
