import pytest
from limits import RateLimitItemPerHour

from tailscope.errors import RateLimitedError
from tailscope.rate_limits import RateLimit, RateLimiter

LIMIT = RateLimit(name="probe", rate=RateLimitItemPerHour(1), message="Too many requests.")


def test_request_past_the_limit_is_refused_with_retry_after():
    limiter = RateLimiter()
    limiter.enforce_limit(LIMIT, "first-client")
    limiter.enforce_limit(LIMIT, "second-client")

    with pytest.raises(RateLimitedError) as error:
        limiter.enforce_limit(LIMIT, "first-client")

    assert 0 < int(error.value.headers["Retry-After"]) <= 3600
