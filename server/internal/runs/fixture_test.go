package runs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

var backupScript = apitest.NewScript("backup")

// fixture is an owner whose connected machine has one script.
type fixture struct {
	t        *testing.T
	server   *apitest.Server
	owner    *apitest.User
	machine  *apitest.Machine
	agent    *apitest.Agent
	scriptID string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, server: apitest.NewServer(t)}
	f.owner = f.server.SignUp("Ann")
	f.machine = f.owner.PairMachine()
	f.agent = f.machine.Connect(backupScript)
	f.scriptID = f.owner.ListScripts(f.machine.ID)[0].ID
	return f
}

func (f *fixture) postRun(headerPairs ...string) *apitest.Response {
	f.t.Helper()
	return f.owner.Post("/scripts/"+f.scriptID+"/run", nil, headerPairs...)
}

func (f *fixture) queueRun(headerPairs ...string) protocol.Run {
	f.t.Helper()
	return apitest.Decode[protocol.Run](f.postRun(headerPairs...), http.StatusCreated)
}

// startRun returns the id of a run that the agent has claimed.
func (f *fixture) startRun() string {
	f.t.Helper()
	runID := f.queueRun().ID
	require.True(f.t, f.agent.Claim(runID))
	return runID
}

func (f *fixture) finishRun(exitCode int) string {
	f.t.Helper()
	runID := f.startRun()
	f.agent.ReportRun(apitest.NewRunReport(runID, exitCode))
	return runID
}

func (f *fixture) getRun(runID string) protocol.Run {
	f.t.Helper()
	return apitest.Decode[protocol.Run](f.owner.Get("/runs/"+runID), http.StatusOK)
}

func (f *fixture) stopRun(runID string) protocol.Run {
	f.t.Helper()
	return apitest.Decode[protocol.Run](f.owner.Post("/runs/"+runID+"/stop", nil), http.StatusOK)
}

func (f *fixture) listRuns(query string) protocol.RunList {
	f.t.Helper()
	return apitest.Decode[protocol.RunList](f.owner.Get("/runs?machineId="+f.machine.ID+query), http.StatusOK)
}

func (f *fixture) requireEnd(runID string, state protocol.RunState, reason protocol.EndReason) {
	f.t.Helper()
	run := f.getRun(runID)
	require.Equal(f.t, state, run.State)
	require.Equal(f.t, &reason, run.EndReason)
}

func newScheduledReport(startedAt time.Time) *protocol.RunReport {
	report := apitest.NewRunReport(ids.New(), 0)
	report.ScriptKey, report.ScriptName = backupScript.Key, backupScript.Name
	report.Source, report.ScheduledFor = protocol.RunSourceSchedule, &startedAt
	report.StartedAt, report.FinishedAt = &startedAt, new(startedAt.Add(3*time.Second))
	return report
}

func toRunning(report *protocol.RunReport) *protocol.RunReport {
	running := *report
	running.State, running.EndReason, running.ExitCode, running.FinishedAt = protocol.RunStateRunning, nil, nil, nil
	return &running
}

func listIDs(list protocol.RunList) []string {
	runIDs := []string{}
	for _, run := range list.Items {
		runIDs = append(runIDs, run.ID)
	}
	return runIDs
}
