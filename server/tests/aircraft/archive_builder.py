"""Builds small archives in the FAA's format. Column overrides are keyed by header name."""

from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from tailscope.aircraft.importer.layouts import (
    DEREGISTERED_LAYOUT,
    ENGINE_LAYOUT,
    MASTER_LAYOUT,
    MODEL_LAYOUT,
)

RELEASE_TIME = (2026, 10, 26, 23, 23, 36)
MODEL_ROW = {
    "CODE": "2072434",
    "MFR": "CESSNA",
    "MODEL": "172N",
    "TYPE-ACFT": "4",
    "TYPE-ENG": "1",
    "BUILD-CERT-IND": "0",
    "NO-ENG": "01",
    "NO-SEATS": "004",
    "AC-WEIGHT": "CLASS 1",
}
ENGINE_ROW = {
    "CODE": "41508",
    "MFR": "LYCOMING",
    "MODEL": "0-320 SERIES",
    "TYPE": "1",
    "HORSEPOWER": "00180",
    "THRUST": "000000",
}
MASTER_ROW = {
    "N-NUMBER": "734AB",
    "SERIAL NUMBER": "17268921",
    "MFR MDL CODE": "2072434",
    "ENG MFR MDL": "41508",
    "YEAR MFR": "1977",
    "TYPE REGISTRANT": "7",
    "NAME": "QUILLFEATHER AVIATION LLC",
    "STREET": "12 LARKSPUR LANE",
    "LAST ACTION DATE": "20240812",
    "CERTIFICATION": "1NU",
    "STATUS CODE": "V",
    "EXPIRATION DATE": "20310831",
}
DEREGISTERED_ROW = {
    "N-NUMBER": "900XY",
    "SERIAL-NUMBER": "17267001",
    "MFR-MDL-CODE": "2072434",
    "STATUS-CODE": "V",
    "NAME": "QUILLFEATHER OSWALD",
    "CANCEL-DATE": "20120612",
}


def format_file(layout, defaults, rows):
    widths = layout.widths_by_column
    header = "".join(f"{name}," for name in widths).replace(",KIT MODEL", ", KIT MODEL")
    lines = [
        "".join(f"{(defaults | row).get(name, ''):<{width}}," for name, width in widths.items())
        for row in rows
    ]
    return "".join(f"{line}\r\n" for line in [header, *lines]).encode("utf-8-sig")


def build_files(*, current=({},), deregistered=({},), models=({},), engines=({},)):
    return {
        "ACFTREF.txt": format_file(MODEL_LAYOUT, MODEL_ROW, models),
        "ENGINE.txt": format_file(ENGINE_LAYOUT, ENGINE_ROW, engines),
        "MASTER.txt": format_file(MASTER_LAYOUT, MASTER_ROW, current),
        "DEREG.txt": format_file(DEREGISTERED_LAYOUT, DEREGISTERED_ROW, deregistered),
    }


def write_archive(path, files):
    with ZipFile(path, "w") as archive:
        for name, content in files.items():
            archive.writestr(ZipInfo(name, RELEASE_TIME), content, ZIP_DEFLATED)
    return path
