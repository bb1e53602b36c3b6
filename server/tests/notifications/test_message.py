from uuid import uuid4

from obsteady.notifications.message import build_notice
from obsteady.phone_entries.schemas import PhoneEntryChange
from tests.support.entries import build_entry


def build_change(kind, before=None, after=None):
    return PhoneEntryChange(
        id=1,
        entry_id=uuid4(),
        changed_at="2030-01-02T03:04:05Z",
        username="unit",
        kind=kind,
        before=before,
        after=after,
    )


def test_notice_lists_old_and_new_values():
    code_line = build_entry(label="Code OB", number="", internalCode="55", category="code_team")
    edited_entry = build_entry(extension="12", linkedChecklistIds=["eclampsia"])
    changes = [build_change("edit", build_entry(), edited_entry), build_change("delete", code_line)]

    notice = build_notice("General Hospital", changes, "a@example.org", "b@example.org")

    assert notice.get_content().splitlines() == [
        "The shared phone book of General Hospital has 2 changes.",
        "",
        "Edited by unit, 2030-01-02 03:04 UTC",
        "  Old: Blood Bank | 555 0100 | category Blood bank",
        "  New: Blood Bank | 555 0100 ext. 12 | category Blood bank | linked to eclampsia",
        "",
        "Deleted by unit, 2030-01-02 03:04 UTC",
        "  Old: Code OB | house phone 55 | category Code team",
        "",
        "If a change is wrong, open Phone Book in OB Steady and restore it from History.",
    ]


def test_user_text_appears_only_in_the_plain_text_body():
    text = "<b>Hôpital</b> =?utf-8?q?x?="
    changes = [build_change("add", after=build_entry(label=text))]

    notice = build_notice(text, changes, "a@example.org", "b@example.org")

    assert notice["Subject"] == "OB Steady: 1 change to your shared phone book"
    assert notice.get_content_type() == "text/plain"
    assert notice.get_content().count(text) == 2
