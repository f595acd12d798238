package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

const backupFailedTitle = "“Backup” failed on Studio"

func newScheduledRun(scriptKey string, exitCode int) *protocol.RunReport {
	report := apitest.NewRunReport(ids.New(), exitCode)
	report.ScriptKey, report.ScriptName, report.Source = scriptKey, scriptKey, protocol.RunSourceSchedule
	return report
}

func newMissedRun(reason protocol.EndReason, missedCount int) *protocol.RunReport {
	report := newScheduledRun("Backup", 0)
	report.State, report.EndReason, report.ExitCode, report.MissedCount = protocol.RunStateExpired, &reason, nil, missedCount
	return report
}

func TestFailureNamesScriptExitCodeAndRun(t *testing.T) {
	f := newFixture(t)
	run := newScheduledRun("Backup", 23)

	f.agent.ReportRun(run)

	alert := f.getNewestAlert()
	assert.Equal(t, backupFailedTitle, alert.Title)
	assert.Equal(t, "It ended with exit code 23.", alert.Body)
	assert.Equal(t, &run.ID, alert.RunID)
}

func TestMissedRunsAreReportedWithCount(t *testing.T) {
	f := newFixture(t)

	f.agent.ReportRun(newMissedRun(protocol.EndReasonMissedAsleep, 3))

	assert.Equal(t, "3 scheduled runs were missed while the computer was asleep.", f.getNewestAlert().Body)
}

func TestExpectedEndRaisesNothing(t *testing.T) {
	f := newFixture(t)
	manual, stopped := newScheduledRun("Backup", 1), newScheduledRun("Backup", 1)
	manual.Source, stopped.EndReason = protocol.RunSourceComputer, new(protocol.EndReasonStopped)

	for _, run := range []*protocol.RunReport{
		manual, stopped, newScheduledRun("Backup", 0), newMissedRun(protocol.EndReasonSkippedOverlap, 0),
	} {
		f.agent.ReportRun(run)
	}

	assert.Empty(t, f.listTitles())
}

func TestContinuingFailureAlertsOnce(t *testing.T) {
	f := newFixture(t)

	for range 3 {
		f.agent.ReportRun(newScheduledRun("Backup", 1))
		f.server.Advance(24 * time.Hour)
	}

	assert.Equal(t, []string{backupFailedTitle}, f.listTitles())
}

func TestAlternatingResultsAlertOnceWithinCooldown(t *testing.T) {
	f := newFixture(t)

	for _, exitCode := range []int{1, 0, 1, 0, 1} {
		f.agent.ReportRun(newScheduledRun("Backup", exitCode))
		f.server.Clock.Advance(time.Second)
	}

	assert.Equal(t, []string{backupFailedTitle}, f.listTitles())
}

func TestEpisodeThatBeganWithinCooldownIsReportedLater(t *testing.T) {
	f := newFixture(t)
	for _, exitCode := range []int{1, 0, 1} {
		f.agent.ReportRun(newScheduledRun("Backup", exitCode))
	}

	f.server.Advance(alerts.ScriptCooldown)
	f.agent.ReportRun(newScheduledRun("Backup", 1))

	assert.Equal(t, []string{backupFailedTitle, backupFailedTitle}, f.listTitles())
}

func TestEachScriptHasItsOwnEpisode(t *testing.T) {
	f := newFixture(t)

	f.agent.ReportRun(newScheduledRun("Backup", 1))
	f.agent.ReportRun(newScheduledRun("Report", 1))

	assert.Equal(t, []string{backupFailedTitle, "“Report” failed on Studio"}, f.listTitles())
}

func TestAlertOutlivesDeletedRun(t *testing.T) {
	f := newFixture(t)
	f.agent.ReportRun(newScheduledRun("Backup", 1))

	f.owner.Delete("/machines/" + f.machine.ID + "/runs").RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.getNewestAlert().RunID)
}
