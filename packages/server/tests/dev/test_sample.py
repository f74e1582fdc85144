from dev.prepare_database import import_sample
from dev.suggestions import LARGE_CAR, build_suggestions
from largo.routing.schemas import RoutesRequest
from largo.scoring.route_score import score_routes
from largo.scoring.schemas import ScoreRequest
from largo.snapshot.loading import load_snapshot


def test_first_suggestion_has_different_fastest_comfort_and_main_routes(settings, engine):
    import_sample(settings)
    snapshot = load_snapshot(engine)
    suggestions = build_suggestions(snapshot)
    request = RoutesRequest(
        origin=dict(suggestions.start), destination=suggestions.destinations[0], vehicle=LARGE_CAR
    )

    candidates = snapshot.planner.plan_routes(request).candidates

    score_request = ScoreRequest(routes=list(map(dict, candidates)), vehicle=LARGE_CAR)
    scores = score_routes(snapshot.context, score_request).scores
    fastest = min(candidates, key=lambda candidate: candidate.duration_s)
    comfort = max(scores, key=lambda route_score: route_score.score)
    main = max(candidates, key=lambda candidate: candidate.major_road_share)
    assert len({fastest.id, comfort.route_id, main.id}) == 3
