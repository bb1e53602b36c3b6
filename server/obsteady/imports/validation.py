"""The API's field rules as predicates, so that each defect gets a message of its own."""

from collections.abc import Callable

from pydantic import TypeAdapter, ValidationError

from obsteady.phone_entries.schemas import (
    Extension,
    InternalCode,
    Label,
    PhoneCategory,
    PhoneEntryInput,
)


def _create_predicate(validate: Callable[[str], object]) -> Callable[[str], bool]:
    def is_valid(text: str) -> bool:
        try:
            validate(text)
        except ValidationError:
            return False
        return True

    return is_valid


is_valid_label = _create_predicate(TypeAdapter(Label).validate_python)
is_valid_extension = _create_predicate(TypeAdapter(Extension).validate_python)
is_valid_internal_code = _create_predicate(TypeAdapter(InternalCode).validate_python)
is_valid_number = _create_predicate(
    lambda number: PhoneEntryInput(label="Label", number=number, category=PhoneCategory.OTHER)
)
