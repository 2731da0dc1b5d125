from tailscope.entitlements.routes import RECEIPTS_PER_CLIENT


def post_receipt(server, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return server.client.post("/entitlements", json={"receipt": "receipt"}, headers=headers)


def exhaust_rate_limit(server, forwarded_for):
    for _ in range(RECEIPTS_PER_CLIENT.rate.amount):
        post_receipt(server, forwarded_for)


def test_clients_behind_the_proxy_have_separate_rate_limits(server):
    exhaust_rate_limit(server, "192.0.2.1")

    assert post_receipt(server, "192.0.2.1").status_code == 429
    assert post_receipt(server, "192.0.2.2").status_code == 422


def test_only_the_address_that_the_proxy_appended_counts(server):
    exhaust_rate_limit(server, "192.0.2.3")

    assert post_receipt(server, "192.0.2.4, 192.0.2.3").status_code == 429
