package app_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func TestOutageNeitherSignsOutNorUnpairs(t *testing.T) {
	server, proxy := newServerWithProxy(t)
	owner := server.SignUp("Ann")
	machine := owner.PairMachine()

	proxy.setDown(true)

	owner.Get("/me").RequireProblem(http.StatusServiceUnavailable, protocol.ProblemCodeUnavailable)
	machine.Get("/agent/pairing").RequireProblem(http.StatusServiceUnavailable, protocol.ProblemCodeUnavailable)
	machine.Get("/agent/socket").RequireProblem(http.StatusServiceUnavailable, protocol.ProblemCodeUnavailable)
	phone := owner.OpenPhoneSocket()
	phone.Send(protocol.PhoneMessage{Token: &owner.Token})
	require.Equal(t, websocket.CloseTryAgainLater, phone.WaitForClose())
}

func TestResultDuringOutageIsAcknowledgedOnlyOnceStored(t *testing.T) {
	server, proxy := newServerWithProxy(t)
	owner, script := server.SignUp("Ann"), apitest.NewScript("backup")
	machine := owner.PairMachine()
	agent := machine.Connect(script)
	run := apitest.Decode[protocol.Run](owner.Post("/scripts/"+owner.ListScripts(machine.ID)[0].ID+"/run", nil), http.StatusCreated)
	require.True(t, agent.Claim(agent.WaitForCommand().ID))

	proxy.setDown(true)
	agent.Send(protocol.AgentMessage{Run: apitest.NewRunReport(run.ID, 0)})
	require.Equal(t, websocket.CloseTryAgainLater, agent.WaitForClose())
	require.False(t, slices.ContainsFunc(agent.GetPending(), func(message protocol.ServerMessage) bool { return message.Ack != nil }))

	proxy.setDown(false)
	apitest.WaitUntil(t, func() bool { return owner.Get("/readyz").Status == http.StatusNoContent })
	agent = machine.ConnectWithOpenIDs([]string{run.ID}, script)
	agent.ReportRun(apitest.NewRunReport(run.ID, 0))
	agent.WaitForAck(run.ID)
	require.Equal(t, protocol.RunStateSucceeded, apitest.Decode[protocol.Run](owner.Get("/runs/"+run.ID), http.StatusOK).State)
}

func TestOutageFailsReadinessButNotLiveness(t *testing.T) {
	server, proxy := newServerWithProxy(t)
	client := server.NewClient("")
	client.Get("/readyz").RequireStatus(http.StatusNoContent)

	proxy.setDown(true)

	client.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, protocol.ProblemCodeUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}
