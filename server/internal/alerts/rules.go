package alerts

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

const (
	defaultCPUThreshold = 90
	defaultGraceMinutes = 5
)

var allTypes = []protocol.AlertType{
	protocol.AlertTypeIPChanged, protocol.AlertTypeCPUHigh, protocol.AlertTypeMemoryHigh,
	protocol.AlertTypeLowBattery, protocol.AlertTypeBatteryDrain, protocol.AlertTypeMachineOffline,
	protocol.AlertTypeScriptFailed, protocol.AlertTypeStorageLow,
}

type ruleSet map[protocol.AlertType]protocol.AlertRule

// GetSettings returns one rule for each type, and the state of each channel.
func (s *Service) GetSettings(ctx context.Context, userID string) (protocol.AlertSettings, error) {
	rules, err := loadRules(ctx, s.db, userID)
	if err != nil {
		return protocol.AlertSettings{}, err
	}
	var settings protocol.AlertSettings
	for _, alertType := range allTypes {
		settings.Items = append(settings.Items, rules[alertType])
	}
	settings.Channels, err = s.outbox.ListChannelStatuses(ctx, userID)
	return settings, err
}

// GetAgentSettings returns what the agents of an owner need to detect conditions.
func (s *Service) GetAgentSettings(ctx context.Context, ownerID string) (protocol.AgentAlertSettings, error) {
	rules, err := loadRules(ctx, s.db, ownerID)
	if err != nil {
		return protocol.AgentAlertSettings{}, err
	}
	isDisabled := func(alertType protocol.AlertType) bool { return !rules[alertType].Enabled }
	return protocol.AgentAlertSettings{
		EnabledTypes: slices.DeleteFunc(slices.Clone(allTypes), isDisabled),
		CPUThreshold: *rules[protocol.AlertTypeCPUHigh].Threshold,
	}, nil
}

// UpdateRules stores rules. An option that a rule omits keeps its value.
func (s *Service) UpdateRules(ctx context.Context, userID string, rules []protocol.AlertRule) error {
	// A fixed order keeps concurrent updates from deadlocking.
	slices.SortStableFunc(rules, func(a, b protocol.AlertRule) int { return cmp.Compare(a.Type, b.Type) })
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		for _, rule := range rules {
			isUnchosen := func(channel protocol.Channel) bool { return !slices.Contains(rule.Channels, channel) }
			_, err := tx.Exec(ctx, `
				INSERT INTO alert_rules AS stored (user_id, type, enabled, channels, threshold, grace_minutes, include_laptops)
				VALUES ($1, $2, $3, $4, $5, $6, $7)
				ON CONFLICT (user_id, type) DO UPDATE SET
					enabled = excluded.enabled,
					channels = excluded.channels,
					threshold = coalesce(excluded.threshold, stored.threshold),
					grace_minutes = coalesce(excluded.grace_minutes, stored.grace_minutes),
					include_laptops = coalesce(excluded.include_laptops, stored.include_laptops)`,
				userID, rule.Type, rule.Enabled, slices.DeleteFunc(outbox.ListChannels(), isUnchosen),
				rule.Threshold, rule.GraceMinutes, rule.IncludeLaptops)
			if err != nil {
				return fmt.Errorf("store alert rule %s: %w", rule.Type, err)
			}
		}
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindAlertSettings, UserID: userID})
		return nil
	})
}

// loadRules returns a rule for every type. The default is every channel, so that entering an
// address or chat id is all that a channel needs.
func loadRules(ctx context.Context, q postgres.Querier, userID string) (ruleSet, error) {
	stored, err := postgres.QueryRows(ctx, q, pgx.RowToStructByName[protocol.AlertRule], `
		SELECT type, enabled, channels, threshold, grace_minutes, include_laptops
		FROM alert_rules WHERE user_id = $1`, userID)
	if err != nil {
		return nil, fmt.Errorf("read alert rules: %w", err)
	}
	rules := ruleSet{}
	for _, alertType := range allTypes {
		rules[alertType] = normalizeOptions(protocol.AlertRule{Type: alertType, Enabled: true, Channels: outbox.ListChannels()})
	}
	for _, rule := range stored {
		rules[rule.Type] = normalizeOptions(rule)
	}
	return rules, nil
}

// normalizeOptions fills in the options of the rule's type and drops those of other types.
func normalizeOptions(rule protocol.AlertRule) protocol.AlertRule {
	normalized := protocol.AlertRule{Type: rule.Type, Enabled: rule.Enabled, Channels: rule.Channels}
	switch rule.Type {
	case protocol.AlertTypeCPUHigh:
		normalized.Threshold = cmp.Or(rule.Threshold, new(defaultCPUThreshold))
	case protocol.AlertTypeMachineOffline:
		normalized.GraceMinutes = cmp.Or(rule.GraceMinutes, new(defaultGraceMinutes))
		normalized.IncludeLaptops = cmp.Or(rule.IncludeLaptops, new(false))
	}
	return normalized
}
