"""Requests to a real instance."""

import requests

TIMEOUT_SECONDS = 30


def create_requester(url, token=None):
    def send_request(method, path, headers=(), **options):
        headers = {"Authorization": f"Bearer {token}", **dict(headers)}
        return requests.request(
            method, url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    return send_request
