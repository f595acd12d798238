#!/bin/sh
set -eu

pmset displaysleepnow
echo "The display is asleep."
