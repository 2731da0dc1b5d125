"""The Tailscope server."""
