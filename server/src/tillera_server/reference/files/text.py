"""Reads a data file as UTF-8 text."""

from pathlib import Path

from tillera_server.reference.errors import ReferenceDataError

MAX_FILE_BYTES = 10_000_000


def read_text(path: Path) -> str:
    if not path.is_file():
        raise ReferenceDataError(f"{path.name}: the file is missing from {path.parent}")
    size = path.stat().st_size
    if size > MAX_FILE_BYTES:
        raise ReferenceDataError(
            f"{path.name}: the size of {size:,} bytes exceeds the limit of {MAX_FILE_BYTES:,}"
        )
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise ReferenceDataError(
            f"{path.name} line {line_number}: byte 0x{error.object[error.start]:02X} is not UTF-8; "
            'save the file as UTF-8 (in Excel: Save As, file type "CSV UTF-8")'
        ) from error
