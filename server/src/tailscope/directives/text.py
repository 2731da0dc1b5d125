"""Cleans a directive's text and finds its applicability paragraph and recurring actions."""

import re
import unicodedata

TRUNCATION_MARK = "…"
PLACEHOLDERS = frozenset({"", "_empty_", "unknown", "this information is not available."})

PAGE_MARKER_PATTERN = re.compile(r"(?:[(\[]{2}Page \d+[)\]]{2}|Start Printed Page \d+)\s*")
# A table's horizontal rules and dot leaders.
TABLE_RULE_PATTERN = re.compile(r"-{5,}|\.{4,}")
# The Federal Register wraps lines at about 70 columns. Headings and table rows are shorter.
MIN_WRAPPED_LINE_LENGTH = 55
PARAGRAPH_LABEL_PATTERN = re.compile(r"\((?:[a-z]{1,4}|\d\d?)\) [A-Z\d]")

# The layouts since about 1989. The bare phrase "This AD applies to" is no anchor, because it
# also opens the standard note about modified products.
APPLICABILITY_HEADING_PATTERN = re.compile(
    r"""
      (?<!paragraph\ ) \([a-z]\)\ Applicability\b [.:]?
    | \bApplicability \s+ \([a-z]\)
    | \b(?:Applicability|APPLICABILITY)\ ?:
    | ^Applicability$
    | (?i:what\ [a-z\ ]{3,40}\ affected\ by\ this\ AD) \?:? (?:\s*\([a-z]\))?
    """,
    re.VERBOSE | re.MULTILINE,
)
# Older directives state their applicability inside the header paragraph.
HEADER_APPLICABILITY_PATTERN = re.compile(r"\bapplies to\b(?! each)", re.IGNORECASE)
HEADER_END_PATTERN = re.compile(r"(?<=\.)\n\n(?!.*(?i:serial|s/n|\bappl|\bmodel))")

NEXT_HEADING = (
    r"(?:Subject|Unsafe\ Condition|Reason|Compliance|Affected\ ADs?|Effective\ Date"
    r"|Definitions?|Actions\ and\ Compliance|Required\ Actions|Related\ Information)"
)
APPLICABILITY_END_PATTERN = re.compile(
    rf"""
      \([a-z]\)\ {NEXT_HEADING}\b
    | \b{NEXT_HEADING} (?: \s+\([a-z]\)\s | $ )
    | \b(?:Compliance|COMPLIANCE) (?: \ ?: | \ (?:is\ )?required )
    | (?:\([a-z]\)\ )? (?i:what\ is\ the\ unsafe\ condition|who\ must\ comply)
    | (?i:note\ ?\d?\ ?:\ this\ (?:AD|airworthiness\ directive(?:\ \(AD\))?)\ applies\ to\ each)
    | (?:^|(?<=\.\ )) To\ (?:prevent|preclude|detect|determine|[aei][ns]sure|be\ accomplished)\b
    | This\ rescission\ is\ effective
    | FOOTER: | ^Issued\ (?:in|on)\b
    """,
    re.VERBOSE | re.MULTILINE,
)
# A complete paragraph ends with a period, a table's last cell or one of these words.
UNFINISHED_SENTENCE_PATTERN = re.compile(
    r"(?:[,:]| (?!air|engine|helicopter|categor|series|inclusive|subsequent|up$|numbers)[a-z]+)$"
)

# Only wording that imposes a repetition. "Repetitive inspections" alone does not: a directive can
# mention those of another directive in order to end them.
RECURRING_PATTERN = re.compile(
    r"""
    \b(?:
      at\ (?:\w+\ )?intervals\ (?:not|of|no|that|thereafter|specified)\b
    | (?:every|each)\ \d[\d,]*[\ -](?:\w+[\ -])?(?:hours?|months?|days?|years?|cycles|landings)\b
    | (?:every|each)\ (?:annual|periodic)\ inspection
    | thereafter,?\ (?:at\ each|at\ every|every|before\ each|prior\ to\ each)\b
    | first\ flight\ of\ each\ day
    | repeat\ (?:the|this|these|that)\ (?:\w+\ ){0,3}(?:inspection|check|test)s?\ thereafter
    | repetitively\ (?:inspect|replace|thereafter)\b
    | this\ (?:new\ )?ad\ (?:also\ )?requires\ (?:initial\ and\ )?repetitive
    )
    """,
    re.VERBOSE,
)


def normalize_characters(text: str) -> str:
    """DRS sends a line break or a tab as a backslash followed by "n" or "t"."""
    return unicodedata.normalize("NFC", text).replace("\\n", "\n").replace("\\t", " ")


def is_wrapped(line: str, next_line: str) -> bool:
    if not line or not next_line or PARAGRAPH_LABEL_PATTERN.match(next_line):
        return False
    if next_line[0].islower():
        return True
    return len(line) >= MIN_WRAPPED_LINE_LENGTH and not line.endswith((".", ":", "?"))


def clean_text(text: str | None) -> str | None:
    """Return `text` without escapes, page markers and line wrapping, or None for a placeholder."""
    if text is None:
        return None
    text = PAGE_MARKER_PATTERN.sub(" ", normalize_characters(text))
    lines = [" ".join(line.split()) for line in TABLE_RULE_PATTERN.sub(" ", text).splitlines()]
    parts = []
    for line, next_line in zip(lines, [*lines[1:], ""], strict=False):
        if not is_wrapped(line, next_line):
            parts.append(line + "\n")
        else:
            parts.append(line if line.endswith("-") else line + " ")
    text = re.sub(r"\n{3,}", "\n\n", "".join(parts)).strip()
    return None if text.lower() in PLACEHOLDERS else text


def clean_line(text: str | None) -> str | None:
    """Return `text` on one line, or None for a placeholder."""
    line = " ".join(normalize_characters(text or "").split())
    return None if line.lower() in PLACEHOLDERS else line


def extract_applicability(text: str) -> str | None:
    """Return the applicability paragraph of cleaned text, ending in TRUNCATION_MARK if cut off."""
    end_patterns = [APPLICABILITY_END_PATTERN]
    if heading := APPLICABILITY_HEADING_PATTERN.search(text):
        remainder = text[heading.end() :]
    elif phrase := HEADER_APPLICABILITY_PATTERN.search(text):
        remainder = "A" + text[phrase.start() + 1 :]
        end_patterns.append(HEADER_END_PATTERN)
    else:
        return None

    end_indexes = [end.start() for pattern in end_patterns if (end := pattern.search(remainder))]
    paragraph = remainder[: min(end_indexes, default=None)].strip()
    if UNFINISHED_SENTENCE_PATTERN.search(paragraph[-30:]):
        return paragraph + TRUNCATION_MARK
    return paragraph or None


def requires_recurring_action(text: str) -> bool:
    return RECURRING_PATTERN.search(" ".join(text.lower().split())) is not None
