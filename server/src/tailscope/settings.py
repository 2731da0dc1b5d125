"""Server configuration, read from environment variables with the prefix TAILSCOPE_."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# RFC 7518 section 3.2: an HS256 key has at least 256 bits.
MIN_SECRET_KEY_LENGTH = 32
TRAFFIC_FEED_URL_PATTERN = r"^https?://([^{}\s]|\{(lat|lon|radius_nm)\})+$"


class Settings(BaseSettings):
    """Settings that every command reads. None is required."""

    model_config = SettingsConfigDict(
        env_prefix="TAILSCOPE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    data_directory: Path = Path("data")
    user_agent: str = "Tailscope/1.0 (aircraft reference)"

    registry_url: str = "https://registry.faa.gov/database/ReleasableAircraft.zip"
    registry_min_row_count: int = 300_000

    drs_url: str = "https://drs.faa.gov/api/drs/data-pull"
    drs_api_key: SecretStr | None = None
    directives_min_row_count: int = 15_000


class ServerSettings(Settings):
    """Settings of the HTTP server."""

    secret_key: Annotated[SecretStr, Field(min_length=MIN_SECRET_KEY_LENGTH)]

    smtp_host: str | None = None
    # None selects the standard port of smtp_security: 587, 465 or 25.
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    traffic_feed_url: Annotated[str, Field(pattern=TRAFFIC_FEED_URL_PATTERN)] | None = None
    traffic_feed_key: SecretStr | None = None
    traffic_feed_key_header: str = "x-api-key"
    traffic_feed_attribution: str | None = None
    traffic_min_interval_seconds: Annotated[float, Field(ge=0, le=50)] = 10
