package machines

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

const (
	maxNameLength = 60
	maxTextLength = 64
	maxExampleIDs = 200
)

// GetInfo returns what the agent last reported about its computer.
func (s *Service) GetInfo(ctx context.Context, machineID string) (info protocol.MachineInfo, err error) {
	if err := s.db.QueryRow(ctx, `SELECT info FROM machines WHERE id = $1`, machineID).Scan(&info); err != nil {
		return info, fmt.Errorf("get machine info: %w", err)
	}
	return info, nil
}

// GetLocations returns the time zone of each machine that exists, by machine id.
func (s *Service) GetLocations(ctx context.Context, machineIDs []string) (map[string]*time.Location, error) {
	rows, err := s.db.Query(ctx, `SELECT id, info->>'timeZone' FROM machines WHERE id = ANY($1)`, machineIDs)
	if err != nil {
		return nil, fmt.Errorf("query time zones: %w", err)
	}
	locations := map[string]*time.Location{}
	var machineID, zoneName string
	_, err = pgx.ForEachRow(rows, []any{&machineID, &zoneName}, func() (err error) {
		locations[machineID], err = schedule.LoadLocation(zoneName)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("load time zones: %w", err)
	}
	return locations, nil
}

// UpdateInfo stores an agent's report. It writes nothing if nothing changed, as on most reconnects.
func (s *Service) UpdateInfo(ctx context.Context, machineID string, reported protocol.MachineInfo) error {
	info := normalizeInfo(reported)
	previous, err := s.GetInfo(ctx, machineID)
	if err != nil || reflect.DeepEqual(previous, info) {
		return err
	}
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE machines SET info = $2 WHERE id = $1`, machineID, info); err != nil {
			return fmt.Errorf("update machine info: %w", err)
		}
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindMachine, MachineID: machineID})
		if info.TimeZone != previous.TimeZone { // Every nextRunAt moves.
			s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindScriptsChanged, MachineID: machineID})
		}
		return recordAddresses(ctx, tx, machineID, info.Addresses, s.clock.Now())
	})
}

// normalizeInfo replaces the values that the app could not use, so that one bad value does not
// disconnect a machine.
func normalizeInfo(info protocol.MachineInfo) protocol.MachineInfo {
	info.Name = cmp.Or(validation.NormalizeName(info.Name, maxNameLength), "Computer")
	info.OsName = validation.NormalizeName(info.OsName, maxTextLength)
	info.AgentVersion = validation.NormalizeName(info.AgentVersion, maxTextLength)
	info.CoreCount = max(info.CoreCount, 0)
	info.Addresses = normalizeAddresses(info.Addresses)
	if _, err := schedule.LoadLocation(info.TimeZone); err != nil {
		info.TimeZone = "UTC"
	}
	exampleIDs := []string{}
	for _, id := range keepFirst(info.ExampleIds, maxExampleIDs) {
		exampleIDs = append(exampleIDs, validation.NormalizeName(id, maxTextLength))
	}
	info.ExampleIds = exampleIDs
	return info
}

func keepFirst[T any](items []T, count int) []T {
	return items[:min(len(items), count)]
}
