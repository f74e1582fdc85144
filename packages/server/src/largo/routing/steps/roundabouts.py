"""Counts roundabout exits as the driver sees them, including those closed to the vehicle."""

from numba import njit

from largo.routing.steps.junctions import JunctionArms


@njit(cache=True, nogil=True)
def find_roundabout_exit(arms: JunctionArms, entry_junction: int) -> tuple[int, int] | None:
    """Return the exit's junction and its number from 1, or None if the route ends on the ring."""
    exit_number = 1
    for junction in range(entry_junction + 1, len(arms.exit_arm)):
        exit_arm = arms.exit_arm[junction]
        stays_on_ring = arms.is_roundabout[exit_arm]
        for arm in range(arms.offsets[junction], arms.offsets[junction + 1]):
            # Of two exits that share a junction, the driver passes the sharper one first.
            is_passed = stays_on_ring or abs(arms.angle_deg[arm]) > abs(arms.angle_deg[exit_arm])
            if is_passed and arms.allows_exit[arm] and not arms.is_roundabout[arm]:
                exit_number += 1
        if not stays_on_ring:
            return junction, exit_number
    return None
