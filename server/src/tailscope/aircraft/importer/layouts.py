"""The fixed-width layouts of the archive's files, as measured: ardata.pdf misstates some widths."""

from dataclasses import dataclass
from itertools import accumulate


@dataclass(frozen=True, kw_only=True)
class FileLayout:
    file_name: str
    # In file order. A comma follows every field, the last one included.
    widths_by_column: dict[str, int]
    # In the order of the fields of the file's record type. None gives an empty field.
    selected_columns: list[str | None]

    @property
    def line_length(self) -> int:
        return sum(width + 1 for width in self.widths_by_column.values())

    def list_slices(self) -> list[slice]:
        widths = self.widths_by_column
        starts = accumulate((width + 1 for width in widths.values()), initial=0)
        offsets = dict(zip(widths, starts, strict=False))
        return [
            slice(offsets[name], offsets[name] + widths[name]) if name else slice(0)
            for name in self.selected_columns
        ]


# fmt: off
MASTER_LAYOUT = FileLayout(
    file_name="MASTER.txt",
    widths_by_column={
        "N-NUMBER": 5, "SERIAL NUMBER": 30, "MFR MDL CODE": 7, "ENG MFR MDL": 5, "YEAR MFR": 4,
        "TYPE REGISTRANT": 1, "NAME": 50, "STREET": 33, "STREET2": 33, "CITY": 18, "STATE": 2,
        "ZIP CODE": 10, "REGION": 1, "COUNTY": 3, "COUNTRY": 2, "LAST ACTION DATE": 8,
        "CERT ISSUE DATE": 8, "CERTIFICATION": 10, "TYPE AIRCRAFT": 1, "TYPE ENGINE": 2,
        "STATUS CODE": 2, "MODE S CODE": 8, "FRACT OWNER": 1, "AIR WORTH DATE": 8,
        **{f"OTHER NAMES({number})": 50 for number in range(1, 6)},
        "EXPIRATION DATE": 8, "UNIQUE ID": 8, "KIT MFR": 30, "KIT MODEL": 20,
        "MODE S CODE HEX": 10,
    },
    selected_columns=[
        "N-NUMBER", "SERIAL NUMBER", "MFR MDL CODE", "ENG MFR MDL", "YEAR MFR", "TYPE REGISTRANT",
        "CERTIFICATION", "KIT MFR", "KIT MODEL", "STATUS CODE", "EXPIRATION DATE",
        "LAST ACTION DATE", None,
    ],
)
DEREGISTERED_LAYOUT = FileLayout(
    file_name="DEREG.txt",
    widths_by_column={
        "N-NUMBER": 5, "SERIAL-NUMBER": 30, "MFR-MDL-CODE": 7, "STATUS-CODE": 2, "NAME": 50,
        "STREET-MAIL": 33, "STREET2-MAIL": 33, "CITY-MAIL": 18, "STATE-ABBREV-MAIL": 2,
        "ZIP-CODE-MAIL": 10, "ENG-MFR-MDL": 5, "YEAR-MFR": 4, "CERTIFICATION": 10, "REGION": 1,
        "COUNTY-MAIL": 3, "COUNTRY-MAIL": 2, "AIR-WORTH-DATE": 8, "CANCEL-DATE": 8,
        "MODE-S-CODE": 8, "INDICATOR-GROUP": 1, "EXP-COUNTRY": 18, "LAST-ACT-DATE": 8,
        "CERT-ISSUE-DATE": 8, "STREET-PHYSICAL": 33, "STREET2-PHYSICAL": 33, "CITY-PHYSICAL": 18,
        "STATE-ABBREV-PHYSICAL": 2, "ZIP-CODE-PHYSICAL": 10, "COUNTY-PHYSICAL": 3,
        "COUNTRY-PHYSICAL": 2,
        **{f"OTHER-NAMES({number})": 50 for number in range(1, 6)},
        "KIT MFR": 30, "KIT MODEL": 20, "MODE S CODE HEX": 10,
    },
    # STATUS-CODE is not selected, because it is the status before the cancellation.
    selected_columns=[
        "N-NUMBER", "SERIAL-NUMBER", "MFR-MDL-CODE", "ENG-MFR-MDL", "YEAR-MFR", "INDICATOR-GROUP",
        "CERTIFICATION", "KIT MFR", "KIT MODEL", None, None, "LAST-ACT-DATE", "CANCEL-DATE",
    ],
)
MODEL_LAYOUT = FileLayout(
    file_name="ACFTREF.txt",
    widths_by_column={
        "CODE": 7, "MFR": 30, "MODEL": 20, "TYPE-ACFT": 1, "TYPE-ENG": 2, "AC-CAT": 1,
        "BUILD-CERT-IND": 1, "NO-ENG": 2, "NO-SEATS": 3, "AC-WEIGHT": 7, "SPEED": 4,
        "TC-DATA-SHEET": 15, "TC-DATA-HOLDER": 50,
    },
    selected_columns=[
        "CODE", "MFR", "MODEL", "TYPE-ACFT", "TYPE-ENG", "BUILD-CERT-IND", "NO-ENG", "NO-SEATS",
        "AC-WEIGHT",
    ],
)
ENGINE_LAYOUT = FileLayout(
    file_name="ENGINE.txt",
    widths_by_column={"CODE": 5, "MFR": 10, "MODEL": 13, "TYPE": 2, "HORSEPOWER": 5, "THRUST": 6},
    selected_columns=["CODE", "MFR", "MODEL", "TYPE", "HORSEPOWER", "THRUST"],
)
# fmt: on
