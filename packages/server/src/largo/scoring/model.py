"""The numbers of the scorer, which an operator can replace without a release."""

from typing import Annotated, Self, TypeAlias

from pydantic import ConfigDict, Field, model_validator

from largo.schemas import ApiModel
from largo.scoring.operator_file import parse_operator_file

Points: TypeAlias = Annotated[float, Field(ge=0, le=100)]
Share: TypeAlias = Annotated[float, Field(gt=0, le=1)]


class ScoringModel(ApiModel):
    model_config = ConfigDict(extra="forbid", strict=True)

    narrow_margin_m: float = Field(default=0.3, ge=0, le=2)
    """A road is narrow when it is at most this much wider than the vehicle."""
    narrow_penalty: Points = 60
    oncoming_width_m: float = Field(default=1.8, ge=0, le=3)
    oncoming_penalty: Points = 25
    tight_bend_penalty: Points = 30
    hairpin_penalty: Points = 15
    steep_gradient_percent: float = Field(default=12, ge=1, le=50)
    steep_penalty: Points = 15
    unpaved_penalty: Points = 20
    alley_penalty: Points = 30
    """Multiplied by the alley probability."""
    alley_likely_probability: Share = 0.5
    report_penalty: Points = 5
    max_report_penalty: Points = 20
    avoid_penalty: Points = 20
    """For each avoid preference that matches the segment."""
    prefer_main_penalty: Points = 10

    unknown_score: Points = 35
    tight_score: Points = 40
    """A segment that scores less is tight."""
    good_score: Points = 70
    high_confidence_share: Share = 0.8

    motorhome_height_m: float = Field(default=2.5, ge=1.2, le=4)
    """A ban on motorhomes binds a vehicle that is higher."""
    min_corner_angle_deg: float = Field(default=30, ge=0, le=180)
    """A smaller change of heading at a junction is not a corner."""
    corner_allowance_m: float = Field(default=1.5, ge=0, le=10)
    """Added to an estimated width at a junction, for verges and rounded kerbs."""
    u_turn_width_share: Share = 0.65
    """The width that a three-point turn needs, as a share of the turning circle."""

    @model_validator(mode="after")
    def check_band_order(self) -> Self:
        if self.tight_score > self.good_score:
            raise ValueError(
                f"tightScore must not exceed goodScore {self.good_score}, got {self.tight_score}"
            )
        return self


def parse_scoring_model(content: bytes) -> ScoringModel:
    """Raise InvalidFileError for invalid content. An omitted field takes its default."""
    return parse_operator_file(content, ScoringModel)
