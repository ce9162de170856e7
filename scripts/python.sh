#!/bin/sh
# Runs the server's Python from the repository root, with `shoplark` and `dev` importable.
cd "$(dirname "$0")/.." || exit 1
if [ ! -x server/.venv/bin/python ]; then
  echo "Install the server's packages first: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt" >&2
  exit 1
fi
PYTHONPATH="$PWD/server:$PWD" exec server/.venv/bin/python "$@"
