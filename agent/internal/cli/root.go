// Package cli is the command line of hostdeck-agent.
package cli

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"hostdeck/agent/internal/addresses"
	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/datadir"
)

const (
	exitCodeFailure    = 1
	exitCodeUsage      = 2
	exitCodeNotRunning = 3
)

// usageError is a wrong argument or flag value.
type usageError struct{ error }

// exitCodeError sets the exit code of a command that has already said what happened.
type exitCodeError int

func (e exitCodeError) Error() string {
	return fmt.Sprintf("exit code %d", int(e))
}

// Execute runs the command in arguments and returns its exit code. Ending ctx interrupts it.
func Execute(ctx context.Context, version string, arguments []string, stdout, stderr io.Writer) int {
	dataDirectory, err := datadir.Resolve()
	if err != nil {
		fmt.Fprintf(stderr, "hostdeck-agent: %v\n", err)
		return exitCodeFailure
	}
	app := &application{dataDirectory: dataDirectory, version: version, screenSharingAddress: addresses.ScreenSharingAddress}
	return app.execute(ctx, arguments, stdout, stderr)
}

func newRootCommand(app *application) *cobra.Command {
	root := &cobra.Command{
		Use:   "hostdeck-agent",
		Short: "Connect this computer to Hostdeck",
		Long: `Connect this computer to Hostdeck, to check it and run its scripts from your phone.

Exit codes: 0 success, 1 failure, 2 wrong usage, 3 the agent is not running.
` + datadir.EnvironmentVariable + ` overrides the data directory.`,
		Version:       app.version,
		SilenceErrors: true,
		SilenceUsage:  true,
	}
	root.AddCommand(
		newRunCommand(app),
		newStopCommand(app),
		newStatusCommand(app),
		newGetCommand(app),
		newScriptCommand(app),
		newSettingsCommand(app),
		newUnpairCommand(app),
		newMachinesCommand(app),
		newPhotoCommand(app),
		newTestCommand(app),
		newAutostartCommand(app),
		newCopyCommand(app),
		newVNCCommand(app),
		newAppsCommand(),
		newFoldersCommand(app),
		newOpenCommand(app),
		newHideOthersCommand(),
	)
	return root
}

// newGroupCommand returns a command that only holds subcommands, and refuses an unknown one.
func newGroupCommand(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	command := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(subcommands...)
	return command
}

func (app *application) execute(ctx context.Context, arguments []string, stdout, stderr io.Writer) int {
	root := newRootCommand(app)
	root.SetArgs(arguments)
	root.SetOut(stdout)
	root.SetErr(stderr)
	// cobra's own errors are untyped, and it raises them before this hook.
	isUsageValid := false
	root.PersistentPreRun = func(*cobra.Command, []string) { isUsageValid = true }

	command, err := root.ExecuteContextC(ctx)
	if err == nil {
		return 0
	}
	if exitCode, ok := errors.AsType[exitCodeError](err); ok {
		return int(exitCode)
	}
	fmt.Fprintf(stderr, "hostdeck-agent: %v\n", err)
	if _, isUsageError := errors.AsType[usageError](err); isUsageError || !isUsageValid {
		fmt.Fprintf(stderr, "See `%s --help`.\n", command.CommandPath())
		return exitCodeUsage
	}
	if errors.Is(err, control.ErrNotRunning) {
		return exitCodeNotRunning
	}
	return exitCodeFailure
}
