package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/notify/notifytest"
	"hostdeck/server/protocol"
)

const addressDetail = "203.0.113.7 → 203.0.113.9"

func (f fixture) reportAddressChange() protocol.AlertReport {
	return f.agent.ReportAlert(protocol.AlertTypeIPChanged, addressDetail)
}

func TestAddressChangeSendsOnePushAndOneBotMessage(t *testing.T) {
	f := newFixture(t)

	f.reportAddressChange()

	const title = "Studio has a new IP address"
	data := protocol.PushData{AlertID: f.getNewestAlert().ID, MachineID: &f.machine.ID}
	assert.Equal(t, notifytest.Messages{
		Mail: []notifytest.Mail{},
		Bot:  []notifytest.BotMessage{{ChatID: "42", Text: title + "\n" + addressDetail}},
		Push: []notifytest.Push{{Token: "token", Title: title, Message: addressDetail, Data: data}},
	}, f.deliverMessages())
}

func TestAlertNamesOnlyChannelsWithDestination(t *testing.T) {
	f := newFixture(t)

	f.reportAddressChange()

	assert.Equal(t, pushAndBot, f.getNewestAlert().Channels)
}

func TestOnlyChosenChannelsAreUsed(t *testing.T) {
	f := newFixture(t)
	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeIPChanged, Enabled: true, Channels: []protocol.Channel{"bot"}})

	f.reportAddressChange()

	messages := f.deliverMessages()
	assert.Len(t, messages.Bot, 1)
	assert.Empty(t, messages.Push)
}

func TestDisabledRuleRaisesNothing(t *testing.T) {
	f := newFixture(t)
	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeIPChanged, Channels: pushAndBot})

	f.reportAddressChange()

	assert.Empty(t, f.listTitles())
}

func TestAlertReachesPhoneOnOtherReplica(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.On(f.server.AddReplica()).OpenPhone()

	f.reportAddressChange()

	event := phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Alert != nil })
	assert.Equal(t, f.getNewestAlert(), *event.Alert)
}

func TestRepeatedReportIsIgnoredAfterClearing(t *testing.T) {
	f := newFixture(t)
	report := f.reportAddressChange()
	f.owner.Delete("/alerts").RequireStatus(http.StatusNoContent)

	f.agent.SendAlert(report)

	assert.Empty(t, f.listTitles())
}

func TestCPUAlertWaitsFifteenMinutesAcrossRestart(t *testing.T) {
	f := newFixture(t)
	f.agent.ReportAlert(protocol.AlertTypeCPUHigh, "first")
	f.server.Restart()
	agent := f.machine.Connect()

	f.server.Advance(15*time.Minute - time.Second)
	agent.ReportAlert(protocol.AlertTypeCPUHigh, "too early")
	require.Equal(t, "first", f.getNewestAlert().Body)

	f.server.Advance(time.Second)
	agent.ReportAlert(protocol.AlertTypeCPUHigh, "second")
	assert.Equal(t, "second", f.getNewestAlert().Body)
}

func TestBatteryAlertsApplyToLaptopsOnly(t *testing.T) {
	f := newFixture(t)
	laptop := f.owner.PairMachine(setLaptopKind).Connect()

	f.agent.ReportAlert(protocol.AlertTypeLowBattery, "18% left.")
	laptop.ReportAlert(protocol.AlertTypeBatteryDrain, "30% an hour.")

	assert.Equal(t, []string{"Battery draining fast on Studio"}, f.listTitles())
}

func TestAgentCannotRaiseServerSideType(t *testing.T) {
	f := newFixture(t)

	f.agent.ReportAlert(protocol.AlertTypeMachineOffline, "Offline.")

	assert.Empty(t, f.listTitles())
}

func (f fixture) reportLateAlert() {
	f.agent.SendAlert(protocol.AlertReport{
		ID: ids.New(), Type: protocol.AlertTypeStorageLow, At: apitest.StartTime.Add(-time.Hour), Detail: "12 GB left.",
	})
}

func TestMessageOfLateAlertSaysWhenItHappened(t *testing.T) {
	f := newFixture(t, func(info *protocol.MachineInfo) { info.TimeZone = "Europe/Berlin" })

	f.reportLateAlert()

	assert.Equal(t, "12 GB left. This happened on Mar 1 at 12:00 CET.", f.deliverMessages().Push[0].Message)
}

func TestInboxTextOfLateAlertHasNoTime(t *testing.T) {
	f := newFixture(t)

	f.reportLateAlert()

	assert.Equal(t, "12 GB left.", f.getNewestAlert().Body)
}

func TestFutureTimeIsReplaced(t *testing.T) {
	f := newFixture(t)

	f.agent.SendAlert(protocol.AlertReport{
		ID: ids.New(), Type: protocol.AlertTypeStorageLow, At: apitest.StartTime.AddDate(1, 0, 0), Detail: "12 GB left.",
	})

	assert.Equal(t, apitest.StartTime, f.getNewestAlert().At)
}

func TestAlertsPastHourlyLimitGoToInboxOnly(t *testing.T) {
	f := newFixture(t)

	for range alerts.MaxSentPerHour + 2 {
		f.reportAddressChange()
	}

	assert.Len(t, f.deliverMessages().Bot, alerts.MaxSentPerHour)
	assert.Len(t, f.listTitles(), alerts.MaxSentPerHour+2)
}

func TestHourlyLimitEndsAfterQuietHour(t *testing.T) {
	f := newFixture(t)
	for range alerts.MaxSentPerHour {
		f.reportAddressChange()
	}

	f.server.Advance(time.Hour)
	f.reportAddressChange()

	assert.Len(t, f.deliverMessages().Bot, alerts.MaxSentPerHour+1)
}
