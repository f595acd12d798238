package scripts_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

// writeBundle creates the directory bundleName with one empty file, and returns the directory.
func writeBundle(t *testing.T, bundleName, filePath string) string {
	t.Helper()
	return strings.TrimSuffix(agenttest.WriteFile(t, filepath.Join(bundleName, filePath), ""), "/"+filePath)
}

func TestImportDetectsKind(t *testing.T) {
	for path, expected := range map[string]protocol.ScriptKind{
		agenttest.WriteFile(t, "a.sh", "true"):                   protocol.ScriptKindShell,
		agenttest.WriteFile(t, "a", "true"):                      protocol.ScriptKindShell,
		agenttest.WriteFile(t, "a.py", "#!/usr/bin/env python3"): protocol.ScriptKindShell,
		agenttest.WriteFile(t, "a.AppleScript", "beep"):          protocol.ScriptKindApplescript,
		agenttest.WriteFile(t, "a.scpt", "FasdUAS\x00"):          protocol.ScriptKindApplescript,
		writeBundle(t, "a.scptd", "Contents/Info.plist"):         protocol.ScriptKindApplescript,
		writeBundle(t, "a.workflow", "Contents/Info.plist"):      protocol.ScriptKindAutomator,
		writeBundle(t, "a.app", "Contents/MacOS/a") + "/":        protocol.ScriptKindApp,
	} {
		assert.Equal(t, expected, importPath(t, openStore(t, t.TempDir()), path).Kind, path)
	}
}

func TestImportDerivesNameFromFileName(t *testing.T) {
	for fileName, expected := range map[string]string{
		"backup.sh":                  "backup",
		"backup v1.2":                "backup v1.2",
		`Ann's "big" $(job).command`: `Ann's "big" $(job)`,
		"резервная копия 备份.sh": "резервная копия 备份",
		"cafe\u0301.sh":                  "café",
		" two\n\tlines .sh":              "two lines",
		".sh":                            "Untitled",
		strings.Repeat("é", 125) + ".sh": strings.Repeat("é", 120),
	} {
		assert.Equal(t, expected, importContent(t, openStore(t, t.TempDir()), fileName, "true").Name)
	}
}

func TestImportNormalizesShellScript(t *testing.T) {
	for name, content := range map[string]string{
		"CRLF":         "#!/bin/sh\r\necho a\r\n",
		"CR":           "#!/bin/sh\recho a\r",
		"BOM":          "\uFEFF#!/bin/sh\necho a\n",
		"BOM and CRLF": "\uFEFF#!/bin/sh\r\necho a\r\n",
	} {
		store := openStore(t, t.TempDir())

		assert.Equal(t, "#!/bin/sh\necho a\n", readContent(t, store, importContent(t, store, "a.sh", content)), name)
	}
}

func TestImportCopiesCompiledAppleScriptUnchanged(t *testing.T) {
	store := openStore(t, t.TempDir())

	assert.Equal(t, "\x00\r\n\xff", readContent(t, store, importContent(t, store, "a.scpt", "\x00\r\n\xff")))
}

func TestImportRefusesWhatCannotRun(t *testing.T) {
	namedPipe := filepath.Join(t.TempDir(), "pipe")
	require.NoError(t, syscall.Mkfifo(namedPipe, 0o600))
	hugeFile := agenttest.WriteFile(t, "huge.sh", "")
	require.NoError(t, os.Truncate(hugeFile, 11<<20))
	hugeBundle := writeBundle(t, "a.workflow", "huge")
	require.NoError(t, os.Truncate(filepath.Join(hugeBundle, "huge"), 101<<20))

	for path, expectedError := range map[string]string{
		"/absent.sh":                            "does not exist",
		t.TempDir():                             "is not a script file",
		namedPipe:                               "is not a script file",
		hugeFile:                                "larger than 10 MB",
		hugeBundle:                              "larger than 100 MB",
		agenttest.WriteFile(t, "a.sh", " \r\n"): "is empty",
		agenttest.WriteFile(t, "a.sh", "\xff\xfel\x00s\x00"): "is not UTF-8 text",
		agenttest.WriteFile(t, "a.sh", `{\rtf1\ansi ls}`):    "Make Plain Text",
		agenttest.WriteFile(t, "a.py", "print(1)"):           "names its interpreter",
		agenttest.WriteFile(t, "a.shortcut", "AEA1"):         "--shortcut NAME",
		writeBundle(t, "a.app", "notes.txt"):                 "is not a Mac application",
	} {
		store := openStore(t, t.TempDir())

		_, err := store.Import(scripts.ImportRequest{Path: path})

		assert.ErrorContains(t, err, expectedError)
		assert.Empty(t, store.List())
	}
}

func TestImportedScriptIsManualWithOneHourLimit(t *testing.T) {
	script := importContent(t, openStore(t, t.TempDir()), "a.sh", "true")

	assert.Equal(t, protocol.ScriptSettings{
		Enabled: true, Trigger: protocol.TriggerManual, MissedRunPolicy: protocol.MissedRunPolicyCatchUp, TimeLimitSec: 3600,
	}, script.Settings)
}

func TestCopyOutlivesOriginal(t *testing.T) {
	store := openStore(t, t.TempDir())
	script := importContent(t, store, "a.sh", "echo a")

	require.NoError(t, os.Remove(script.SourcePath))

	assert.Equal(t, "echo a", readContent(t, store, script))
}

func TestSecondImportUpdatesCopyAndKeepsSchedule(t *testing.T) {
	store := openStore(t, t.TempDir())
	script := importContent(t, store, "a.sh", "echo old")
	applySchedule(t, store, script.Key, 2)
	require.NoError(t, os.WriteFile(script.SourcePath, []byte("echo new"), 0o600))

	result, err := store.Import(scripts.ImportRequest{Path: script.SourcePath})

	require.NoError(t, err)
	assert.True(t, result.Replaced)
	assert.Equal(t, []scripts.Script{result.Script}, store.List())
	assert.Equal(t, dailySchedule, result.Script.Settings)
	assert.Equal(t, "echo new", readContent(t, store, script))
}

func TestSecondImportReplacesWholeBundle(t *testing.T) {
	store := openStore(t, t.TempDir())
	bundle := writeBundle(t, "a.workflow", "old")
	script := importPath(t, store, bundle)
	require.NoError(t, os.Rename(filepath.Join(bundle, "old"), filepath.Join(bundle, "new")))

	importPath(t, store, bundle)

	assert.FileExists(t, filepath.Join(store.GetContentPath(script), "new"))
	assert.NoFileExists(t, filepath.Join(store.GetContentPath(script), "old"))
}

func TestSameFileUnderAnotherNameIsAnotherScript(t *testing.T) {
	store := openStore(t, t.TempDir())
	script := importContent(t, store, "backup.sh", "true")

	_, err := store.Import(scripts.ImportRequest{Path: script.SourcePath, Name: " Evening backup "})

	require.NoError(t, err)
	assert.Equal(t, []string{"backup", "Evening backup"}, listNames(store))
}

func TestAnotherFileWithSameNameIsNumbered(t *testing.T) {
	store := openStore(t, t.TempDir())

	importContent(t, store, "backup.sh", "true")
	importContent(t, store, "Backup.scpt", "true")

	assert.Equal(t, []string{"backup", "Backup 2"}, listNames(store))
}

func TestImportRefusesUnusableName(t *testing.T) {
	store := openStore(t, t.TempDir())
	importContent(t, store, "backup.sh", "true")

	for name, expectedError := range map[string]string{"BACKUP": "another script is named", strings.Repeat("a", 121): "at most 120"} {
		_, err := store.Import(scripts.ImportRequest{Path: agenttest.WriteFile(t, "b.sh", "true"), Name: name})

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestExampleIsInstalledOnce(t *testing.T) {
	store, example := openStore(t, t.TempDir()), examples.List()[0]

	for range 2 {
		_, err := store.InstallExample(example)
		require.NoError(t, err)
	}

	require.Len(t, store.List(), 1)
	assert.Equal(t, example.Source, readContent(t, store, store.List()[0]))
}

func TestImportRefusesScriptPastLimit(t *testing.T) {
	dataDirectory := t.TempDir()
	for index := range protocol.MaxScriptCount {
		require.NoError(t, os.MkdirAll(filepath.Join(dataDirectory, "scripts", fmt.Sprint(index), "automator", "a.workflow"), 0o700))
	}

	_, err := openStore(t, dataDirectory).Import(scripts.ImportRequest{Shortcut: "One more"})

	assert.ErrorIs(t, err, scripts.ErrTooManyScripts)
}
