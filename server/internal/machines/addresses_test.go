package machines_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

// reportAddresses sends each value as an info message and returns the resulting history.
func reportAddresses(t *testing.T, reports ...protocol.Addresses) (history []string) {
	t.Helper()
	_, owner, machine := pairMachine(t)
	agent := machine.Connect()
	for _, addresses := range reports {
		machine.Info.Addresses = addresses
		agent.Send(protocol.AgentMessage{Info: &machine.Info})
	}
	agent.Sync()
	for _, change := range apitest.Decode[protocol.AddressChangeList](owner.Get("/machines/"+machine.ID+"/addresses"), http.StatusOK).Items {
		history = append(history, change.IP)
	}
	return history
}

func TestAddressHistoryIsNewestFirst(t *testing.T) {
	history := reportAddresses(t, protocol.Addresses{WanIP: new("203.0.113.8")}, protocol.Addresses{WanIP: new("203.0.113.7")})

	require.Equal(t, []string{"203.0.113.7", "203.0.113.8", "203.0.113.7"}, history)
}

func TestFailedLookupIsNoAddressChange(t *testing.T) {
	history := reportAddresses(t, protocol.Addresses{}, protocol.Addresses{WanIP: new("203.0.113.7")})

	require.Equal(t, []string{"203.0.113.7"}, history)
}

func TestIPv6IsComparedByNetwork(t *testing.T) {
	history := reportAddresses(t,
		protocol.Addresses{WanIpv6: new("2001:db8:0:1::1")},
		protocol.Addresses{WanIpv6: new("2001:db8:0:1::2")},
		protocol.Addresses{WanIpv6: new("2001:db8:0:2::1")})

	require.Equal(t, []string{"2001:db8:0:2::1", "2001:db8:0:1::1", "203.0.113.7"}, history)
}

func TestAddressHistoryKeepsCurrentAddressOfEachFamily(t *testing.T) {
	var reports []protocol.Addresses
	for index := range 25 {
		reports = append(reports, protocol.Addresses{WanIpv6: new(fmt.Sprintf("2001:db8:%d::1", index+1))})
	}

	history := reportAddresses(t, reports...)

	require.Len(t, history, 20)
	require.Equal(t, "203.0.113.7", history[19])
}

func TestMalformedAddressesAreDropped(t *testing.T) {
	owner := apitest.NewServer(t).SignUp("Ann")

	owner.PairMachine(func(info *protocol.MachineInfo) {
		info.Addresses.LanIP, info.Addresses.WanIP = new("user@example.com/path"), new("2001:db8::1")
	})

	require.Nil(t, listMachines(owner)[0].LanIP)
	require.Nil(t, listMachines(owner)[0].WanIP)
}
