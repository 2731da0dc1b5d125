"""Splits a paragraph into sections, each a list of models and the text that follows it."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field

# "R44 II", "BAe 146-200A" and "SA 330 J" are several tokens.
MAX_MODEL_TOKEN_COUNT = 3
MODEL_SEPARATORS = frozenset({",", "AND", "OR", "&", "/", "MODEL", "SERIES"})
RANGE_KEYWORDS = frozenset({"THROUGH", "TO", "BELOW", "UPWARD", "DOWNWARD"})

DIGIT_PATTERN = re.compile("[0-9]")
MODEL_KEY_NOISE_PATTERN = re.compile(r"\(.*\)|\bSERIES\b|[^A-Z0-9]")


@dataclass
class Section:
    """The first section of a paragraph has no models."""

    model_keys: list[str] = field(default_factory=list)
    # The list can stand for models that it does not name: "172 series", "150 through 150M".
    is_series: bool = False
    is_model_range: bool = False
    tokens: list[str] = field(default_factory=list)


def get_model_key(name: str) -> str:
    """Return the name without separators or remarks: "95-B55 (T42A)" gives "95B55"."""
    return MODEL_KEY_NOISE_PATTERN.sub("", name.upper())


def get_model_keys(names: Iterable[str]) -> frozenset[str]:
    return frozenset(filter(None, map(get_model_key, names)))


def has_digit(text: str) -> bool:
    return DIGIT_PATTERN.search(text) is not None


def split_joined_cell(token: str, next_serial: str, listed_keys: Collection[str]) -> list[str]:
    """Separate a model from the first serial of its row, as in "340A340A0001 through 340A0472"."""
    for index in range(len(token) - 1, 1, -1):
        model, serial = token[:index], token[index:]
        if get_model_key(model) not in listed_keys or not has_digit(serial):
            continue
        resembles_next_serial = len(token) > len(next_serial) and (
            serial[:2] == next_serial[:2] or (serial.isdigit() and len(serial) == len(next_serial))
        )
        repeats_model = serial.startswith(model) and len(serial) > len(model) + 2
        if model[-1].isalnum() and serial[0].isalnum() and (resembles_next_serial or repeats_model):
            return [model, serial]
    return [token]


def split_joined_cells(tokens: list[str], listed_keys: Collection[str]) -> list[str]:
    result = []
    for index, token in enumerate(tokens):
        keyword, next_serial, *_ = [*tokens[index + 1 : index + 3], "", ""]
        if keyword in ("THROUGH", "UPWARD", ","):
            result += split_joined_cell(
                token, "" if keyword == "UPWARD" else next_serial, listed_keys
            )
        else:
            result.append(token)
    return result


def count_model_tokens(tokens: list[str], index: int, listed_keys: Collection[str]) -> int:
    """Return the length of the longest listed model at `index`, or 0 if there is none."""
    token_count, key = 0, ""
    for offset, token in enumerate(tokens[index : index + MAX_MODEL_TOKEN_COUNT]):
        if not token[0].isalnum() or token == "SERIES":
            break
        key += get_model_key(token)
        if key in listed_keys:
            token_count = offset + 1
    return token_count


def split_sections(tokens: list[str], listed_keys: Collection[str]) -> list[Section]:
    """`listed_keys` are the keys of the models that DRS lists for the directive."""
    sections = [Section()]
    previous_name = ""
    index = 0
    while index < len(tokens):
        section, token = sections[-1], tokens[index]
        previous_token = tokens[index - 1] if index else ""
        token_count = count_model_tokens(tokens, index, listed_keys)
        end_index = index + max(token_count, 1)
        name = " ".join(tokens[index:end_index])
        next_token = tokens[end_index] if end_index < len(tokens) else ""

        ends_model_range = bool(section.model_keys) and section.tokens == ["THROUGH"]
        continues_list = bool(section.model_keys) and MODEL_SEPARATORS.issuperset(section.tokens)
        if previous_token == "MODEL" or ends_model_range:
            is_model = token_count > 0 or has_digit(name)
        elif next_token in RANGE_KEYWORDS or previous_token in ("SERIAL", "THROUGH", "BELOW"):
            is_model = False
        elif next_token == "SERIES" or (continues_list and section.tokens):
            is_model = token_count > 0 or has_digit(name)
        else:
            is_model = token_count > 0 and has_digit(name)

        if not is_model:
            section.is_series |= token == "SERIES"
            section.tokens.append(token)
            index += 1
            continue

        if continues_list or ends_model_range:
            section.is_model_range |= ends_model_range
            section.tokens.clear()
        else:
            sections.append(Section())
        # "PA-28-140, -150" is short for "PA-28-140, PA-28-150".
        if name.startswith("-"):
            name = previous_name.rpartition("-")[0] + name
        sections[-1].model_keys.append(get_model_key(name))
        previous_name = name
        index = end_index
    return sections
