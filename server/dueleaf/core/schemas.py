"""Base classes of JSON bodies: snake_case in Python, camelCase in JSON."""

from typing import Self

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, use_attribute_docstrings=True
    )


class RequestSchema(Schema):
    # Ignoring an unknown field would acknowledge a value that was not saved.
    model_config = ConfigDict(extra="forbid")


class ResponseSchema(Schema):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )

    @classmethod
    def from_entity(cls, entity: object, **values: object) -> Self:
        """Take each field from `values` or, failing that, from the attribute of `entity`."""
        attributes = {name: getattr(entity, name) for name in cls.model_fields.keys() - values}
        return cls.model_validate(attributes | values)
