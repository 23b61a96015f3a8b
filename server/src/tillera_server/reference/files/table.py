"""Reads a CSV file as Excel saves it in any locale, and validates each row."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

from tillera_server.reference.errors import ReferenceDataError, locate_validation_error
from tillera_server.reference.files.text import read_text

DELIMITERS = ",;\t"
HEADER_SEARCH_LINE_COUNT = 20


class TableRow(BaseModel):
    """Base class of a row. Every other field of a subclass is a required column."""

    # The file name and line number, such as "standards.csv line 7".
    location: str


RowT = TypeVar("RowT", bound=TableRow)


def read_table(path: Path, row_class: type[RowT]) -> list[RowT]:
    lines = list(io.StringIO(read_text(path)))
    columns = [name for name in row_class.model_fields if name not in TableRow.model_fields]
    header_index, delimiter = find_header(lines, columns)
    records = iterate_records(path.name, lines, header_index, delimiter)

    header_location, header_cells = next(records, (path.name, []))
    header = [normalize_column_name(cell) for cell in header_cells]
    check_header(header_location, header, columns)

    rows = []
    for location, cells in records:
        if len(cells) > len(header):
            raise ReferenceDataError(
                f"{location}: the row has {len(cells)} cells and the header has {len(header)}; "
                f"put double quotes around a value that contains {delimiter!r}"
            )
        with locate_validation_error(location):
            values = dict(zip(header, cells, strict=False))
            rows.append(row_class.model_validate({**values, "location": location}))
    if not rows:
        raise ReferenceDataError(f"{header_location}: the header is followed by no rows")
    return rows


def find_header(lines: list[str], columns: list[str]) -> tuple[int, str]:
    """Return the line index and the delimiter that yield the most of `columns`."""

    def count_columns(candidate: tuple[int, str]) -> int:
        index, delimiter = candidate
        names = {normalize_column_name(cell) for cell in lines[index].split(delimiter)}
        return len(names.intersection(columns))

    candidates = [
        (index, delimiter)
        for index in range(min(len(lines), HEADER_SEARCH_LINE_COUNT))
        for delimiter in DELIMITERS
    ]
    return max(candidates, key=count_columns, default=(0, DELIMITERS[0]))


def normalize_column_name(cell: str) -> str:
    return "_".join(re.findall(r"[^\W_]+", cell.lower()))


def check_header(location: str, header: list[str], columns: list[str]) -> None:
    counts = Counter(header)
    if missing_columns := [column for column in columns if counts[column] == 0]:
        raise ReferenceDataError(f"{location}: the header lacks {', '.join(missing_columns)}")
    if repeated_columns := [column for column in columns if counts[column] > 1]:
        raise ReferenceDataError(f"{location}: the header repeats {', '.join(repeated_columns)}")


def iterate_records(
    file_name: str, lines: list[str], start_index: int, delimiter: str
) -> Iterator[tuple[str, list[str]]]:
    """Yield the location and the stripped cells of each non-empty record."""
    reader = csv.reader(
        islice(lines, start_index, None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    while True:
        # A quoted cell can span lines, so the location is taken before the record is read.
        location = f"{file_name} line {start_index + reader.line_num + 1}"
        try:
            cells = [cell.strip() for cell in next(reader)]
        except StopIteration:
            return
        except csv.Error as error:
            raise ReferenceDataError(
                f"{location}: invalid CSV ({error}); check the double quotes of this row"
            ) from error
        if any(cells):
            yield location, cells
