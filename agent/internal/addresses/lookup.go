package addresses

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"hostdeck/server/protocol"
)

const (
	lookupTimeout  = 5 * time.Second
	maxAnswerBytes = 1024
)

// familyLookup is the result for one address family. The zero value is a failed look-up.
type familyLookup struct {
	public netip.Addr
	// isPrivateOnly means that the server sees a private address and no echo URL is set.
	isPrivateOnly bool
}

type wanLookup struct {
	ipv4, ipv6      familyLookup
	isServerReached bool
	isSeenAsPrivate bool
}

// serverAnswer is what the server sees over one address family.
type serverAnswer struct {
	isReached bool
	isPrivate bool
	public    netip.Addr
}

// familyClient makes HTTP requests over one address family.
type familyClient struct {
	client   *http.Client
	isFamily func(netip.Addr) bool
}

type wanResolver struct {
	ipv4, ipv6 familyClient
}

func newWANResolver() wanResolver {
	return wanResolver{
		ipv4: newFamilyClient("tcp4", netip.Addr.Is4),
		ipv6: newFamilyClient("tcp6", netip.Addr.Is6),
	}
}

// newFamilyClient uses no proxy, whose address the server would report, and keeps no
// connection, which would cost the server memory for every agent.
func newFamilyClient(network string, isFamily func(netip.Addr) bool) familyClient {
	transport := &http.Transport{
		DisableKeepAlives: true,
		DialContext: func(ctx context.Context, _, address string) (net.Conn, error) {
			return (&net.Dialer{Timeout: lookupTimeout}).DialContext(ctx, network, address)
		},
		TLSHandshakeTimeout: lookupTimeout,
	}
	client := &http.Client{
		Transport: transport,
		Timeout:   lookupTimeout,
		// A redirect would let the answering host send requests into this computer's network.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return familyClient{client: client, isFamily: isFamily}
}

// lookUp asks the server over each family. If the server sees a private address or serverURL
// is empty, it asks echoURL over each family that still has no public address.
func (r wanResolver) lookUp(ctx context.Context, serverURL, echoURL string) wanLookup {
	var lookup wanLookup
	if serverURL != "" {
		addressURL := strings.TrimSuffix(serverURL, "/") + "/address"
		ipv4, ipv6 := r.ipv4.askServer(ctx, addressURL), r.ipv6.askServer(ctx, addressURL)
		lookup = wanLookup{
			ipv4:            familyLookup{public: ipv4.public, isPrivateOnly: ipv4.isPrivate && echoURL == ""},
			ipv6:            familyLookup{public: ipv6.public, isPrivateOnly: ipv6.isPrivate && echoURL == ""},
			isServerReached: ipv4.isReached || ipv6.isReached,
			isSeenAsPrivate: ipv4.isPrivate || ipv6.isPrivate,
		}
	}
	if echoURL == "" || (serverURL != "" && !lookup.isSeenAsPrivate) {
		return lookup
	}
	if !lookup.ipv4.public.IsValid() {
		lookup.ipv4.public = r.ipv4.askEchoService(ctx, echoURL)
	}
	if !lookup.ipv6.public.IsValid() {
		lookup.ipv6.public = r.ipv6.askEchoService(ctx, echoURL)
	}
	return lookup
}

func (c familyClient) askServer(ctx context.Context, addressURL string) serverAnswer {
	body, err := c.fetchBody(ctx, addressURL)
	if err != nil {
		slog.Debug("WAN look-up failed", "error", err)
		return serverAnswer{}
	}
	var seen protocol.ClientAddress
	if json.Unmarshal(body, &seen) != nil {
		return serverAnswer{}
	}
	address, err := netip.ParseAddr(seen.IP)
	if err != nil {
		return serverAnswer{}
	}
	// A zone can hold any text, which would reach scripts as HOSTDECK_NEW_IP.
	address = address.Unmap().WithZone("")
	answer := serverAnswer{isReached: true, isPrivate: !seen.IsPublic}
	// Behind NAT64, a request over IPv6 arrives from the translator's IPv4 address.
	if seen.IsPublic && c.isFamily(address) {
		answer.public = address
	}
	return answer
}

// askEchoService returns the zero address unless the body is a public address of this family.
func (c familyClient) askEchoService(ctx context.Context, echoURL string) netip.Addr {
	body, err := c.fetchBody(ctx, echoURL)
	if err != nil {
		slog.Debug("echo look-up failed", "error", err)
		return netip.Addr{}
	}
	address, err := netip.ParseAddr(strings.TrimSpace(string(body)))
	address = address.Unmap().WithZone("")
	if err != nil || !c.isFamily(address) || !protocol.IsPublicAddress(address) {
		return netip.Addr{}
	}
	return address
}

func (c familyClient) fetchBody(ctx context.Context, target string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, target, nil)
	if err != nil {
		return nil, err
	}
	response, err := c.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("GET %s: status %d", request.URL.Redacted(), response.StatusCode)
	}
	return io.ReadAll(io.LimitReader(response.Body, maxAnswerBytes))
}
