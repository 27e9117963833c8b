"""Write the app's country and currency names from the Unicode CLDR data that Babel bundles.

Hermes has no Intl.DisplayNames, so the app ships these two tables.
Run: poetry -C server run python ../scripts/generate_locale_data.py
Then: npx prettier --write src/shared/lib/data
"""

import json
from pathlib import Path

from babel import Locale
from babel.numbers import get_currency_name, get_currency_symbol, get_territory_currencies
from phonenumbers import SUPPORTED_REGIONS

LANGUAGES = ("en", "ar", "he")
OUTPUT_DIRECTORY = Path(__file__).resolve().parents[1] / "src/shared/lib/data"

Table = dict[str, dict[str, str]]


def build_country_table() -> Table:
    return {
        code: {language: Locale(language).territories[code] for language in LANGUAGES}
        for code in sorted(SUPPORTED_REGIONS)
    }


def build_currency_table() -> Table:
    codes = {code for country in SUPPORTED_REGIONS for code in get_territory_currencies(country)}
    return {
        code: {
            "symbol": get_currency_symbol(code, locale="en"),
            **{language: get_currency_name(code, locale=language) for language in LANGUAGES},
        }
        for code in sorted(codes)
    }


def write_table(file_name: str, table: Table) -> None:
    """Write one row per line, so that a CLDR update gives a readable diff."""
    rows = [f'  "{code}": {json.dumps(row, ensure_ascii=False)}' for code, row in table.items()]
    (OUTPUT_DIRECTORY / file_name).write_text("{\n" + ",\n".join(rows) + "\n}\n", encoding="utf-8")


if __name__ == "__main__":
    write_table("countries.json", build_country_table())
    write_table("currencies.json", build_currency_table())
