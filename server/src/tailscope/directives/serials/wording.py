"""Reduces the FAA's many wordings to a few keywords, and recognizes those that cause doubt."""

import re

from tailscope.directives.numbers import replace_dashes

PRODUCT = r"(?:AIRPLANES?|AIRCRAFT|HELICOPTERS?|ROTORCRAFT|GLIDERS?|SAILPLANES?|BALLOONS?)"

# Printed texts have a lowercase L for the digit 1: "l72S11074".
MISPRINTED_ONE_PATTERN = re.compile(r"\bl(?=\d)|(?<=\d)l(?![a-z])")
TOKEN_PATTERN = re.compile(r"(?<!,)\d\d?,\d{3}\b(?!,\d)|-?\w+(?:[-./]\w+)*|[^\w\s\"'“”\u2018’]")

SERIAL_REPLACEMENTS = [
    (r"SERIAL(?:[- ]?NUMBER(?:S|ED|\(S\))?| NOS?\b\.?|S)?|S/N(?:['’]?S\b)?|\bM?SNS?\b", " SERIAL "),
    (r"SERIAL +\( +SERIAL +\)", "SERIAL"),
    (r"\b(?:ALL|ANY) (?:MANUFACTURER\S* )? *SERIAL|SERIAL[ :]+ALL\b(?! +SERIAL)", " ALL_SERIALS"),
]
LIST_REPLACEMENTS = [
    # Line wrapping leaves a space after a hyphen, and flattened tables lose their spaces.
    (r"(?<=\d) - ?(?=\w)|- (?=\w)", "-"),
    (r"(?<![A-Z])(?:THROUGH(?!OUT)|THRU)", " THROUGH "),
    (r"\bAND(?=\d)", "AND "),
    (r"(?<=PARAGRAPH)S? (?:\(\w+\)|[, ]|AND|OR|THROUGH)+", " "),
    (r"(?<!\S)\((?:\d\d?|[A-Z]|[IVX]+)\)", " ; "),
    (r",? ?(?:\(INCLUSIVE\)|\bINCLUSIVE\b|\bINCL\b\.?)", " "),
    (r" +", " "),
    (r"\bMODELS?(?: NUMBER/SERIES| NOS?\.| AND)? SERIAL\b", "TABLE_HEADER"),
    (r"\bMODELS\b", "MODEL"),
    (r"\b(?:(?:UP|PRIOR) TO,? AND INCLUDING,?|THROUGH AND INCLUDING|UP TO|UP THROUGH)", "THROUGH"),
    (
        r"(?:\bAND|\bOR|&) (?:UP|ON(?! WHICH)|ONWARDS?|SUBSEQUENT|HIGHER|ABOVE(?! MODEL)"
        r"|LARGER|GREATER|AFTER|LATER)\b",
        "UPWARD",
    ),
    (r"\b(?:AND|OR) (?:BELOW|LOWER|PRIOR|EARLIER|UNDER)\b(?! TO| SERIAL| \S*\d)", "DOWNWARD"),
    (r"\b(?:PRIOR TO|LOWER THAN)\b", "BELOW"),
    (r"\b(?:EXCEPT FOR|EXCEPTING|EXCLUDING)\b", "EXCEPT"),
    (r"ALL_SERIALS(?:,? (?=THROUGH|BELOW|FROM)| (?=\S*\d\S* (?:THROUGH|TO|UPWARD)))", "SERIAL "),
]

# The affected products are listed somewhere other than in the paragraph, or by another number.
DEFERRAL_PATTERN = re.compile(
    r"""
    \b(?:
      (?:LISTED|IDENTIFIED|SPECIFIED|DEFINED|NOTED|SHOWN|INDICATED|DESCRIBED|REFERENCED|DESIGNATED
        |COVERED|INCLUDED|AFFECTED|CALLED\ OUT)
      \ (?:AS\ .{1,40}\ )?(?:IN|BY|UNDER)\ (?!PARAGRAPH|TABLE|THE\ (?:FOLLOWING|TABLE)|THIS\ AD)
    | EFFECTIVITY | NOT\ (?:NECESSARILY\ )?LIMITED
    | (?:LINE|FUSELAGE|REGISTRATION|VARIABLE|CONSTRUCT\w+'?S?|PRODUCTION|SHIP|FACTORY|WORKS?)
      \ (?:NUMBER|NO\b|NOS\b|POSITION)
    | L/N
    | COMMENTERS? | NPRM | WE\b  # The text is from the rule's preamble.
    )
    """,
    re.VERBOSE,
)
# Without a serial list, the paragraph still covers only some of the products of a model.
RESTRICTION_PATTERN = re.compile(
    r"""
    \b(?:
      CERTAIN | DELIVERED | PRODUCED | BUILT | ISSUED | DATE\ OF | PRIOR\ TO
    | MANUFACTURED (?!\ BY\ \D*$)  # A maker's name without a date or a number restricts nothing.
    | AND\ (?:UP|SUBSEQUENT|BELOW) | (?<!\)\ )(?:THROUGH|THRU) | (?<!PART\ )NUMBERS
    | TABLES? | FIGURES? | APPENDIX | BELOW
    )\b
    | \dTHR
    | :[\d\ ]*$  # Only page numbers remain of a table that was an image.
    """,
    re.VERBOSE,
)
# "All serial numbers up to 500" and "all serial numbers except 7".
QUALIFIED_ALL_SERIALS_PATTERN = re.compile(
    r"""
    ALL_SERIALS [\ ,(]+
    (?: (?:EXCEPT|EXCLUDING)\ \S*\d | \S*\d\S*\ (?:THR|TO\b|AND\ (?:UP|SUB|ON|BELOW))
      | THR | UP\b | FROM | BELOW | ABOVE | PRIOR | BEFORE | AFTER | BETWEEN | BEGINNING | STARTING
      | LOWER | HIGHER | LESS | GREATER )
    """,
    re.VERBOSE,
)
# Products outside the listed serials can be affected too.
EXTENSION_PATTERN = re.compile(
    rf"""
      \b(?: ALSO | OTHERS? | PLUS | REGARDLESS | CONVER\w+ | AS\ WELL | ADDITION\w* )\b
    | \b(?: SPARES? | REPLACEMENT )\b
    | \b(?:AND|OR|INCLUDING)\ (?:[,;]\ )*(?:(?:TO|ON|FOR)\ )?
      (?:THOSE|ANY|EACH|{PRODUCT}|ALL(?!\ MODEL\ \S*\d))\b
    | \b(?:AND|OR)\ (?:[A-Z]{{3,}}\ ){{1,3}}{PRODUCT}\ (?:THAT|WHICH|WITH|HAVING|EQUIPPED|MODIFIED)
    | [.;]\ (?:THOSE|ANY|{PRODUCT}|ALL(?!\ MODEL\ \S*\d))\b (?!\ CERTIFICATED)
    | \bOR\ (?:;|,|IF|THAT|WHICH|WITH|WHEN|HAVE|HAVING|EQUIPPED|MODIFIED|INCORPORATING|ON\ WHICH)
    | \bAPPLIES\b .* \bAPPLIES\b
    | \b(?:TABLE|FIGURE)\ (?:2|II)\b
    | \d,\d  # "3,335" is read as one serial, but can be two.
    """,
    re.VERBOSE,
)
# The sentence lists products that are not affected.
NEGATION_PATTERN = re.compile(
    r"""
      \b(?:NOT\ (?:APPL|AFFECT|INCLUD)|EXEMPT|EXCLUDE|EXCEPTION|EXCEPT\ (?:THE\ FOLLOWING|:))
      (?:(?!\ \.\ ).)* (?:SERIAL|TABLE_HEADER|:)
    | SERIAL (?:(?!\ \.\ ).){0,1000} \b(?:NOT\ (?:APPL|AFFECT)|EXEMPT|EXCLUDED|EXCEPTED)
    """,
    re.VERBOSE,
)


def apply_replacements(text: str, replacements: list[tuple[str, str]]) -> str:
    for pattern, replacement in replacements:
        text = re.sub(pattern, replacement, text)
    return text


def normalize_serial_wording(paragraph: str) -> str:
    """Return uppercase text in which SERIAL and ALL_SERIALS stand for all of their spellings."""
    text = " ".join(MISPRINTED_ONE_PATTERN.sub("1", replace_dashes(paragraph)).upper().split())
    return apply_replacements(text, SERIAL_REPLACEMENTS)


def split_tokens(text: str) -> list[str]:
    """Split the result of normalize_serial_wording into words, numbers and punctuation."""
    return TOKEN_PATTERN.findall(apply_replacements(text, LIST_REPLACEMENTS))
