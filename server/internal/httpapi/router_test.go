package httpapi_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
	"hostdeck/server/protocol"
)

func trustLoopbackProxy(options *app.Options) {
	options.Config.TrustedProxyCIDRs = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func getClientAddress(server *apitest.Server, headerPairs ...string) protocol.ClientAddress {
	return apitest.Decode[protocol.ClientAddress](server.NewClient("").Do(http.MethodGet, "/address", nil, headerPairs...), http.StatusOK)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	address := getClientAddress(apitest.NewServer(t), "X-Forwarded-For", "203.0.113.9")

	require.Equal(t, protocol.ClientAddress{IP: "127.0.0.1", IsPublic: false}, address)
}

func TestOnlyTheAddressThatTheTrustedProxyAddedCounts(t *testing.T) {
	address := getClientAddress(apitest.NewServer(t, trustLoopbackProxy), "X-Forwarded-For", "198.51.100.1, 203.0.113.9")

	require.Equal(t, protocol.ClientAddress{IP: "203.0.113.9", IsPublic: true}, address)
}

func TestProxyWithoutForwardedHeaderIsItselfTheClient(t *testing.T) {
	require.Equal(t, "127.0.0.1", getClientAddress(apitest.NewServer(t, trustLoopbackProxy)).IP)
}

func TestBrowserOriginIsAdmittedOnlyWhenEntryPointAllowsIt(t *testing.T) {
	getAllowedOrigin := func(server *apitest.Server) string {
		response := server.NewClient("").Do(http.MethodGet, "/healthz", nil, "Origin", "http://localhost:8081")
		return response.Header.Get("Access-Control-Allow-Origin")
	}
	production := apitest.NewServer(t)
	development := production.AddReplica(func(options *app.Options) { options.CheckOrigin = func(*http.Request) bool { return true } })

	require.Empty(t, getAllowedOrigin(production))
	require.Equal(t, "http://localhost:8081", getAllowedOrigin(development))
}
