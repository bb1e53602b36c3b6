"""Import of a phone list from a CSV or XLSX file."""
