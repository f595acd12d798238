#!/bin/sh
set -eu

if [ -z "${HOSTDECK_NEW_IP:-}" ]; then
  echo "Nothing to log. Choose the IP change trigger for this script."
  exit 0
fi

mkdir -p "$HOME/Library/Logs"
echo "$(date '+%Y-%m-%d %H:%M') $HOSTDECK_OLD_IP -> $HOSTDECK_NEW_IP" |
  tee -a "$HOME/Library/Logs/ip-changes.log"
