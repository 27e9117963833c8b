import pytest

from dueleaf.core.i18n import Language

PATHS = ["/privacy", "/terms", "/account-deletion"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("language", Language)
async def test_page_names_the_operator_in_each_language(anonymous, settings, path, language):
    page = (await anonymous.get(path, params={"language": language})).text

    assert f'<html lang="{language}"' in page
    assert settings.operator_name in page
    assert f'href="mailto:{settings.operator_email}"' in page


async def test_operator_name_stays_text(anonymous, settings, override_container):
    override_container(settings=settings.model_copy(update={"operator_name": "<b>{Nur}</b>"}))

    assert "&lt;b&gt;{Nur}&lt;/b&gt; runs Dueleaf" in (await anonymous.get("/privacy")).text
