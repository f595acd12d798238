package sensors

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

const (
	// collectTimeout is the longest that a tick waits for its reads.
	collectTimeout = 500 * time.Millisecond
	// readTimeout is the time after which an unfinished read makes its value null.
	readTimeout = 5 * time.Second
)

// intervals holds the time between two reads.
type intervals struct {
	watched   time.Duration
	unwatched time.Duration
}

func (i intervals) get(isWatched bool) time.Duration {
	if isWatched {
		return i.watched
	}
	return i.unwatched
}

// starter is the part of a probe that does not depend on its value type.
type starter interface {
	getInterval(isWatched bool) time.Duration
	start(ctx context.Context, interval time.Duration) <-chan struct{}
}

// probe takes one reading on a goroutine of its own, so that a blocked read affects no other.
type probe[T any] struct {
	name      string
	clock     clockwork.Clock
	intervals intervals
	read      func(ctx context.Context) (T, error)

	mutex         sync.Mutex // Guards the fields below.
	value         *T
	startedAt     time.Time
	isRunning     bool
	isSlow        bool
	isFailing     bool
	isUnsupported bool
}

func newProbe[T any](name string, clock clockwork.Clock, intervals intervals, read func(context.Context) (T, error)) *probe[T] {
	return &probe[T]{name: name, clock: clock, intervals: intervals, read: read}
}

func (p *probe[T]) getInterval(isWatched bool) time.Duration {
	return p.intervals.get(isWatched)
}

// start begins a read if the previous one began at least interval ago and has finished.
// The result is closed when the read ends. It is nil if the caller should not wait:
// no read began, or the previous read exceeded collectTimeout.
func (p *probe[T]) start(ctx context.Context, interval time.Duration) <-chan struct{} {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	now := p.clock.Now()
	if p.isRunning || p.isUnsupported || !isDue(p.startedAt, now, interval) {
		return nil
	}
	p.isRunning = true
	p.startedAt = now

	done := make(chan struct{})
	go func() {
		defer close(done)
		p.storeResult(p.read(ctx))
	}()
	if p.isSlow {
		return nil
	}
	return done
}

func (p *probe[T]) storeResult(value T, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isRunning = false
	p.isSlow = p.clock.Since(p.startedAt) >= collectTimeout
	p.isUnsupported = errors.Is(err, errors.ErrUnsupported)
	if err == nil {
		p.value = &value
		p.isFailing = false
		return
	}
	p.value = nil
	isExpected := p.isUnsupported || errors.Is(err, errNoBaseline) || errors.Is(err, context.Canceled)
	if !isExpected && !p.isFailing {
		slog.Warn("reading is unavailable", "reading", p.name, "error", err)
		p.isFailing = true
	}
}

// getValue returns the latest value, or nil if the latest read failed or is blocked.
// The caller must not modify it.
func (p *probe[T]) getValue() *T {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isRunning && p.clock.Since(p.startedAt) >= readTimeout {
		return nil
	}
	return p.value
}

// clearValue discards the latest value of a probe that is no longer started.
func (p *probe[T]) clearValue() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.value = nil
}
