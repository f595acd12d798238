// Package alerts decides which alerts a machine's owner gets, keeps them in an inbox and hands them
// to the outbox. docs/alerts.md has the rules.
package alerts

import (
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/outbox"
	"hostdeck/server/internal/postgres"
)

// Events for the phones of UserID.
const (
	EventRaised       events.Kind = "alert"
	EventInboxChanged events.Kind = "alerts_changed"
)

// Service raises and stores alerts.
type Service struct {
	db     *postgres.DB
	bus    *events.Bus
	clock  clockwork.Clock
	outbox *outbox.Service

	offlineMutex sync.Mutex // guards observingSince and serializes CheckOffline
	// observingSince is when this replica started, or last failed to reach the database. Before
	// that, an agent's silence says nothing about the agent.
	observingSince time.Time
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock, outbox *outbox.Service) *Service {
	return &Service{db: db, bus: bus, clock: clock, outbox: outbox, observingSince: clock.Now()}
}
