"""Live updates: PostgreSQL notifications relayed to WebSocket clients."""
