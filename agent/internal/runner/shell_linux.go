package runner

const defaultShell = "/bin/bash"
