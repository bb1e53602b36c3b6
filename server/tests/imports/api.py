"""Shortcuts for the import routes."""


def upload_file(client, content, name="numbers.csv"):
    return client.post("/phone-entries/imports", files={"file": (name, content)})


def create_preview(client, *lines):
    content = "\n".join(["Name,Phone", *lines]).encode()
    return upload_file(client, content).raise_for_status().json()


def confirm_preview(client, preview, replace_row_numbers=None):
    body = None if replace_row_numbers is None else {"replaceRowNumbers": replace_row_numbers}
    return client.post(f"/phone-entries/imports/{preview['id']}/confirm", json=body)
