import pytest

from benchmarks.data_sheets import contains_number, extract_section

SHEET = """Revision 3
I.   Model X-1, 2 PCLM
     Maximum Weight   1500 lb.
II - A.- Model X-2, 4 PCLM
     Maximum Weight   2,200 lb.
\fII. Model X-2 (cont'd)
     Ramp Weight      2210 lb.
Data Pertinent to All Models
 101.  Optional engine, 115 hp
NOTE 4.  With floats, 2400 lb.
NOTE 5.  With skis, 2300 lb.
"""


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Cover", []), ("I", [1500]), ("II", [2200, 2210]), ("III", []), ("Note 4", [2400])],
)
def test_section_has_only_its_own_weights(name, expected):
    text = extract_section(SHEET, name)

    assert [lb for lb in (1500, 2200, 2210, 2300, 2400) if contains_number(text, lb)] == expected


@pytest.mark.parametrize("text", ["1150 lb.", "1500 lb.", "+150.5", "150,000 lb.", "3.150"])
def test_part_of_another_number_is_not_a_match(text):
    assert not contains_number(text, 150)
