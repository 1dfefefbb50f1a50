import pytest

from dev.settings import DevSettings
from tutti.services.authentication import hash_client_ip


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("2001:db8::1", "2001:db8::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
    ],
)
def test_addresses_are_grouped_by_subscriber(first_host, second_host, is_same_client):
    hashes = {hash_client_ip(DevSettings(), host) for host in (first_host, second_host)}

    assert (len(hashes) == 1) is is_same_client
