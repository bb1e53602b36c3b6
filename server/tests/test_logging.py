from tests.support.accounts import create_login, get_token, sign_in
from tests.support.server import TOKEN_SECRET, run_server
from tests.support.sockets import subscribe


def test_log_holds_no_token_password_or_secret(isolated_database):
    login = create_login(isolated_database)
    with run_server(isolated_database) as server:
        client = sign_in(server, login)
        client.post("/auth/login", json={"password": login.password})
        client.post("/auth/login", json={"username": login.password, "password": login.password})
        with subscribe(server, client), isolated_database.simulate_outage():
            client.post("/auth/login", json=login.credentials)
        isolated_database.execute("DROP TABLE device_sessions")  # Provokes a traceback.
        client.post("/auth/login", json=login.credentials)
        server.process.terminate()
        server.process.wait()
        log = server.read_log()

    assert "Traceback" in log
    assert [
        secret for secret in (login.password, get_token(client), TOKEN_SECRET) if secret in log
    ] == []
