package machines

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
)

const (
	maxAddressChanges  = 20
	maxLocalNameLength = 253
	ipv4Bits           = 32
	ipv6Bits           = 128
)

// ListAddressChanges returns the machine's recent WAN addresses, newest first.
func (s *Service) ListAddressChanges(ctx context.Context, machineID string) ([]protocol.AddressChange, error) {
	changes, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[protocol.AddressChange], `
		SELECT host(ip) AS ip, family, first_seen_at FROM address_changes WHERE machine_id = $1 ORDER BY id DESC`, machineID)
	if err != nil {
		return nil, fmt.Errorf("list address changes: %w", err)
	}
	return changes, nil
}

// recordAddresses adds each known WAN address that differs from the last one of its family.
func recordAddresses(ctx context.Context, tx *postgres.Tx, machineID string, addresses protocol.Addresses, now time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO address_changes (machine_id, family, ip, first_seen_at)
		SELECT $1, reported.family, reported.ip, $2
		FROM (VALUES ('ipv4', $3::inet, $4::integer), ('ipv6', $5::inet, $6::integer)) AS reported (family, ip, bits)
		LEFT JOIN LATERAL (
			SELECT ip FROM address_changes WHERE machine_id = $1 AND family = reported.family ORDER BY id DESC LIMIT 1
		) AS latest ON true
		WHERE reported.ip IS NOT NULL AND (latest.ip IS NULL OR NOT latest.ip <<= set_masklen(reported.ip, bits))`,
		machineID, now, addresses.WanIP, ipv4Bits, addresses.WanIpv6, protocol.IPv6NetworkBits)
	if err != nil {
		return fmt.Errorf("record address change: %w", err)
	}
	// The current address of each family stays, however old it is.
	_, err = tx.Exec(ctx, `
		DELETE FROM address_changes WHERE id IN (
			SELECT id FROM address_changes WHERE machine_id = $1
			ORDER BY id = max(id) OVER (PARTITION BY family) DESC, id DESC OFFSET $2)`, machineID, maxAddressChanges)
	if err != nil {
		return fmt.Errorf("delete old address changes: %w", err)
	}
	return nil
}

// normalizeAddresses drops malformed values, since the app builds vnc:// links from them.
func normalizeAddresses(addresses protocol.Addresses) protocol.Addresses {
	addresses.WanIP = normalizeAddress(addresses.WanIP, netip.Addr.Is4)
	addresses.WanIpv6 = normalizeAddress(addresses.WanIpv6, netip.Addr.Is6)
	addresses.LanIP = normalizeAddress(addresses.LanIP, netip.Addr.IsValid)
	if length := addresses.LanPrefixLength; addresses.LanIP == nil || length != nil && (*length < 0 || *length > ipv6Bits) {
		addresses.LanPrefixLength = nil
	}
	if addresses.LocalName != nil {
		addresses.LocalName = new(validation.NormalizeName(*addresses.LocalName, maxLocalNameLength))
	}
	return addresses
}

func normalizeAddress(text *string, isAccepted func(netip.Addr) bool) *string {
	if text == nil {
		return nil
	}
	address, err := netip.ParseAddr(*text)
	address = address.Unmap().WithZone("")
	if err != nil || !isAccepted(address) {
		return nil
	}
	return new(address.String())
}
