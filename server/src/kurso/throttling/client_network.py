from ipaddress import IPv4Address, IPv6Network, ip_address

from fastapi import Request

# One subscriber controls at least a /64.
IPV6_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address or IPv6 prefix. Clients without one share a value."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
