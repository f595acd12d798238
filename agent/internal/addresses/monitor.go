// Package addresses watches the computer's LAN and WAN addresses and its screen-sharing port.
package addresses

import (
	"context"
	"net/netip"
	"reflect"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/protocol"
)

const (
	localCheckInterval = 30 * time.Second
	// wanLookupInterval can be long because most WAN changes also break the agent's connection,
	// and the reconnect calls Refresh.
	wanLookupInterval = 2 * time.Minute
)

// State holds the values that the monitor watches.
type State struct {
	// Addresses.WanIpv6 changes only when its /64 prefix changes.
	Addresses    protocol.Addresses
	VNCAvailable bool
}

// Options configures a Monitor.
type Options struct {
	Clock clockwork.Clock
	// GetServerURL returns "" while the agent must not contact a server.
	GetServerURL func() string
	// GetEchoURL returns the owner's address echo service, or "" for none.
	GetEchoURL func() string
	// Initial supplies the WAN addresses until a look-up succeeds.
	Initial protocol.Addresses
	// ScreenSharingAddress is the host and port to probe, or "" for no probe.
	ScreenSharingAddress string
	// OnChange is called on the goroutine of Run.
	OnChange func(State)
}

// Monitor polls the addresses. Its methods are safe for concurrent use.
type Monitor struct {
	options          Options
	wan              wanResolver
	listInterfaces   func() ([]interfaceAddress, error)
	refreshRequested chan struct{}

	mutex sync.Mutex // Guards state.
	state State
}

// NewMonitor returns a monitor whose state already has the LAN address and the local name.
func NewMonitor(options Options) *Monitor {
	return newMonitor(options, listInterfaceAddresses)
}

func newMonitor(options Options, listInterfaces func() ([]interfaceAddress, error)) *Monitor {
	monitor := &Monitor{
		options:          options,
		wan:              newWANResolver(),
		listInterfaces:   listInterfaces,
		refreshRequested: make(chan struct{}, 1),
		state:            State{Addresses: options.Initial},
	}
	monitor.updateLAN(&monitor.state.Addresses)
	monitor.state.Addresses.LocalName = readLocalName(context.Background())
	return monitor
}

// GetState returns the latest state. It performs no I/O.
func (m *Monitor) GetState() State {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.state
}

// Refresh makes Run check everything now. It does not block.
func (m *Monitor) Refresh() {
	select {
	case m.refreshRequested <- struct{}{}:
	default:
	}
}

// Run polls until ctx ends.
func (m *Monitor) Run(ctx context.Context) {
	ticker := m.options.Clock.NewTicker(localCheckInterval)
	defer ticker.Stop()

	const checksPerLookup = int(wanLookupInterval / localCheckInterval)
	for checkIndex := 0; ; {
		m.checkState(ctx, checkIndex%checksPerLookup == 0)
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			checkIndex++
		case <-m.refreshRequested:
			checkIndex = 0
		}
	}
}

func (m *Monitor) checkState(ctx context.Context, isLookupDue bool) {
	previous := m.GetState()
	state := previous
	hasIPv6 := m.updateLAN(&state.Addresses)
	state.VNCAvailable = m.options.ScreenSharingAddress != "" && probeScreenSharing(ctx, m.options.ScreenSharingAddress)

	// A new LAN address usually means a new network.
	if isLookupDue || !reflect.DeepEqual(state.Addresses, previous.Addresses) {
		state.Addresses.LocalName = readLocalName(ctx)
		applyLookup(&state.Addresses, m.wan.lookUp(ctx, m.options.GetServerURL(), m.options.GetEchoURL()), hasIPv6)
	}
	if ctx.Err() != nil || reflect.DeepEqual(state, previous) {
		return
	}
	m.mutex.Lock()
	m.state = state
	m.mutex.Unlock()
	m.options.OnChange(state)
}

// updateLAN keeps the LAN address if the interfaces cannot be listed.
// It reports whether the computer may have a route to the IPv6 internet.
func (m *Monitor) updateLAN(addresses *protocol.Addresses) (hasIPv6 bool) {
	candidates, err := m.listInterfaces()
	if err != nil {
		return true
	}
	addresses.LanIP, addresses.LanPrefixLength = nil, nil
	if prefix := selectLANAddress(candidates); prefix != (netip.Prefix{}) {
		addresses.LanIP, addresses.LanPrefixLength = new(prefix.Addr().String()), new(prefix.Bits())
	}
	return hasRoutableIPv6(candidates)
}
