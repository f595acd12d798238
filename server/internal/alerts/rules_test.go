package alerts_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func (f fixture) getRule(alertType protocol.AlertType) protocol.AlertRule {
	rules := apitest.Decode[protocol.AlertSettings](f.owner.Get("/alert-rules"), http.StatusOK).Items
	return rules[slices.IndexFunc(rules, func(rule protocol.AlertRule) bool { return rule.Type == alertType })]
}

func TestEveryTypeIsEnabledByDefault(t *testing.T) {
	rules := apitest.Decode[protocol.AlertSettings](newFixture(t).owner.Get("/alert-rules"), http.StatusOK).Items

	require.Len(t, rules, 8)
	for _, rule := range rules {
		assert.True(t, rule.Enabled, rule.Type)
	}
}

func TestDefaultOptions(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, new(90), f.getRule(protocol.AlertTypeCPUHigh).Threshold)
	assert.Equal(t, new(5), f.getRule(protocol.AlertTypeMachineOffline).GraceMinutes)
	assert.Equal(t, new(false), f.getRule(protocol.AlertTypeMachineOffline).IncludeLaptops)
}

func TestOmittedOptionKeepsItsValue(t *testing.T) {
	f := newFixture(t)
	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeCPUHigh, Enabled: true, Threshold: new(75)})

	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeCPUHigh})

	assert.Equal(t, new(75), f.getRule(protocol.AlertTypeCPUHigh).Threshold)
}

func TestRepeatedChannelIsStoredOnce(t *testing.T) {
	f := newFixture(t)

	f.owner.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeIPChanged, Channels: []protocol.Channel{"bot", "push", "bot"}})

	assert.Equal(t, pushAndBot, f.getRule(protocol.AlertTypeIPChanged).Channels)
}

func TestInvalidRuleIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, rule := range []protocol.AlertRule{
		{Type: protocol.AlertTypeCPUHigh, Channels: pushAndBot, Threshold: new(49)},
		{Type: protocol.AlertTypeMachineOffline, Channels: pushAndBot, GraceMinutes: new(1)},
		{Type: protocol.AlertTypeIPChanged, Channels: []protocol.Channel{"fax"}},
		{Type: "rain", Channels: pushAndBot},
	} {
		request := protocol.UpdateAlertRulesRequest{Items: []protocol.AlertRule{rule}}
		f.owner.Put("/alert-rules", request).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestRuleChangeReachesAgentOnOtherReplica(t *testing.T) {
	f := newFixture(t)

	f.owner.On(f.server.AddReplica()).SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeCPUHigh, Threshold: new(75)})

	message := f.agent.WaitFor(func(message protocol.ServerMessage) bool {
		return message.AlertSettings != nil && message.AlertSettings.CPUThreshold == 75
	})
	assert.NotContains(t, message.AlertSettings.EnabledTypes, protocol.AlertTypeCPUHigh)
}
