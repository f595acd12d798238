package schedule_test

import (
	"archive/zip"
	"fmt"
	"go/build"
	"math/rand/v2"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/schedule"
)

const (
	propertySeed = 20270314
	casesPerZone = 8
	day          = 24 * time.Hour
)

// propertyCase is a generated schedule that is aimed at one of its zone's transitions.
type propertyCase struct {
	location  *time.Location
	timeOfDay string
	weekdays  []int
	after     time.Time
	schedule  schedule.Schedule
}

func (c propertyCase) String() string {
	return fmt.Sprintf("%s on %v in %s after %s", c.timeOfDay, c.weekdays, c.location, c.after.UTC())
}

// listZoneNames returns every zone of the IANA database that ships with Go.
func listZoneNames(t *testing.T) []string {
	t.Helper()
	archive, err := zip.OpenReader(filepath.Join(build.Default.GOROOT, "lib", "time", "zoneinfo.zip"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = archive.Close() })
	var names []string
	for _, file := range archive.File {
		names = append(names, file.Name)
	}
	require.Greater(t, len(names), 500)
	return names
}

func generateCases(t *testing.T) []propertyCase {
	t.Helper()
	random := rand.New(rand.NewPCG(propertySeed, 0))
	var cases []propertyCase
	for _, name := range listZoneNames(t) {
		location, err := schedule.LoadLocation(name)
		require.NoError(t, err)
		for range casesPerZone {
			generated := generateCase(random, location)
			generated.schedule, err = schedule.Parse(generated.timeOfDay, generated.weekdays)
			require.NoError(t, err)
			cases = append(cases, generated)
		}
	}
	return cases
}

func generateCase(random *rand.Rand, location *time.Location) propertyCase {
	anchor := time.Date(1990+random.IntN(60), time.January, 1+random.IntN(365), 0, 0, 0, 0, location)
	if _, transition := anchor.ZoneBounds(); !transition.IsZero() {
		anchor = transition
	}
	wallTime := readWallClock(anchor, location).Add(time.Duration(random.IntN(180)-120) * time.Minute)
	return propertyCase{
		location:  location,
		timeOfDay: wallTime.Format("15:04"),
		weekdays:  append(random.Perm(7)[:random.IntN(7)], int(wallTime.Weekday())),
		after:     anchor.Add(time.Duration(random.IntN(6*3600)-4*3600) * time.Second),
	}
}

func readWallClock(instant time.Time, location *time.Location) time.Time {
	local := instant.In(location)
	year, month, dayOfMonth := local.Date()
	return time.Date(year, month, dayOfMonth, local.Hour(), local.Minute(), 0, 0, time.UTC)
}

// findNextByScanning applies the rule literally: it reads the clock each minute, and fires when the
// clock passes a scheduled minute that it has never reached before.
func findNextByScanning(c propertyCase) time.Time {
	instant := c.after.UTC().Truncate(time.Minute).Add(-day)
	highestWallTime := readWallClock(instant, c.location)
	timeOfDay, _ := time.Parse("15:04", c.timeOfDay)
	for {
		instant = instant.Add(time.Minute)
		for wallTime := readWallClock(instant, c.location); highestWallTime.Before(wallTime); {
			highestWallTime = highestWallTime.Add(time.Minute)
			isScheduled := highestWallTime.Hour() == timeOfDay.Hour() &&
				highestWallTime.Minute() == timeOfDay.Minute() &&
				slices.Contains(c.weekdays, int(highestWallTime.Weekday()))
			if isScheduled && instant.After(c.after) {
				return instant
			}
		}
	}
}

func TestFindNextMatchesAMinuteScanInEveryZone(t *testing.T) {
	t.Parallel()
	for _, c := range generateCases(t) {
		require.Equal(t, findNextByScanning(c), c.schedule.FindNext(c.after, c.location).At, c)
	}
}

func TestFindNextIsConstantUntilTheOccurrenceInEveryZone(t *testing.T) {
	t.Parallel()
	for _, c := range generateCases(t) {
		expected := c.schedule.FindNext(c.after, c.location)
		require.Equal(t, expected, c.schedule.FindNext(expected.At.Add(-time.Nanosecond), c.location), c)
	}
}

func TestFindNextNeverRepeatsAWallTimeInEveryZone(t *testing.T) {
	t.Parallel()
	for _, c := range generateCases(t) {
		previous := c.schedule.FindNext(c.after, c.location)
		for range 10 {
			next := c.schedule.FindNext(previous.At, c.location)
			require.True(t, next.WallTime.After(previous.WallTime), c)
			previous = next
		}
	}
}
