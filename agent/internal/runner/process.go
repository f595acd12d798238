// Package runner executes one script as a process group and collects its output.
package runner

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"slices"
	"syscall"
	"time"
)

const (
	// DefaultKillDelay is the time that a script gets to clean up after SIGTERM.
	DefaultKillDelay = 5 * time.Second
	// outputInterval is the shortest time between two reports of live output.
	outputInterval = 100 * time.Millisecond
	// lateOutputDelay is how long the output of a child, such as tee, counts after the script exits.
	lateOutputDelay = 200 * time.Millisecond
	// signalExitCodeBase is added to a signal's number, as shells do.
	signalExitCodeBase = 128
)

// Process is a started script.
type Process struct {
	Group Group

	pipe       *os.File
	output     *outputBuffer
	outputDone chan struct{}
	exitCode   chan int
}

// Result is the end of a process.
type Result struct {
	// ExitCode is nil when the context of Wait ended the process.
	ExitCode *int
	Output   Output
}

// Start runs arguments in the home directory, with no input and with environment added to the
// agent's own. The process gets a new session, so it cannot prompt on the agent's terminal.
func Start(arguments, environment []string) (*Process, error) {
	homeDirectory, err := os.UserHomeDir()
	if err != nil {
		homeDirectory = "/"
	}
	reader, writer, err := os.Pipe()
	if err != nil {
		return nil, err
	}
	defer writer.Close()

	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = homeDirectory
	// launchd sets no LANG, and tools then treat text as ASCII. A later entry overrides this one.
	command.Env = slices.Concat([]string{"LANG=" + defaultLocale}, command.Environ(), environment)
	command.Stdout, command.Stderr = writer, writer
	command.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
	if err := command.Start(); err != nil {
		_ = reader.Close()
		if errors.Is(err, exec.ErrNotFound) || errors.Is(err, fs.ErrNotExist) {
			return nil, fmt.Errorf("%s is not installed on this computer", arguments[0])
		}
		return nil, err
	}

	process := &Process{
		Group:      Group{LeaderPID: command.Process.Pid, StartedAt: time.Now()},
		pipe:       reader,
		output:     newOutputBuffer(),
		outputDone: make(chan struct{}),
		exitCode:   make(chan int, 1),
	}
	go copyOutput(reader, process.output, process.outputDone)
	go func() {
		// The error only repeats the exit status.
		_ = command.Wait()
		process.exitCode <- getExitCode(command.ProcessState)
	}()
	return process, nil
}

// Wait returns when the script exits, even if it leaves background processes, and calls onOutput
// as the output grows. When ctx ends first, it terminates the whole group.
func (p *Process) Wait(ctx context.Context, killDelay time.Duration, onOutput func(Output)) Result {
	var reportDue <-chan time.Time
	var reported Output
	for {
		select {
		case exitCode := <-p.exitCode:
			return Result{ExitCode: &exitCode, Output: p.readFinalOutput()}
		case <-ctx.Done():
			p.Group.terminate(killDelay)
			return Result{Output: p.readFinalOutput()}
		case <-p.output.changed:
			if reportDue == nil {
				reportDue = time.After(outputInterval)
			}
		case <-reportDue:
			reportDue = nil
			if output := p.output.read(false); output != reported {
				reported = output
				onOutput(output)
			}
		}
	}
}

func (p *Process) readFinalOutput() Output {
	// This fails when copyOutput has already closed the pipe.
	_ = p.pipe.SetReadDeadline(time.Now().Add(lateOutputDelay))
	<-p.outputDone
	return p.output.read(true)
}

func getExitCode(state *os.ProcessState) int {
	if status, ok := state.Sys().(syscall.WaitStatus); ok && status.Signaled() {
		return signalExitCodeBase + int(status.Signal())
	}
	return state.ExitCode()
}
