"""Countries, currencies and time zones, from the CLDR data in babel and the IANA database."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies
from pydantic import AfterValidator

from pathloom.core.schemas import Schema

LOCALE = Locale("en")


class CountryOption(Schema):
    code: str
    name: str
    currency_codes: list[str]
    time_zone_ids: list[str]


class CurrencyOption(Schema):
    code: str
    name: str


class TimeZoneOption(Schema):
    id: str
    city: str
    country_name: str


class RegionOptions(Schema):
    countries: list[CountryOption]
    currencies: list[CurrencyOption]
    time_zones: list[TimeZoneOption]


@cache
def get_region_options() -> RegionOptions:
    zones_by_country = get_global("territory_zones")
    countries = [
        CountryOption(
            code=code,
            name=name,
            currency_codes=get_territory_currencies(code),
            time_zone_ids=sorted(_get_time_zone_ids().intersection(zones_by_country.get(code, []))),
        )
        for code, name in LOCALE.territories.items()
        if code != "EU" and get_territory_currencies(code)
    ]
    currency_codes = {code for country in countries for code in country.currency_codes}
    return RegionOptions(
        countries=countries,
        currencies=[
            CurrencyOption(code=code, name=get_currency_name(code, locale=LOCALE))
            for code in sorted(currency_codes)
        ],
        time_zones=[
            TimeZoneOption(
                id=zone_id,
                city=get_timezone_location(zone_id, LOCALE, return_city=True),
                country_name=country.name,
            )
            for country in countries
            for zone_id in country.time_zone_ids
        ],
    )


@cache
def _get_time_zone_ids() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def validate_country(code: str) -> str:
    if all(country.code != code for country in get_region_options().countries):
        raise ValueError("country is not an ISO 3166-1 alpha-2 code")
    return code


def validate_time_zone(zone_id: str) -> str:
    if zone_id not in _get_time_zone_ids():
        raise ValueError("time zone is not an IANA identifier")
    return zone_id


CountryCode = Annotated[str, AfterValidator(validate_country)]
TimeZoneId = Annotated[str, AfterValidator(validate_time_zone)]
