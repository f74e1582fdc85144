import signal

import uvicorn

from largo.api.server import GracefulServer


def test_repeated_interrupt_does_not_force_the_exit():
    server = GracefulServer(uvicorn.Config("largo.api.app:create_app", log_config=None))

    for _ in range(2):
        server.handle_exit(signal.SIGINT, None)

    assert server.should_exit
    assert not server.force_exit
