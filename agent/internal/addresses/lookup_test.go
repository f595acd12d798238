package addresses

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
)

// textServer answers every request with its current body.
type textServer struct {
	*httptest.Server
	body         atomic.Pointer[string]
	requestCount atomic.Int64
}

func startTextServer(t *testing.T, body string) *textServer {
	t.Helper()
	server := newTextServer(t, body)
	server.Start()
	return server
}

func newTextServer(t *testing.T, body string) *textServer {
	t.Helper()
	server := &textServer{}
	server.body.Store(&body)
	server.Server = httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		server.requestCount.Add(1)
		_, _ = io.WriteString(writer, *server.body.Load())
	}))
	t.Cleanup(server.Close)
	return server
}

func formatAnswer(address string, isPublic bool) string {
	return fmt.Sprintf(`{"ip":%q,"isPublic":%t}`, address, isPublic)
}

func TestPublicAnswerSkipsEchoService(t *testing.T) {
	server, echo := startTextServer(t, formatAnswer("203.0.113.1", true)), startTextServer(t, "203.0.113.2")

	lookup := newWANResolver().lookUp(t.Context(), server.URL, echo.URL)

	assert.Equal(t, wanLookup{isServerReached: true, ipv4: newPublicLookup("203.0.113.1")}, lookup)
	assert.Zero(t, echo.requestCount.Load())
}

func startIPv6TextServer(t *testing.T, body string) *textServer {
	t.Helper()
	listener, err := net.Listen("tcp6", "[::1]:0")
	if err != nil {
		t.Skipf("no IPv6 loopback: %v", err)
	}
	server := newTextServer(t, body)
	_ = server.Listener.Close()
	server.Listener = listener
	server.Start()
	return server
}

func TestLookupOverIPv6FillsOnlyIPv6(t *testing.T) {
	server := startIPv6TextServer(t, formatAnswer("2001:db8::1", true))

	lookup := newWANResolver().lookUp(t.Context(), server.URL, "")

	assert.Equal(t, wanLookup{isServerReached: true, ipv6: newPublicLookup("2001:db8::1")}, lookup)
}

func TestZoneOfServerAnswerIsDropped(t *testing.T) {
	server := startIPv6TextServer(t, formatAnswer("2001:db8::1%any text", true))

	lookup := newWANResolver().lookUp(t.Context(), server.URL, "")

	assert.Equal(t, newPublicLookup("2001:db8::1"), lookup.ipv6)
}

func TestRedirectIsNotFollowed(t *testing.T) {
	target := startTextServer(t, formatAnswer("203.0.113.1", true))
	server := httptest.NewServer(http.RedirectHandler(target.URL, http.StatusFound))
	t.Cleanup(server.Close)

	newWANResolver().lookUp(t.Context(), server.URL, "")

	assert.Zero(t, target.requestCount.Load())
}

func TestPrivateAnswerWithoutEchoURLIsPrivateOnly(t *testing.T) {
	server := startTextServer(t, formatAnswer("192.168.1.5", false))

	lookup := newWANResolver().lookUp(t.Context(), server.URL, "")

	assert.Equal(t, wanLookup{isServerReached: true, isSeenAsPrivate: true, ipv4: familyLookup{isPrivateOnly: true}}, lookup)
}

func TestPrivateAnswerUsesEchoService(t *testing.T) {
	server, echo := startTextServer(t, formatAnswer("192.168.1.5", false)), startTextServer(t, " 203.0.113.2\r\n")

	lookup := newWANResolver().lookUp(t.Context(), server.URL, echo.URL)

	assert.Equal(t, newPublicLookup("203.0.113.2"), lookup.ipv4)
}

func TestEchoServiceWorksWithoutServer(t *testing.T) {
	lookup := newWANResolver().lookUp(t.Context(), "", startTextServer(t, "203.0.113.2").URL)

	assert.Equal(t, wanLookup{ipv4: newPublicLookup("203.0.113.2")}, lookup)
}

func TestEchoAnswerMustBePublicAddressOfSameFamily(t *testing.T) {
	for _, body := range []string{"<html>Sign in to Wi-Fi</html>", "", "10.0.0.1", "100.64.0.1", "127.0.0.1", "2001:db8::1"} {
		lookup := newWANResolver().lookUp(t.Context(), "", startTextServer(t, body).URL)

		assert.Zero(t, lookup, "body %q", body)
	}
}

func TestMalformedServerAnswerIsAFailedLookup(t *testing.T) {
	for _, body := range []string{"<html>Sign in to Wi-Fi</html>", "{}", formatAnswer("$(id)", true)} {
		lookup := newWANResolver().lookUp(t.Context(), startTextServer(t, body).URL, "")

		assert.Zero(t, lookup, "body %q", body)
	}
}
