"""Turns the registry's spellings into makes, models and engines as people name them."""
