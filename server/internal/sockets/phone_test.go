package sockets_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/auth"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

func isSnapshot(event protocol.PhoneEvent) bool {
	return event.Snapshot != nil
}

// waitForRename returns once phone has received every earlier event of the machine.
func waitForRename(phone *apitest.Phone, owner *apitest.User, machineID string) {
	name := ids.New()
	owner.Patch("/machines/"+machineID, protocol.RenameMachineRequest{Name: name}).RequireStatus(http.StatusOK)
	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Machine != nil && event.Machine.Name == name })
}

func sendSnapshot(agent *apitest.Agent) {
	agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})
	agent.Sync()
}

func TestInvalidTokenClosesPhoneSocket(t *testing.T) {
	phone := apitest.NewServer(t).NewClient("").OpenPhoneSocket()

	phone.Send(protocol.PhoneMessage{Token: new("invalid")})

	require.Equal(t, 4401, phone.WaitForClose())
}

func TestFirstPhoneMessageMustBeToken(t *testing.T) {
	phone := apitest.NewServer(t).NewClient("").OpenPhoneSocket()

	phone.Watch(ids.New())

	require.Equal(t, websocket.ClosePolicyViolation, phone.WaitForClose())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	_, owner, machine := pairMachine(t)
	tablet := owner.SignIn()
	phone, tabletPhone := owner.OpenPhone(), tablet.OpenPhone()

	tablet.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, 4401, tabletPhone.WaitForClose())
	waitForRename(phone, owner, machine.ID)
}

func TestExpiredSessionClosesSocket(t *testing.T) {
	server := apitest.NewServer(t)
	phone := server.SignUp("Ann").OpenPhone()

	server.Advance(auth.SessionLifetime)

	require.Equal(t, 4401, phone.WaitForClose())
}

func TestOnlyWatchingPhoneGetsSnapshots(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent, watching, other := machine.Connect(), owner.OpenPhone(), owner.OpenPhone()
	watching.Watch(machine.ID)
	agent.WaitForWatched(true)

	sendSnapshot(agent)

	require.Equal(t, new(25.0), watching.WaitFor(isSnapshot).Snapshot.CPUPct)
	waitForRename(other, owner, machine.ID)
	require.False(t, slices.ContainsFunc(other.GetPending(), isSnapshot))
}

func TestAgentLearnsOfWatchThatBeganBeforeItConnected(t *testing.T) {
	_, owner, machine := pairMachine(t)
	first := machine.Connect()
	owner.OpenPhone().Watch(machine.ID)
	first.WaitForWatched(true)

	second := machine.Connect()

	second.WaitForWatched(true)
}

func TestWatchEndsWhenPhoneDisconnects(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent, phone := machine.Connect(), owner.OpenPhone()
	phone.Watch(machine.ID)
	agent.WaitForWatched(true)

	phone.Close()

	agent.WaitForWatched(false)
}

func TestWatchEndsWhenPhoneShowsNoMachine(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent, phone := machine.Connect(), owner.OpenPhone()
	phone.Watch(machine.ID)
	agent.WaitForWatched(true)

	phone.Send(protocol.PhoneMessage{Watch: &protocol.WatchRequest{}})

	agent.WaitForWatched(false)
}

func TestEachSnapshotIsAuthorized(t *testing.T) {
	server, owner, machine := pairMachine(t)
	agent := machine.Connect()
	phone := server.AddGuest(machine, protocol.Permissions{CanView: true, CanRun: true}).OpenPhone()
	phone.Watch(machine.ID)
	agent.WaitForWatched(true)

	server.Exec(`UPDATE shares SET can_view = false`)
	sendSnapshot(agent)

	waitForRename(phone, owner, machine.ID)
	require.False(t, slices.ContainsFunc(phone.GetPending(), isSnapshot))
}

func TestStrangerGetsNoEvents(t *testing.T) {
	server, owner, machine := pairMachine(t)
	agent, ownerPhone, strangerPhone := machine.Connect(), owner.OpenPhone(), server.SignUp("Eve").OpenPhone()
	strangerPhone.Watch(machine.ID)
	ownerPhone.Watch(machine.ID)
	agent.WaitForWatched(true)

	sendSnapshot(agent)
	waitForRename(ownerPhone, owner, machine.ID)

	server.Advance(0) // Its clock event follows everything that was sent to the stranger.
	strangerPhone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Clock != nil })
	require.False(t, slices.ContainsFunc(strangerPhone.GetPending(), func(event protocol.PhoneEvent) bool { return event.Clock == nil }))
}

func TestPhoneThatStopsReadingIsDroppedWithoutBlockingOthers(t *testing.T) {
	server, owner, machine := pairMachine(t)
	agent, healthy := machine.Connect(), owner.OpenPhone()
	stalled := owner.Dial("/events")
	require.NoError(t, stalled.WriteJSON(protocol.PhoneMessage{Token: &owner.Token}))
	require.NoError(t, stalled.WriteJSON(protocol.PhoneMessage{Watch: &protocol.WatchRequest{MachineID: &machine.ID}}))
	agent.WaitForWatched(true)
	large := apitest.NewSnapshot()
	large.CorePcts = slices.Repeat([]float64{1.0 / 3}, 512)

	apitest.WaitUntil(t, func() bool {
		for range 20 {
			agent.Send(protocol.AgentMessage{Snapshot: large})
		}
		waitForRename(healthy, owner, machine.ID)
		return server.App.Sockets.CountPhones() == 1
	})
}
