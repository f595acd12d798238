package addresses

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

type monitorFixture struct {
	*Monitor
	t          *testing.T
	clock      *clockwork.FakeClock
	server     *textServer
	interfaces atomic.Pointer[string]
	changes    chan State
}

// newFixture returns a monitor on 192.168.1.5/24 whose server sees 203.0.113.1.
func newFixture(t *testing.T, options Options) *monitorFixture {
	t.Helper()
	fixture := &monitorFixture{
		t:       t,
		clock:   clockwork.NewFakeClock(),
		server:  startTextServer(t, formatAnswer("203.0.113.1", true)),
		changes: make(chan State, 10),
	}
	fixture.interfaces.Store(new("en0=192.168.1.5/24"))
	options.Clock = fixture.clock
	options.GetServerURL = func() string { return fixture.server.URL }
	options.GetEchoURL = func() string { return "" }
	options.OnChange = func(state State) { fixture.changes <- state }
	fixture.Monitor = newMonitor(options, func() ([]interfaceAddress, error) {
		return parseCandidates(*fixture.interfaces.Load()), nil
	})
	return fixture
}

// start returns the state after the first check.
func (f *monitorFixture) start() State {
	go f.Run(f.t.Context())
	return f.waitForChange()
}

func (f *monitorFixture) waitForChange() State {
	f.t.Helper()
	select {
	case state := <-f.changes:
		return state
	case <-time.After(time.Minute):
		require.FailNow(f.t, "OnChange was not called")
		return State{}
	}
}

func TestNewMonitorHasLocalValuesAndInitialWANAddress(t *testing.T) {
	addresses := newFixture(t, Options{Initial: protocol.Addresses{WanIP: new("203.0.113.9")}}).GetState().Addresses

	assert.Equal(t, new("192.168.1.5"), addresses.LanIP)
	assert.Equal(t, new(24), addresses.LanPrefixLength)
	assert.Regexp(t, `^[^.]+\.local$`, *addresses.LocalName)
	assert.Equal(t, new("203.0.113.9"), addresses.WanIP)
}

func TestRunLooksUpWANAddressAtOnce(t *testing.T) {
	assert.Equal(t, new("203.0.113.1"), newFixture(t, Options{}).start().Addresses.WanIP)
}

func TestRefreshFindsNewWANAddress(t *testing.T) {
	fixture := newFixture(t, Options{})
	fixture.start()
	fixture.server.body.Store(new(formatAnswer("203.0.113.2", true)))

	fixture.Refresh()

	assert.Equal(t, new("203.0.113.2"), fixture.waitForChange().Addresses.WanIP)
}

func TestPollingFindsNewWANAddress(t *testing.T) {
	fixture := newFixture(t, Options{})
	fixture.start()
	fixture.server.body.Store(new(formatAnswer("203.0.113.2", true)))

	assert.Eventually(t, func() bool {
		fixture.clock.Advance(localCheckInterval)
		return *fixture.GetState().Addresses.WanIP == "203.0.113.2"
	}, time.Minute, 10*time.Millisecond)
}

func TestLANChangeTriggersWANLookup(t *testing.T) {
	fixture := newFixture(t, Options{})
	fixture.start()
	fixture.interfaces.Store(new("en0=10.0.0.7/8"))
	fixture.server.body.Store(new(formatAnswer("203.0.113.2", true)))

	fixture.clock.Advance(localCheckInterval)

	addresses := fixture.waitForChange().Addresses
	assert.Equal(t, new("10.0.0.7"), addresses.LanIP)
	assert.Equal(t, new("203.0.113.2"), addresses.WanIP)
}

func TestUnchangedStateIsNotReported(t *testing.T) {
	fixture := newFixture(t, Options{})
	fixture.checkState(t.Context(), true)

	fixture.checkState(t.Context(), true)

	assert.Len(t, fixture.changes, 1)
}

func TestMonitorNoticesScreenSharingSwitchedOff(t *testing.T) {
	listener := startGreetingServer(t, appleGreeting)
	fixture := newFixture(t, Options{ScreenSharingAddress: listener.Addr().String()})
	require.True(t, fixture.start().VNCAvailable)
	require.NoError(t, listener.Close())

	fixture.clock.Advance(localCheckInterval)

	assert.False(t, fixture.waitForChange().VNCAvailable)
}
