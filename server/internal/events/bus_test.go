package events_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
)

// startBus runs a bus with one subscriber until the test ends.
func startBus(t *testing.T, databaseURL string, handler events.Handler) *events.Bus {
	t.Helper()
	db, err := postgres.Open(t.Context(), databaseURL, 2)
	require.NoError(t, err)
	bus := events.NewBus(db, slog.New(slog.NewTextHandler(t.Output(), nil)))
	bus.Subscribe(handler)
	var running sync.WaitGroup
	running.Go(func() { bus.Run(t.Context()) })
	t.Cleanup(func() {
		running.Wait()
		db.Close()
	})
	apitest.WaitUntil(t, bus.IsListening)
	return bus
}

func TestBurstReachesOtherReplicaInOrder(t *testing.T) {
	const eventCount = 500 // Far more than one NOTIFY payload holds.
	databaseURL, machineID := apitest.CreateSchema(t), ids.New()
	receivedIDs := make(chan string, eventCount)
	startBus(t, databaseURL, func(_ context.Context, event events.Event) error {
		receivedIDs <- event.ID
		return nil
	})
	publisher := startBus(t, databaseURL, func(context.Context, events.Event) error { return nil })

	var sentIDs []string
	for range eventCount {
		event := events.Event{Kind: events.KindRun, MachineID: machineID, UserID: machineID, ID: ids.New()}
		sentIDs = append(sentIDs, event.ID)
		publisher.Publish(event)
	}

	apitest.WaitUntil(t, func() bool { return len(receivedIDs) == eventCount })
	for _, sentID := range sentIDs {
		require.Equal(t, sentID, <-receivedIDs)
	}
}

func TestFailedHandlerGetsResync(t *testing.T) {
	var hasResynced atomic.Bool
	bus := startBus(t, apitest.CreateSchema(t), func(_ context.Context, event events.Event) error {
		if event.Kind != events.KindResync {
			return errors.New("the database is down")
		}
		hasResynced.Store(true)
		return nil
	})

	bus.Publish(events.Event{Kind: events.KindRun})

	apitest.WaitUntil(t, hasResynced.Load)
}

func TestBlockedHandlerGetsResyncAndDoesNotBlockPublisher(t *testing.T) {
	var hasResynced atomic.Bool
	bus := startBus(t, apitest.CreateSchema(t), func(_ context.Context, event events.Event) error {
		if event.Kind == events.KindResync {
			hasResynced.Store(true)
		} else {
			<-t.Context().Done()
		}
		return nil
	})

	for range 10000 {
		bus.PublishLocally(events.Event{Kind: events.KindRun})
	}

	apitest.WaitUntil(t, hasResynced.Load)
}
