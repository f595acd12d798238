package app_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	agent, phone := owner.PairMachine().Connect(), owner.OpenPhone()

	server.Stop()

	require.Equal(t, websocket.CloseGoingAway, agent.WaitForClose())
	require.Equal(t, websocket.CloseGoingAway, phone.WaitForClose())
}

func TestShutdownStoresLastSnapshot(t *testing.T) {
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	machine := owner.PairMachine()
	agent, snapshot := machine.Connect(), apitest.NewSnapshot()
	for _, cpuPct := range []float64{10, 20} {
		snapshot.CPUPct = &cpuPct
		agent.Send(protocol.AgentMessage{Snapshot: snapshot})
		agent.Sync()
	}

	server.Restart()

	require.Equal(t, new(20.0), apitest.Decode[protocol.Snapshot](owner.Get("/machines/"+machine.ID+"/snapshot"), http.StatusOK).CPUPct)
}
