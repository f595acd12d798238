package control

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net"
	"os"
	"path/filepath"
	"sync"
	"time"

	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

const (
	maxRequestBytes = 64 << 10
	// ioTimeout disconnects a client that sends no request or stops reading.
	ioTimeout = 10 * time.Second
)

// Listen opens the socket of dataDirectory. The caller holds the instance lock, so an existing
// socket file is left from a crash.
func Listen(dataDirectory string) (net.Listener, error) {
	path := getSocketPath(dataDirectory)
	if err := os.MkdirAll(filepath.Dir(path), statefile.DirectoryMode); err != nil {
		return nil, err
	}
	if err := checkPrivate(filepath.Dir(path)); err != nil {
		return nil, err
	}
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	listener, err := net.Listen("unix", path)
	if err != nil {
		return nil, err
	}
	if err := os.Chmod(path, statefile.FileMode); err != nil {
		_ = listener.Close()
		return nil, err
	}
	return listener, nil
}

// Serve answers requests with service until ctx ends, then closes listener and every connection.
func Serve(ctx context.Context, listener net.Listener, service Service) error {
	var connections sync.WaitGroup
	defer connections.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = listener.Close() })

	for {
		connection, err := listener.Accept()
		if errors.Is(err, net.ErrClosed) {
			return nil
		}
		if err != nil {
			return err
		}
		connections.Go(func() { serveConnection(ctx, connection, service) })
	}
}

func serveConnection(ctx context.Context, connection net.Conn, service Service) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	var received request
	_ = connection.SetReadDeadline(time.Now().Add(ioTimeout))
	if json.NewDecoder(io.LimitReader(connection, maxRequestBytes)).Decode(&received) != nil {
		return
	}
	_ = connection.SetReadDeadline(time.Time{})
	go func() {
		// The client sends nothing more, so this returns when it disconnects.
		_, _ = io.Copy(io.Discard, connection)
		cancel()
	}()

	encoder := json.NewEncoder(connection)
	send := func(field string, value any) {
		_ = connection.SetWriteDeadline(time.Now().Add(ioTimeout))
		if ctx.Err() == nil && encoder.Encode(map[string]any{field: value}) != nil {
			cancel()
		}
	}
	result, err := dispatchRequest(ctx, service, received, func(progress any) { send("progress", progress) })
	if err != nil {
		send("error", err.Error())
		return
	}
	send("result", result)
}

func dispatchRequest(ctx context.Context, service Service, received request, sendProgress func(any)) (any, error) {
	switch received.Method {
	case methodGetState:
		return service.GetState(ctx)
	case methodWatchState:
		return empty{}, service.WatchState(ctx, func(state State) { sendProgress(state) })
	case methodUpdateSettings:
		return invokeMethod(ctx, received, service.UpdateSettings)
	case methodUnpair:
		return invokeMethod(ctx, received, withEmptyResult(service.Unpair))
	case methodShutdown:
		return empty{}, service.Shutdown(ctx)
	case methodImportScript:
		return invokeMethod(ctx, received, service.ImportScript)
	case methodRemoveScript:
		return invokeMethod(ctx, received, service.RemoveScript)
	case methodRunScript:
		return invokeMethod(ctx, received, func(ctx context.Context, script string) (protocol.RunReport, error) {
			return service.RunScript(ctx, script, func(report protocol.RunReport) { sendProgress(report) })
		})
	case methodStopScript:
		return invokeMethod(ctx, received, withEmptyResult(service.StopScript))
	case methodRunTest:
		return invokeMethod(ctx, received, func(ctx context.Context, test protocol.TestCommand) (protocol.TestMeasurements, error) {
			return service.RunTest(ctx, test, func(measurements protocol.TestMeasurements) { sendProgress(measurements) })
		})
	case methodStopTest:
		return empty{}, service.StopTest(ctx)
	case methodListPeers:
		return service.ListPeers(ctx)
	case methodRequestPhoto:
		return invokeMethod(ctx, received, service.RequestPhoto)
	default:
		return nil, fmt.Errorf("the running agent is older than this command (%s); restart it", received.Method)
	}
}

func invokeMethod[Argument, Result any](ctx context.Context, received request, method func(context.Context, Argument) (Result, error)) (any, error) {
	var argument Argument
	if err := json.Unmarshal(received.Argument, &argument); err != nil {
		return nil, fmt.Errorf("decode the argument of %s: %w", received.Method, err)
	}
	return method(ctx, argument)
}

func withEmptyResult[Argument any](method func(context.Context, Argument) error) func(context.Context, Argument) (empty, error) {
	return func(ctx context.Context, argument Argument) (empty, error) {
		return empty{}, method(ctx, argument)
	}
}
