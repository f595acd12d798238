package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

// cluster has the phone on one replica and the agent on another.
type cluster struct {
	phoneSide, agentSide *apitest.Server
	owner                *apitest.User
	machine              *apitest.Machine
	agent                *apitest.Agent
	phone                *apitest.Phone
	scriptID             string
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{phoneSide: apitest.NewServer(t)}
	c.agentSide = c.phoneSide.AddReplica()
	c.owner = c.phoneSide.SignUp("Ann")
	c.machine = c.owner.PairMachine().On(c.agentSide)
	c.agent = c.machine.Connect(apitest.NewScript("backup"))
	c.phone = c.owner.OpenPhone()
	c.scriptID = c.owner.ListScripts(c.machine.ID)[0].ID
	return c
}

// terminateListeners ends the LISTEN connections of this test's schema.
func (c *cluster) terminateListeners() {
	c.phoneSide.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE application_name = current_setting('application_name') AND query LIKE 'LISTEN %'`)
}

func TestRunCrossesReplicas(t *testing.T) {
	c := newCluster(t)

	run := apitest.Decode[protocol.Run](c.owner.Post("/scripts/"+c.scriptID+"/run", nil), http.StatusCreated)
	require.True(t, c.agent.Claim(c.agent.WaitForCommand().ID))
	c.agent.ReportRun(apitest.NewRunReport(run.ID, 0))

	c.phone.WaitForRun(run.ID, protocol.RunStateSucceeded)
}

func TestWatchedSnapshotCrossesReplicas(t *testing.T) {
	c := newCluster(t)
	c.phone.Watch(c.machine.ID)
	c.agent.WaitForWatched(true)

	c.agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})

	event := c.phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Snapshot != nil })
	require.Equal(t, new(25.0), event.Snapshot.CPUPct)
}

func TestScriptSettingsCrossReplicas(t *testing.T) {
	c := newCluster(t)

	c.owner.Patch("/scripts/"+c.scriptID, map[string]any{"trigger": "wake"}).RequireStatus(http.StatusOK)

	c.agent.WaitFor(func(message protocol.ServerMessage) bool { return message.ScriptSettings != nil })
}

func TestDeletionRevokesAgentOnOtherReplica(t *testing.T) {
	c := newCluster(t)

	c.owner.Delete("/machines/" + c.machine.ID).RequireStatus(http.StatusNoContent)

	require.Equal(t, 4401, c.agent.WaitForClose())
}

func TestSignOutClosesPhoneOnOtherReplica(t *testing.T) {
	c := newCluster(t)

	c.owner.On(c.agentSide).Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, 4401, c.phone.WaitForClose())
}

func TestConnectionOnOtherReplicaReplacesOlderOne(t *testing.T) {
	c := newCluster(t)

	c.machine.On(c.phoneSide).Connect(apitest.NewScript("backup"))

	require.Equal(t, 4409, c.agent.WaitForClose())
}

func TestStoppedReplicaEndsItsWatches(t *testing.T) {
	c := newCluster(t)
	c.phone.Watch(c.machine.ID)
	c.agent.WaitForWatched(true)

	c.phoneSide.Stop()

	c.agent.WaitForWatched(false)
}

func TestLostListenConnectionResyncsPhones(t *testing.T) {
	c := newCluster(t)

	c.terminateListeners()

	c.phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Resync != nil })
}

func TestLostListenConnectionResyncsAgents(t *testing.T) {
	c := newCluster(t)
	c.phoneSide.Exec(`UPDATE scripts SET revision = revision + 1`) // A change whose event is lost.

	c.terminateListeners()

	c.agent.WaitFor(func(message protocol.ServerMessage) bool { return message.ScriptSettings != nil })
}

func TestUnannouncedCommandIsOfferedBySweep(t *testing.T) {
	c := newCluster(t)
	commandID := ids.New()
	c.phoneSide.Exec(`
		INSERT INTO commands (id, machine_id, kind, state, detail, message, created_at, expires_at)
		VALUES ($1, $2, 'run', 'queued', '{"source":"phone"}', $3, $4, $4::timestamptz + interval '10 minutes')`,
		commandID, c.machine.ID, protocol.Command{ID: commandID, Run: &protocol.RunCommand{ScriptKey: "backup"}}, apitest.StartTime)

	c.agentSide.Advance(time.Second)

	require.Equal(t, commandID, c.agent.WaitForCommand().ID)
}
