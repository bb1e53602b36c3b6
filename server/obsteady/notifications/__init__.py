"""Change notices, sent by mail to the account holder."""
