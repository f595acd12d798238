#!/bin/sh
set -eu

ps -A -c -r -o %cpu,%mem,command | head -n 11
