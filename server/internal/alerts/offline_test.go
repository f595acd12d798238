package alerts_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

const (
	gracePeriod  = 5 * time.Minute
	offlineTitle = "Studio is offline"
	onlineTitle  = "Studio is back online"
)

func (f fixture) disconnectFor(duration time.Duration) {
	f.agent.Close()
	f.server.Advance(duration)
}

func (f fixture) reconnect() {
	f.machine.Connect()
	f.server.Advance(0)
}

func TestOfflineAlertWaitsForGracePeriod(t *testing.T) {
	f := newFixture(t)

	f.disconnectFor(gracePeriod - time.Second)
	require.Empty(t, f.listTitles())

	f.server.Advance(time.Second)
	assert.Equal(t, "Last seen 5 minutes ago, on Mar 1 at 12:00 UTC.", f.getNewestAlert().Body)
}

func TestGracePeriodIsConfigurable(t *testing.T) {
	f := newFixture(t)
	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeMachineOffline, Enabled: true, GraceMinutes: new(2)})

	f.disconnectFor(2 * time.Minute)

	assert.Equal(t, []string{offlineTitle}, f.listTitles())
}

func TestOfflineAlertFiresOnceWithTwoReplicas(t *testing.T) {
	f := newFixture(t)
	replica := f.server.AddReplica()
	f.agent.Close()
	f.server.Clock.Advance(gracePeriod)

	var sweeps sync.WaitGroup
	for _, server := range []*apitest.Server{f.server, replica} {
		sweeps.Go(func() { assert.NoError(t, server.App.RunSweeps(t.Context())) })
	}
	sweeps.Wait()
	f.server.Advance(time.Hour)

	assert.Equal(t, []string{offlineTitle}, f.listTitles())
}

func TestBackOnlineFollowsOfflineAlert(t *testing.T) {
	f := newFixture(t)
	f.disconnectFor(3 * time.Hour)

	f.reconnect()

	require.Equal(t, []string{offlineTitle, onlineTitle}, f.listTitles())
	assert.True(t, f.getNewestAlert().IsRecovery)
	assert.Equal(t, onlineTitle+"\nIt was offline for 3 hours.", f.deliverMessages().Bot[1].Text)
}

func TestBackOnlineIsNotSentAfterMutedOfflineAlert(t *testing.T) {
	f := newFixture(t)

	for range alerts.MaxSentPerHour + 1 {
		f.disconnectFor(gracePeriod)
		f.agent = f.machine.Connect()
		f.server.Advance(0)
	}

	assert.Len(t, f.deliverMessages().Bot, 2*alerts.MaxSentPerHour)
}

func TestReconnectWithinGracePeriodAlertsNobody(t *testing.T) {
	f := newFixture(t)
	f.disconnectFor(gracePeriod - time.Minute)

	f.reconnect()
	f.server.Advance(time.Hour)

	assert.Empty(t, f.listTitles())
}

func TestServerDowntimeAlertsNobody(t *testing.T) {
	f := newFixture(t)
	f.server.Stop()
	f.server.Clock.Advance(time.Hour)

	f.server.Restart()
	f.server.Advance(time.Minute)
	f.reconnect()

	assert.Empty(t, f.listTitles())
}

func TestMachineThatStaysAwayAfterRestartIsReported(t *testing.T) {
	f := newFixture(t)

	f.server.Restart()
	f.server.Advance(gracePeriod)

	assert.Equal(t, []string{offlineTitle}, f.listTitles())
}

func TestDatabaseOutageDoesNotCountTowardGracePeriod(t *testing.T) {
	f := newFixture(t)
	f.agent.Close()
	f.server.Exec(`ALTER TABLE offline_episodes RENAME TO unavailable`)
	f.server.Clock.Advance(time.Hour)
	require.Error(t, f.server.App.Alerts.CheckOffline(t.Context()))

	f.server.Exec(`ALTER TABLE unavailable RENAME TO offline_episodes`)
	f.server.Advance(time.Minute)

	assert.Empty(t, f.listTitles())
}

func TestLaptopIsReportedOnlyIfChosen(t *testing.T) {
	f := newFixture(t, setLaptopKind)

	f.disconnectFor(gracePeriod)
	require.Empty(t, f.listTitles())

	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeMachineOffline, Enabled: true, IncludeLaptops: new(true)})
	f.server.Advance(0)
	assert.Equal(t, []string{offlineTitle}, f.listTitles())
}

func TestDisabledRuleGivesNoBackOnline(t *testing.T) {
	f := newFixture(t)
	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeMachineOffline})
	f.disconnectFor(time.Hour)

	f.reconnect()

	assert.Empty(t, f.listTitles())
}
