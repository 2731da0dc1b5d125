from typing import get_args

from sqlalchemy import select

from dev.samples.directives import load_sample_directives
from tailscope.directives.models import Directive, DirectiveKind, DirectiveStatus


def test_samples_cover_every_kind_and_status(session, settings):
    load_sample_directives(session, settings)

    directives = session.scalars(select(Directive)).all()

    assert len(directives) >= 120
    assert {directive.kind for directive in directives} == set(get_args(DirectiveKind))
    assert {directive.status for directive in directives} == set(get_args(DirectiveStatus))
