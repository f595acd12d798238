package protocol

// Limits and defaults that the server and the agent both apply.
const (
	MaxScriptCount      = 500 // For one machine.
	MaxScriptNameLength = 120 // In characters.
	MaxOutputBytes      = 2048
	DefaultTimeLimitSec = 3600

	DefaultStressDurationSec = 60
	MaxStressDurationSec     = 300
)

// NewDefaultScriptSettings returns the settings of a newly imported script.
func NewDefaultScriptSettings() ScriptSettings {
	return ScriptSettings{
		Enabled:         true,
		Trigger:         TriggerManual,
		MissedRunPolicy: MissedRunPolicyCatchUp,
		TimeLimitSec:    DefaultTimeLimitSec,
	}
}
