"""Identifies a client for rate limiting."""

from ipaddress import IPv6Address, IPv6Network

from flask import request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, since one subscriber owns a whole /64."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
