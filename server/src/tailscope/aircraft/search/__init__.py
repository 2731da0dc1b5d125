"""Finds models and registrations from typed text."""
