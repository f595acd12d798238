package metrics_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/metrics"
	"hostdeck/server/protocol"
)

const day = 24 * time.Hour

var allRanges = []protocol.MetricRange{
	protocol.MetricRangeHour, protocol.MetricRangeDay, protocol.MetricRangeWeek, protocol.MetricRangeMonth,
}

type fixture struct {
	t       *testing.T
	server  *apitest.Server
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	machine := owner.PairMachine()
	return fixture{t: t, server: server, owner: owner, machine: machine, agent: machine.Connect(apitest.NewScript("backup"))}
}

func (f fixture) sendCPULoad(cpuPct float64) {
	snapshot := apitest.NewSnapshot()
	snapshot.CPUPct = &cpuPct
	f.agent.Send(protocol.AgentMessage{Snapshot: snapshot})
	f.agent.Sync()
}

// importPastDays adds one sample a minute, up to now.
func (f fixture) importPastDays(dayCount int) {
	var samples []metrics.Sample
	for age := time.Duration(0); age < time.Duration(dayCount)*day; age += time.Minute {
		at := f.server.Clock.Now().Add(-age)
		samples = append(samples, metrics.Sample{At: at, Values: map[protocol.Metric]float64{protocol.MetricCPU: 50}})
	}
	require.NoError(f.t, f.server.App.MetricHistory.Import(f.t.Context(), f.machine.ID, samples))
}

func (f fixture) getHistory(metric protocol.Metric, chartRange protocol.MetricRange) protocol.MetricHistory {
	path := fmt.Sprintf("/machines/%s/metrics?metric=%s&range=%s", f.machine.ID, metric, chartRange)
	return apitest.Decode[protocol.MetricHistory](f.owner.Get(path), http.StatusOK)
}

func (f fixture) getCPUPoints(chartRange protocol.MetricRange) []protocol.MetricPoint {
	return f.getHistory(protocol.MetricCPU, chartRange).Points
}

func (f fixture) countStoredBuckets() (count int) {
	require.NoError(f.t, f.server.App.DB.QueryRow(f.t.Context(), `SELECT count(*) FROM metric_buckets`).Scan(&count))
	return count
}

func (f fixture) queueRun() string {
	scriptID := f.owner.ListScripts(f.machine.ID)[0].ID
	return apitest.Decode[protocol.Run](f.owner.Post("/scripts/"+scriptID+"/run", nil), http.StatusCreated).ID
}

func (f fixture) completeRun() string {
	runID := f.queueRun()
	require.True(f.t, f.agent.Claim(runID))
	f.agent.ReportRun(apitest.NewRunReport(runID, 0))
	return runID
}

func TestEveryRangeKeepsMeanAndPeakAcrossFlushes(t *testing.T) {
	f := newFixture(t)
	for _, cpuPct := range []float64{10, 90, 20} {
		f.sendCPULoad(cpuPct)
		f.server.Advance(time.Second)
	}

	for _, chartRange := range allRanges {
		assert.Equal(t, []protocol.MetricPoint{{At: apitest.StartTime, Mean: 40, Peak: 90}}, f.getCPUPoints(chartRange), chartRange)
	}
}

func TestMeanIsWeightedByTime(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(100)
	f.server.Clock.Advance(19 * time.Second)
	f.sendCPULoad(0)

	assert.Equal(t, 5.0, f.getCPUPoints(protocol.MetricRangeHour)[0].Mean)
}

func TestTimeOfflineIsGap(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(10)
	f.server.Advance(20 * time.Minute)
	f.sendCPULoad(30)

	assert.Equal(t, []protocol.MetricPoint{
		{At: apitest.StartTime, Mean: 10, Peak: 10},
		{At: apitest.StartTime.Add(20 * time.Minute), Mean: 30, Peak: 30},
	}, f.getCPUPoints(protocol.MetricRangeHour))
}

func TestNullReadingGivesNoPoint(t *testing.T) {
	f := newFixture(t)

	f.sendCPULoad(10)

	assert.Empty(t, f.getHistory(protocol.MetricGpu, protocol.MetricRangeHour).Points)
}

func TestOutOfRangeReadingLeavesOtherMetricsIntact(t *testing.T) {
	f := newFixture(t)

	f.sendCPULoad(1e300)

	assert.Equal(t, 50.0, f.getHistory(protocol.MetricMemory, protocol.MetricRangeHour).Points[0].Mean)
}

func TestReusedSlotDropsOldBucket(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(90)
	f.server.Advance(time.Hour)
	f.sendCPULoad(10)

	expected := []protocol.MetricPoint{{At: apitest.StartTime.Add(time.Hour), Mean: 10, Peak: 10}}
	assert.Equal(t, expected, f.getCPUPoints(protocol.MetricRangeHour))
}

func TestFullHistoryFillsEveryBucket(t *testing.T) {
	f := newFixture(t)

	f.importPastDays(40)

	for index, expectedCount := range []int{60, 288, 168, 240} {
		assert.Len(t, f.getCPUPoints(allRanges[index]), expectedCount)
	}
}

func TestStorageStopsGrowing(t *testing.T) {
	f := newFixture(t)
	f.importPastDays(30)
	fullCount := f.countStoredBuckets()

	f.server.Clock.Advance(10 * day)
	f.importPastDays(10)

	assert.Equal(t, fullCount, f.countStoredBuckets())
}

func TestHistoryOfOfflineMachineIsKeptWithinRetention(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(10)

	f.server.Advance(metrics.Retention - day)

	assert.Len(t, f.getHistory(protocol.MetricCPU, protocol.MetricRangeMonth).Points, 1)
}

func TestHistoryOfOfflineMachineIsDeletedAfterRetention(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(10)

	f.server.Advance(metrics.Retention + time.Minute)

	assert.Zero(t, f.countStoredBuckets())
}

func TestHistorySurvivesRestart(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(10)

	f.server.Restart()

	assert.Len(t, f.getCPUPoints(protocol.MetricRangeHour), 1)
}

func TestDeletedMachineDoesNotFailFlush(t *testing.T) {
	f := newFixture(t)
	f.sendCPULoad(10)
	f.owner.Delete("/machines/" + f.machine.ID).RequireStatus(http.StatusNoContent)

	require.NoError(t, f.server.App.MetricHistory.Flush(t.Context()))

	assert.Zero(t, f.countStoredBuckets())
}

func TestEachBucketMarksItsNewestRun(t *testing.T) {
	f := newFixture(t)
	f.completeRun()
	f.server.Clock.Advance(time.Second)
	secondRunID := f.completeRun()
	f.server.Clock.Advance(time.Minute)
	thirdRunID := f.completeRun()

	assert.Equal(t, []protocol.RunMarker{
		{RunID: secondRunID, ScriptName: "backup", At: apitest.StartTime.Add(time.Second), State: protocol.RunStateSucceeded},
		{RunID: thirdRunID, ScriptName: "backup", At: f.server.Clock.Now(), State: protocol.RunStateSucceeded},
	}, f.getHistory(protocol.MetricCPU, protocol.MetricRangeHour).Runs)
}

func TestUnstartedRunIsNotMarked(t *testing.T) {
	f := newFixture(t)

	f.queueRun()

	assert.Empty(t, f.getHistory(protocol.MetricCPU, protocol.MetricRangeHour).Runs)
}
