import pytest

from tests.support.paths import DATA_DIRECTORY
from tillera_server.reference.files.directory import read_directory


def test_shipped_data_is_valid_and_covers_france_and_germany():
    payload = read_directory(DATA_DIRECTORY)

    assert {region.country_code for region in payload.regions} == {"FR", "DE"}


def test_standard_holds_the_english_text_of_its_advice_ids(data_files):
    standard = data_files.read_payload().standards[0]

    assert (standard.advice_low, standard.advice_ok, standard.advice_high) == (
        "Thin, count again.",
        "Within the standard.",
        "Dense; watch for lodging.",
    )


def test_translations_cover_advice_and_translated_names_only(data_files):
    assert data_files.read_payload().translations["de"] == {
        "Other hybrid": "Andere Hybride",
        "Thin, count again.": "Dünn, erneut zählen.",
        "Within the standard.": "Im Sollbereich.",
        "Dense; watch for lodging.": "Dicht; auf Lager achten.",
    }


@pytest.mark.parametrize(
    ("old", "new", "expected"),
    [
        ("FR-IDF", "FR-XXX", "line 2: region_id='FR-XXX' is not in regions.geojson"),
        ("other-hybrid", "hyking", "line 2: variety_id='hyking' is not in varieties.csv"),
        (",ok,", ",fine,", "line 2: advice_ok_id='fine' is not in advice.csv"),
    ],
)
def test_unknown_id_is_refused(data_files, old, new, expected):
    data_files.replace_text("standards.csv", old, new)

    assert data_files.read_error() == f"standards.csv {expected}"


@pytest.mark.parametrize(
    ("name", "old", "new"),
    [
        ("regions.geojson", "DE-BY", "FR-IDF"),
        ("varieties.csv", "chevignon", "other-hybrid"),
        ("advice.csv", "ok", "low"),
    ],
)
def test_duplicate_id_is_refused(data_files, name, old, new):
    data_files.replace_text(name, old, new)

    assert data_files.read_error() == f"{name} line 3: id='{new}' duplicates {name} line 2"


def test_duplicate_band_is_refused(data_files):
    data_files.replace_text("standards.csv", "optimal", "early")

    assert data_files.read_error() == (
        "standards.csv line 3: region_id='FR-IDF', variety_id='other-hybrid', band='early' "
        "duplicates standards.csv line 2"
    )


def test_missing_band_is_refused(data_files):
    data_files.remove_lines("standards.csv", "DE-BY,other-hybrid,late")

    assert data_files.read_error() == (
        "standards.csv line 5: region_id='DE-BY', variety_id='other-hybrid' "
        "has no row with band='late'"
    )


def test_windows_that_share_one_day_are_refused(data_files):
    data_files.replace_text("standards.csv", "10-01,10-09", "10-01,10-10")

    assert data_files.read_error() == (
        "standards.csv line 3: the optimal window 10-10 to 10-24 overlaps "
        "the early window 10-01 to 10-10 of standards.csv line 2"
    )


def test_window_may_cross_new_year(data_files):
    data_files.replace_text("standards.csv", "10-25,11-07", "10-25,01-15")

    assert data_files.read_payload().standards[2].window_end == "01-15"


def test_window_with_reversed_ends_is_refused(data_files):
    data_files.replace_text("standards.csv", "10-25,11-07", "11-07,10-25")

    assert "the late window 11-07 to 10-25 overlaps" in data_files.read_error()


def test_windows_that_meet_on_28_and_29_february_are_refused(data_files):
    data_files.replace_text("standards.csv", "10-10,10-24", "10-10,02-28")
    data_files.replace_text("standards.csv", "10-25,11-07", "02-29,03-15")

    assert "the late window 02-29 to 03-15 overlaps" in data_files.read_error()


@pytest.mark.parametrize("value", ["02-30", "09-31", "13-01", "25-10", "10-00", "9-20"])
def test_impossible_month_day_is_refused(data_files, value):
    data_files.replace_text("standards.csv", "10-01", value)

    assert data_files.read_error().startswith(
        f"standards.csv line 2: window_start='{value}': expected a calendar day as MM-DD"
    )


def test_minimum_above_maximum_is_refused(data_files):
    data_files.replace_text("standards.csv", "80,125", "126,125")

    assert data_files.read_error() == (
        "standards.csv line 2: min_plants_m2=126 exceeds max_plants_m2=125"
    )


@pytest.mark.parametrize(
    ("name", "column", "old", "new"),
    [
        ("varieties.csv", "seeds_per_unit", "500000", "9999"),
        ("varieties.csv", "seeds_per_unit", "500000", "10000001"),
        ("varieties.csv", "default_unit_price", "60.5", "-1"),
        ("varieties.csv", "default_unit_price", "60.5", "2000.01"),
        ("varieties.csv", "default_tgw", "48", "19.9"),
        ("varieties.csv", "default_tgw", "48", "70.1"),
        ("standards.csv", "target_seeds_m2", "115", "49"),
        ("standards.csv", "target_seeds_m2", "115", "401"),
        ("standards.csv", "target_seeds_m2", "115", "115.5"),
    ],
)
def test_value_outside_the_limits_of_the_app_is_refused(data_files, name, column, old, new):
    data_files.replace_text(name, old, new)

    assert data_files.read_error().startswith(f"{name} line 2: {column}='{new}': Input should be")


@pytest.mark.parametrize(
    ("ring", "expected"),
    [
        ([[2, 48], [3, 49], [3, 48], [2, 49], [2, 48]], "Self-intersection[2.5 48.5]"),
        ([[2, 48], [3, 48], [3, 49], [2, 49]], "a ring starts at [2.0, 48.0] and ends at"),
        ([[6e5, 68e5], [7e5, 68e5], [7e5, 69e5], [6e5, 68e5]], "are not WGS 84"),
        ([[2, 48], [3, 48], [2, 48]], "at least 4 items"),
        ([[2, 48, 0], [3, 48, 0], [3, 49, 0], [2, 48, 0]], "at most 2 items"),
    ],
)
def test_invalid_polygon_is_refused(data_files, ring, expected):
    data_files.set_first_boundary(ring)

    message = data_files.read_error()

    assert message.startswith("regions.geojson line 1: ")
    assert expected in message


def test_malformed_geojson_is_refused_with_its_line(data_files):
    data_files.replace_text("regions.geojson", '"Bayern"', "Bayern")

    assert "Invalid JSON: expected value at line 3" in data_files.read_error()


@pytest.mark.parametrize("name", ["varieties.csv", "advice.csv", "standards.csv"])
def test_table_without_rows_is_refused(data_files, name):
    data_files.write_text(name, data_files.read_text(name).splitlines()[0])

    assert data_files.read_error() == f"{name} line 1: the header is followed by no rows"


def test_geojson_without_features_is_refused(data_files):
    data_files.remove_lines("regions.geojson", '"Feature"')

    assert data_files.read_error().startswith("regions.geojson: features=[]")


def test_region_without_a_hybrid_is_refused(data_files):
    data_files.remove_lines("standards.csv", "DE-BY")

    assert data_files.read_error() == (
        "regions.geojson line 3: id='DE-BY' has no hybrid variety in standards.csv"
    )


def test_second_translation_of_the_same_text_is_refused(data_files):
    data_files.replace_text("advice.csv", "Dense; watch for lodging.", "Within the standard.")

    assert data_files.read_error() == (
        "advice.csv line 4: 'Within the standard.' already has another fr translation"
    )


@pytest.mark.parametrize("text", ["0", "v2", "1.5", "", "2147483648"])
def test_invalid_version_is_refused(data_files, text):
    data_files.write_text("version.txt", text)

    assert data_files.read_error().startswith(f"version.txt line 1: version='{text}'")


def test_missing_file_is_refused(data_files):
    (data_files.directory / "advice.csv").unlink()

    assert data_files.read_error().startswith("advice.csv: the file is missing")


def test_oversized_file_is_refused(data_files):
    data_files.write_text("standards.csv", "x" * 10_000_001)

    assert "10,000,001 bytes exceeds the limit" in data_files.read_error()


def test_oversized_payload_is_refused(data_files):
    edge = [[2 + index / 100_000, 48] for index in range(100_000)]
    data_files.set_first_boundary([*edge, [3, 49], [2, 48]])

    assert "exceeds the limit of 1,500,000" in data_files.read_error()
