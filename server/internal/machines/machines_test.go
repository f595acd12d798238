package machines_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

func listMachines(user *apitest.User) []protocol.Machine {
	return apitest.Decode[protocol.MachineList](user.Get("/machines"), http.StatusOK).Items
}

func pairMachine(t *testing.T) (*apitest.Server, *apitest.User, *apitest.Machine) {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	return server, owner, owner.PairMachine()
}

func sendSnapshotAndWait(t *testing.T, owner *apitest.User, machine *apitest.Machine, snapshot *protocol.Snapshot) {
	t.Helper()
	machine.Connect().Send(protocol.AgentMessage{Snapshot: snapshot})
	apitest.WaitUntil(t, func() bool { return listMachines(owner)[0].Summary != nil })
}

func TestMachinesAreSortedByNameIgnoringCase(t *testing.T) {
	owner := apitest.NewServer(t).SignUp("Ann")
	for _, name := range []string{"Office", "air", "Studio"} {
		owner.PairMachine(func(info *protocol.MachineInfo) { info.Name = name })
	}

	var names []string
	for _, machine := range listMachines(owner) {
		names = append(names, machine.Name)
	}

	require.Equal(t, []string{"air", "Office", "Studio"}, names)
}

func TestMachineIsOfflineAfterNinetySeconds(t *testing.T) {
	server, owner, _ := pairMachine(t)

	server.Advance(90 * time.Second)
	require.True(t, listMachines(owner)[0].Online)
	server.Advance(time.Second)
	require.False(t, listMachines(owner)[0].Online)
}

func TestConnectingBringsMachineOnline(t *testing.T) {
	server, owner, machine := pairMachine(t)
	server.Advance(time.Hour)
	phone := owner.OpenPhone()

	machine.Connect()

	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Machine != nil && event.Machine.Online })
}

func TestConnectedAgentStaysOnlineWithoutSnapshots(t *testing.T) {
	server, owner, machine := pairMachine(t)
	machine.Connect()

	server.Advance(time.Hour)

	require.True(t, listMachines(owner)[0].Online)
}

func TestSnapshotIsNotFoundBeforeTheFirst(t *testing.T) {
	_, owner, machine := pairMachine(t)

	owner.Get("/machines/"+machine.ID+"/snapshot").RequireProblem(http.StatusNotFound, protocol.ProblemCodeNotFound)
}

func TestServerSetsMachineAndTimeOfSnapshot(t *testing.T) {
	_, owner, machine := pairMachine(t)
	snapshot := apitest.NewSnapshot()
	snapshot.MachineID, snapshot.At = ids.New(), apitest.StartTime.Add(time.Hour)

	sendSnapshotAndWait(t, owner, machine, snapshot)

	stored := apitest.Decode[protocol.Snapshot](owner.Get("/machines/"+machine.ID+"/snapshot"), http.StatusOK)
	require.Equal(t, machine.ID, stored.MachineID)
	require.Equal(t, apitest.StartTime, stored.At)
}

func TestLongCPUHistoryKeepsNewestSamples(t *testing.T) {
	_, owner, machine := pairMachine(t)
	snapshot := apitest.NewSnapshot()
	snapshot.CPUHistory = append(make([]float64, 100), 42)

	sendSnapshotAndWait(t, owner, machine, snapshot)

	stored := apitest.Decode[protocol.Snapshot](owner.Get("/machines/"+machine.ID+"/snapshot"), http.StatusOK)
	require.Equal(t, snapshot.CPUHistory[41:], stored.CPUHistory)
}

func TestListSummarizesSnapshot(t *testing.T) {
	_, owner, machine := pairMachine(t)

	sendSnapshotAndWait(t, owner, machine, apitest.NewSnapshot())

	expected := protocol.MachineSummary{
		At: apitest.StartTime, CPUPct: new(25.0), MemUsedPct: new(50.0), StorageUsedPct: new(60.0), UptimeSec: new(3600),
	}
	require.Equal(t, &expected, listMachines(owner)[0].Summary)
}

func TestGuestWithoutViewGetsNoAddressesOrReadings(t *testing.T) {
	server, owner, machine := pairMachine(t)
	sendSnapshotAndWait(t, owner, machine, apitest.NewSnapshot())

	shown := listMachines(server.AddGuest(machine, protocol.Permissions{CanRun: true}))[0]

	require.Nil(t, shown.WanIP)
	require.Nil(t, shown.LanIP)
	require.Nil(t, shown.LocalName)
	require.Nil(t, shown.Summary)
}

func TestOnlyOwnerIsOfferedVNC(t *testing.T) {
	server, owner, machine := pairMachine(t)

	require.True(t, listMachines(owner)[0].VncAvailable)
	require.False(t, listMachines(server.AddGuest(machine, protocol.Permissions{CanView: true}))[0].VncAvailable)
}

func TestNewNameSurvivesReconnect(t *testing.T) {
	_, owner, machine := pairMachine(t)
	owner.Patch("/machines/"+machine.ID, protocol.RenameMachineRequest{Name: " Büro '; --"}).RequireStatus(http.StatusOK)

	machine.Connect()

	require.Equal(t, "Büro '; --", listMachines(owner)[0].Name)
}

func TestDeletingMachineRevokesAgent(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent := machine.Connect(apitest.NewScript("backup"))

	owner.Delete("/machines/" + machine.ID).RequireStatus(http.StatusNoContent)

	require.Equal(t, 4401, agent.WaitForClose())
	machine.Get("/agent/pairing").RequireStatus(http.StatusUnauthorized)
}

func TestDeletingMachineRemovesItFromGuestsPhone(t *testing.T) {
	server, owner, machine := pairMachine(t)
	phone := server.AddGuest(machine, protocol.Permissions{CanView: true}).OpenPhone()

	owner.Delete("/machines/" + machine.ID).RequireStatus(http.StatusNoContent)

	event := phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.MachineRemoved != nil })
	require.Equal(t, machine.ID, event.MachineRemoved.MachineID)
}

func TestOpenPanelReachesAgent(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent := machine.Connect()

	owner.Post("/machines/"+machine.ID+"/open", protocol.OpenPanelRequest{Panel: protocol.PanelActivityMonitor}).
		RequireStatus(http.StatusNoContent)

	message := agent.WaitFor(func(message protocol.ServerMessage) bool { return message.OpenPanel != nil })
	require.Equal(t, protocol.PanelActivityMonitor, *message.OpenPanel)
}

func TestOpenPanelAcceptsOnlyKnownPanels(t *testing.T) {
	_, owner, machine := pairMachine(t)

	owner.Post("/machines/"+machine.ID+"/open", protocol.OpenPanelRequest{Panel: "Terminal"}).RequireFieldError("panel")
}

func TestOpenPanelRefusesOfflineMachine(t *testing.T) {
	server, owner, machine := pairMachine(t)
	server.Advance(2 * time.Minute)

	owner.Post("/machines/"+machine.ID+"/open", protocol.OpenPanelRequest{Panel: protocol.PanelSystemSettings}).
		RequireProblem(http.StatusConflict, protocol.ProblemCodeMachineOffline)
}

func TestUnknownTimeZoneBecomesUTC(t *testing.T) {
	owner := apitest.NewServer(t).SignUp("Ann")

	owner.PairMachine(func(info *protocol.MachineInfo) { info.TimeZone = "Mars/Olympus" })

	require.Equal(t, "UTC", listMachines(owner)[0].TimeZone)
}
