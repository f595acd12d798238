#!/bin/sh
set -eu

softwareupdate --list
