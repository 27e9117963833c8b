import sys
from typing import Self

from pydantic import EmailStr, HttpUrl, PositiveInt, PostgresDsn, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, EnvSettingsSource, SettingsConfigDict

# Below the 30 seconds that Kubernetes allows by default between SIGTERM and SIGKILL.
SHUTDOWN_TIMEOUT_SECONDS = 25


class EnvironmentSettings(BaseSettings):
    """Base class of settings that are read from environment variables."""

    # The input of a validation error can hold a password.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    @classmethod
    def load_or_exit(cls) -> Self:
        """End the process with one line that names each missing or invalid variable, if any."""
        try:
            return cls()
        except ValidationError as error:
            sys.exit(f"Cannot start: {'; '.join(map(cls._describe_error, error.errors()))}.")

    @classmethod
    def load_if_configured(cls) -> Self | None:
        """Return None if none of the variables is set. An incomplete set ends the process."""
        return cls.load_or_exit() if EnvSettingsSource(cls)() else None

    @classmethod
    def _describe_error(cls, error: ErrorDetails) -> str:
        variable_name = f"{cls.model_config['env_prefix']}{error['loc'][0]}".upper()
        if error["type"] == "missing":
            return f"{variable_name} is not set"
        return f"{variable_name} is invalid ({error['msg']})"


class DatabaseSettings(EnvironmentSettings):
    database_url: PostgresDsn
    database_pool_size: PositiveInt = 7
    statement_timeout_ms: PositiveInt = 30_000
    lock_timeout_ms: PositiveInt = 15_000
    # PostgreSQL disconnects a process that holds a business lock and sends nothing for this long.
    idle_lock_timeout_ms: PositiveInt = 20_000


class Settings(DatabaseSettings):
    """Settings of the API and the worker. An adapter declares its own in its module."""

    host: str = "127.0.0.1"
    port: int = 8000
    public_base_url: HttpUrl
    # Such as file:///var/lib/dueleaf/media or s3://bucket/prefix.
    media_storage_url: str
    # The legal pages name who runs the service, and where to send a deletion request.
    operator_name: str
    operator_email: EmailStr
    process_pool_size: PositiveInt = 2
    recognition_timeout_seconds: PositiveInt = 60
    # Base64 adds 37%, which keeps the email under the common limit of 20 MB.
    max_attachment_bytes: PositiveInt = 14_000_000
    # About 700 photos.
    daily_upload_bytes_per_business: PositiveInt = 500_000_000
    hourly_codes_per_contact: PositiveInt = 5
    hourly_codes_per_address: PositiveInt = 60
