"""The development server: stand-ins, sample data and test logins. Not part of the wheel.

Imports inside this package are relative, because it runs as `server.dev` from the repository root
and the tests import it as `dev`.
"""
