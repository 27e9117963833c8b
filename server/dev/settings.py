from pathlib import Path

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, PostgresDsn

from dueleaf.core.settings import Settings


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://postgres@127.0.0.1:5432/dueleaf_dev")
    public_base_url: HttpUrl = Field(
        default_factory=lambda values: HttpUrl(f"http://{values['host']}:{values['port']}")
    )
    media_storage_url: str = str(Path(__file__).parents[1] / ".media")
    operator_name: str = "Example Operator Ltd"
    operator_email: EmailStr = "support@dueleaf.example"
    database_pool_size: PositiveInt = 5
    # The end-to-end tests sign in hundreds of times from one address.
    hourly_codes_per_address: PositiveInt = 100_000
