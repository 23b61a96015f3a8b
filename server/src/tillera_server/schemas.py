"""Base class and error body shared by every API schema."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    # Fields are snake_case in Python and camelCase in JSON.
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ApiModel):
    detail: str
