"""Validators that convert the text of a spreadsheet cell."""

import re

from pydantic import ValidationError, ValidatorFunctionWrapHandler

from tillera_server.reference.errors import get_error_reason
from tillera_server.reference.schemas import MONTH_DAY_PATTERN

# A day and a month with a dot or slash, a month name, a full date or a date serial number.
EXCEL_DATE_PATTERN = r"\d[./]\d|\d\W*[^\W\d]{3}|[^\W\d]{3}\W*\d|\d-\d+-\d|^\d{5}$"


def parse_number(text: str, validate: ValidatorFunctionWrapHandler) -> object:
    """Return the one interpretation of `text` that the column's type and limits allow."""
    if re.fullmatch(r"[\d.,]+E[+-]\d+", text):
        raise ValueError(
            "Excel's scientific notation can drop digits; set the cell's format to Number"
        )
    valid_values = []
    reason = "expected a number in plain digits, such as 500000 or 48.5"
    for candidate in list_number_candidates(text):
        try:
            valid_values.append(validate(candidate))
        except ValidationError as error:
            reason = get_error_reason(error.errors()[0])
    if not valid_values:
        raise ValueError(reason)
    if len(valid_values) > 1:
        raise ValueError(
            f"ambiguous, either {valid_values[0]:g} or {valid_values[1]:g}; "
            "write it without a thousands separator and with at most two decimals"
        )
    return valid_values[0]


def list_number_candidates(text: str) -> list[float]:
    """Interpret `text` with a decimal point and with a decimal comma: "1,250" gives two values."""
    candidates = set()
    for decimal_mark, group_mark in (".,", ",."):
        pattern = (
            rf"(-?(?:\d+|[1-9]\d{{0,2}}(?:[\s{group_mark}]\d{{3}})+))(?:[{decimal_mark}](\d+))?"
        )
        if match := re.fullmatch(pattern, text):
            integer_part = re.sub(r"[^\d-]", "", match[1])
            candidates.add(float(f"{integer_part}.{match[2] or 0}"))
    return sorted(candidates)


def strip_euro_sign(text: str) -> str:
    return text.strip("€").strip()


def convert_to_lower_case(text: str) -> str:
    return text.lower()


def check_month_day(text: str) -> str:
    if re.fullmatch(MONTH_DAY_PATTERN, text):
        return text
    if re.search(EXCEL_DATE_PATTERN, text):
        raise ValueError(
            "Excel has converted this MM-DD value to a date, possibly swapping day and month; "
            "start again from the original file and load it with Data > From Text/CSV, "
            "with both window columns set to Text"
        )
    raise ValueError("expected a calendar day as MM-DD, month first, such as 10-25")
