package runner

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

const plistReadTimeout = 10 * time.Second

// BuildArguments returns the command line that runs script, whose content is at contentPath.
func BuildArguments(ctx context.Context, script scripts.Script, contentPath string) ([]string, error) {
	if _, err := os.Stat(contentPath); errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%s was moved or deleted; import it again", script.FileName)
	}
	switch script.Kind {
	case protocol.ScriptKindApplescript:
		return []string{"osascript", contentPath}, nil
	case protocol.ScriptKindAutomator:
		return []string{"automator", contentPath}, nil
	case protocol.ScriptKindApp:
		executable, err := findAppExecutable(ctx, contentPath)
		return []string{executable}, err
	case protocol.ScriptKindShortcut:
		if strings.HasPrefix(script.ShortcutName, "-") {
			return []string{"shortcuts", "run", "--", script.ShortcutName}, nil
		}
		return []string{"shortcuts", "run", script.ShortcutName}, nil
	default:
		interpreter, err := findInterpreter(contentPath)
		return append(interpreter, contentPath), err
	}
}

// findInterpreter reads the shebang itself, so the file needs no execute permission and a missing
// interpreter gets an error that names it. It splits the arguments as macOS does.
func findInterpreter(path string) ([]string, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	firstLine, err := bufio.NewReader(file).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}

	shebang, hasShebang := strings.CutPrefix(firstLine, "#!")
	if interpreter := strings.Fields(shebang); hasShebang && len(interpreter) > 0 {
		return interpreter, nil
	}
	switch strings.ToLower(filepath.Ext(path)) {
	case ".bash":
		return []string{"/bin/bash"}, nil
	case ".zsh":
		return []string{"/bin/zsh"}, nil
	default:
		return []string{defaultShell}, nil
	}
}

// findAppExecutable returns the app's main program. It is run directly, since `open -W` passes on
// neither its exit code nor a stop.
func findAppExecutable(ctx context.Context, linkPath string) (string, error) {
	appPath, err := filepath.EvalSymlinks(linkPath)
	if err != nil {
		return "", err
	}
	executableDirectory := filepath.Join(appPath, "Contents", "MacOS")
	entries, err := os.ReadDir(executableDirectory)
	if err != nil {
		return "", err
	}
	if len(entries) == 1 {
		return filepath.Join(executableDirectory, entries[0].Name()), nil
	}
	name, err := oscommand.Run(ctx, plistReadTimeout,
		"plutil", "-extract", "CFBundleExecutable", "raw", "-o", "-", filepath.Join(appPath, "Contents", "Info.plist"))
	return filepath.Join(executableDirectory, strings.TrimSpace(name)), err
}
