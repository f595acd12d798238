// Package controltest is a fake daemon for testing the clients of the control socket.
package controltest

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

// Service answers with its fields and records each call that would change something.
type Service struct {
	State        control.State
	RunReport    protocol.RunReport
	Measurements protocol.TestMeasurements
	// Errors are the results of the first recorded calls, in order. Later calls succeed.
	Errors []error

	mutex sync.Mutex // guards Errors and calls
	calls []string
}

// Serve answers on the socket of dataDirectory until the test ends or stop is called.
func (s *Service) Serve(t *testing.T, dataDirectory string) (stop func()) {
	t.Helper()
	require.NoError(t, datadir.Create(dataDirectory))
	listener, err := control.Listen(dataDirectory)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, control.Serve(ctx, listener, s)) })
	stop = func() { cancel(); serving.Wait() }
	t.Cleanup(stop)
	return stop
}

// ListCalls returns each recorded call as its method name and its argument in JSON.
func (s *Service) ListCalls() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.calls)
}

func (s *Service) recordCall(method string, argument any) error {
	encoded, err := json.Marshal(argument)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.calls = append(s.calls, method+" "+string(encoded))
	if len(s.Errors) > 0 {
		err, s.Errors = s.Errors[0], s.Errors[1:]
	}
	return err
}

func (s *Service) GetState(context.Context) (control.State, error) {
	return s.State, nil
}

func (s *Service) WatchState(ctx context.Context, onState func(control.State)) error {
	onState(s.State)
	<-ctx.Done()
	return ctx.Err()
}

func (s *Service) ListPeers(context.Context) ([]protocol.PeerMachine, error) {
	return s.State.Peers, nil
}

func (s *Service) UpdateSettings(_ context.Context, update settings.Update) (settings.Settings, error) {
	return s.State.Settings, s.recordCall("UpdateSettings", update)
}

func (s *Service) Unpair(_ context.Context, force bool) error {
	return s.recordCall("Unpair", force)
}

func (s *Service) Shutdown(context.Context) error {
	return s.recordCall("Shutdown", nil)
}

func (s *Service) ImportScript(_ context.Context, request scripts.ImportRequest) (scripts.ImportResult, error) {
	return scripts.ImportResult{}, s.recordCall("ImportScript", request)
}

func (s *Service) RemoveScript(_ context.Context, script string) (scripts.Script, error) {
	return scripts.Script{}, s.recordCall("RemoveScript", script)
}

func (s *Service) RunScript(_ context.Context, script string, _ func(protocol.RunReport)) (protocol.RunReport, error) {
	return s.RunReport, s.recordCall("RunScript", script)
}

func (s *Service) StopScript(_ context.Context, script string) error {
	return s.recordCall("StopScript", script)
}

func (s *Service) RunTest(_ context.Context, test protocol.TestCommand, _ func(protocol.TestMeasurements)) (protocol.TestMeasurements, error) {
	return s.Measurements, s.recordCall("RunTest", test)
}

func (s *Service) StopTest(context.Context) error {
	return s.recordCall("StopTest", nil)
}

func (s *Service) RequestPhoto(_ context.Context, machine string) (protocol.Photo, error) {
	return protocol.Photo{}, s.recordCall("RequestPhoto", machine)
}
