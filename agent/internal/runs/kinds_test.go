package runs_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

// writeApp creates an application whose executables print their own name and exit with code 4.
func writeApp(t *testing.T, executableNames ...string) string {
	t.Helper()
	appPath, err := filepath.EvalSymlinks(t.TempDir())
	require.NoError(t, err)
	appPath = filepath.Join(appPath, "My App.app")
	executableDirectory := filepath.Join(appPath, "Contents", "MacOS")
	require.NoError(t, os.MkdirAll(executableDirectory, 0o700))
	for _, name := range executableNames {
		require.NoError(t, os.WriteFile(filepath.Join(executableDirectory, name), []byte("#!/bin/sh\necho "+name+"; exit 4"), 0o700))
	}
	return appPath
}

func TestShellScriptRunsAsUsersSaveIt(t *testing.T) {
	for fileName, content := range map[string]string{
		"no-shebang":           "[[ -n a ]] && echo ok",
		"shebang.sh":           "#!/bin/sh\necho ok",
		"shebang-env.sh":       "#! /usr/bin/env sh\necho ok",
		"shebang-arguments.sh": "#!/bin/sh -e -u\necho ok",
		"windows.sh":           "\uFEFF#!/bin/sh\r\nif true; then\r\n echo ok\r\nfi\r\n",
		`-it's "a" $(b) 备份.sh`: "echo ok",
	} {
		f := newFixture(t)

		assert.Equal(t, "ok\n", f.runToEnd("run-1", f.importFile(fileName, content)).Output, fileName)
	}
}

func TestShebangChoosesInterpreter(t *testing.T) {
	f := newFixture(t)

	report := f.runToEnd("run-1", f.importFile("a.py", "#!/usr/bin/env cat\nprint(1)\n"))

	assert.Equal(t, "#!/usr/bin/env cat\nprint(1)\n", report.Output)
}

func TestAppleScriptRunsThroughOsascript(t *testing.T) {
	f, path := newFixture(t), oscommandtest.NewPath(t)
	path.Install("osascript", "echo 'Not authorized (-1743)' >&2; exit 1")
	script := f.importFile("Say it.scpt", "FasdUAS")

	report := f.runToEnd("run-1", script)

	assert.Equal(t, [][]string{{f.scripts.GetContentPath(script)}}, path.ListCalls("osascript"))
	assert.Equal(t, "Not authorized (-1743)\n", report.Output)
}

func TestWorkflowRunsThroughAutomator(t *testing.T) {
	f, path := newFixture(t), oscommandtest.NewPath(t)
	path.Install("automator", `cat "$1/document.wflow"`)
	bundle := filepath.Dir(agenttest.WriteFile(t, "Resize.workflow/document.wflow", "steps"))

	report := f.runToEnd("run-1", f.importScript(scripts.ImportRequest{Path: bundle}))

	assert.Equal(t, "steps", report.Output)
}

func TestShortcutNameIsOneArgument(t *testing.T) {
	for name, expected := range map[string][]string{
		`Lights "on"; now`: {"run", `Lights "on"; now`},
		"-10% volume":      {"run", "--", "-10% volume"},
	} {
		f, path := newFixture(t), oscommandtest.NewPath(t)
		path.Install("shortcuts", "")

		f.runToEnd("run-1", f.importScript(scripts.ImportRequest{Shortcut: name}))

		assert.Equal(t, [][]string{expected}, path.ListCalls("shortcuts"))
	}
}

func TestAppReportsItsOwnExitCode(t *testing.T) {
	f := newFixture(t)

	report := f.runToEnd("run-1", f.importScript(scripts.ImportRequest{Path: writeApp(t, "applet")}))

	assert.Equal(t, new(4), report.ExitCode)
}

func TestAppWithSeveralExecutablesRunsTheOneInItsPlist(t *testing.T) {
	f, path := newFixture(t), oscommandtest.NewPath(t)
	path.InstallOutput("plutil", "main\n")
	appPath := writeApp(t, "helper", "main")

	report := f.runToEnd("run-1", f.importScript(scripts.ImportRequest{Path: appPath}))

	assert.Equal(t, "main\n", report.Output)
	assert.Equal(t, [][]string{{"-extract", "CFBundleExecutable", "raw", "-o", "-", appPath + "/Contents/Info.plist"}}, path.ListCalls("plutil"))
}

func TestMovedAppFailsWithExplanation(t *testing.T) {
	f := newFixture(t)
	script := f.importScript(scripts.ImportRequest{Path: writeApp(t, "applet")})
	require.NoError(t, os.RemoveAll(script.SourcePath))

	report := f.runToEnd("run-1", script)

	assert.Equal(t, "Hostdeck could not start this script: My App.app was moved or deleted; import it again.\n", report.Output)
}

func TestMissingToolFailsWithItsName(t *testing.T) {
	f := newFixture(t)
	oscommandtest.NewPath(t)

	report := f.runToEnd("run-1", f.importFile("a.applescript", "beep"))

	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonStartFailed)
	assert.Contains(t, report.Output, "osascript is not installed")
}
