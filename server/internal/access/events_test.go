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
func (s *scene) causeEveryEvent() {
	s.sendSnapshot()
	s.agent.ReportRun(apitest.NewRunReport(s.claimCommand(s.queueRun()), 0))
	s.owner.Patch("/scripts/"+s.getScriptID(), map[string]bool{"enabled": false}).RequireStatus(http.StatusOK)
	s.startSpeedTest()
	s.takePhoto()
	s.queueInstall()
	s.createInvite()
	s.owner.Delete("/photos/" + s.takePhoto()).RequireStatus(http.StatusNoContent)
	s.agent.Send(protocol.AgentMessage{Scripts: &protocol.AgentScriptList{
		Items: []protocol.AgentScript{apitest.NewScript("backup"), apitest.NewScript("report")},
	}})
	s.agent.ReportAlert(protocol.AlertTypeStorageLow, "12 GB left.")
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
	s := newScene(t, apitest.NewServer(t))
	clients := map[caller]*apitest.Client{}
	for role := range expectedNames {
		clients[role] = s.newClient(role)
	}
	phones := map[caller]*apitest.Phone{}
	for role, client := range clients {
		phones[role] = client.OpenPhone()
		phones[role].Watch(s.machine.ID)
	}
	s.agent.WaitForWatched(true)

	s.causeEveryEvent()

	for role, phone := range phones {
		// A watch has no acknowledgment, so snapshots are repeated until each phone has had one.
		apitest.WaitUntil(t, func() bool {
			s.sendSnapshot()
			return len(listEventNames(t, phone)) >= len(expectedNames[role])
		})
	}
	for role, phone := range phones {
		assert.Equal(t, expectedNames[role], listEventNames(t, phone), callerNames[role])
	}
}
