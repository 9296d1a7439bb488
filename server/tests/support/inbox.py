"""An aiosmtpd handler that keeps what it receives."""

import re
from collections import defaultdict
from email import message_from_bytes, policy

from tests.support.polling import wait_until


class Inbox:
    def __init__(self):
        self.messages_by_recipient = defaultdict(list)
        self.refusals_by_recipient = defaultdict(list)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusals_by_recipient[address]:
            return self.refusals_by_recipient[address].pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages_by_recipient[recipient].append(message)
        return "250 OK"

    def take_message(self, email):
        return wait_until(lambda: self.messages_by_recipient[email]).pop(0)

    def take_code(self, email):
        text = self.take_message(email).get_body("plain").get_content()
        return re.search(r"\b[0-9]{6}\b", text).group()
