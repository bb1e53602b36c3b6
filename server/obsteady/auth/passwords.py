"""bcrypt hashing. Both functions block for about 250 ms; a server calls them in a thread."""

import bcrypt

MAXIMUM_PASSWORD_BYTES = 72


def is_hashable_password(password: str) -> bool:
    return len(password.encode()) <= MAXIMUM_PASSWORD_BYTES


def hash_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt()).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare `password` with `password_hash`, which is None for an unknown username."""
    if not is_hashable_password(password):
        return False
    if password_hash is None:
        # Equalize the response time, which would otherwise reveal which usernames exist.
        hash_password(password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
