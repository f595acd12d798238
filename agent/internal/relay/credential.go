package relay

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"sync"

	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

const credentialVersion = 1

// Credential is the content of credential.json. It is stored before the user enters the code, so
// that a restart in between loses no machine.
type Credential struct {
	// ServerURL is the only address to which the token is sent.
	ServerURL string                 `json:"serverUrl"`
	Ticket    protocol.PairingTicket `json:"ticket"`
	// Owner is nil until the user enters the code.
	Owner *protocol.PairingOwner `json:"owner"`
}

// GetAPI returns a client that authenticates with the credential.
func (c Credential) GetAPI() API {
	return API{ServerURL: c.ServerURL, Token: c.Ticket.Token}
}

// CredentialStore keeps the credential in memory and on disk.
type CredentialStore struct {
	path string

	mutex      sync.Mutex // guards the fields below
	credential Credential
	problem    error
}

// OpenCredentials loads the credential of dataDirectory. A damaged file leaves the agent unpaired.
func OpenCredentials(dataDirectory string) (*CredentialStore, error) {
	store := &CredentialStore{path: filepath.Join(dataDirectory, "credential.json")}
	err := statefile.Load(store.path, credentialVersion, &store.credential)
	if errors.Is(err, statefile.ErrDamaged) {
		store.problem = errors.New("credential.json was damaged, so this computer must be paired again; your scripts are kept")
		return store, nil
	}
	return store, err
}

// Get returns the credential if it belongs to serverURL.
func (s *CredentialStore) Get(serverURL string) (Credential, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.credential.Ticket.Token == "" || s.credential.ServerURL != serverURL {
		return Credential{}, false
	}
	return s.credential, true
}

// GetProblem returns what was wrong with the file at start-up, until the agent is paired again.
func (s *CredentialStore) GetProblem() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.problem
}

func (s *CredentialStore) save(credential Credential) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := statefile.Save(s.path, credentialVersion, credential); err != nil {
		return err
	}
	s.credential = credential
	return nil
}

// setOwner updates the owner of the credential with token, if that is still the stored one.
func (s *CredentialStore) setOwner(token string, owner protocol.PairingOwner) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.credential.Ticket.Token != token || (s.credential.Owner != nil && *s.credential.Owner == owner) {
		return nil
	}
	s.credential.Owner, s.problem = &owner, nil
	return statefile.Save(s.path, credentialVersion, s.credential)
}

// deleteByToken deletes the credential with token, if that is still the stored one.
func (s *CredentialStore) deleteByToken(token string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.credential.Ticket.Token != token {
		return nil
	}
	s.credential = Credential{}
	if err := os.Remove(s.path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
