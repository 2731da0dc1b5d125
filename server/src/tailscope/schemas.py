"""The base class of every request and response body."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # Without this, a response field with a default is optional in the generated client.
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )
