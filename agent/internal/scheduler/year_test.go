package scheduler_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

// yearSimulation lives through 2027 with random sleeps, shutdowns, crashes and clock corrections.
type yearSimulation struct {
	*fixture
	random *rand.Rand
	// occurrencesByKey holds every instant at which a script is due, from the schedule rule alone.
	occurrencesByKey map[string][]time.Time
	allOccurrences   []time.Time
}

func newYearSimulation(t *testing.T, timeZone string, seed uint64) *yearSimulation {
	t.Helper()
	// 01:30 and 02:30 lie in the repeated hour or the gap of the simulated zones.
	allScripts := []scripts.Script{
		newScript("01:30", everyDay, protocol.MissedRunPolicyCatchUp),
		newScript("02:30", everyDay, protocol.MissedRunPolicySkip),
		newScript("02:30", []int{0}, protocol.MissedRunPolicyCatchUp),
		newScript("00:00", []int{1, 2, 3, 4, 5}, protocol.MissedRunPolicySkip),
	}
	simulation := &yearSimulation{
		fixture:          newFixture(t, timeZone, "2027-01-01 00:00:00", allScripts...),
		random:           rand.New(rand.NewPCG(seed, 0)),
		occurrencesByKey: map[string][]time.Time{},
	}
	for _, script := range allScripts {
		parsed, err := schedule.Parse(*script.Settings.TimeOfDay, *script.Settings.Weekdays)
		require.NoError(t, err)
		occurrences := parsed.ListRuns(simulation.now, simulation.location, 500)
		simulation.occurrencesByKey[script.Key] = occurrences
		simulation.allOccurrences = append(simulation.allOccurrences, occurrences...)
	}
	slices.SortFunc(simulation.allOccurrences, time.Time.Compare)
	return simulation
}

func (s *yearSimulation) pickDuration(limit time.Duration) time.Duration {
	return time.Duration(s.random.Int64N(int64(limit)))
}

// stayAwake follows the scheduler's delays for two minutes before each occurrence, and jumps over
// the idle time in between.
func (s *yearSimulation) stayAwake(duration time.Duration) {
	for end := s.now.Add(duration); s.now.Before(end); {
		delay := s.check()
		nextIndex, _ := slices.BinarySearchFunc(s.allOccurrences, s.now.Add(time.Nanosecond), time.Time.Compare)
		idleTime := s.allOccurrences[nextIndex].Sub(s.now) - 2*time.Minute
		s.now = s.now.Add(min(max(delay, idleTime), end.Sub(s.now)))
	}
	s.check()
}

func (s *yearSimulation) run() {
	const day = 24 * time.Hour
	for s.now.Year() == 2027 {
		switch event := s.random.IntN(100); {
		case event < 40:
			s.now = s.now.Add(s.pickDuration(day))
		case event < 65:
			s.now = s.now.Add(s.pickDuration(3 * day))
			s.restart()
		case event < 67:
			s.now = s.now.Add(s.pickDuration(30 * day))
		case event < 80:
			s.now = s.now.Add(-s.pickDuration(3 * time.Hour))
		case event < 90:
			s.crashBefore = true
		default:
			s.crashAfter = true
		}
		s.stayAwake(3*time.Hour + s.pickDuration(3*day))
	}
}

// listAccountedOccurrences expands the script's history to one instant for each occurrence.
func (s *yearSimulation) listAccountedOccurrences(scriptKey string) []time.Time {
	occurrences := s.occurrencesByKey[scriptKey]
	var accounted []time.Time
	for _, entry := range s.history {
		if entry.ScriptKey == scriptKey {
			firstIndex := slices.IndexFunc(occurrences, entry.ScheduledFor.Equal)
			require.GreaterOrEqual(s.t, firstIndex, 0, "%s is no occurrence", entry.ScheduledFor)
			accounted = append(accounted, occurrences[firstIndex:firstIndex+max(1, entry.MissedCount)]...)
		}
	}
	return accounted
}

func TestASimulatedYearAccountsForEveryOccurrenceOnce(t *testing.T) {
	for seed, timeZone := range []string{"America/New_York", "Europe/Berlin", "Australia/Lord_Howe"} {
		t.Run(timeZone, func(t *testing.T) {
			t.Parallel()
			simulation := newYearSimulation(t, timeZone, uint64(seed))

			simulation.run()

			for key, occurrences := range simulation.occurrencesByKey {
				expected := slices.DeleteFunc(slices.Clone(occurrences), simulation.now.Before)
				require.Equal(t, expected, simulation.listAccountedOccurrences(key), key)
			}
			for _, outcome := range []string{"schedule", "catch_up", "missed_asleep", "missed_off", "interrupted"} {
				require.Contains(t, strings.Join(simulation.describeHistory(), "\n"), outcome, "the seed must produce every outcome")
			}
		})
	}
}

func TestAYearAwakeFiresEveryOccurrenceOnTheMinute(t *testing.T) {
	t.Parallel()
	simulation := newYearSimulation(t, "America/New_York", 0)

	simulation.stayAwake(365 * 24 * time.Hour)

	var firingTimes []time.Time
	for _, entry := range simulation.history {
		firingTimes = append(firingTimes, entry.madeAt)
	}
	require.Equal(t, slices.DeleteFunc(simulation.allOccurrences, simulation.now.Before), firingTimes)
}
