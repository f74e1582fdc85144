"""Pydantic models that several packages share."""

from typing import Annotated, Literal, TypeAlias

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Latitude: TypeAlias = Annotated[float, Field(ge=-90, le=90)]
Longitude: TypeAlias = Annotated[float, Field(ge=-180, le=180)]
LngLat: TypeAlias = tuple[Longitude, Latitude]
EncodedPolyline: TypeAlias = Annotated[str, Field(description="Encoded polyline of precision 6.")]
Language: TypeAlias = Literal["en", "it"]


class ApiModel(BaseModel):
    """An immutable model whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        frozen=True,
        json_schema_serialization_defaults_required=True,
        populate_by_name=True,
        use_attribute_docstrings=True,
    )


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class VehicleDimensions(ApiModel):
    width_mirrors_m: float = Field(ge=1.4, le=3.0)
    height_m: float = Field(ge=1.2, le=4.0)
    weight_t: float = Field(ge=0.5, le=12)
    turning_circle_m: float = Field(ge=8, le=25)


class Preferences(ApiModel):
    avoid_narrow: bool = False
    avoid_unpaved: bool = False
    avoid_difficult_turns: bool = False
    avoid_steep: bool = False
    prefer_main: bool = False
    max_extra_min: int = Field(default=10, ge=0, le=30)
