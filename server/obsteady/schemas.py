"""Building blocks of request and response models."""

import re

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain control characters or line breaks")
    return text


SINGLE_LINE = AfterValidator(reject_control_characters)
