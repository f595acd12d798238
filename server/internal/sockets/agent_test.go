package sockets_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/sockets"
	"hostdeck/server/protocol"
)

func pairMachine(t *testing.T) (*apitest.Server, *apitest.User, *apitest.Machine) {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	return server, owner, owner.PairMachine()
}

func TestHelloIsAnsweredWithWelcomeThenAlertSettings(t *testing.T) {
	_, owner, machine := pairMachine(t)

	messages := machine.Connect().GetPending()

	require.Len(t, messages, 2)
	require.Equal(t, owner.Email, messages[0].Welcome.OwnerEmail)
	require.NotNil(t, messages[1].AlertSettings)
}

func TestFirstAgentMessageMustBeHello(t *testing.T) {
	_, _, machine := pairMachine(t)
	agent := machine.OpenAgentSocket()

	agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})

	require.Equal(t, websocket.ClosePolicyViolation, agent.WaitForClose())
}

func TestNewConnectionReplacesOlderOne(t *testing.T) {
	_, _, machine := pairMachine(t)
	older := machine.Connect()

	machine.Connect()

	require.Equal(t, 4409, older.WaitForClose())
}

func TestUnknownAndMalformedMessagesAreSkipped(t *testing.T) {
	_, _, machine := pairMachine(t)
	agent := machine.Connect()

	for _, message := range []string{
		`{"fromNewerAgent":{}}`, `not json`, `null`, `[]`, `{"claim":{"id":"x"}}`,
		`{"snapshot":{"tempLevel":"molten"}}`, `{"snapshot":{"uptimeSec":99999999999999}}`,
	} {
		agent.Send([]byte(message))
	}

	require.False(t, agent.Claim(ids.New()))
}

func TestInvalidReportIsAcknowledgedSoThatAgentDropsIt(t *testing.T) {
	_, _, machine := pairMachine(t)
	agent := machine.Connect()

	agent.Send(protocol.AgentMessage{Run: apitest.NewRunReport("not-a-uuid", 0)})

	agent.WaitForAck("not-a-uuid")
}

func TestOversizedAgentMessageClosesSocket(t *testing.T) {
	server, _, machine := pairMachine(t)
	conn := machine.Dial("/agent/socket")
	apitest.WaitUntil(t, func() bool { return server.App.Sockets.HasAgent(machine.ID) })

	// The server can close the connection before the write completes.
	_ = conn.WriteMessage(websocket.TextMessage, make([]byte, sockets.MaxAgentMessageBytes+1))

	apitest.WaitUntil(t, func() bool { return !server.App.Sockets.HasAgent(machine.ID) })
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	_, _, machine := pairMachine(t)

	machine.Get("/agent/socket").RequireProblem(http.StatusBadRequest, protocol.ProblemCodeInvalidRequest)
}

func TestOfferIsSentOncePerConnection(t *testing.T) {
	_, owner, machine := pairMachine(t)
	agent := machine.Connect(apitest.NewScript("first"), apitest.NewScript("second"))

	for _, script := range owner.ListScripts(machine.ID) {
		owner.Post("/scripts/"+script.ID+"/run", nil).RequireStatus(http.StatusCreated)
		require.Equal(t, script.Name, agent.WaitForCommand().Run.ScriptKey)
	}
}
