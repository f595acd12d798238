package scheduler_test

import (
	"testing"

	"hostdeck/server/protocol"
)

func TestFiresWhenTheDSTGapEnds(t *testing.T) {
	f := newFixture(t, "America/New_York", "2027-03-14 06:00:00", newDailyScript("02:30"))

	f.runUntil("2027-03-14 09:00:00")

	f.requireHistory("schedule 03-14 07:00")
}

func TestFiresOnceInTheRepeatedHour(t *testing.T) {
	f := newFixture(t, "America/New_York", "2027-11-07 05:00:00", newDailyScript("01:30"))

	f.runUntil("2027-11-07 08:00:00")

	f.requireHistory("schedule 11-07 05:30")
}

func TestAClockSetBackRepeatsNoOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-12 09:01:00")

	f.checkAt("2027-01-11 08:00:00")
	f.restart()
	f.runUntil("2027-01-13 09:01:00")

	f.requireHistory("schedule 01-11 09:00", "schedule 01-12 09:00", "schedule 01-13 09:00")
}

func TestAClockSetBackRepeatsNoCatchUp(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))
	f.checkAt("2027-01-11 09:30:00")

	f.checkAt("2027-01-11 08:30:00")
	f.runUntil("2027-01-11 10:00:00")

	f.requireHistory("catch_up 01-11 09:00")
}

func TestReenablingAfterAClockSetBackRepeatsNoOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-11 09:01:00")
	f.scripts[0].Settings.Enabled = false
	f.checkAt("2027-01-11 08:50:00")

	f.scripts[0].Settings.Enabled = true
	f.runUntil("2027-01-11 09:10:00")

	f.requireHistory("schedule 01-11 09:00")
}

func TestAClockCorrectedFromTheFutureResumesAtOnce(t *testing.T) {
	f := newFixture(t, "UTC", "2030-06-01 12:00:00", newDailyScript("09:00"))

	f.checkAt("2027-01-11 08:59:00")
	f.runUntil("2027-01-11 09:01:00")
	f.checkAt("2027-01-12 12:00:00")

	f.requireHistory("schedule 01-11 09:00", "catch_up 01-12 09:00")
}

func TestAClockCorrectedFromThePastReportsNothingAsMissed(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))

	f.checkAt("2001-01-01 00:00:00")
	f.checkAt("2027-01-11 08:05:00")
	f.runUntil("2027-01-11 09:01:00")

	f.requireHistory("schedule 01-11 09:00")
}

func TestFollowsATimeZoneChange(t *testing.T) {
	f := newFixture(t, "Europe/Berlin", "2027-01-11 07:00:00", newDailyScript("09:00"))

	f.setTimeZone("America/New_York")
	f.runUntil("2027-01-11 15:00:00")

	f.requireHistory("schedule 01-11 14:00")
}

func TestAWestwardZoneChangeRepeatsNoOccurrence(t *testing.T) {
	f := newFixture(t, "Europe/Berlin", "2027-01-11 07:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-11 08:30:00")

	f.setTimeZone("America/New_York")
	f.runUntil("2027-01-12 15:00:00")

	f.requireHistory("schedule 01-11 08:00", "schedule 01-12 14:00")
}

func TestAnEastwardZoneChangeFiresTheOccurrenceThatItPasses(t *testing.T) {
	f := newFixture(t, "America/New_York", "2027-01-11 13:00:00", newScript("09:00", everyDay, protocol.MissedRunPolicySkip))

	f.setTimeZone("Europe/Berlin")
	f.checkAt("2027-01-11 13:00:05")

	f.requireHistory("schedule 01-11 08:00")
}
