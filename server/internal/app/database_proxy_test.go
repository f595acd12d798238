package app_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/app"
)

// databaseProxy stands between one server and PostgreSQL, so that a test can cause an outage.
type databaseProxy struct {
	network, target string

	mutex       sync.Mutex // Guards the fields below.
	isDown      bool
	connections []net.Conn
}

func newServerWithProxy(t *testing.T) (*apitest.Server, *databaseProxy) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &databaseProxy{}
	t.Cleanup(func() { _ = listener.Close() })

	server := apitest.NewServer(t, func(options *app.Options) {
		parsed, err := url.Parse(options.Config.DatabaseURL)
		require.NoError(t, err)
		direct, err := pgconn.ParseConfig(options.Config.DatabaseURL)
		require.NoError(t, err)
		proxy.network, proxy.target = pgconn.NetworkAddress(direct.Host, direct.Port)
		query := parsed.Query()
		query.Del("host")
		query.Del("port")
		parsed.Host, parsed.RawQuery = listener.Addr().String(), query.Encode()
		options.Config.DatabaseURL = parsed.String()
		go proxy.serve(listener)
	})
	return server, proxy
}

func (p *databaseProxy) serve(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.forward(client)
	}
}

func (p *databaseProxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	database, err := net.Dial(p.network, p.target)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, database)
	copyAndClose := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		_ = destination.Close()
	}
	go copyAndClose(client, database)
	go copyAndClose(database, client)
}

func (p *databaseProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}
