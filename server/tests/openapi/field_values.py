"""Generates the values to send in one field: ill-typed ones, its schema's bounds, and seeded extremes."""

import json
from datetime import UTC, datetime, timedelta, timezone
from decimal import Decimal

from shoplark.core.schemas import MAX_MONEY
from tests.support.images import encode_image

# Every field gets each of these, whatever its type.
UNIVERSAL_VALUES = [
    None,
    -1,
    10**30,
    float("nan"),
    {"a": json.loads("[" * 200 + "]" * 200)},
    "a\x00",
    "a\ud800",
    "a" * 9000,
    "0e-99999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
]
# JSON Schema cannot express the range of a string format. These lie at and just past each end.
BOUNDARY_VALUES_BY_FORMAT = {
    "decimal": ["-0.01", "0", str(MAX_MONEY), str(MAX_MONEY + Decimal("0.01"))],
    "date": ["1969-12-31", "1970-01-01", "2199-12-31", "2200-01-01"],
    "date-time": ["1969-12-31T23:59:59Z", "1970-01-01T00:00Z", "2200-01-01T00:00Z", "2200-01-01T00:00:01Z"],
}

# The seed selects this many more values for each field.
SAMPLED_VALUE_COUNT = 3
ILL_TYPED_VALUES = [True, 0.5, float("inf"), 2**31, -(2**63) - 1, "", [], [None], {}, {"\ud800": "\x00"}]
UNUSUAL_VALUES_BY_FORMAT = {
    "decimal": ["0.01", "0.005", "-0", "1e11", "1e999999999", "NaN", "sNaN", "Infinity", "١٢", "1_0"],
    "date": ["0001-01-01", "2024-02-29", "2025-02-29", "2025-03-09", 0],
    "date-time": ["2025-03-09T02:30-05:00", "2016-12-31T23:59:60Z", "2025-03-09T12:00", 0],
    "email": ["a" * 64 + "@" + "b" * 63 + ".com", "İ@例え.jp", "a@b.com\r\nBcc: c@d.com", "A <a@xn--.com>"],
}
# Characters that LIKE patterns, SQL, format strings, CSV, URLs, case folding or NFC treat specially.
TEXT_FRAGMENTS = [*"%_\\'\"{}=,;/?#. \t\nİß\u0301\u202e\ufeff\uffff\U0001d160\U0010ffff", "\r\n", "%s", "²"]


def generate_text(random, max_length):
    return "".join(random.choices(TEXT_FRAGMENTS, k=random.randint(1, max_length)))[:max_length]


def generate_instant(random):
    instant = datetime(1970, 1, 1, tzinfo=UTC) + timedelta(days=random.uniform(0, 84_000))
    return instant.astimezone(timezone(timedelta(minutes=random.randint(-1439, 1439))))


def corrupt_bytes(random, content):
    """Return `content` with a random span, or its whole tail, replaced by a few random bytes."""
    start = random.randrange(len(content))
    end = random.choice([start + random.randint(0, 8), len(content)])
    return content[:start] + random.randbytes(random.randint(0, 8)) + content[end:]


def list_boundary_values(schema, valid_value):
    """Return the values at and just past each bound of `schema`, or all values of a finite type."""
    match schema:
        case {"enum": values}:
            return values
        case {"type": "boolean"}:
            return [False, True]
        case {"type": "integer", "minimum": minimum}:
            maximum = schema.get("maximum") or schema["exclusiveMaximum"] - 1
            return list(map(int, [minimum - 1, minimum, maximum, maximum + 1]))
        case {"type": "array", "maxItems": max_count}:
            return [valid_value * count for count in (0, max_count, max_count + 1)]
        case {"maxLength": max_length}:
            # NFC turns U+0958 into two characters.
            return ["", "é" * max_length, "é" * (max_length + 1), "\u0958" * max_length]
    return BOUNDARY_VALUES_BY_FORMAT.get(schema.get("format"), [])


def list_unusual_values(random, schema, valid_value):
    match schema:
        case {"type": "integer", "minimum": minimum, "maximum": maximum}:
            return [random.randint(int(minimum), int(maximum)), str(int(maximum))]
        case {"format": "decimal"}:
            amount = Decimal(random.randrange(10 ** random.randint(1, 14))) / 100
            return [str(amount), *UNUSUAL_VALUES_BY_FORMAT["decimal"]]
        case {"format": "date"}:
            return [generate_instant(random).date().isoformat(), *UNUSUAL_VALUES_BY_FORMAT["date"]]
        case {"format": "date-time"}:
            return [generate_instant(random).isoformat(), *UNUSUAL_VALUES_BY_FORMAT["date-time"]]
        case {"format": "email"}:
            return UNUSUAL_VALUES_BY_FORMAT["email"]
        case {"contentMediaType": "application/json"}:
            return [json.dumps({"name": value}) for value in [0, 999, *UNIVERSAL_VALUES]]
        case {"contentMediaType": _}:
            files = [valid_value, encode_image("PNG"), encode_image("WEBP"), b"PK\x03\x04" + bytes(64)]
            return [b"", *(corrupt_bytes(random, content) for content in files)]
        case {"type": "string"}:
            return [generate_text(random, length) for length in (3, schema.get("maxLength", 100))]
    return []


def generate_field_values(random, schema, valid_value):
    candidates = [*list_unusual_values(random, schema, valid_value), random.choice(ILL_TYPED_VALUES)]
    sampled_values = random.sample(candidates, min(SAMPLED_VALUE_COUNT, len(candidates)))
    return [*UNIVERSAL_VALUES, *list_boundary_values(schema, valid_value), *sampled_values]
