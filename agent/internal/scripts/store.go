package scripts

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"

	"hostdeck/agent/internal/broadcast"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

const (
	metadataFileName = "script.json"
	metadataVersion  = 1
	// stagingName is the directory in which an import is built and a removal is finished.
	stagingName = ".staging"
)

// Store keeps the scripts in memory and on disk.
type Store struct {
	directory string
	changes   broadcast.Signal

	// writeMutex serializes changes, so that mutex is never held during disk I/O. Its holder may
	// read the maps without mutex.
	writeMutex sync.Mutex

	mutex    sync.Mutex // guards the fields below
	scripts  map[string]Script
	problems map[string]error // by script key
}

// Open loads the scripts of dataDirectory and writes nothing. A script with damaged metadata is
// rebuilt from its content and listed by ListProblems.
func Open(dataDirectory string) (*Store, error) {
	store := &Store{
		directory: filepath.Join(dataDirectory, "scripts"),
		scripts:   map[string]Script{},
		problems:  map[string]error{},
	}
	entries, err := os.ReadDir(store.directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	for _, entry := range entries {
		if entry.IsDir() && entry.Name() != stagingName {
			if err := store.loadScript(entry.Name()); err != nil {
				return nil, err
			}
		}
	}
	return store, nil
}

func (s *Store) loadScript(key string) error {
	script := Script{Settings: protocol.NewDefaultScriptSettings()}
	err := statefile.Load(filepath.Join(s.directory, key, metadataFileName), metadataVersion, &script)
	if err != nil && !errors.Is(err, statefile.ErrDamaged) {
		return err
	}
	if script.Key == key && script.Name != "" && script.Kind.Valid() {
		s.scripts[key] = script
		return nil
	}

	script, found := rebuildScript(filepath.Join(s.directory, key))
	if !found {
		s.problems[key] = fmt.Errorf("%s holds no script; delete that folder", filepath.Join(s.directory, key))
		return nil
	}
	s.scripts[key] = script
	s.problems[key] = fmt.Errorf("the settings file of %q was damaged; the script is kept, and a schedule saved in the app returns once the agent connects", script.Name)
	return nil
}

// SaveRebuilt replaces the damaged metadata that Open found. ListProblems still names those scripts.
func (s *Store) SaveRebuilt() error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	for key := range s.problems {
		if script, found := s.Get(key); found {
			if err := saveMetadata(filepath.Join(s.directory, key), script); err != nil {
				return err
			}
		}
	}
	return nil
}

// List returns the scripts, sorted by name.
func (s *Store) List() []Script {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.SortedFunc(maps.Values(s.scripts), func(a, b Script) int {
		return cmp.Or(strings.Compare(strings.ToLower(a.Name), strings.ToLower(b.Name)), strings.Compare(a.Key, b.Key))
	})
}

// ListForServer returns the scripts as the protocol describes them.
func (s *Store) ListForServer() []protocol.AgentScript {
	items := []protocol.AgentScript{}
	for _, script := range s.List() {
		items = append(items, protocol.AgentScript{
			Key:             script.Key,
			Name:            script.Name,
			Kind:            script.Kind,
			ExampleID:       script.ExampleID,
			AppliedRevision: script.AppliedRevision,
			Settings:        script.Settings,
		})
	}
	return items
}

// ListProblems returns the damage that Open found and that no later change has repaired.
func (s *Store) ListProblems() []error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.SortedFunc(maps.Values(s.problems), func(a, b error) int { return strings.Compare(a.Error(), b.Error()) })
}

// Get returns the script with key.
func (s *Store) Get(key string) (Script, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	script, found := s.scripts[key]
	return script, found
}

// Find returns the script that has nameOrKey as its key or, in any letter case, as its name.
func (s *Store) Find(nameOrKey string) (Script, error) {
	if script, found := s.Get(nameOrKey); found {
		return script, nil
	}
	if script, found := s.findByName(normalizeName(nameOrKey)); found {
		return script, nil
	}
	return Script{}, fmt.Errorf("no script is named %q; `hostdeck-agent script list` shows the names", nameOrKey)
}

func (s *Store) findByName(name string) (Script, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, script := range s.scripts {
		if strings.EqualFold(script.Name, name) {
			return script, true
		}
	}
	return Script{}, false
}

// GetContentPath returns the stored file or bundle of script. For an app it is a symbolic link,
// and for a shortcut a file that holds the shortcut's name.
func (s *Store) GetContentPath(script Script) string {
	return getContentPath(filepath.Join(s.directory, script.Key), script)
}

func getContentPath(scriptDirectory string, script Script) string {
	return filepath.Join(scriptDirectory, string(script.Kind), script.FileName)
}

// Changed returns a channel that the next import, removal or settings change closes.
func (s *Store) Changed() <-chan struct{} {
	return s.changes.Changed()
}

// ApplySettings stores each update that is newer than its script's revision and skips unknown keys.
func (s *Store) ApplySettings(updates []protocol.ScriptSettingsUpdate) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	defer s.changes.Notify()
	for _, update := range updates {
		script, found := s.Get(update.Key)
		if !found || update.Revision <= script.AppliedRevision {
			continue
		}
		script.Settings = update.Settings
		script.AppliedRevision = update.Revision
		if err := s.saveScript(script); err != nil {
			return fmt.Errorf("cannot store the new settings of %q: %w", script.Name, err)
		}
	}
	return nil
}

// ResetRevisions prepares the scripts for a new pairing, whose revisions start again.
func (s *Store) ResetRevisions() error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	for _, script := range s.List() {
		if script.AppliedRevision == 0 {
			continue
		}
		script.AppliedRevision = 0
		if err := s.saveScript(script); err != nil {
			return err
		}
	}
	return nil
}

// Remove deletes the stored copy of a script. The file that it was imported from stays.
func (s *Store) Remove(key string) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	if _, found := s.Get(key); !found {
		return nil
	}
	staging := filepath.Join(s.directory, stagingName)
	if err := os.RemoveAll(staging); err != nil {
		return err
	}
	// The rename makes the removal atomic: loadScript would rebuild a script that is half deleted.
	if err := os.Rename(filepath.Join(s.directory, key), staging); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}

	s.mutex.Lock()
	delete(s.scripts, key)
	delete(s.problems, key)
	s.mutex.Unlock()
	s.changes.Notify()
	return os.RemoveAll(staging)
}

func (s *Store) saveScript(script Script) error {
	if err := saveMetadata(filepath.Join(s.directory, script.Key), script); err != nil {
		return err
	}
	s.cacheScript(script)
	return nil
}

func saveMetadata(scriptDirectory string, script Script) error {
	return statefile.Save(filepath.Join(scriptDirectory, metadataFileName), metadataVersion, script)
}

func (s *Store) cacheScript(script Script) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.scripts[script.Key] = script
	delete(s.problems, script.Key)
}
