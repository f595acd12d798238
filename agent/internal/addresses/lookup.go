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
	lookupTimeout      = 5 * time.Second
	maximumAnswerBytes = 1024
)

var carrierGradeNAT = netip.MustParsePrefix("100.64.0.0/10")

// familyLookup is the result for one address family. The zero value is a failed look-up.
type familyLookup struct {
	public netip.Addr
	// isUnknowable means that the server sees a private address and no echo URL is set.
	isUnknowable bool
}

type wanLookup struct {
	ipv4, ipv6      familyLookup
	isServerReached bool
	isSeenAsPrivate bool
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
	return familyClient{client: &http.Client{Transport: transport, Timeout: lookupTimeout}, isFamily: isFamily}
}

// lookUp asks the server over each family. If the server sees a private address or serverURL
// is empty, it asks echoURL over each family that still has no public address.
func (r wanResolver) lookUp(ctx context.Context, serverURL, echoURL string) wanLookup {
	var lookup wanLookup
	results := map[*familyLookup]familyClient{&lookup.ipv4: r.ipv4, &lookup.ipv6: r.ipv6}
	for result, family := range results {
		if serverURL == "" {
			break
		}
		address, isPublic, err := family.askServer(ctx, strings.TrimSuffix(serverURL, "/")+"/address")
		if err != nil {
			slog.Debug("WAN look-up failed", "error", err)
			continue
		}
		lookup.isServerReached = true
		switch {
		case !isPublic:
			lookup.isSeenAsPrivate = true
			result.isUnknowable = echoURL == ""
		case family.isFamily(address):
			result.public = address
		}
	}
	if echoURL == "" || (serverURL != "" && !lookup.isSeenAsPrivate) {
		return lookup
	}
	for result, family := range results {
		if !result.public.IsValid() {
			result.public = family.askEchoService(ctx, echoURL)
		}
	}
	return lookup
}

func (c familyClient) askServer(ctx context.Context, addressURL string) (address netip.Addr, isPublic bool, err error) {
	body, err := c.fetchBody(ctx, addressURL)
	if err != nil {
		return netip.Addr{}, false, err
	}
	var answer protocol.ClientAddress
	if err := json.Unmarshal(body, &answer); err != nil {
		return netip.Addr{}, false, fmt.Errorf("parse the answer of %s: %w", addressURL, err)
	}
	address, err = netip.ParseAddr(answer.IP)
	return address.Unmap(), answer.IsPublic, err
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
	if err != nil || !c.isFamily(address) || !address.IsGlobalUnicast() || address.IsPrivate() || carrierGradeNAT.Contains(address) {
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
	return io.ReadAll(io.LimitReader(response.Body, maximumAnswerBytes))
}
