package cli

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/datadir"
	"hostdeck/agent/internal/settings"
)

// instanceLockTimeout covers a daemon that has closed its socket and is about to exit.
const instanceLockTimeout = 500 * time.Millisecond

func newRunCommand(app *application) *cobra.Command {
	var serverURL string
	command := &cobra.Command{
		Use:   "run",
		Short: "Run the agent until it is stopped",
		Long: `Run the agent until it is stopped. While this computer is unpaired, it prints a code to enter
in the Hostdeck app. Schedules and triggers work only while the agent runs.`,
		Example: "  hostdeck-agent run --server https://hostdeck.example.com",
		Args:    cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if command.Flags().Changed("server") {
				if _, err := settings.NormalizeServerURL(serverURL); err != nil {
					return usageError{err}
				}
			}
			return app.runDaemon(command, serverURL)
		},
	}
	command.Flags().StringVar(&serverURL, "server", "", "the server's `URL`, which is remembered")
	return command
}

func (app *application) runDaemon(command *cobra.Command, serverURL string) error {
	ctx := command.Context()
	unlock, err := app.lockForDaemon(command)
	if err != nil {
		return err
	}
	defer unlock()
	// Without this, a log line to a pipe whose reader has gone would end the daemon.
	signal.Notify(make(chan os.Signal, 1), syscall.SIGPIPE)

	agent, err := app.openDaemon(command.OutOrStdout())
	if err != nil {
		return err
	}
	state, err := agent.GetState(ctx)
	if err != nil {
		return err
	}
	current := state.Settings
	if serverURL != "" {
		if current, err = agent.UpdateSettings(ctx, settings.Update{ServerURL: &serverURL}); err != nil {
			return err
		}
	}
	if !current.CloudListing {
		printLine(command, "%s", connectionTexts[control.ConnectionListingOff])
	} else if current.ServerURL == "" {
		printLine(command, "%s", connectionTexts[control.ConnectionNoServer])
	}
	return agent.Serve(ctx)
}

// lockForDaemon refuses a second daemon, and waits for a command that is changing the files.
func (app *application) lockForDaemon(command *cobra.Command) (unlock func(), err error) {
	if err := datadir.Create(app.dataDirectory); err != nil {
		return nil, err
	}
	instanceLock, stateLock := datadir.NewInstanceLock(app.dataDirectory), datadir.NewStateLock(app.dataDirectory)
	unlock = func() { _, _ = stateLock.Close(), instanceLock.Close() }

	instanceContext, cancel := context.WithTimeout(command.Context(), instanceLockTimeout)
	defer cancel()
	if _, err := instanceLock.TryLockContext(instanceContext, lockPollInterval); errors.Is(err, context.DeadlineExceeded) {
		return nil, fmt.Errorf("an agent is already running with the data directory %s", app.dataDirectory)
	} else if err != nil {
		return nil, err
	}

	isLocked, err := stateLock.TryLock()
	if err == nil && !isLocked {
		command.PrintErrln("Waiting for another hostdeck-agent command to finish.")
		_, err = stateLock.TryLockContext(command.Context(), lockPollInterval)
	}
	if err != nil {
		unlock()
		return nil, err
	}
	return unlock, nil
}

func newStopCommand(app *application) *cobra.Command {
	return &cobra.Command{
		Use:   "stop",
		Short: "Stop the agent and its running scripts",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			client := app.newClient()
			if err := client.Shutdown(command.Context()); err != nil {
				return err
			}
			// The daemon closes its connections last, so this returns when it has stopped.
			if err := client.WatchState(command.Context(), func(control.State) {}); command.Context().Err() != nil {
				return err
			}
			printLine(command, "The agent has stopped.")
			return nil
		},
	}
}
