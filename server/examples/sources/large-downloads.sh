#!/bin/sh
set -eu

# A refused permission fails the run here, instead of looking like an empty directory.
cd "$HOME/Downloads"
ls >/dev/null

# One block is 512 bytes.
report=$(find . -type f -size +204800 -exec du -m {} + | sort -rn | head -n 15 |
  sed -E 's|^([0-9]+)[[:space:]]+\./|\1 MB  |')
echo "${report:-Downloads has no file over 100 MB.}"
