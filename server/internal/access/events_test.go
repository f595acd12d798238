package access_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

// listEventNames returns the names of the events that phone holds, without those that every
// connection gets.
func listEventNames(t *testing.T, phone *apitest.Phone) []string {
	t.Helper()
	properties := map[string]any{}
	for _, event := range phone.GetPending() {
		encoded, err := json.Marshal(event)
		require.NoError(t, err)
		require.NoError(t, json.Unmarshal(encoded, &properties))
	}
	for _, name := range []string{"clock", "resync", "machine"} {
		delete(properties, name)
	}
	return slices.Sorted(maps.Keys(properties))
}

// causeEveryEvent acts as the owner and as the agent.
func (f *fixture) causeEveryEvent() {
	f.sendSnapshot()
	f.agent.ReportRun(apitest.NewRunReport(f.claimCommand(f.queueRun()), 0))
	f.owner.Patch("/scripts/"+f.getScriptID(), map[string]bool{"enabled": false}).RequireStatus(http.StatusOK)
	f.startSpeedTest()
	f.takePhoto()
	f.queueInstall()
	f.createInvite()
	f.owner.Delete("/photos/" + f.takePhoto()).RequireStatus(http.StatusNoContent)
	f.agent.Send(protocol.AgentMessage{Scripts: &protocol.AgentScriptList{
		Items: []protocol.AgentScript{apitest.NewScript("backup"), apitest.NewScript("report")},
	}})
	f.agent.ReportAlert(protocol.AlertTypeStorageLow, "12 GB left.")
}

func TestEventsReachOnlyPermittedUsers(t *testing.T) {
	t.Parallel()
	expectedNames := map[caller][]string{
		owner:        {"alert", "install", "photo", "photoDeleted", "run", "script", "scriptsChanged", "sharesChanged", "snapshot", "test"},
		viewGuest:    {"run", "script", "scriptsChanged", "snapshot", "test"},
		runGuest:     {"run", "script", "scriptsChanged"},
		photoGuest:   nil,
		revokedGuest: nil,
		stranger:     nil,
	}
	f := newFixture(t, apitest.NewServer(t))
	clients := map[caller]*apitest.Client{}
	for role := range expectedNames {
		clients[role] = f.newClient(role)
	}
	phones := map[caller]*apitest.Phone{}
	for role, client := range clients {
		phones[role] = client.OpenPhone()
		phones[role].Watch(f.machine.ID)
	}
	f.agent.WaitForWatched(true)

	f.causeEveryEvent()

	for role, phone := range phones {
		// A watch has no acknowledgment, so snapshots are repeated until each phone has had one.
		apitest.WaitUntil(t, func() bool {
			f.sendSnapshot()
			return len(listEventNames(t, phone)) >= len(expectedNames[role])
		})
	}
	for role, phone := range phones {
		assert.Equal(t, expectedNames[role], listEventNames(t, phone), callerNames[role])
	}
}
