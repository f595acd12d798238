package scripts

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"hostdeck/agent/internal/statefile"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

const (
	maxFileBytes   = 10 << 20
	maxBundleBytes = 100 << 20
	// shortcutFileName is the content of a shortcut. Its name can hold a slash, so it is stored inside.
	shortcutFileName = "name.txt"
)

var kindByExtension = map[string]protocol.ScriptKind{
	".sh":          protocol.ScriptKindShell,
	".bash":        protocol.ScriptKindShell,
	".zsh":         protocol.ScriptKindShell,
	".command":     protocol.ScriptKindShell,
	".applescript": protocol.ScriptKindApplescript,
	".scpt":        protocol.ScriptKindApplescript,
	".scptd":       protocol.ScriptKindApplescript,
	".workflow":    protocol.ScriptKindAutomator,
	".app":         protocol.ScriptKindApp,
}

// otherLanguageExtensions need a shebang, since a shell would misread them.
var otherLanguageExtensions = []string{".py", ".rb", ".pl", ".js", ".mjs", ".ts", ".php", ".swift", ".lua", ".fish"}

// source is something to import, checked and ready to be stored.
type source struct {
	// script has Name, Kind, FileName, SourcePath and ExampleID set.
	script       Script
	writeContent func(destination string) error
}

func readPathSource(path string) (source, error) {
	path = filepath.Clean(path)
	info, err := os.Stat(path)
	if errors.Is(err, fs.ErrNotExist) {
		return source{}, fmt.Errorf("%s does not exist", path)
	}
	if err != nil {
		return source{}, err
	}
	extension := strings.ToLower(filepath.Ext(path))
	script := Script{Name: deriveName(info.Name()), Kind: kindByExtension[extension], FileName: info.Name(), SourcePath: path}

	switch {
	case extension == ".shortcut":
		return source{}, errors.New("add this shortcut to the Shortcuts app, then import it with --shortcut NAME")
	case script.Kind == protocol.ScriptKindApp:
		return readAppSource(script)
	case info.IsDir() && (extension == ".scptd" || extension == ".workflow"):
		return readBundleSource(script)
	case !info.Mode().IsRegular():
		return source{}, fmt.Errorf("%s is not a script file, an .app, a .workflow or a .scptd", path)
	case info.Size() > maxFileBytes:
		return source{}, fmt.Errorf("%s is larger than %d MB", path, maxFileBytes>>20)
	default:
		return readFileSource(script)
	}
}

// readAppSource links to the app instead of copying it: apps are large, and update themselves.
func readAppSource(script Script) (source, error) {
	if _, err := os.Stat(filepath.Join(script.SourcePath, "Contents", "MacOS")); err != nil {
		return source{}, fmt.Errorf("%s is not a Mac application: it has no Contents/MacOS folder", script.SourcePath)
	}
	return source{script, func(destination string) error { return os.Symlink(script.SourcePath, destination) }}, nil
}

func readBundleSource(script Script) (source, error) {
	bundle := os.DirFS(script.SourcePath)
	var totalBytes int64
	err := fs.WalkDir(bundle, ".", func(_ string, entry fs.DirEntry, err error) error {
		if err != nil {
			return err
		}
		info, err := entry.Info()
		if err != nil {
			return err
		}
		if totalBytes += info.Size(); totalBytes > maxBundleBytes {
			return fmt.Errorf("%s is larger than %d MB", script.SourcePath, maxBundleBytes>>20)
		}
		return nil
	})
	return source{script, func(destination string) error { return os.CopyFS(destination, bundle) }}, err
}

func readFileSource(script Script) (source, error) {
	content, err := os.ReadFile(script.SourcePath)
	if err != nil {
		return source{}, err
	}
	if script.Kind == "" || script.Kind == protocol.ScriptKindShell {
		script.Kind = protocol.ScriptKindShell
		content = normalizeShellScript(content)
		if err := checkShellScript(script.FileName, content); err != nil {
			return source{}, err
		}
	}
	return newContentSource(script, content), nil
}

// normalizeShellScript removes a byte order mark and converts Windows and classic Mac line endings.
func normalizeShellScript(content []byte) []byte {
	content = bytes.TrimPrefix(content, []byte("\uFEFF"))
	if !bytes.Contains(content, []byte("\n")) {
		return bytes.ReplaceAll(content, []byte("\r"), []byte("\n"))
	}
	return bytes.ReplaceAll(content, []byte("\r\n"), []byte("\n"))
}

func checkShellScript(fileName string, content []byte) error {
	switch {
	case bytes.Contains(content, []byte{0}):
		return fmt.Errorf("%s is not UTF-8 text; save the script as UTF-8, or call the program from a shell script", fileName)
	case bytes.HasPrefix(content, []byte(`{\rtf`)):
		return fmt.Errorf("%s is rich text; in TextEdit choose Format > Make Plain Text and save it again", fileName)
	case len(bytes.TrimSpace(content)) == 0:
		return fmt.Errorf("%s is empty", fileName)
	case slices.Contains(otherLanguageExtensions, strings.ToLower(filepath.Ext(fileName))) && !bytes.HasPrefix(content, []byte("#!")):
		return fmt.Errorf("%s needs a first line that names its interpreter, such as #!/usr/bin/env python3", fileName)
	default:
		return nil
	}
}

func newShortcutSource(shortcutName string) source {
	script := Script{Name: deriveName(shortcutName), Kind: protocol.ScriptKindShortcut, FileName: shortcutFileName, ShortcutName: shortcutName}
	return newContentSource(script, []byte(shortcutName))
}

func newExampleSource(example protocol.Example) source {
	script := Script{Name: example.Name, Kind: example.Kind, FileName: examples.GetFileName(example), ExampleID: &example.ID}
	return newContentSource(script, []byte(example.Source))
}

func newContentSource(script Script, content []byte) source {
	return source{script, func(destination string) error {
		if err := os.WriteFile(destination, content, statefile.FileMode); err != nil {
			return err
		}
		return statefile.Flush(destination)
	}}
}

// rebuildScript derives a script with default settings from the content in scriptDirectory.
func rebuildScript(scriptDirectory string) (Script, bool) {
	// The pattern is valid, so Glob cannot fail.
	paths, _ := fs.Glob(os.DirFS(scriptDirectory), "*/*")
	for _, path := range paths {
		kind, fileName := protocol.ScriptKind(filepath.Dir(path)), filepath.Base(path)
		if !kind.Valid() || fileName == ".DS_Store" {
			continue
		}
		script := Script{Name: deriveName(fileName), Kind: kind, FileName: fileName}
		if kind == protocol.ScriptKindShortcut {
			shortcutName, err := os.ReadFile(filepath.Join(scriptDirectory, path))
			if err != nil {
				continue
			}
			script = newShortcutSource(string(shortcutName)).script
		}
		script.Key, script.Settings = filepath.Base(scriptDirectory), protocol.NewDefaultScriptSettings()
		return script, true
	}
	return Script{}, false
}
