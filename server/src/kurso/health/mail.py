from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from kurso.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


async def send_operator_mail(settings: Settings, subject: str, body: str) -> None:
    """Sends nothing without SMTP_HOST. Raises if the SMTP server does not accept the message."""
    if settings.smtp_host is None:
        return
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.sender_email,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[settings.operator_email], subject=subject, body=body, subtype=MessageType.plain
    )
    await FastMail(config).send_message(message)
