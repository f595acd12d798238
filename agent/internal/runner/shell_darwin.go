package runner

const (
	defaultShell  = "/bin/zsh"
	defaultLocale = "en_US.UTF-8"
)
