"""Tells the operator by e-mail how a job ended."""

import asyncio
import logging

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from largo.jobs.schemas import JobStatus
from largo.settings import Settings

SMTP_TIMEOUT_S = 15

logger = logging.getLogger(__name__)


def send_job_mail(settings: Settings, job: JobStatus) -> None:
    """Do nothing without SMTP_HOST. A delivery failure is logged and does not affect the job."""
    if not settings.smtp_host:
        return
    message = MessageSchema(
        recipients=[NameEmail("Largo operator", settings.operator_email)],
        subject=f"Largo: {job.kind.replace('_', ' ')} update {job.state}",
        body=f"Job: {job.id}\nNew model version: {job.model_version or 'none'}\n\n{job.message}\n",
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(FastMail(_build_connection_config(settings)).send_message(message))
    except (ConnectionErrors, SMTPException) as error:
        logger.warning("Cannot send the mail of job %s through SMTP_HOST: %s", job.id, error)


def _build_connection_config(settings: Settings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.sender_email,
        MAIL_FROM_NAME="Largo",
        TIMEOUT=SMTP_TIMEOUT_S,
    )
