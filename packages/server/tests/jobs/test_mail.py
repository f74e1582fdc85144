import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.processes import find_free_port
from largo.jobs.runner import run_queued_jobs
from largo.jobs.schemas import JobState
from tests.jobs.builders import add_job, read_job

pytestmark = pytest.mark.usefixtures("town_release")


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def settings(settings):
    smtp_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": find_free_port(),
        "smtp_security": "none",
        "sender_email": "largo@example.com",
        "operator_email": "operator@example.com",
    }
    return settings.model_copy(update=smtp_settings)


@pytest.fixture
def received_messages(settings):
    handler = RecordingHandler()
    controller = Controller(handler, settings.smtp_host, settings.smtp_port, ready_timeout=30)
    controller.start()
    yield handler.messages
    controller.stop()


def test_operator_is_told_the_version_that_a_job_activated(settings, engine, received_messages):
    add_job(settings, engine)

    run_queued_jobs(settings, engine)

    [message] = received_messages
    assert message["X-RcptTo"] == "operator@example.com"
    assert message["Subject"] == "Largo: scoring model update succeeded"
    assert b"New model version: 2" in message.get_payload(0).get_payload(decode=True)


def test_reason_for_a_failure_is_sent_as_plain_text(settings, engine, received_messages):
    add_job(settings, engine, content=b'{"<b>penalty</b>": 1}')

    run_queued_jobs(settings, engine)

    [message] = received_messages
    [body] = message.get_payload()
    assert message["Subject"] == "Largo: scoring model update failed"
    assert body.get_content_type() == "text/plain"
    assert b"<b>penalty</b>" in body.get_payload(decode=True)


def test_unreachable_smtp_server_does_not_stop_the_jobs(settings, engine):
    job_ids = [add_job(settings, engine), add_job(settings, engine)]

    run_queued_jobs(settings, engine)

    assert {read_job(engine, job_id).state for job_id in job_ids} == {JobState.SUCCEEDED}
