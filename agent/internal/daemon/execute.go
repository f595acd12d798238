package daemon

import (
	"context"
	"log/slog"

	"hostdeck/agent/internal/commands"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

// executeCommand performs a granted command other than a run.
func (d *Daemon) executeCommand(ctx context.Context, command protocol.Command) protocol.CommandResult {
	switch {
	case command.Test != nil:
		return d.executeTest(ctx, command.ID, *command.Test, func(measurements protocol.TestMeasurements) {
			d.link.Send(protocol.AgentMessage{TestProgress: &protocol.TestProgress{ID: command.ID, Measurements: measurements}})
		})
	case command.Photo != nil:
		return protocol.CommandResult{Failure: d.takePhoto(ctx, command.ID, command.Photo.RequesterName)}
	case command.Install != nil:
		return protocol.CommandResult{Failure: d.installExample(command.Install.ExampleID)}
	default:
		return protocol.CommandResult{Failure: new(protocol.CommandFailureAgentTooOld)}
	}
}

func (d *Daemon) installExample(exampleID string) *protocol.CommandFailure {
	example, found := examples.Find(exampleID)
	if !found {
		return new(protocol.CommandFailureAgentTooOld)
	}
	if _, err := d.scripts.InstallExample(example); err != nil {
		slog.Error("Cannot install the example", "example", exampleID, "error", err)
		return new(commands.GetFailure(err))
	}
	d.publishScripts()
	return nil
}
