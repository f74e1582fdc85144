from largo.db.locks import try_lock


def test_held_lock_is_not_acquired(engine):
    with try_lock(engine, b"name"), try_lock(engine, b"name") as has_lock:
        assert not has_lock


def test_lock_is_free_after_its_block(engine):
    with try_lock(engine, b"name"):
        pass

    with try_lock(engine, b"name") as has_lock:
        assert has_lock
