"""Builds an index without a database."""

from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective


def build_directive(directive_id, make, *models, **overrides):
    """`make` is one make, a list of makes or None."""
    values = {
        "sort_key": directive_id,
        "kind": "aircraft",
        "is_current": True,
        "title": "",
        "subject": "",
        "applicability": "",
        "makes": [make] if isinstance(make, str) else make or [],
    }
    return IndexedDirective(id=directive_id, models=models, **values | overrides)


def build_model_index(models_by_make, kind="aircraft"):
    """Return an index with one directive per model, whose id is the model's name."""
    return DirectiveIndex(
        build_directive(model, make, model, kind=kind)
        for make, models in models_by_make.items()
        for model in models
    )


def get_bases_by_id(match):
    return {directive.id: basis for directive, basis in match.get_bases().items()}


def get_ids(match):
    return set(get_bases_by_id(match))
