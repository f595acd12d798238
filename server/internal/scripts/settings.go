package scripts

import (
	"errors"
	"slices"
	"time"

	"hostdeck/server/internal/problem"
	"hostdeck/server/internal/validation"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

const (
	minThreshold        = 50
	maxThreshold        = 100
	maxTimeLimitSec     = 86400
	defaultPreviewCount = 3
)

// PreviewSchedule returns the next occurrences of a schedule that is not saved.
func (s *Service) PreviewSchedule(request protocol.SchedulePreviewRequest) ([]time.Time, error) {
	parsed, err := schedule.Parse(request.TimeOfDay, request.Weekdays)
	fieldErrors := describeScheduleError(err)
	location, err := schedule.LoadLocation(request.TimeZone)
	if err != nil {
		fieldErrors = append(fieldErrors, protocol.FieldError{Field: "timeZone", Message: "This time zone isn't known."})
	}
	if err := problem.Fields(fieldErrors); err != nil {
		return nil, err
	}
	return parsed.ListRuns(getOrDefault(request.After, s.clock.Now()), location, getOrDefault(request.Count, defaultPreviewCount)), nil
}

func mergeSettings(current protocol.ScriptSettings, request protocol.UpdateScriptRequest) protocol.ScriptSettings {
	return protocol.ScriptSettings{
		Enabled:          getOrDefault(request.Enabled, current.Enabled),
		Trigger:          getOrDefault(request.Trigger, current.Trigger),
		TimeOfDay:        validation.MergeNullable(current.TimeOfDay, request.TimeOfDay),
		Weekdays:         validation.MergeNullable(current.Weekdays, request.Weekdays),
		Threshold:        validation.MergeNullable(current.Threshold, request.Threshold),
		MissedRunPolicy:  getOrDefault(request.MissedRunPolicy, current.MissedRunPolicy),
		TimeLimitSec:     getOrDefault(request.TimeLimitSec, current.TimeLimitSec),
		ConfirmBeforeRun: getOrDefault(request.ConfirmBeforeRun, current.ConfirmBeforeRun),
	}
}

// checkSettings returns every field error at once. It ignores fields that the trigger does not use.
func checkSettings(settings protocol.ScriptSettings, machineKind protocol.MachineKind) error {
	var fieldErrors []protocol.FieldError
	addError := func(field, message string) {
		fieldErrors = append(fieldErrors, protocol.FieldError{Field: field, Message: message})
	}
	if settings.Trigger == protocol.TriggerTime {
		_, err := parseSchedule(settings)
		fieldErrors = describeScheduleError(err)
	}
	if threshold := getOrDefault(settings.Threshold, 0); usesThreshold(settings.Trigger) && (threshold < minThreshold || threshold > maxThreshold) {
		addError("threshold", "Enter a number from 50 to 100.")
	}
	isChargerTrigger := settings.Trigger == protocol.TriggerChargePlugged || settings.Trigger == protocol.TriggerChargeUnplugged
	if isChargerTrigger && machineKind != protocol.MachineKindLaptop {
		addError("trigger", "Only laptops have charger triggers.")
	}
	if settings.TimeLimitSec < 1 || settings.TimeLimitSec > maxTimeLimitSec {
		addError("timeLimitSec", "Choose a time limit from 1 second to 24 hours.")
	}
	return problem.Fields(fieldErrors)
}

// normalizeSettings sorts the weekdays and clears the fields that the trigger does not use.
func normalizeSettings(settings protocol.ScriptSettings) protocol.ScriptSettings {
	if settings.Trigger == protocol.TriggerTime {
		settings.Weekdays = new(slices.Compact(slices.Sorted(slices.Values(getOrDefault(settings.Weekdays, nil)))))
	} else {
		settings.TimeOfDay, settings.Weekdays = nil, nil
	}
	if !usesThreshold(settings.Trigger) {
		settings.Threshold = nil
	}
	return settings
}

func findNextRun(settings protocol.ScriptSettings, now time.Time, location *time.Location) *time.Time {
	parsed, err := parseSchedule(settings)
	if err != nil || !settings.Enabled {
		return nil
	}
	return new(parsed.FindNext(now, location).At)
}

func parseSchedule(settings protocol.ScriptSettings) (schedule.Schedule, error) {
	return schedule.Parse(getOrDefault(settings.TimeOfDay, ""), getOrDefault(settings.Weekdays, nil))
}

func describeScheduleError(err error) (fieldErrors []protocol.FieldError) {
	if errors.Is(err, schedule.ErrInvalidTimeOfDay) {
		fieldErrors = append(fieldErrors, protocol.FieldError{Field: "timeOfDay", Message: "Enter a time as HH:mm."})
	}
	if errors.Is(err, schedule.ErrInvalidWeekdays) {
		fieldErrors = append(fieldErrors, protocol.FieldError{Field: "weekdays", Message: "Choose at least one day."})
	}
	return fieldErrors
}

func usesThreshold(trigger protocol.Trigger) bool {
	return trigger == protocol.TriggerCPUHigh || trigger == protocol.TriggerMemoryHigh
}

func getOrDefault[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
