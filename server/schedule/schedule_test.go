package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/schedule"
)

var everyDay = []int{0, 1, 2, 3, 4, 5, 6}

func TestListRuns(t *testing.T) {
	tests := []struct {
		name, timeZone, timeOfDay, after string
		weekdays                         []int
		expectedRuns                     []string
	}{
		{
			name:     "skips the weekend",
			timeZone: "Europe/Berlin", timeOfDay: "09:00", weekdays: []int{1, 2, 3, 4, 5}, after: "2027-01-15T09:00:00Z",
			expectedRuns: []string{"2027-01-18T08:00:00Z", "2027-01-19T08:00:00Z", "2027-01-20T08:00:00Z"},
		},
		{
			name:     "excludes an occurrence equal to after",
			timeZone: "UTC", timeOfDay: "12:00", weekdays: everyDay, after: "2027-01-11T12:00:00Z",
			expectedRuns: []string{"2027-01-12T12:00:00Z", "2027-01-13T12:00:00Z", "2027-01-14T12:00:00Z"},
		},
		{
			name:     "uses the local weekday",
			timeZone: "Pacific/Auckland", timeOfDay: "00:00", weekdays: []int{1}, after: "2027-01-10T00:00:00Z",
			expectedRuns: []string{"2027-01-10T11:00:00Z", "2027-01-17T11:00:00Z", "2027-01-24T11:00:00Z"},
		},
		{
			name:     "supports a 45-minute offset",
			timeZone: "Asia/Kathmandu", timeOfDay: "23:59", weekdays: []int{0}, after: "2027-01-10T00:00:00Z",
			expectedRuns: []string{"2027-01-10T18:14:00Z", "2027-01-17T18:14:00Z", "2027-01-24T18:14:00Z"},
		},
		{
			name:     "runs at the end of the DST gap",
			timeZone: "America/New_York", timeOfDay: "02:30", weekdays: everyDay, after: "2027-03-13T00:00:00Z",
			expectedRuns: []string{"2027-03-13T07:30:00Z", "2027-03-14T07:00:00Z", "2027-03-15T06:30:00Z"},
		},
		{
			name:     "runs once in the repeated DST hour",
			timeZone: "America/New_York", timeOfDay: "01:30", weekdays: everyDay, after: "2027-11-06T00:00:00Z",
			expectedRuns: []string{"2027-11-06T05:30:00Z", "2027-11-07T05:30:00Z", "2027-11-08T06:30:00Z"},
		},
		{
			name:     "skips the second pass of the repeated hour",
			timeZone: "Europe/Berlin", timeOfDay: "02:30", weekdays: everyDay, after: "2027-10-31T01:10:00Z",
			expectedRuns: []string{"2027-11-01T01:30:00Z", "2027-11-02T01:30:00Z", "2027-11-03T01:30:00Z"},
		},
		{
			name:     "includes the leap day",
			timeZone: "Asia/Tokyo", timeOfDay: "06:00", weekdays: everyDay, after: "2028-02-27T00:00:00Z",
			expectedRuns: []string{"2028-02-27T21:00:00Z", "2028-02-28T21:00:00Z", "2028-02-29T21:00:00Z"},
		},
		{
			name:     "runs at the end of a gap that starts at midnight",
			timeZone: "America/Santiago", timeOfDay: "00:30", weekdays: []int{0}, after: "2027-09-01T00:00:00Z",
			expectedRuns: []string{"2027-09-05T04:00:00Z", "2027-09-12T03:30:00Z"},
		},
		{
			name:     "runs at the end of a 30-minute gap",
			timeZone: "Australia/Lord_Howe", timeOfDay: "02:15", weekdays: []int{0}, after: "2027-10-01T00:00:00Z",
			expectedRuns: []string{"2027-10-02T15:30:00Z", "2027-10-09T15:15:00Z"},
		},
		{
			name:     "runs when a skipped day ends",
			timeZone: "Pacific/Apia", timeOfDay: "12:00", weekdays: []int{5}, after: "2011-12-28T00:00:00Z",
			expectedRuns: []string{"2011-12-30T10:00:00Z", "2012-01-05T22:00:00Z"},
		},
		{
			name:     "crosses the end of a leap year past the transition table",
			timeZone: "Europe/Berlin", timeOfDay: "12:00", weekdays: everyDay, after: "2040-12-30T12:00:00Z",
			expectedRuns: []string{"2040-12-31T11:00:00Z", "2041-01-01T11:00:00Z", "2041-01-02T11:00:00Z"},
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			parsed, err := schedule.Parse(test.timeOfDay, test.weekdays)
			require.NoError(t, err)
			location, err := schedule.LoadLocation(test.timeZone)
			require.NoError(t, err)
			after, err := time.Parse(time.RFC3339, test.after)
			require.NoError(t, err)

			var runs []string
			for _, run := range parsed.ListRuns(after, location, len(test.expectedRuns)) {
				runs = append(runs, run.Format(time.RFC3339))
			}

			require.Equal(t, test.expectedRuns, runs)
		})
	}
}

func TestParseRejectsInvalidTimeOfDay(t *testing.T) {
	for _, timeOfDay := range []string{"", "9:00", "24:00", "12:60", "12:5", "12:00:00", "12.00", " 9:00", "-1:00"} {
		_, err := schedule.Parse(timeOfDay, everyDay)
		require.ErrorIs(t, err, schedule.ErrInvalidTimeOfDay, "timeOfDay %q", timeOfDay)
	}
}

func TestParseRejectsInvalidWeekdays(t *testing.T) {
	for _, weekdays := range [][]int{nil, {}, {7}, {-1}, {1, 9}} {
		_, err := schedule.Parse("09:00", weekdays)
		require.ErrorIs(t, err, schedule.ErrInvalidWeekdays, "weekdays %v", weekdays)
	}
}

func TestParseReportsBothInvalidArguments(t *testing.T) {
	_, err := schedule.Parse("noon", nil)

	require.ErrorIs(t, err, schedule.ErrInvalidTimeOfDay)
	require.ErrorIs(t, err, schedule.ErrInvalidWeekdays)
}

func TestLoadLocationRejectsOtherThanIANANames(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Mars/Olympus", "Europe//Berlin", "../UTC", "Europe", "UTC\x00"} {
		_, err := schedule.LoadLocation(name)
		require.Error(t, err, "name %q", name)
	}
}
