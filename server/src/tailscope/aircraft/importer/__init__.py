"""Imports the FAA's releasable aircraft archive."""
