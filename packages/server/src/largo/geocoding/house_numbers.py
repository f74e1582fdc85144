"""House numbers, as queries and addresses write them."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from largo.arrays import FloatArray

# "69", "69a", "69/A", "69 a", "69 bis" or "69/2".
HOUSE_NUMBER_PATTERN = re.compile(r"(\d+)(?:(/\d+|[a-z]{1,3}|[ /]+(?:[a-z]|bis))\b(?!['.]))?")
# For another suffix, as 12/A is to 12, and for one of the numbers of "3-5".
PARTIAL_QUALITY = 0.6


class HouseNumber(NamedTuple):
    digits: str
    suffix: str


def parse_house_number(text: str) -> HouseNumber | None:
    """Return the house number at the start of text, which is in lower case."""
    match = HOUSE_NUMBER_PATTERN.match(text)
    return HouseNumber(match[1], (match[2] or "").strip(" /")) if match else None


class HouseNumberIndex:
    def __init__(self, texts: Sequence[str]) -> None:
        self._text_count = len(texts)
        self._exact_texts: dict[HouseNumber, list[int]] = defaultdict(list)
        self._texts_by_digits: dict[str, list[int]] = defaultdict(list)
        for text_index, text in enumerate(texts):
            numbers = list(filter(None, map(parse_house_number, re.split("[-,;]", text.lower()))))
            for number in numbers:
                self._texts_by_digits[number.digits].append(text_index)
            if len(numbers) == 1:
                self._exact_texts[numbers[0]].append(text_index)

    def match_number(self, number: HouseNumber | None) -> FloatArray:
        """Return, per text, the quality of its match with number, in [0, 1]."""
        qualities = np.zeros(self._text_count, dtype=np.float32)
        if number is not None:
            qualities[self._texts_by_digits.get(number.digits, [])] = PARTIAL_QUALITY
            qualities[self._exact_texts.get(number, [])] = 1
        return qualities
