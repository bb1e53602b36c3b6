"""Builders of the files that the importer's tests read."""

import csv
import io
from pathlib import Path

from openpyxl import Workbook

from obsteady.imports.parser import parse_file

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def build_csv(rows, *, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_dial_string(number, extension):
    digits = "".join(char for char in number or "" if char in "+0123456789")
    return f"{digits},{extension}" if extension else digits


def summarize_file(content):
    """Return each row's error code, or its label and dial string."""
    return [
        row.error.code
        if row.error
        else (row.values.label, build_dial_string(row.values.number, row.values.extension))
        for row in parse_file(content).rows
    ]


def summarize_text(text):
    return summarize_file(text.encode())
