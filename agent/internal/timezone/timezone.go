// Package timezone reads the computer's current time zone. time.Local cannot serve: it is loaded
// once per process and is named "Local".
package timezone

import (
	"os"
	"strings"
	"time"

	"hostdeck/server/schedule"
)

const systemZonePath = "/etc/localtime"

// Read returns the zone that $TZ or else /etc/localtime names now, and UTC if neither names one.
func Read() *time.Location {
	return readZone(os.Getenv("TZ"), systemZonePath)
}

// ReadName returns the IANA name of Read's result.
func ReadName() string {
	return Read().String()
}

func readZone(override, linkPath string) *time.Location {
	if location, err := schedule.LoadLocation(strings.TrimPrefix(override, ":")); err == nil {
		return location
	}
	target, err := os.Readlink(linkPath)
	if err != nil {
		return time.UTC
	}
	// macOS links into zoneinfo.default until its first time zone update.
	_, name, _ := strings.Cut(strings.Replace(target, "zoneinfo.default/", "zoneinfo/", 1), "zoneinfo/")
	location, err := schedule.LoadLocation(name)
	if err != nil {
		return time.UTC
	}
	return location
}
