import pytest

from tailscope.directives.serials.ranges import compare_serial, create_range


@pytest.mark.parametrize(
    ("first", "last", "serial", "model_key", "expected"),
    [
        ("R172-0001", "R172-0256", "R1720255", "R172E", "inside"),
        ("402B0301", "402B1332", "402B-0249", "402B", "outside"),
        ("172S8001", "172S11256", "172S9000", "172S", "inside"),
        ("1", "931", "11AC-932", "11AC", "outside"),
        ("24-100", "24-297", "104", "24", "inside"),
        ("7001C", "7254C", "7255C", "M5235C", "outside"),
        ("38-78A0001", "38-82A0122", "38-79A0294", "PA38112", "inside"),
        ("32-7300001", "32-7300024", "32-297", "PA32260", "outside"),
        ("CD-1", "CD-900", "D-500", "35", "unrelated"),
        ("28000", "29999", "17265000", "172", "unrelated"),
        # The registry omits a prefix or a suffix.
        ("D-1", "D-900", "500", "35", "doubtful"),
        ("7001C", "7254C", "7100", "M5235C", "doubtful"),
        # The registry has lost a digit.
        ("28-7405001", "28-7405200", "28-745100", "PA28180", "doubtful"),
        # Piper's later scheme has smaller numbers than its year-coded one.
        ("44-7995001", None, "44-96001", "PA44180", "doubtful"),
        ("E-10-E-20", "E-10-E-20", "E-15", "A36", "doubtful"),
        (None, "1873", "11800", "MS894A", "doubtful"),
        ("300-0001", "301-0688", "302-0400", "AT302", "doubtful"),
        ("502-0001", "502B-0643", "502A-0100", "AT502A", "doubtful"),
    ],
)
def test_compares_across_formats(first, last, serial, model_key, expected):
    assert compare_serial(create_range(first, last), serial, [model_key]) == expected
