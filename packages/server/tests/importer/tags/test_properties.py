import math

from hypothesis import given, settings
from hypothesis import strategies as st

from largo.importer.tags.nodes import NODE_RULE_KEYS, parse_node_rules
from largo.importer.tags.quantities import parse_length_m, parse_weight_t
from largo.importer.tags.road_classes import HIGHWAY_CLASSES
from largo.importer.tags.syntax import parse_conditional
from largo.importer.tags.ways import parse_way_profile

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)

FRAGMENTS = [*"0129.,;|-@()'\"%°> ", "m", "kg", "no", "yes", "weight", ">=", " AND ", "gate"]
WAY_KEYS = ["width", "est_width", "lanes", "maxspeed", "incline", "oneway", "oneway:conditional"]

values = st.text(max_size=20) | st.lists(st.sampled_from(FRAGMENTS), max_size=10).map("".join)
tag_sets = st.dictionaries(
    st.sampled_from(sorted(NODE_RULE_KEYS)) | st.sampled_from(WAY_KEYS), values
)
highways = st.sampled_from(sorted(HIGHWAY_CLASSES))


def is_absent_or_positive(number):
    return number is None or 0 < number < math.inf


@seeded
@given(st.integers(1, 2000), st.sampled_from(".,"), st.sampled_from(["", "m", " m", " metres"]))
def test_metres_and_centimetres_agree_exactly(length_cm, separator, unit):
    metres = f"{length_cm // 100}{separator}{length_cm % 100:02}{unit}"

    assert parse_length_m(metres) == parse_length_m(f"{length_cm} cm") == length_cm / 100


@seeded
@given(st.integers(1, 60_000))
def test_kilograms_convert_exactly(weight_kg):
    assert parse_weight_t(f"{weight_kg} kg") == weight_kg / 1000


@seeded
@given(
    st.lists(
        st.tuples(
            st.sampled_from(["no", "3,5", "psv;taxi"]),
            st.sampled_from(["wet", "Mo; Su 08:00-09:00"]),
        )
    )
)
def test_conditional_round_trips(clauses):
    text = "; ".join(f"{value} @ ({condition})" for value, condition in clauses)

    assert parse_conditional(text) == clauses


@seeded
@given(highways, tag_sets)
def test_any_way_tags_give_positive_finite_numbers(highway, tags):
    profile = parse_way_profile({"highway": highway, **tags})

    limits = [rule.value for rule in (*profile.forward_rules, *profile.backward_rules)]
    numbers = [profile.speed_kmh, profile.estimated_width_m, profile.mapped_width_m, *limits]
    assert all(map(is_absent_or_positive, numbers))


@seeded
@given(tag_sets)
def test_any_node_tags_give_positive_finite_limits(tags):
    rules = parse_node_rules(tags, "forward", is_major=False)

    assert all(is_absent_or_positive(rule.value) for rule in rules)


@seeded
@given(
    st.sampled_from(["maxwidth", "maxheight", "maxweight"]), values, st.sampled_from("0123456789")
)
def test_limit_with_a_digit_is_never_dropped(key, suffix, digit):
    profile = parse_way_profile({"highway": "residential", key: digit + suffix})

    assert profile.forward_rules
