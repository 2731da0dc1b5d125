"""Compares an aircraft's serial number with a directive's applicability paragraph."""

from tailscope.directives.serials.labels import match_serial

__all__ = ["match_serial"]
