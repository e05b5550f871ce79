"""Schemathesis hooks for fuzzApi.js."""

import json
import os

import schemathesis

SEEDED_IDS = json.loads(os.environ["ARNICA_FUZZ_IDS"])
UUID_LENGTH = 36


@schemathesis.hook
def before_call(_context, case, _kwargs):
    """Replaces generated ids with seeded ones, without which most requests would end at a 404."""
    if case.method.upper() == "DELETE":
        return
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            for name in fields.keys() & SEEDED_IDS.keys():
                if isinstance(fields[name], str) and len(fields[name]) == UUID_LENGTH:
                    fields[name] = SEEDED_IDS[name]
