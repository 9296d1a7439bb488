import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from reelcove.auth.mailer import TemporaryMailError, send_code_message
from tests.support.processes import find_free_port


@pytest.fixture(params=["use_tls", "use_ssl"])
def authority(request, app, inbox, monkeypatch):
    """Point the application at a TLS mail server, and yield the CA that signed its certificate."""
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    option = "tls_context" if request.param == "use_tls" else "ssl_context"
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), **{option: context})
    monkeypatch.setattr(app.extensions["mail"], "port", controller.port)
    monkeypatch.setattr(app.extensions["mail"], request.param, True)
    controller.start()
    yield authority
    controller.stop()


def test_delivers_to_a_trusted_server(app, authority, inbox, email, monkeypatch):
    with authority.cert_pem.tempfile() as certificate_path, app.app_context():
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_code_message(email, "123456", "en")

    assert inbox.take_code(email) == "123456"


def test_refuses_an_untrusted_certificate(app, authority, email):
    with app.app_context(), pytest.raises(TemporaryMailError, match="SSLCertVerificationError"):
        send_code_message(email, "123456", "en")
