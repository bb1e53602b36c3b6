"""Malformed input gets a documented 4xx with the uniform body, on every route."""

import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.entries import build_entry, create_entry, list_entries
from tests.support.routes import OPERATIONS, fill_path

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_ROUTES = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]
PARAMETER_ROUTES = [(method, path) for method, path in OPERATIONS if "{" in path]

MALFORMED_BODIES = [
    b"{",
    b"[1]",
    b"NaN",
    b'"\\ud800"',
    b"\xff\xfe\xfd",
    b"\x00" * 10,
    b"[" * 30_000 + b"]" * 30_000,
    b"9" * 10_000,
]
MALFORMED_CONTENT_TYPES = ["text/plain", "multipart/form-data", "multipart/form-data; boundary=x"]
MALFORMED_PARAMETERS = ["0", "-1", "1e3", "9" * 30, "\x00", "' OR 1=1 --", "é", "x" * 2000]

HOSTILE_SCALARS = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(st.characters()),
    st.sampled_from(["\x00", "\ud800", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]),
)
HOSTILE_VALUES = st.one_of(
    HOSTILE_SCALARS,
    st.lists(HOSTILE_SCALARS, max_size=3),
    st.dictionaries(st.text(), HOSTILE_SCALARS, max_size=2),
)


def assert_documented_client_error(response, method, path):
    assert 400 <= response.status_code < 500
    assert str(response.status_code) in OPERATIONS[method, path]["responses"]
    assert response.json().keys() == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_malformed_body_is_refused_and_changes_nothing(client, method, path):
    entry = create_entry(client)

    for body in MALFORMED_BODIES:
        url = fill_path(path, entry["id"])
        response = client.request(method, url, content=body, headers=JSON_HEADERS)
        assert_documented_client_error(response, method, path)
    assert list_entries(client) == [entry]


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_wrong_content_type_is_refused(client, method, path):
    for content_type in MALFORMED_CONTENT_TYPES:
        headers = {"Content-Type": content_type}
        response = client.request(method, fill_path(path), content=b"\xff--x", headers=headers)
        assert_documented_client_error(response, method, path)


@pytest.mark.parametrize(("method", "path"), PARAMETER_ROUTES)
def test_malformed_path_parameter_is_refused(client, method, path):
    for parameter in MALFORMED_PARAMETERS:
        response = client.request(method, fill_path(path, quote(parameter)))
        assert_documented_client_error(response, method, path)


@pytest.mark.parametrize("name", ["cursor", "limit"])
def test_malformed_history_parameter_is_refused(client, name):
    for parameter in MALFORMED_PARAMETERS:
        response = client.get("/phone-entries/history", params={name: parameter})
        assert_documented_client_error(response, "GET", "/phone-entries/history")


@pytest.mark.parametrize(
    ("method", "path", "field_names"),
    [
        ("POST", "/auth/login", ["username", "password"]),
        ("POST", "/phone-entries", list(build_entry())),
        ("PUT", "/phone-entries/{id}", [*build_entry(), "updatedAt"]),
        ("PUT", "/phone-entries/order", ["ids"]),
    ],
)
@settings(max_examples=80, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(data=st.data())
def test_any_value_of_one_field_causes_no_server_error(
    client, login, method, path, field_names, data
):
    entry = create_entry(client)
    valid_body = login.credentials | entry | {"id": build_entry()["id"]}
    body = valid_body | {data.draw(st.sampled_from(field_names)): data.draw(HOSTILE_VALUES)}

    response = client.request(
        method, fill_path(path, entry["id"]), content=json.dumps(body), headers=JSON_HEADERS
    )

    assert str(response.status_code) in OPERATIONS[method, path]["responses"].keys() - {"503"}


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("size", "expected_status"), [(65_536, 201), (65_537, 413)])
def test_json_body_limit_is_64_kb(client, size, expected_status, is_chunked):
    body = json.dumps(build_entry()).ljust(size).encode()

    response = client.post(
        "/phone-entries", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert response.status_code == expected_status
    assert response.headers["Content-Type"] == "application/json"


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/unknown", "not_found"), ("PATCH", "/phone-entries", "method_not_allowed")],
)
def test_unknown_route_has_the_uniform_error_body(client, method, path, expected_code):
    assert client.request(method, path).json()["code"] == expected_code
