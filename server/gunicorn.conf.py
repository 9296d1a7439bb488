"""gunicorn's settings. Set the address with --bind or PORT, and the workers with --workers."""

wsgi_app = "reelcove.app:create_app()"
# Each device keeps a WebSocket open, which costs a greenlet instead of a thread.
worker_class = "gevent"
worker_connections = 4000
# Longer than a load balancer's usual 60 s idle timeout, so it never reuses a closed connection.
keepalive = 75
# An open WebSocket never finishes by itself; devices reconnect to another instance.
graceful_timeout = 10
# The control socket has one default path, which two instances on a host would contend for.
control_socket_disable = True
