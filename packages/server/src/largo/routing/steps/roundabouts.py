"""Counts roundabout exits as the driver sees them, including those closed to the vehicle."""

from numba import njit

from largo.routing.steps.junctions import JunctionArms


def find_roundabout_exits(arms: JunctionArms) -> dict[int, tuple[int, int]]:
    """Map each junction where the route enters a ring to its exit junction and exit number."""
    return {entry: (junction, number) for entry, junction, number in _list_exits(arms)}


@njit(cache=True, nogil=True)
def _list_exits(arms: JunctionArms) -> list[tuple[int, int, int]]:
    exits = []
    entry_junction, passed_count = -1, 0
    for junction, entry_arm in enumerate(arms.entry_arm):
        if not arms.is_roundabout[entry_arm]:
            entry_junction, passed_count = junction, 0
            continue
        passed_count += _count_passed_exits(arms, junction)
        if not arms.is_roundabout[arms.exit_arm[junction]]:
            exits.append((entry_junction, junction, passed_count + 1))
    return exits


@njit(cache=True, nogil=True)
def _count_passed_exits(arms: JunctionArms, junction: int) -> int:
    exit_arm = arms.exit_arm[junction]
    stays_on_ring = arms.is_roundabout[exit_arm]
    passed_count = 0
    for arm in range(arms.offsets[junction], arms.offsets[junction + 1]):
        # Of two exits that share a junction, the driver passes the sharper one first.
        is_passed = stays_on_ring or abs(arms.angle_deg[arm]) > abs(arms.angle_deg[exit_arm])
        if is_passed and arms.allows_exit[arm] and not arms.is_roundabout[arm]:
            passed_count += 1
    return passed_count
