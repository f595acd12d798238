package daemon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/oscommand/oscommandtest"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

func TestInstallAddsEmbeddedExample(t *testing.T) {
	t.Parallel()
	f, exampleID := startConnected(t), examples.ListIDs()[0]

	f.connection.Deliver(protocol.Command{ID: "install-1", Install: &protocol.InstallCommand{ExampleID: exampleID}})

	assert.Nil(t, f.connection.WaitForResult(t, "install-1").Failure)
	items := f.waitForScriptList(func(items []protocol.AgentScript) bool { return len(items) == 1 })
	assert.Equal(t, &exampleID, items[0].ExampleID)
	assert.Equal(t, protocol.TriggerManual, items[0].Settings.Trigger)
}

func TestUnknownCommandFailsAsAgentTooOld(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	for _, command := range []protocol.Command{
		{ID: "unknown-example", Install: &protocol.InstallCommand{ExampleID: "from-the-future"}},
		{ID: "unknown-kind"},
	} {
		f.connection.Deliver(command)

		assert.Equal(t, new(protocol.CommandFailureAgentTooOld), f.connection.WaitForResult(t, command.ID).Failure, command.ID)
	}
}

func TestOpenPanelMessageOpensPanel(t *testing.T) {
	f, path := startConnected(t), oscommandtest.NewPath(t)
	path.Install("open", "")

	f.connection.Send(protocol.ServerMessage{OpenPanel: new(protocol.PanelActivityMonitor)})

	agenttest.WaitUntil(t, "open is called", func() bool { return len(path.ListCalls("open")) == 1 })
	assert.Equal(t, []string{"-a", "Activity Monitor"}, path.ListCalls("open")[0])
}
