package runner

const (
	defaultShell  = "/bin/bash"
	defaultLocale = "C.UTF-8"
)
