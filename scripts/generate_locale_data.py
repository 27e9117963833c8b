"""Write the app's country, currency and city names from the Unicode CLDR data in Babel.

Hermes has no Intl.DisplayNames, so the app ships these tables.
Run: poetry -C server run python ../scripts/generate_locale_data.py
Then: npx prettier --write src/shared/lib/data
"""

import json
import unicodedata
from importlib.resources import files
from pathlib import Path

from babel import Locale
from babel.core import get_global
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


def build_arabic_symbol_table() -> Table:
    """Keep the symbols in Arabic script, without their trailing right-to-left mark."""
    symbols = {code: get_currency_symbol(code, locale="ar") for code in build_currency_table()}
    return {
        code: {"symbol": symbol.rstrip("\N{RIGHT-TO-LEFT MARK}")}
        for code, symbol in symbols.items()
        if unicodedata.bidirectional(symbol[0]) == "AL"
    }


def get_city_name(time_zone: str, language: str) -> str:
    # CLDR keeps a renamed zone under its old name, and omits a city that the name spells out.
    cldr_name = get_global("zone_aliases").get(time_zone, time_zone)
    default_name = time_zone.rpartition("/")[2].replace("_", " ")
    return Locale(language).time_zones.get(cldr_name, {}).get("city", default_name)


def build_time_zone_table() -> Table:
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {
        time_zone: {
            "country": country,
            "currency": get_territory_currencies(country)[0],
            **{language: get_city_name(time_zone, language) for language in LANGUAGES},
        }
        for country, _coordinates, time_zone, *_comment in sorted(rows, key=lambda row: row[2])
        if country in SUPPORTED_REGIONS
    }


def write_table(file_name: str, table: Table) -> None:
    """Write one row per line, so that a CLDR update gives a readable diff."""
    rows = [f'  "{code}": {json.dumps(row, ensure_ascii=False)}' for code, row in table.items()]
    (OUTPUT_DIRECTORY / file_name).write_text("{\n" + ",\n".join(rows) + "\n}\n", encoding="utf-8")


if __name__ == "__main__":
    write_table("countries.json", build_country_table())
    write_table("currencies.json", build_currency_table())
    write_table("arabicCurrencySymbols.json", build_arabic_symbol_table())
    write_table("timeZones.json", build_time_zone_table())
