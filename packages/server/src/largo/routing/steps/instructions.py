"""The wording of maneuvers, in each language."""

from dataclasses import dataclass

from largo.routing.steps.junctions import Maneuver
from largo.routing.steps.maneuver_points import ManeuverPoint
from largo.schemas import Language


@dataclass(frozen=True)
class Phrases:
    maneuvers: dict[Maneuver, str]
    # Clockwise from north.
    compass_points: tuple[str, ...]
    depart: str
    ordinals: tuple[str, ...]
    ordinal_exit: str
    numbered_exit: str
    along_street: str
    onto_street: str
    stay_on_street: str
    then: str


PHRASES: dict[Language, Phrases] = {
    "en": Phrases(
        maneuvers={
            Maneuver.CONTINUE: "Continue straight",
            Maneuver.SLIGHT_LEFT: "Bear left",
            Maneuver.SLIGHT_RIGHT: "Bear right",
            Maneuver.TURN_LEFT: "Turn left",
            Maneuver.TURN_RIGHT: "Turn right",
            Maneuver.SHARP_LEFT: "Turn sharp left",
            Maneuver.SHARP_RIGHT: "Turn sharp right",
            Maneuver.U_TURN: "Make a U-turn",
            Maneuver.KEEP_LEFT: "Keep left",
            Maneuver.KEEP_RIGHT: "Keep right",
            Maneuver.RAMP_LEFT: "Take the slip road on the left",
            Maneuver.RAMP_RIGHT: "Take the slip road on the right",
            Maneuver.MERGE: "Merge",
            Maneuver.ROUNDABOUT: "Enter the roundabout",
            Maneuver.ARRIVE: "You will arrive",
        },
        compass_points=(
            "north",
            "north-east",
            "east",
            "south-east",
            "south",
            "south-west",
            "west",
            "north-west",
        ),
        depart="Head {}",
        ordinals=("first", "second", "third", "fourth", "fifth", "sixth"),
        ordinal_exit="At the roundabout, take the {} exit",
        numbered_exit="At the roundabout, take exit {}",
        along_street=" on ",
        onto_street=" onto ",
        stay_on_street=" to stay on ",
        then=", then ",
    ),
    "it": Phrases(
        maneuvers={
            Maneuver.CONTINUE: "Prosegui dritto",
            Maneuver.SLIGHT_LEFT: "Svolta leggermente a sinistra",
            Maneuver.SLIGHT_RIGHT: "Svolta leggermente a destra",
            Maneuver.TURN_LEFT: "Svolta a sinistra",
            Maneuver.TURN_RIGHT: "Svolta a destra",
            Maneuver.SHARP_LEFT: "Svolta tutto a sinistra",
            Maneuver.SHARP_RIGHT: "Svolta tutto a destra",
            Maneuver.U_TURN: "Fai inversione a U",
            Maneuver.KEEP_LEFT: "Mantieni la sinistra",
            Maneuver.KEEP_RIGHT: "Mantieni la destra",
            Maneuver.RAMP_LEFT: "Prendi lo svincolo a sinistra",
            Maneuver.RAMP_RIGHT: "Prendi lo svincolo a destra",
            Maneuver.MERGE: "Immettiti",
            Maneuver.ROUNDABOUT: "Entra nella rotonda",
            Maneuver.ARRIVE: "Arriverai a fine percorso",
        },
        compass_points=(
            "nord",
            "nord-est",
            "est",
            "sud-est",
            "sud",
            "sud-ovest",
            "ovest",
            "nord-ovest",
        ),
        depart="Procedi verso {}",
        ordinals=("prima", "seconda", "terza", "quarta", "quinta", "sesta"),
        ordinal_exit="Alla rotonda prendi la {} uscita",
        numbered_exit="Alla rotonda prendi l'uscita numero {}",
        along_street=" su ",
        onto_street=" su ",
        stay_on_street=" per rimanere su ",
        then=", poi ",
    ),
}


def format_departure(point: ManeuverPoint, bearing_deg: float, phrases: Phrases) -> str:
    action = phrases.depart.format(phrases.compass_points[round(bearing_deg / 45) % 8])
    return action + phrases.along_street + point.street_name if point.street_name else action


def format_instruction(point: ManeuverPoint, phrases: Phrases) -> str:
    action = _format_action(point, phrases)
    if point.street_name is None or point.maneuver is Maneuver.U_TURN:
        return action
    if point.street_name != point.previous_street_name or point.maneuver is Maneuver.MERGE:
        return action + phrases.onto_street + point.street_name
    # A slip road often has the name of the road that it leaves.
    if point.maneuver in (Maneuver.RAMP_LEFT, Maneuver.RAMP_RIGHT):
        return action
    return action + phrases.stay_on_street + point.street_name


def combine_instructions(first: str, second: str, phrases: Phrases) -> str:
    return first + phrases.then + second[0].lower() + second[1:]


def _format_action(point: ManeuverPoint, phrases: Phrases) -> str:
    if point.exit_number is None:
        return phrases.maneuvers[point.maneuver]
    if point.exit_number > len(phrases.ordinals):
        return phrases.numbered_exit.format(point.exit_number)
    return phrases.ordinal_exit.format(phrases.ordinals[point.exit_number - 1])
