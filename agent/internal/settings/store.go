package settings

import (
	"errors"
	"path/filepath"
	"reflect"
	"sync"

	"hostdeck/agent/internal/statefile"
)

const fileVersion = 1

// Store keeps the settings in memory and on disk.
type Store struct {
	path string

	mutex    sync.Mutex // guards the fields below
	settings Settings
	problem  error
}

// Open loads the settings of dataDirectory. A damaged file yields the defaults and sets GetProblem.
func Open(dataDirectory string) (*Store, error) {
	store := &Store{
		path:     filepath.Join(dataDirectory, "settings.json"),
		settings: Settings{CloudListing: true, LauncherDirectories: []string{}},
	}
	err := statefile.Load(store.path, fileVersion, &store.settings)
	if errors.Is(err, statefile.ErrDamaged) {
		store.problem = errors.New("settings.json was damaged, so the default settings are in use; your scripts are kept")
		return store, nil
	}
	if err != nil {
		return nil, err
	}
	if store.settings.ServerURL != "" {
		// A file edited by hand is held to the same rules as an update.
		store.settings.ServerURL, store.problem = NormalizeServerURL(store.settings.ServerURL)
	}
	return store, nil
}

// Get returns the current settings. The caller must not modify LauncherDirectories.
func (s *Store) Get() Settings {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.settings
}

// GetProblem returns what was wrong with the file at Open, until the next Update replaces it.
func (s *Store) GetProblem() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.problem
}

// Update validates and saves update. On an error nothing changes.
func (s *Store) Update(update Update) (Settings, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	updated, err := update.apply(s.settings)
	if err != nil {
		return s.settings, err
	}
	// `run --server URL` repeats the stored address at each start, and must work on a full disk.
	if s.problem == nil && reflect.DeepEqual(updated, s.settings) {
		return updated, nil
	}
	if err := statefile.Save(s.path, fileVersion, updated); err != nil {
		return s.settings, err
	}
	s.settings, s.problem = updated, nil
	return updated, nil
}
