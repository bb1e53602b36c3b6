"""The text of a change notice."""

from collections.abc import Sequence
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from obsteady.phone_entries.schemas import (
    ChangeKind,
    PhoneCategory,
    PhoneEntryChange,
    PhoneEntryValues,
)

KIND_LABELS = {
    ChangeKind.ADD: "Added",
    ChangeKind.EDIT: "Edited",
    ChangeKind.DELETE: "Deleted",
    ChangeKind.RESTORE: "Restored",
}
CATEGORY_LABELS = {
    PhoneCategory.BLOOD_BANK: "Blood bank",
    PhoneCategory.MTP: "Massive transfusion",
    PhoneCategory.CODE_TEAM: "Code team",
    PhoneCategory.LAB: "Lab",
    PhoneCategory.PHARMACY: "Pharmacy",
    PhoneCategory.OTHER: "Other",
}
CLOSING_TEXT = "If a change is wrong, open Phone Book in OB Steady and restore it from History."


def build_notice(
    institution_name: str, changes: Sequence[PhoneEntryChange], sender: str, recipient: str
) -> EmailMessage:
    count_text = "1 change" if len(changes) == 1 else f"{len(changes)} changes"
    message = EmailMessage()
    # The subject holds no user text: mail clients decode "=?...?=" sequences in headers.
    message["Subject"] = f"OB Steady: {count_text} to your shared phone book"
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    paragraphs = [
        f"The shared phone book of {institution_name} has {count_text}.",
        *map(_format_change, changes),
        CLOSING_TEXT,
    ]
    message.set_content("\n\n".join(paragraphs), cte="quoted-printable")
    return message


def _format_change(change: PhoneEntryChange) -> str:
    time_text = f"{change.changed_at:%Y-%m-%d %H:%M} UTC"
    lines = [f"{KIND_LABELS[change.kind]} by {change.username}, {time_text}"]
    if change.before:
        lines.append(f"  Old: {_format_values(change.before)}")
    if change.after:
        lines.append(f"  New: {_format_values(change.after)}")
    return "\n".join(lines)


def _format_values(values: PhoneEntryValues) -> str:
    parts = [values.label]
    if values.number:
        parts.append(values.number + (f" ext. {values.extension}" if values.extension else ""))
    if values.internal_code:
        parts.append(f"house phone {values.internal_code}")
    parts.append(f"category {CATEGORY_LABELS[values.category]}")
    if values.linked_checklist_ids:
        parts.append(f"linked to {', '.join(values.linked_checklist_ids)}")
    return " | ".join(parts)
