package scripts

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"reflect"
	"strings"

	"github.com/google/uuid"

	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

// ErrTooManyScripts refuses an import past protocol.MaxScriptCount.
var ErrTooManyScripts = fmt.Errorf("this computer already has %d scripts; remove one first", protocol.MaxScriptCount)

// Import stores a copy of a file or bundle, or a reference to an app or shortcut. Importing the same
// source again updates its script and keeps the settings, unless request.Name asks for another script.
func (s *Store) Import(request ImportRequest) (ImportResult, error) {
	if request.Shortcut != "" {
		return s.importSource(newShortcutSource(request.Shortcut), normalizeName(request.Name))
	}
	imported, err := readPathSource(request.Path)
	if err != nil {
		return ImportResult{}, err
	}
	return s.importSource(imported, normalizeName(request.Name))
}

// InstallExample imports an example of the embedded library, with the manual trigger.
func (s *Store) InstallExample(example protocol.Example) (ImportResult, error) {
	return s.importSource(newExampleSource(example), "")
}

func (s *Store) importSource(imported source, requestedName string) (ImportResult, error) {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()

	staging := filepath.Join(s.directory, stagingName)
	if err := os.RemoveAll(staging); err != nil {
		return ImportResult{}, err
	}
	defer os.RemoveAll(staging)
	stagedContent := getContentPath(staging, imported.script)
	if err := os.MkdirAll(filepath.Dir(stagedContent), statefile.DirectoryMode); err != nil {
		return ImportResult{}, statefile.ExplainWriteError(err)
	}
	if err := imported.writeContent(stagedContent); err != nil {
		return ImportResult{}, statefile.ExplainWriteError(err)
	}

	if existing, found := s.findPreviousImport(imported.script, requestedName); found {
		return ImportResult{Script: existing, Replaced: true}, replaceContent(stagedContent, s.GetContentPath(existing))
	}
	script, err := s.addScript(staging, imported.script, requestedName)
	return ImportResult{Script: script}, err
}

// findPreviousImport returns the script from the same source that has requestedName. Without a
// requested name, it prefers the one that has the source's own name.
func (s *Store) findPreviousImport(imported Script, requestedName string) (previous Script, found bool) {
	for _, script := range s.List() {
		if script.SourcePath != imported.SourcePath || script.ShortcutName != imported.ShortcutName ||
			!reflect.DeepEqual(script.ExampleID, imported.ExampleID) {
			continue
		}
		if strings.EqualFold(script.Name, requestedName) || (requestedName == "" && script.Name == imported.Name) {
			return script, true
		}
		if requestedName == "" && !found {
			previous, found = script, true
		}
	}
	return previous, found
}

// addScript completes the staged script and renames it into the store, so it appears whole or not at all.
func (s *Store) addScript(staging string, script Script, requestedName string) (Script, error) {
	if len(s.List()) >= protocol.MaxScriptCount {
		return Script{}, ErrTooManyScripts
	}
	name, err := s.chooseName(requestedName, script.Name)
	if err != nil {
		return Script{}, err
	}
	script.Key, script.Name = uuid.NewString(), name
	script.Settings = protocol.NewDefaultScriptSettings()

	if err := saveMetadata(staging, script); err != nil {
		return Script{}, err
	}
	if err := os.Rename(staging, filepath.Join(s.directory, script.Key)); err != nil {
		return Script{}, err
	}
	s.cacheScript(script)
	s.changes.Notify()
	return script, nil
}

// replaceContent renames instead of overwriting, so a running script keeps reading its old file.
func replaceContent(stagedPath, storedPath string) error {
	info, err := os.Lstat(storedPath)
	if errors.Is(err, fs.ErrNotExist) {
		err = os.MkdirAll(filepath.Dir(storedPath), statefile.DirectoryMode)
	} else if err == nil && info.IsDir() {
		// rename cannot replace a directory that has entries.
		err = os.Rename(storedPath, stagedPath+".old")
	}
	if err != nil {
		return err
	}
	return os.Rename(stagedPath, storedPath)
}
