package scripts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

type fields = map[string]any

var weekdaysAt0230 = fields{"trigger": "time", "timeOfDay": "02:30", "weekdays": []int{1, 2, 3, 4, 5}}

// fixture is an owner whose connected machine has the script "backup".
type fixture struct {
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
	script  protocol.Script
}

func newFixture(t *testing.T, adjustments ...func(*protocol.MachineInfo)) *fixture {
	t.Helper()
	f := &fixture{owner: apitest.NewServer(t).SignUp("Ann")}
	f.machine = f.owner.PairMachine(adjustments...)
	f.agent = f.machine.Connect(apitest.NewScript("backup"))
	f.script = f.owner.ListScripts(f.machine.ID)[0]
	return f
}

func (f *fixture) patch(changes fields) *apitest.Response {
	return f.owner.Patch("/scripts/"+f.script.ID, changes)
}

func (f *fixture) update(changes fields) protocol.Script {
	return apitest.Decode[protocol.Script](f.patch(changes), http.StatusOK)
}

func (f *fixture) getScript() protocol.Script {
	return apitest.Decode[protocol.Script](f.owner.Get("/scripts/"+f.script.ID), http.StatusOK)
}

func TestNextRunIsInTheMachinesTimeZone(t *testing.T) {
	f := newFixture(t, func(info *protocol.MachineInfo) { info.TimeZone = "Asia/Tokyo" })

	script := f.update(weekdaysAt0230)

	require.Equal(t, new(time.Date(2027, time.March, 1, 17, 30, 0, 0, time.UTC)), script.NextRunAt)
}

func TestDisabledScriptHasNoNextRun(t *testing.T) {
	f := newFixture(t)
	f.update(weekdaysAt0230)

	require.Nil(t, f.update(fields{"enabled": false}).NextRunAt)
}

func TestInvalidSettingsGiveFieldErrorAndChangeNothing(t *testing.T) {
	f := newFixture(t)
	saved := f.update(weekdaysAt0230)

	for _, test := range []struct {
		field   string
		changes fields
	}{
		{"weekdays", fields{"weekdays": []int{}}},
		{"weekdays", fields{"weekdays": nil}},
		{"weekdays", fields{"weekdays": []int{7}}},
		{"timeOfDay", fields{"timeOfDay": "24:00"}},
		{"timeOfDay", fields{"timeOfDay": "2:30"}},
		{"timeOfDay", fields{"timeOfDay": nil}},
		{"threshold", fields{"trigger": "cpu_high"}},
		{"threshold", fields{"trigger": "cpu_high", "threshold": 49}},
		{"threshold", fields{"trigger": "memory_high", "threshold": 101}},
		{"threshold", fields{"trigger": "cpu_high", "threshold": 75.5}},
		{"trigger", fields{"trigger": "charge_plugged"}},
		{"trigger", fields{"trigger": "hourly"}},
		{"timeLimitSec", fields{"timeLimitSec": 0}},
		{"timeLimitSec", fields{"timeLimitSec": 1 << 40}},
		{"enabled", fields{"enabled": nil}},
	} {
		f.patch(test.changes).RequireFieldError(test.field)
	}

	require.Equal(t, saved, f.getScript())
}

func TestAllScheduleErrorsAreReportedTogether(t *testing.T) {
	response := newFixture(t).patch(fields{"trigger": "time"})

	require.Equal(t, "Enter a time as HH:mm.", response.RequireFieldError("timeOfDay"))
	require.Equal(t, "Choose at least one day.", response.RequireFieldError("weekdays"))
}

func TestLaptopAcceptsChargerTrigger(t *testing.T) {
	f := newFixture(t, func(info *protocol.MachineInfo) { info.Kind = protocol.MachineKindLaptop })

	require.Equal(t, protocol.TriggerChargeUnplugged, f.update(fields{"trigger": "charge_unplugged"}).Trigger)
}

func TestChangingTriggerClearsUnusedFields(t *testing.T) {
	f := newFixture(t)
	f.update(weekdaysAt0230)

	script := f.update(fields{"trigger": "cpu_high", "threshold": 80})

	require.Nil(t, script.TimeOfDay)
	require.Nil(t, script.Weekdays)
	require.Equal(t, new(80), script.Threshold)
}

func TestWeekdaysAreSortedAndUnique(t *testing.T) {
	script := newFixture(t).update(fields{"trigger": "time", "timeOfDay": "09:00", "weekdays": []int{5, 0, 5}})

	require.Equal(t, &[]int{0, 5}, script.Weekdays)
}

func TestEditFromStaleRevisionConflicts(t *testing.T) {
	f := newFixture(t)
	f.update(fields{"revision": f.script.Revision, "trigger": "wake"})

	response := f.patch(fields{"revision": f.script.Revision, "trigger": "idle"})

	response.RequireProblem(http.StatusConflict, protocol.ProblemCodeRevisionConflict)
	require.Equal(t, protocol.TriggerWake, f.getScript().Trigger)
}

func TestSavingUnchangedSettingsKeepsRevision(t *testing.T) {
	f := newFixture(t)
	saved := f.update(weekdaysAt0230)

	require.Equal(t, saved.Revision, f.update(weekdaysAt0230).Revision)
}

func TestPreviewReturnsThreeRunsAfterNow(t *testing.T) {
	response := apitest.NewServer(t).SignUp("Ann").
		Post("/schedules/preview", fields{"timeOfDay": "12:00", "weekdays": []int{1}, "timeZone": "UTC"})

	expected := []time.Time{apitest.StartTime.AddDate(0, 0, 7), apitest.StartTime.AddDate(0, 0, 14), apitest.StartTime.AddDate(0, 0, 21)}
	require.Equal(t, expected, apitest.Decode[protocol.SchedulePreview](response, http.StatusOK).Runs)
}

func TestPreviewMovesRunInDSTGapToItsEnd(t *testing.T) {
	response := apitest.NewServer(t).SignUp("Ann").Post("/schedules/preview", fields{
		"timeOfDay": "02:30", "weekdays": []int{0}, "timeZone": "America/New_York", "after": "2027-03-13T00:00:00-05:00", "count": 1,
	})

	expected := []time.Time{time.Date(2027, time.March, 14, 7, 0, 0, 0, time.UTC)}
	require.Equal(t, expected, apitest.Decode[protocol.SchedulePreview](response, http.StatusOK).Runs)
}

func TestPreviewRefusesInvalidFields(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	for field, value := range (fields{
		"timeOfDay": "noon", "weekdays": []int{}, "timeZone": "Local", "count": 21, "after": "9999-12-31T23:59:59Z",
	}) {
		request := fields{"timeOfDay": "12:00", "weekdays": []int{1}, "timeZone": "UTC"}
		request[field] = value
		user.Post("/schedules/preview", request).RequireFieldError(field)
	}
}
