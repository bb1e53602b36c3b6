"""Mapping of category names, as people write them, to the stored categories."""

import re

from obsteady.imports.cells import extract_words
from obsteady.phone_entries.schemas import PhoneCategory

_CATEGORY_PATTERNS: dict[PhoneCategory, str] = {
    PhoneCategory.BLOOD_BANK: r"blood ?bank|blood|transfusion (services?|medicine|lab)",
    PhoneCategory.MTP: (
        r"(mtp|massive (transfusion|ha?emorrhage))( protocol)?( mtp)?( activation| line)?"
    ),
    PhoneCategory.CODE_TEAM: (
        r"codes?|(code|emergency|arrest) ?teams?|rrt"
        r"|((ob|obstetric|neonatal) code|code (blue|ob)|rapid response|cardiac arrest)( team)?"
    ),
    PhoneCategory.LAB: r"((main|core|stat) )?(labs?|laboratory)",
    PhoneCategory.PHARMACY: r"((main|central|inpatient) )?pharmacy|pharm|rx",
    PhoneCategory.OTHER: r"other",
}


def parse_category(category_text: str, label: str) -> PhoneCategory:
    """Return the category that `category_text` names, else the one that `label` names.

    The fallback puts "Blood Bank" on the quick-call bar when a list has no category column.
    """
    for words in (extract_words(category_text), extract_words(label)):
        for category, pattern in _CATEGORY_PATTERNS.items():
            if re.fullmatch(pattern, words):
                return category
    return PhoneCategory.OTHER
