package schedule

import (
	"fmt"
	"io/fs"
	"sync"
	"time"
	_ "time/tzdata" // The fallback for hosts without a zoneinfo database.
	"unicode"
)

// maxZoneOffset exceeds the UTC offset of every zone.
const maxZoneOffset = day

// locationsByName caches LoadLocation, because time.LoadLocation reads and parses a file per call.
var locationsByName sync.Map

// LoadLocation returns the IANA time zone with the given name. Unlike time.LoadLocation, it rejects
// "" and "Local", whose meaning depends on the host.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	// ValidPath rejects spellings such as "Europe//Berlin", each of which would take a cache entry.
	// The lower-case entries of a host's database, such as "localtime", are not IANA zones.
	if name == "Local" || !fs.ValidPath(name) || !unicode.IsUpper(rune(name[0])) {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ResolveWallTime returns, in UTC, the first instant at which a clock in location reads wallTime or
// later. time.Date cannot do this: its result in a gap or a repeated hour is unspecified.
func ResolveWallTime(wallTime time.Time, location *time.Location) time.Time {
	// Visit the periods of constant offset in order, starting before the earliest possible result.
	periodStart := wallTime.Add(-maxZoneOffset).In(location)
	for {
		_, offsetSeconds := periodStart.Zone()
		instant := wallTime.Add(-time.Duration(offsetSeconds) * time.Second)
		if instant.Before(periodStart) {
			return periodStart.UTC() // The transition to this period skipped wallTime.
		}
		_, periodEnd := periodStart.ZoneBounds()
		// periodEnd is zero in a zone's last period. Past the zone's transition table, ZoneBounds also
		// ends each year after 365 days, so it is not after periodStart on December 31 of a leap year.
		if !periodEnd.After(periodStart) || instant.Before(periodEnd) {
			return instant.UTC()
		}
		periodStart = periodEnd
	}
}

// readWallClock returns what a clock in location reads at instant, as a UTC value.
func readWallClock(instant time.Time, location *time.Location) time.Time {
	_, offsetSeconds := instant.In(location).Zone()
	return instant.UTC().Add(time.Duration(offsetSeconds) * time.Second)
}
