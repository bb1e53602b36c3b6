"""Shared phone entries and their history."""
