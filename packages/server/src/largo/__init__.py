from largo.numba_cache import configure_numba_cache

configure_numba_cache()
