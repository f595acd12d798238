package machines

import (
	"time"

	"hostdeck/server/internal/access"
	"hostdeck/server/protocol"
)

const selectMachines = `
	SELECT machines.id, owner_id, (SELECT display_name FROM users WHERE users.id = owner_id), name, info, last_seen_at, summary
	FROM machines JOIN machine_statuses ON machine_id = machines.id `

type machineRow struct {
	ID         string
	OwnerID    string
	OwnerName  string
	Name       string
	Info       protocol.MachineInfo
	LastSeenAt time.Time
	Summary    *protocol.MachineSummary
}

// toMachine leaves out what the holder of grant may not see.
func (r machineRow) toMachine(grant access.Grant, now time.Time) protocol.Machine {
	role := protocol.MachineRoleGuest
	if grant.IsOwner() {
		role = protocol.MachineRoleOwner
	}
	addresses, summary := r.Info.Addresses, r.Summary
	if !grant.Allows(access.View) {
		addresses, summary = protocol.Addresses{}, nil
	}
	return protocol.Machine{
		ID:              r.ID,
		OwnerID:         r.OwnerID,
		OwnerName:       r.OwnerName,
		Role:            role,
		ShareID:         grant.ShareID,
		Permissions:     grant.Permissions,
		Name:            r.Name,
		Kind:            r.Info.Kind,
		Chip:            r.Info.Chip,
		CoreCount:       r.Info.CoreCount,
		OsName:          r.Info.OsName,
		TimeZone:        r.Info.TimeZone,
		AgentVersion:    r.Info.AgentVersion,
		WanIP:           addresses.WanIP,
		WanIpv6:         addresses.WanIpv6,
		WanIsPrivate:    addresses.WanIsPrivate,
		LanIP:           addresses.LanIP,
		LanPrefixLength: addresses.LanPrefixLength,
		LocalName:       addresses.LocalName,
		VncAvailable:    r.Info.VncAvailable && grant.IsOwner(),
		HelperInstalled: r.Info.HelperInstalled,
		PhotosEnabled:   r.Info.PhotosEnabled,
		Online:          now.Sub(r.LastSeenAt) <= OfflineAfter,
		LastSeenAt:      r.LastSeenAt,
		Summary:         summary,
	}
}
