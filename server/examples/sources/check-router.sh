#!/bin/sh
set -eu

router=$(route -n get default | awk '$1 == "gateway:" { print $2 }')
if [ -z "$router" ]; then
  echo "This Mac has no route to a router." >&2
  exit 1
fi
ping -q -c 5 "$router"
