// Package sensors samples the computer and builds snapshots from the readings.
package sensors

import (
	"context"
	"runtime"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const (
	sampleInterval = 5 * time.Second
	// baselineInterval separates the first two reads, since a rate needs both.
	baselineInterval = time.Second
)

var snapshotIntervals = intervals{watched: time.Second, unwatched: 30 * time.Second}

// Sample is the input of triggers and alerts.
type Sample struct {
	// Snapshot.CPUPct is the mean since the previous sample.
	Snapshot protocol.Snapshot
	// IdleTime is nil unless SetIdleTimeNeeded is on and the system reports it.
	IdleTime *time.Duration
	// ExternalPower is nil on a desktop and when the battery cannot be read.
	ExternalPower *bool
}

// Handlers are called on the goroutine of Run and must not block. Each may be nil.
type Handlers struct {
	// OnSample is called every 5 s.
	OnSample func(Sample)
	// OnSnapshot is called every second while watched, otherwise every 30 s.
	OnSnapshot func(protocol.Snapshot)
}

// Sampler reads the computer periodically. Its methods are safe for concurrent use.
type Sampler struct {
	system    hardware.System
	clock     clockwork.Clock
	identity  hardware.Identity
	coreCount int
	probes    probes

	isLaptop         atomic.Bool
	isWatched        atomic.Bool
	isIdleTimeNeeded atomic.Bool
	watchStarted     chan struct{}
}

// NewSampler returns a sampler for this computer.
func NewSampler(clock clockwork.Clock) *Sampler {
	return newSampler(newSystem(), clock, runtime.NumCPU())
}

func newSampler(system hardware.System, clock clockwork.Clock, coreCount int) *Sampler {
	sampler := &Sampler{
		system:       system,
		clock:        clock,
		identity:     system.ReadIdentity(context.Background()),
		coreCount:    coreCount,
		probes:       newProbes(system, clock, coreCount),
		watchStarted: make(chan struct{}, 1),
	}
	_, err := system.ReadPower(context.Background())
	sampler.isLaptop.Store(err == nil)
	return sampler
}

// SetWatched switches between the watched and the unwatched intervals.
func (s *Sampler) SetWatched(isWatched bool) {
	wasWatched := s.isWatched.Swap(isWatched)
	if isWatched && !wasWatched {
		select {
		case s.watchStarted <- struct{}{}:
		default:
		}
	}
}

// SetIdleTimeNeeded switches the idle time reading, which starts a process for each sample.
func (s *Sampler) SetIdleTimeNeeded(isNeeded bool) {
	s.isIdleTimeNeeded.Store(isNeeded)
}

// Run samples until ctx ends.
func (s *Sampler) Run(ctx context.Context, handlers Handlers) {
	s.collectReadings(ctx, true)
	timer := s.clock.NewTimer(baselineInterval)
	defer timer.Stop()

	var sampledAt, publishedAt time.Time
	for {
		isForced := publishedAt.IsZero()
		select {
		case <-ctx.Done():
			return
		case <-timer.Chan():
		case <-s.watchStarted:
			isForced = true
		}

		now, isWatched := s.clock.Now(), s.isWatched.Load()
		s.collectReadings(ctx, publishedAt.IsZero())
		if isForced || isDue(publishedAt, now, snapshotIntervals.get(isWatched)) {
			publishedAt = now
			if handlers.OnSnapshot != nil {
				handlers.OnSnapshot(s.GetSnapshot())
			}
		}
		if isDue(sampledAt, now, sampleInterval) {
			sampledAt = now
			if handlers.OnSample != nil {
				handlers.OnSample(s.buildSample())
			}
		}

		nextTick := sampledAt.Add(sampleInterval)
		if isWatched {
			nextTick = now.Add(snapshotIntervals.watched)
		}
		timer.Reset(s.clock.Until(nextTick))
	}
}

// collectReadings starts the probes that are due, and waits for them up to collectTimeout.
func (s *Sampler) collectReadings(ctx context.Context, isStartUp bool) {
	starters := s.probes.listRequired()
	if s.isIdleTimeNeeded.Load() {
		starters = append(starters, s.probes.idleTime)
	} else {
		s.probes.idleTime.clearValue()
	}

	// A memory alert names the largest app, which must then be current.
	pressure := s.probes.pressure.getValue()
	isUnderMemoryPressure := pressure != nil && *pressure != protocol.MemPressureNormal

	var pending []<-chan struct{}
	for _, starter := range starters {
		interval := starter.getInterval(s.isWatched.Load() || (isUnderMemoryPressure && starter == s.probes.apps))
		if isStartUp {
			interval = baselineInterval
		}
		if done := starter.start(ctx, interval); done != nil {
			pending = append(pending, done)
		}
	}

	timeout := s.clock.NewTimer(collectTimeout)
	defer timeout.Stop()
	for _, done := range pending {
		select {
		case <-done:
		case <-timeout.Chan():
			return
		case <-ctx.Done():
			return
		}
	}
}

func (s *Sampler) buildSample() Sample {
	sample := Sample{Snapshot: s.GetSnapshot(), IdleTime: s.probes.idleTime.getValue()}
	if history := sample.Snapshot.CPUHistory; len(history) > 0 {
		sample.Snapshot.CPUPct = new(history[len(history)-1])
	}
	if battery := sample.Snapshot.Battery; battery != nil {
		sample.ExternalPower = new(battery.ExternalPower)
		// The read at start-up may have failed.
		s.isLaptop.Store(true)
	}
	return sample
}
