package main

import (
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/app"
	"hostdeck/server/internal/metrics"
	"hostdeck/server/internal/notify/notifytest"
)

// offsetClock is a running clock that can be moved in either direction.
type offsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

func (c *offsetClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

// listenOnLoopback refuses other addresses, because the control routes have no authentication.
func listenOnLoopback(address string) (net.Listener, error) {
	resolved, err := net.ResolveTCPAddr("tcp", address)
	if err != nil || !resolved.IP.IsLoopback() {
		return nil, fmt.Errorf("CONTROL_ADDRESS must be a loopback address with a port, not %q", address)
	}
	listener, err := net.ListenTCP("tcp", resolved)
	if err != nil {
		return nil, fmt.Errorf("listen on CONTROL_ADDRESS: %w", err)
	}
	return listener, nil
}

func newControlRouter(server *app.App, clock *offsetClock, recorder *notifytest.Recorder) chi.Router {
	router := chi.NewRouter()
	router.Post("/clock/advance", func(w http.ResponseWriter, r *http.Request) {
		var request struct {
			Seconds float64 `json:"seconds"`
		}
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			http.Error(w, `expected a body of the form {"seconds": 60}`, http.StatusBadRequest)
			return
		}
		clock.offset.Add(int64(request.Seconds * float64(time.Second)))
		if err := server.RunSweeps(r.Context()); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	})
	router.Get("/messages", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(recorder.Messages())
	})

	router.Post("/machines/{id}/metrics", func(w http.ResponseWriter, r *http.Request) {
		var samples []metrics.Sample
		err := json.NewDecoder(r.Body).Decode(&samples)
		if err == nil {
			err = server.MetricHistory.Import(r.Context(), chi.URLParam(r, "id"), samples)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	})
	return router
}
