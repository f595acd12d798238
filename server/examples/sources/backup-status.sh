#!/bin/sh
set -eu

backup_path=$(tmutil latestbackup)
if [ -z "$backup_path" ]; then
  echo "No Time Machine backup was found." >&2
  exit 1
fi
echo "Latest backup: $(basename "$backup_path" .backup)"
