import csv
import io

import pytest

TABLE_NAMES = ["varieties.csv", "advice.csv", "standards.csv"]


def change_delimiter(text, delimiter):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, lineterminator="\n")
    writer.writerows(csv.reader(io.StringIO(text)))
    return output.getvalue()


def change_header(text):
    header, body = text.split("\n", 1)
    return header.title().replace("_", " ").replace(",", " , ") + "\n" + body


def convert_to_french_excel(text):
    body = change_delimiter(text, ";").replace(".5;", ",5;")
    return f"\ufeffRéférentiel blé, 2026;;\n;;\n{body};;\n".replace("\n", "\r\n")


CONVERSIONS = {
    "semicolons": lambda text: change_delimiter(text, ";"),
    "tabs": lambda text: change_delimiter(text, "\t"),
    "byte-order mark": lambda text: "\ufeff" + text,
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "header case and spaces": change_header,
    "empty rows": lambda text: text.replace("\n", "\n\n,,,\n"),
    "title row": lambda text: 'Wheat standards; "draft\n' + text,
    "separator hint": lambda text: "sep=;\n" + change_delimiter(text, ";"),
    "extra column": lambda text: text.replace("\n", ",note\n"),
    "French Excel": convert_to_french_excel,
}


@pytest.mark.parametrize("conversion", CONVERSIONS)
def test_converted_tables_give_the_same_payload(data_files, conversion):
    expected = data_files.read_payload()
    for name in TABLE_NAMES:
        data_files.write_text(name, CONVERSIONS[conversion](data_files.read_text(name)))

    assert data_files.read_payload() == expected


@pytest.mark.parametrize("text", ["500 000", "500\u202f000", "500.000", "500,000", "500.000,00"])
def test_grouped_integer_is_parsed(data_files, text):
    data_files.replace_text("varieties.csv", "500000", f'"{text}"')

    assert data_files.read_payload().varieties[0].seeds_per_unit == 500_000


@pytest.mark.parametrize(
    ("text", "expected"),
    [("60,5", 60.5), ("60,500", 60.5), ("60,50\xa0€", 60.5), ("1.250,5", 1250.5), ("0,125", 0.125)],
)
def test_localised_price_is_parsed(data_files, text, expected):
    data_files.replace_text("varieties.csv", "60.5", f'"{text}"')

    assert data_files.read_payload().varieties[0].default_unit_price == expected


def test_number_with_two_valid_interpretations_is_refused(data_files):
    data_files.replace_text("varieties.csv", "60.5", "1.250")

    assert data_files.read_error().startswith(
        "varieties.csv line 2: default_unit_price='1.250': ambiguous, either 1.25 or 1250"
    )


def test_scientific_notation_is_refused(data_files):
    data_files.replace_text("varieties.csv", "500000", '"1,25E+06"')

    assert "scientific notation can drop digits" in data_files.read_error()


@pytest.mark.parametrize("text", ["#DIV/0!", "NaN", "60 5", "about 60"])
def test_text_in_a_number_column_is_refused(data_files, text):
    data_files.replace_text("varieties.csv", "60.5", text)

    assert f"default_unit_price='{text}': expected a number" in data_files.read_error()


def test_empty_number_is_refused(data_files):
    data_files.replace_text("varieties.csv", "60.5", "")

    assert data_files.read_error() == (
        "varieties.csv line 2: default_unit_price='': a value is required"
    )


def test_unquoted_decimal_comma_between_commas_is_refused(data_files):
    data_files.replace_text("varieties.csv", "18,45.5", "18,50,45.5")

    assert data_files.read_error().startswith("varieties.csv line 3: the row has 9 cells")


def test_row_may_omit_its_empty_last_cells(data_files):
    data_files.replace_text("varieties.csv", "45.5,,", "45.5")

    assert data_files.read_payload().varieties[1].default_tgw == 45.5


def test_band_may_be_capitalised(data_files):
    data_files.replace_text("standards.csv", "early", "Early")

    assert data_files.read_payload().standards[0].band == "early"


@pytest.mark.parametrize(
    "text",
    ["10-janv", "oct-01", "10. Jan", "Okt 01", "10/01/2026", "10.01.2026", "2026-10-01", "46296"],
)
def test_window_converted_to_a_date_is_refused_with_the_remedy(data_files, text):
    data_files.replace_text("standards.csv", "10-01", text)

    message = data_files.read_error()

    assert message.startswith(f"standards.csv line 2: window_start='{text}': Excel has converted")
    assert "set to Text" in message


@pytest.mark.parametrize(("encoding", "line_number"), [("cp1252", 2), ("utf-16", 1)])
def test_other_encoding_is_refused_with_the_remedy(data_files, encoding, line_number):
    data_files.write_text("advice.csv", data_files.read_text("advice.csv"), encoding)

    message = data_files.read_error()

    assert message.startswith(f"advice.csv line {line_number}: byte 0x")
    assert '"CSV UTF-8"' in message


def test_missing_column_is_refused(data_files):
    data_files.replace_text("varieties.csv", "default_tgw", "pmg")

    assert data_files.read_error() == "varieties.csv line 1: the header lacks default_tgw"


def test_repeated_column_is_refused(data_files):
    data_files.replace_text("varieties.csv", "name_de", "name_de,Default TGW")

    assert data_files.read_error() == "varieties.csv line 1: the header repeats default_tgw"


def test_empty_file_is_refused(data_files):
    data_files.write_text("advice.csv", "")

    assert data_files.read_error() == "advice.csv: the header lacks id, en, fr, de"


def test_unclosed_quote_is_refused(data_files):
    data_files.replace_text("advice.csv", "Dans la norme.", '"Dans la norme.')

    assert data_files.read_error().startswith("advice.csv line 3: invalid CSV")


def test_line_number_counts_title_rows_and_empty_rows(data_files):
    data_files.write_text("varieties.csv", "Title\n\n" + data_files.read_text("varieties.csv"))
    data_files.replace_text("varieties.csv", "chevignon,Chevignon,line", "\nchevignon,Chevignon,x")

    assert data_files.read_error().startswith("varieties.csv line 6: type='x'")
