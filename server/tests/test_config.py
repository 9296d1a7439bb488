import pytest

from reelcove.config import ConfigurationError, load_config


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY", "MAIL_SERVER", "MAIL_DEFAULT_SENDER"]
)
def test_names_a_missing_variable(environment, name):
    with pytest.raises(ConfigurationError, match=f"{name}: Missing"):
        load_config({**environment, name: " "})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/reelcove"),
        ("REDIS_URL", ":hunter2@localhost"),
        ("MAIL_PORT", "hunter2"),
        ("CODE_REQUEST_IP_LIMIT", "hunter2"),
    ],
)
def test_names_an_invalid_variable_without_its_value(environment, name, value):
    with pytest.raises(ConfigurationError, match=name) as raised:
        load_config({**environment, name: value})

    assert "hunter2" not in str(raised.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_selects_psycopg_for_each_url_scheme(environment, scheme):
    config = load_config({**environment, "DATABASE_URL": f" {scheme}://localhost/reelcove\r\n"})

    assert str(config["SQLALCHEMY_DATABASE_URI"]) == "postgresql+psycopg://localhost/reelcove"


def test_requires_tls_for_mail_by_default(environment):
    assert load_config({**environment, "MAIL_USE_TLS": ""})["MAIL_USE_TLS"] is True
