"""Institution accounts, sign-in and sessions."""
