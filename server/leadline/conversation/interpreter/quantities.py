"""Numbers, amounts and ranges with their units."""

import re
from dataclasses import dataclass

from .numerals import convert_numerals, split_corrections


@dataclass(frozen=True)
class Quantity:
    """An amount, or the range from `value` to `upper_value`. `unit` is singular."""

    value: float
    upper_value: float | None = None
    unit: str | None = None


_UNIT_PATTERNS = {
    "dollar": r"dollars?|bucks?|usd",
    "euro": r"euros?",
    "pound": r"pounds?|quid",
    "percent": r"%|percent|per cent",
    "square foot": r"square f(?:oo|ee)t|sq\.? ?ft|sqft",
    "square metre": r"square met(?:er|re)s?|sqm",
    "kilowatt hour": r"kilowatt[- ]hours?|kwh",
    "kilowatt": r"kilowatts?|kw",
    "person": r"people|persons?|employees?|staff|users?|seats?|guests?|of us",
    "year": r"years?|yrs?",
    "minute": r"minutes?|mins?",
    "foot": r"f(?:oo|ee)t|ft",
    **{
        unit: f"{unit}s?"
        for unit in ("month", "week", "day", "hour", "mile", "acre", "bedroom", "room")
    },
}
_CURRENCY_UNITS = {"$": "dollar", "€": "euro", "£": "pound"}
_SCALES = {
    "dozen": 12, "100": 100, "k": 1e3, "grand": 1e3, "1000": 1e3,
    "m": 1e6, "mil": 1e6, "1000000": 1e6, "1000000000": 1e9,
}  # fmt: skip
_SCALE = "|".join(_SCALES)
_UNIT = "|".join(_UNIT_PATTERNS.values())
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=\d),(?=\d{3}\b)", ""),
        (r"\b(?:this|that|the|which|no|(?:the|an?) (?!least)\w+) 1(?!\d|\.\d)", ""),
        (r"(?:not|n't) (?:have|got|own|need|want) 1(?!\d|\.\d)", ""),
        (r"\b(\d+) and a half\b", r"\1.5"),
        (r"\b(?:an?|1) (year|month|week|hour|day) and a half\b", r"1.5 \1"),
        (r"\bhalf (?:of )?an? (?=\d|dozen|year|hour|acre|mile)", "0.5 "),
        (r"\b(?:a )?quarter (?:of a )?(?=1000000\b)", "0.25 "),
        (r"\b(?:a )?couple(?: of)?\b", "2"),
        (r"\ba few\b", "3"),
        (r"\ba (?=dozen|grand)|\bjust (?=me\b|myself)", "1 "),
        (
            r"(^|\b(?:about|around|in|within|for|over|under|maybe) )an? (?=year|month|week)",
            r"\g<1>1 ",
        ),
        (r"^(?:none|nothing)\b(?! of)", "0"),
        (r"\b(1[1-9]) 50\b", r"\g<1>50"),
        # An estimate without "to": "fifteen twenty years".
        (r"\b([1-9][05]) ([1-9][05])(?= [a-z])", r"\1 to \2"),
        # Colloquial hundreds: "two fifty" is 250.
        (r"(?<![\d.,] )(?<![\d.])\b([1-9]) ([1-9]\d)\b(?! \d{1,2}\b| year| f[oe])", r"\1\2"),
    ]
]


def _build_amount_pattern(name: str) -> str:
    return (
        rf"(?P<{name}_currency>[$€£])? ?(?P<{name}>\d{{1,15}}(?:\.\d+)?)(?!\d|st\b|nd\b"
        r"|rd\b|th\b|:)"
        rf"(?:(?: |(?=[a-z]))(?P<{name}_scale>{_SCALE})\b)?"
        rf"(?:[ -]?(?P<{name}_unit>{_UNIT})(?![a-z]))?"
    )


_QUANTITY = re.compile(
    rf"(?P<negation>\bnot )?(?P<between>between )?(?<![\w.:]){_build_amount_pattern('lower')}"
    rf"(?:(?: ?- ?| to | or |(?(between) and |(?!))){_build_amount_pattern('upper')})?"
)


def parse_quantities(text: str) -> list[Quantity]:
    """Return the quantities of `text` in spoken order, without negated ones ("not five")."""
    converted = convert_numerals(text)
    for pattern, replacement in _REWRITES:
        converted = pattern.sub(replacement, converted)
    matches = _QUANTITY.finditer(converted)
    return [_build_quantity(match) for match in matches if not match["negation"]]


def parse_quantity(text: str) -> Quantity | None:
    """Return the first quantity after the last self-correction that states one."""
    for segment in reversed(split_corrections(text.lower())):
        if quantities := parse_quantities(segment):
            return quantities[0]
    return None


def _build_quantity(match: re.Match[str]) -> Quantity:
    value = _read_value(match, "lower")
    unit = _read_unit(match, "lower")
    if match["upper"] is None:
        return Quantity(value, unit=unit)
    upper_value = _read_value(match, "upper")
    upper_unit = _read_unit(match, "upper")
    if unit and upper_unit and unit != upper_unit:
        return Quantity(value, unit=unit)
    # The lower bound shares the upper bound's scale: "five to ten thousand".
    for scale in (1e6, 1e3, 100):
        is_shared = (
            value < 1000 and (scale, upper_value) != (100, 1000) and upper_value % (scale / 10) == 0
        )
        if is_shared and upper_value / 5 <= value * scale < upper_value:
            value *= scale
            break
    return Quantity(min(value, upper_value), max(value, upper_value), unit or upper_unit)


def _read_value(match: re.Match[str], name: str) -> float:
    return round(float(match[name]) * _SCALES.get(match[f"{name}_scale"], 1), 6)


def _read_unit(match: re.Match[str], name: str) -> str | None:
    if symbol := match[f"{name}_currency"]:
        return _CURRENCY_UNITS[symbol]
    word = match[f"{name}_unit"] or ""
    return next((unit for unit, form in _UNIT_PATTERNS.items() if re.fullmatch(form, word)), None)
