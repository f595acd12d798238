#!/bin/sh
set -eu

# caffeinate continues in the background after this script has finished.
nohup caffeinate -i -t 3600 >/dev/null 2>&1 &
echo "This Mac stays awake for one hour."
