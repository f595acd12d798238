package alerts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// CPUCooldown is the least time between two cpu_high alerts of one machine.
	CPUCooldown = 15 * time.Minute

	maxDetailLength = 500
)

// reportedType describes a type of alert that agents detect.
type reportedType struct {
	titleFormat  string // Takes the machine's name.
	cooldown     time.Duration
	isLaptopOnly bool
}

var reportedTypes = map[protocol.AlertType]reportedType{
	protocol.AlertTypeIPChanged:    {titleFormat: "%s has a new IP address"},
	protocol.AlertTypeCPUHigh:      {titleFormat: "High CPU load on %s", cooldown: CPUCooldown},
	protocol.AlertTypeMemoryHigh:   {titleFormat: "Memory pressure is critical on %s"},
	protocol.AlertTypeLowBattery:   {titleFormat: "Low battery on %s", isLaptopOnly: true},
	protocol.AlertTypeBatteryDrain: {titleFormat: "Battery draining fast on %s", isLaptopOnly: true},
	protocol.AlertTypeStorageLow:   {titleFormat: "Storage is nearly full on %s"},
}

// RecordReport raises the alert for a condition that an agent has detected.
func (s *Service) RecordReport(ctx context.Context, agent machines.Agent, report protocol.AlertReport) error {
	reported, ok := reportedTypes[report.Type]
	if !ok {
		return problem.Newf(protocol.ProblemCodeInvalidRequest, "agents cannot report alerts of type %q", report.Type)
	}
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		machine, err := loadMachine(ctx, tx, agent.MachineID)
		if err != nil || (reported.isLaptopOnly && machine.Kind != protocol.MachineKindLaptop) {
			return err
		}
		_, err = s.raiseAlert(ctx, tx, machine, occurrence{
			id:       report.ID,
			cooldown: reported.cooldown,
			alert: protocol.Alert{
				Type:  report.Type,
				At:    s.correctAgentTime(report.At),
				Title: fmt.Sprintf(reported.titleFormat, machine.Name),
				Body:  fmt.Sprintf("%.*s", maxDetailLength, strings.TrimSpace(report.Detail)),
			},
		})
		return err
	})
}

// correctAgentTime replaces an instant that only a wrong clock can give with the current time.
func (s *Service) correctAgentTime(at time.Time) time.Time {
	now := s.clock.Now()
	if at.After(now) || now.Sub(at) > Retention {
		return now
	}
	return at
}
