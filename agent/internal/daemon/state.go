package daemon

import (
	"context"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/relay"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// stores are the state files that any process may read, since opening them writes nothing.
type stores struct {
	settings    *settings.Store
	credentials *relay.CredentialStore
	scripts     *scripts.Store
}

func openStores(dataDirectory string) (opened stores, err error) {
	if opened.settings, err = settings.Open(dataDirectory); err != nil {
		return opened, err
	}
	if opened.credentials, err = relay.OpenCredentials(dataDirectory); err != nil {
		return opened, err
	}
	opened.scripts, err = scripts.Open(dataDirectory)
	return opened, err
}

// ReadStoredState returns what the files of dataDirectory say while no daemon runs. It needs no lock.
func ReadStoredState(dataDirectory string) (control.State, error) {
	opened, err := openStores(dataDirectory)
	if err != nil {
		return control.State{}, err
	}
	return opened.buildState(), nil
}

func (s stores) buildState() control.State {
	current := s.settings.Get()
	credential, _ := s.credentials.Get(current.ServerURL)
	state := control.State{
		Connection: control.ConnectionStopped,
		Owner:      credential.Owner,
		Settings:   current,
		Scripts:    []control.ScriptState{},
		Peers:      []protocol.PeerMachine{},
		Problems:   s.listProblems(),
	}
	for _, script := range s.scripts.List() {
		state.Scripts = append(state.Scripts, control.ScriptState{Script: script})
	}
	return state
}

func (s stores) listProblems() []string {
	problems := appendProblems([]string{}, s.settings.GetProblem(), s.credentials.GetProblem())
	return appendProblems(problems, s.scripts.ListProblems()...)
}

func appendProblems(problems []string, errs ...error) []string {
	for _, err := range errs {
		if err != nil {
			problems = append(problems, err.Error())
		}
	}
	return problems
}

// GetState implements control.Service.
func (d *Daemon) GetState(context.Context) (control.State, error) {
	state := d.buildState()
	status := d.link.GetStatus()
	state.Connection, state.ConnectionError = status.Connection, status.Error
	if credential, found := d.credentials.Get(state.Settings.ServerURL); found && status.Connection == control.ConnectionPairing {
		state.PairingCode, state.PairingExpiresAt = credential.Ticket.Code, &credential.Ticket.ExpiresAt
	}
	state.Info = d.buildInfo()
	state.Snapshot = d.getSnapshot()
	for index, script := range state.Scripts {
		_, state.Scripts[index].Running = d.runs.FindActive(script.Key)
	}
	state.Problems = appendProblems(state.Problems, d.journal.GetProblem())

	d.mutex.Lock()
	defer d.mutex.Unlock()
	state.Problems = appendProblems(state.Problems, d.settingsError)
	state.Peers = append(state.Peers, d.peers...)
	if d.test.isRunning() {
		state.Test = new(d.test.state)
	}
	return state, nil
}

// WatchState implements control.Service.
func (d *Daemon) WatchState(ctx context.Context, onState func(control.State)) error {
	for {
		changed := d.changes.Changed()
		state, err := d.GetState(ctx)
		if err != nil {
			return err
		}
		onState(state)
		if state.Connection == control.ConnectionConnected {
			d.refreshStalePeers()
		}
		select {
		case <-changed:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}
