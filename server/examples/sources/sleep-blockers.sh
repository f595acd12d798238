#!/bin/sh
set -eu

assertions=$(pmset -g assertions)
blockers=$(printf '%s\n' "$assertions" |
  sed -n -E 's/^ *pid [0-9]+\((.+)\): .* (Prevent[A-Za-z]*Sleep|No[A-Za-z]*SleepAssertion) named: (.*)$/\1: \3/p')
echo "${blockers:-Nothing is keeping this Mac awake.}"
