"""Sorts open amounts by their age in days."""

from bisect import bisect_left
from enum import StrEnum


class AgeBracket(StrEnum):
    current = "current"
    up_to_30 = "1 to 30"
    up_to_60 = "31 to 60"
    up_to_90 = "61 to 90"
    over_90 = "over 90"


BRACKET_LIMITS = (0, 30, 60, 90)


def get_age_bracket(age_days: int) -> AgeBracket:
    return list(AgeBracket)[bisect_left(BRACKET_LIMITS, age_days)]
