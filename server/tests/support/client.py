import json
import socket
from contextlib import contextmanager

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.builders import build_image, generate_email
from tests.support.polling import TIMEOUT_SECONDS

PASSWORD = "candy red 2 stage"


class ApiClient(httpx.Client):
    """The routes that need no access token."""

    def __init__(self, base_url):
        super().__init__(
            base_url=base_url,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # A reused connection can race with the server's keep-alive timeout.
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    def register(self, email, password=PASSWORD):
        return self.post("/auth/register", json={"email": email, "password": password})

    def log_in(self, email, password=PASSWORD, headers=None):
        body = {"email": email, "password": password}
        return self.post("/auth/login", json=body, headers=headers)

    def refresh_session(self, refresh_token):
        return self.post("/auth/refresh", json={"refreshToken": refresh_token})

    def log_out(self, refresh_token):
        return self.post("/auth/logout", json={"refreshToken": refresh_token})

    def request_reset(self, email):
        return self.post("/auth/reset", json={"email": email})

    def submit_new_password(self, token, password):
        return self.post("/reset-password", data={"token": token, "password": password})

    def create_user(self, email=None):
        return UserClient(self, self.register(email or generate_email()).raise_for_status().json())

    def create_session(self, email):
        return UserClient(self, self.log_in(email).raise_for_status().json())

    def open_socket(self):
        return connect(str(self.base_url.copy_with(scheme="ws", path="/events")), proxy=None)


class UserClient:
    """One signed-in session."""

    def __init__(self, api, session):
        self.api = api
        self.id = session["user"]["id"]
        self.email = session["user"]["email"]
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.api.request(method, path, headers=headers, **options)

    def upload_photo(self, photo_id, content=None, file_name="photo.jpg", **fields):
        file = (file_name, build_image() if content is None else content, "image/jpeg")
        form = {"photoId": photo_id, **fields}
        return self.request("POST", "/photos", data=form, files={"file": file})

    def download_photo(self, photo_id):
        return self.request("GET", f"/photos/{photo_id}")

    def delete_photo(self, photo_id):
        return self.request("DELETE", f"/photos/{photo_id}")

    def push_changes(self, *changes):
        # httpx's own encoder rejects unpaired surrogates and NaN.
        content = json.dumps({"changes": changes})
        headers = {"Content-Type": "application/json"}
        return self.request("POST", "/sync/push", headers, content=content)

    def pull_records(self, **params):
        return self.request("GET", "/sync/pull", params=params)

    def delete_account(self):
        return self.request("DELETE", "/account")

    @contextmanager
    def open_events(self):
        with self.api.open_socket() as websocket:
            websocket.send(json.dumps({"accessToken": self.access_token}))
            assert receive_event(websocket) == {"type": "ready"}
            yield websocket

    @contextmanager
    def start_upload(self, photo_id, content, sent_byte_count):
        """Send the headers and the start of the body. Yield the socket and the unsent bytes."""
        request = self.api.build_request(
            "POST",
            "/photos",
            headers={"Authorization": f"Bearer {self.access_token}"},
            data={"photoId": photo_id},
            files={"file": ("photo.jpg", content)},
        )
        body = request.read()
        header_lines = b"".join(b"%s: %s\r\n" % header for header in request.headers.raw)
        address = (request.url.host, request.url.port)
        with socket.create_connection(address, TIMEOUT_SECONDS) as connection:
            connection.sendall(b"POST /photos HTTP/1.1\r\n%s\r\n" % header_lines)
            connection.sendall(body[:sent_byte_count])
            yield connection, body[sent_byte_count:]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert get_error(response) == (422, "validation_failed")
    return {error["field"]: error["message"] for error in response.json()["fieldErrors"]}


def read_status_code(connection):
    with connection.makefile("rb") as stream:
        return int(stream.readline().split()[1])


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code
