from tests.directives.factories import add_directive


def get_state(directive):
    return directive.status, directive.superseded_by


def test_successor_can_name_the_predecessor(session):
    original = add_directive(session, "87-20-03 R2", is_historical=True)
    add_directive(session, "2011-10-09", predecessor_numbers=["87-20-03 R2"])

    assert get_state(original) == ("superseded", "2011-10-09")


def test_successor_without_a_document_is_still_named(session):
    original = add_directive(session, is_historical=True, successor_numbers=["2020-01-01"])

    assert get_state(original) == ("superseded", "2020-01-01")


def test_directive_stays_current_while_drs_says_so(session):
    original = add_directive(session, "2024-25-06")
    add_directive(session, "2026-17-04", predecessor_numbers=["2024-25-06"])

    assert get_state(original) == ("current", "2026-17-04")


def test_reference_to_itself_is_ignored(session):
    directive = add_directive(session, "2011-10-09", successor_numbers=["2011-10-09"])

    assert get_state(directive) == ("current", None)


def test_rescinded_directive_and_its_notice_are_not_current(session):
    original = add_directive(session, "2025-05-14", is_historical=True)
    notice = add_directive(
        session, "2025-05-14 R1", is_rescission_notice=True, predecessor_numbers=["2025-05-14"]
    )

    assert get_state(original) == get_state(notice) == ("rescinded", None)


def test_notice_does_not_end_a_directive_that_drs_lists_as_current(session):
    original = add_directive(session, "2025-05-14")
    add_directive(
        session, "2026-01-01", is_rescission_notice=True, predecessor_numbers=["2025-05-14"]
    )

    assert original.status == "current"


def test_notice_can_reuse_the_original_number(session):
    original = add_directive(session, "2021-05-02", is_historical=True)
    add_directive(session, "2021-05-02", id="notice", is_rescission_notice=True)

    assert original.status == "rescinded"


def test_shared_number_links_only_the_same_product(session):
    cessna = add_directive(session, "2017-17-03", is_historical=True)
    other = add_directive(session, "2017-17-03", id="other", makes=["MD"], models=["MD900"])
    add_directive(session, "2020-01-01", predecessor_numbers=["2017-17-03"])

    assert (cessna.superseded_by, other.superseded_by) == ("2020-01-01", None)


def test_final_rule_replaces_its_emergency_directive(session):
    emergency = add_directive(session, "2026-18-52", id="emergency", is_final_rule=False)
    final_rule = add_directive(session, "2026-18-52")

    assert (emergency.status, final_rule.status) == ("superseded", "current")


def test_emergency_directive_with_more_models_than_its_final_rule_stays_current(session):
    emergency = add_directive(
        session, "2026-18-52", id="emergency", is_final_rule=False, models=["172N", "172P"]
    )
    add_directive(session, "2026-18-52", models=["172N"])

    assert emergency.status == "current"


def test_new_successor_changes_the_content_hash(session):
    original = add_directive(session, "2011-10-09")
    previous_hash = original.content_hash

    add_directive(session, "2026-01-01", predecessor_numbers=["2011-10-09"])

    assert original.content_hash != previous_hash
