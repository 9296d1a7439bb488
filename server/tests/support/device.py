"""A signed-in API client."""


class Device:
    def __init__(self, client, email, session):
        self.client = client
        self.email = email
        self.token = session["token"]
        self.user_id = session["userId"]

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.open(path, method=method, headers=headers, **options)

    def push(self, *records, **fields):
        return self.request("POST", "/sync/push", json={"records": list(records), **fields})

    def pull(self, **query):
        return self.request("GET", "/sync/pull", query_string=query)

    def pull_records(self, **query):
        return self.pull(**query).json["records"]
