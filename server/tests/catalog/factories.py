from tailscope.catalog.figures import build_figures
from tailscope.catalog.loader import get_catalog


def get_entry(model_id):
    return get_catalog().entries_by_model_id[model_id]


def get_figures(entry, *, serial=None, year=None):
    return build_figures(entry, get_catalog().source_titles, serial=serial, year=year)
