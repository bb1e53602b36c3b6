"""Comparison of parsed rows with each other and with the stored entries."""

from collections import defaultdict
from collections.abc import Sequence

from obsteady.imports.cells import normalize_cell
from obsteady.imports.schemas import ImportRow, ImportRowError, ImportRowStatus
from obsteady.phone_entries.schemas import NUMBER_SEPARATOR_PATTERN, PhoneEntry, PhoneEntryValues

RowWithValues = tuple[ImportRow, PhoneEntryValues]


def classify_rows(rows: Sequence[ImportRow], entries: Sequence[PhoneEntry]) -> list[ImportRow]:
    """Return `rows` in the same order, with each new row's status decided against `entries`."""
    entries_by_label: dict[str, list[PhoneEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_label[_normalize_label(entry.label)].append(entry)
    rows_by_label: dict[str, list[RowWithValues]] = defaultdict(list)
    for row in rows:
        if row.values:
            rows_by_label[_normalize_label(row.values.label)].append((row, row.values))

    classified_rows = {
        row.row_number: row
        for label, label_rows in rows_by_label.items()
        for row in _classify_label_rows(label_rows, entries_by_label[label])
    }
    return [classified_rows.get(row.row_number, row) for row in rows]


def _classify_label_rows(rows: list[RowWithValues], entries: list[PhoneEntry]) -> list[ImportRow]:
    """Classify rows that share a label. At most one of them is new or changed."""
    duplicates: list[ImportRow] = []
    unmatched_rows: dict[tuple[str | None, ...], RowWithValues] = {}
    for row, values in rows:
        dial_key = _get_dial_key(values)
        if entry := next((entry for entry in entries if _is_unchanged(entry, values)), None):
            duplicates.append(_update_row(row, ImportRowStatus.DUPLICATE, stored_entry=entry))
        elif dial_key in unmatched_rows:
            row_number = unmatched_rows[dial_key][0].row_number
            duplicates.append(
                _update_row(row, ImportRowStatus.DUPLICATE, duplicate_of_row_number=row_number)
            )
        else:
            unmatched_rows[dial_key] = (row, values)

    # The only row that may use the label: one that equals a stored entry, else the first.
    primary_row = next((row for row in duplicates if row.stored_entry), None)
    results = list(duplicates)
    for row, values in unmatched_rows.values():
        if primary_row:
            results.append(
                _reject_row(
                    row,
                    f"Row {primary_row.row_number} has the same name with another number. "
                    "Give each row its own name, such as “Lab days” and “Lab nights”.",
                )
            )
        else:
            primary_row = row
            results.append(_classify_unmatched_row(row, values, entries))
    return results


def _classify_unmatched_row(
    row: ImportRow, values: PhoneEntryValues, entries: list[PhoneEntry]
) -> ImportRow:
    if not entries:
        return row
    if len(entries) > 1:
        return _reject_row(
            row,
            f"The phone book has {len(entries)} entries with this name, so it is not clear which "
            "one to replace. Rename this row, or edit the entry in the phone book.",
        )
    [entry] = entries
    return _update_row(
        row, ImportRowStatus.CHANGED, stored_entry=entry, values=_merge_values(entry, values)
    )


def _merge_values(entry: PhoneEntry, values: PhoneEntryValues) -> PhoneEntryValues:
    """Apply the row's number and internal code to `entry`. An empty one keeps the stored value."""
    number_source = values if values.number else entry
    return PhoneEntryValues(
        label=entry.label,
        number=number_source.number,
        extension=number_source.extension,
        internal_code=values.internal_code or entry.internal_code,
        category=entry.category,
        linked_checklist_ids=entry.linked_checklist_ids,
    )


def _is_unchanged(entry: PhoneEntry, values: PhoneEntryValues) -> bool:
    return _get_dial_key(_merge_values(entry, values)) == _get_dial_key(entry)


def _get_dial_key(values: PhoneEntryValues) -> tuple[str | None, ...]:
    return NUMBER_SEPARATOR_PATTERN.sub("", values.number), values.extension, values.internal_code


def _normalize_label(label: str) -> str:
    return normalize_cell(label).casefold()


def _reject_row(row: ImportRow, message: str) -> ImportRow:
    error = ImportRowError(code="repeated_label", message=message)
    return _update_row(row, ImportRowStatus.ERROR, values=None, error=error)


def _update_row(row: ImportRow, status: ImportRowStatus, **fields: object) -> ImportRow:
    return row.model_copy(update={"status": status, **fields})
