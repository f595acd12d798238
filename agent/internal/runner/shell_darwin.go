package runner

const defaultShell = "/bin/zsh"
