package control

import (
	"context"
	"encoding/json"
	"errors"
	"io/fs"
	"net"
	"path/filepath"
	"syscall"

	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/settings"
	"hostdeck/server/protocol"
)

var (
	// ErrNotRunning means that no daemon listens, so the request had no effect.
	ErrNotRunning = errors.New("the Hostdeck agent is not running; start it with `hostdeck-agent run`")
	// ErrDaemonStopped means that the daemon closed the connection before it answered.
	ErrDaemonStopped = errors.New("the Hostdeck agent stopped before it answered")
)

// Client calls the daemon of one data directory. It connects for each call.
type Client struct {
	socketPath string
}

var _ Service = (*Client)(nil)

// NewClient does not connect.
func NewClient(dataDirectory string) *Client {
	return &Client{socketPath: getSocketPath(dataDirectory)}
}

func (c *Client) GetState(ctx context.Context) (State, error) {
	return callMethod[State, empty](ctx, c, methodGetState, empty{}, nil)
}

func (c *Client) WatchState(ctx context.Context, onState func(State)) error {
	_, err := callMethod[empty](ctx, c, methodWatchState, empty{}, onState)
	return err
}

func (c *Client) UpdateSettings(ctx context.Context, update settings.Update) (settings.Settings, error) {
	return callMethod[settings.Settings, empty](ctx, c, methodUpdateSettings, update, nil)
}

func (c *Client) Unpair(ctx context.Context, force bool) error {
	_, err := callMethod[empty, empty](ctx, c, methodUnpair, force, nil)
	return err
}

func (c *Client) Shutdown(ctx context.Context) error {
	_, err := callMethod[empty, empty](ctx, c, methodShutdown, empty{}, nil)
	if errors.Is(err, ErrDaemonStopped) {
		return nil
	}
	return err
}

func (c *Client) ImportScript(ctx context.Context, request scripts.ImportRequest) (scripts.ImportResult, error) {
	return callMethod[scripts.ImportResult, empty](ctx, c, methodImportScript, request, nil)
}

func (c *Client) RemoveScript(ctx context.Context, script string) (scripts.Script, error) {
	return callMethod[scripts.Script, empty](ctx, c, methodRemoveScript, script, nil)
}

func (c *Client) RunScript(ctx context.Context, script string, onProgress func(protocol.RunReport)) (protocol.RunReport, error) {
	return callMethod[protocol.RunReport](ctx, c, methodRunScript, script, onProgress)
}

func (c *Client) StopScript(ctx context.Context, script string) error {
	_, err := callMethod[empty, empty](ctx, c, methodStopScript, script, nil)
	return err
}

func (c *Client) RunTest(ctx context.Context, test protocol.TestCommand, onProgress func(protocol.TestMeasurements)) (protocol.TestMeasurements, error) {
	return callMethod[protocol.TestMeasurements](ctx, c, methodRunTest, test, onProgress)
}

func (c *Client) StopTest(ctx context.Context) error {
	_, err := callMethod[empty, empty](ctx, c, methodStopTest, empty{}, nil)
	return err
}

func (c *Client) ListPeers(ctx context.Context) ([]protocol.PeerMachine, error) {
	return callMethod[[]protocol.PeerMachine, empty](ctx, c, methodListPeers, empty{}, nil)
}

func (c *Client) RequestPhoto(ctx context.Context, machine string) (protocol.Photo, error) {
	return callMethod[protocol.Photo, empty](ctx, c, methodRequestPhoto, machine, nil)
}

// callMethod sends one request and reads responses until the final one. onProgress may be nil.
func callMethod[Result, Progress any](ctx context.Context, client *Client, method string, argument any, onProgress func(Progress)) (Result, error) {
	var result Result
	encodedArgument, err := json.Marshal(argument)
	if err != nil {
		return result, err
	}
	connection, err := client.dial()
	if err != nil {
		return result, err
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()

	if err := json.NewEncoder(connection).Encode(request{Method: method, Argument: encodedArgument}); err != nil {
		return result, getDisconnectCause(ctx)
	}
	decoder := json.NewDecoder(connection)
	for {
		var reply response
		switch err := decoder.Decode(&reply); {
		case err != nil:
			return result, getDisconnectCause(ctx)
		case reply.Error != "":
			return result, errors.New(reply.Error)
		case reply.Progress == nil:
			err := json.Unmarshal(reply.Result, &result)
			return result, err
		case onProgress != nil:
			var progress Progress
			if err := json.Unmarshal(reply.Progress, &progress); err != nil {
				return result, err
			}
			onProgress(progress)
		}
	}
}

func (c *Client) dial() (net.Conn, error) {
	connection, err := net.Dial("unix", c.socketPath)
	if errors.Is(err, fs.ErrNotExist) || errors.Is(err, syscall.ECONNREFUSED) {
		return nil, ErrNotRunning
	}
	if err != nil {
		return nil, err
	}
	if err := checkPrivate(filepath.Dir(c.socketPath)); err != nil {
		_ = connection.Close()
		return nil, err
	}
	return connection, nil
}

func getDisconnectCause(ctx context.Context) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	return ErrDaemonStopped
}
