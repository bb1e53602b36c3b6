"""The shared phone book API of OB Steady."""
