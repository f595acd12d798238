// Package apitest runs the real server on real PostgreSQL for tests, with a fake clock, and
// checks every response and socket message against the contract.
package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"hostdeck/server/internal/app"
	"hostdeck/server/internal/config"
	"hostdeck/server/internal/notify/notifytest"
)

// DefaultDatabaseURL applies while TEST_DATABASE_URL is unset.
const DefaultDatabaseURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// StartTime is the fake clock's first reading, a Monday.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Server is one replica. Its schema, clock and stand-ins belong to one test.
type Server struct {
	App      *app.App
	Clock    *clockwork.FakeClock
	URL      string
	Recorder *notifytest.Recorder // Shared by all replicas.

	t          *testing.T
	options    app.Options
	httpClient *http.Client
	stop       func()
}

// NewServer starts a server on an empty schema. Both are removed when the test ends.
func NewServer(t *testing.T, adjustments ...func(*app.Options)) *Server {
	t.Helper()
	settings, err := config.Load([]string{
		"DATABASE_URL=" + CreateSchema(t),
		"DATABASE_POOL_SIZE=4",
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"PHOTO_DIRECTORY=" + t.TempDir(),
		"REQUESTS_PER_MINUTE=1000000",
		"ATTEMPTS_PER_MINUTE=1000000",
	})
	require.NoError(t, err)

	server := &Server{Recorder: notifytest.NewRecorder(), Clock: clockwork.NewFakeClockAt(StartTime), t: t}
	server.options = app.Options{
		Config:       settings,
		Clock:        server.Clock,
		Logger:       slog.New(slog.NewTextHandler(t.Output(), nil)),
		Senders:      server.Recorder.Senders(),
		PasswordCost: bcrypt.MinCost,
	}
	for _, adjust := range adjustments {
		adjust(&server.options)
	}
	server.start()
	return server
}

// CreateSchema returns a database URL whose tables go to a new schema. The URL's
// application_name is the schema's name.
func CreateSchema(t *testing.T) string {
	t.Helper()
	baseURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), DefaultDatabaseURL)
	execute := func(sql string) {
		ctx := context.WithoutCancel(t.Context())
		conn, err := pgx.Connect(ctx, baseURL)
		require.NoError(t, err, "the tests need PostgreSQL at TEST_DATABASE_URL")
		defer conn.Close(ctx)
		_, err = conn.Exec(ctx, sql)
		require.NoError(t, err)
	}
	schema := "test_" + strings.ToLower(rand.Text())
	execute("CREATE SCHEMA " + schema)
	t.Cleanup(func() { execute("DROP SCHEMA " + schema + " CASCADE") })

	parsed, err := url.Parse(baseURL)
	require.NoError(t, err)
	query := parsed.Query()
	query.Set("search_path", schema)
	query.Set("application_name", schema)
	query.Set("synchronous_commit", "off")
	parsed.RawQuery = query.Encode()
	return parsed.String()
}

// AddReplica starts another server on the same schema and clock.
func (s *Server) AddReplica(adjustments ...func(*app.Options)) *Server {
	s.t.Helper()
	replica := &Server{Recorder: s.Recorder, Clock: s.Clock, t: s.t, options: s.options}
	for _, adjust := range adjustments {
		adjust(&replica.options)
	}
	replica.start()
	return replica
}

// Stop shuts the server down gracefully.
func (s *Server) Stop() {
	s.stop()
}

// Restart stops the server if it runs, and starts it anew. Clients follow it; sockets do not.
func (s *Server) Restart() {
	s.t.Helper()
	s.Stop()
	s.start()
}

// Advance moves the clock and runs every sweep. A connected agent stays online.
func (s *Server) Advance(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	require.NoError(s.t, s.App.RunSweeps(s.t.Context()))
}

// Exec runs SQL in the server's schema.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	_, err := s.App.DB.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// WaitUntil polls condition, in the test's goroutine, until it holds.
func WaitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("the condition did not hold within %s", waitTimeout)
		}
	}
}

func (s *Server) start() {
	s.t.Helper()
	started, err := app.New(context.Background(), s.options)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: waitTimeout}
	s.App, s.URL, s.httpClient = started, "http://"+listener.Addr().String(), httpClient

	ctx, cancel := context.WithCancel(context.Background())
	served := make(chan error, 1)
	go func() { served <- started.Serve(ctx, listener) }()
	s.stop = sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-served)
	})
	s.t.Cleanup(s.stop)
	WaitUntil(s.t, started.Bus.IsListening)
}
