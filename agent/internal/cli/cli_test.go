package cli

import (
	"context"
	"strings"
	"testing"
)

type cliResult struct {
	stdout   string
	stderr   string
	exitCode int
}

func runCLI(t *testing.T, dataDirectory string, arguments ...string) cliResult {
	t.Helper()
	return runCLIUntil(t.Context(), dataDirectory, arguments...)
}

// runCLIUntil interrupts the command when ctx ends, as Ctrl-C does.
func runCLIUntil(ctx context.Context, dataDirectory string, arguments ...string) cliResult {
	var stdout, stderr strings.Builder
	app := &application{dataDirectory: dataDirectory, version: "1.2.3"}
	exitCode := app.execute(ctx, append([]string{}, arguments...), &stdout, &stderr)
	return cliResult{stdout: stdout.String(), stderr: stderr.String(), exitCode: exitCode}
}
