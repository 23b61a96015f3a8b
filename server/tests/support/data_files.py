"""Edits a temporary copy of the sample data files."""

import json

import pytest

from tillera_server.reference.errors import ReferenceDataError
from tillera_server.reference.files.directory import read_directory


class DataFiles:
    def __init__(self, directory):
        self.directory = directory

    def read_text(self, name):
        return (self.directory / name).read_text(encoding="utf-8")

    def write_text(self, name, text, encoding="utf-8"):
        (self.directory / name).write_bytes(text.encode(encoding))

    def replace_text(self, name, old, new):
        """Replace the first occurrence of `old`."""
        text = self.read_text(name)
        assert old in text
        self.write_text(name, text.replace(old, new, 1))

    def remove_lines(self, name, substring):
        lines = self.read_text(name).splitlines(keepends=True)
        self.write_text(name, "".join(line for line in lines if substring not in line))

    def set_first_boundary(self, ring):
        collection = json.loads(self.read_text("regions.geojson"))
        collection["features"][0]["geometry"]["coordinates"] = [ring]
        self.write_text("regions.geojson", json.dumps(collection))

    def remove_second_region(self):
        collection = json.loads(self.read_text("regions.geojson"))
        del collection["features"][1]
        self.write_text("regions.geojson", json.dumps(collection))
        self.remove_lines("standards.csv", "DE-BY")

    def read_payload(self):
        return read_directory(self.directory)

    def read_error(self):
        with pytest.raises(ReferenceDataError) as error:
            self.read_payload()
        return str(error.value)
