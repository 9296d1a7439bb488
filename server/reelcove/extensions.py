"""Flask extensions, bound to an application by the factory."""

from flask_limiter import Limiter
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from reelcove.client_address import get_client_network
from reelcove.models import Base

db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})
limiter = Limiter(get_client_network)
mail = Mail()
migrate = Migrate()
