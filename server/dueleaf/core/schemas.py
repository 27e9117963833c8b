"""Base classes of JSON bodies: snake_case in Python, camelCase in JSON."""

from typing import Self

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

MAX_FIELD_COUNT = 100


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, use_attribute_docstrings=True
    )


class RequestSchema(Schema):
    # Ignoring an unknown field would acknowledge a value that was not saved.
    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, data: object) -> object:
        # Each unknown field becomes an error, and those of an 8 MB body would exhaust the memory.
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(f"field_count={len(data)} exceeds {MAX_FIELD_COUNT}")
        return data


class ResponseSchema(Schema):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )

    @classmethod
    def from_entity(cls, entity: object, **values: object) -> Self:
        """Take each field from `values` or, failing that, from the attribute of `entity`."""
        attributes = {name: getattr(entity, name) for name in cls.model_fields.keys() - values}
        return cls.model_validate(attributes | values)
