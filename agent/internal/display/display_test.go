package display

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

func TestFormatsChooseTheUnit(t *testing.T) {
	tests := []struct{ actual, expected string }{
		{FormatMemory(512), "512 MB"},
		{FormatMemory(1536), "1.5 GB"},
		{FormatStorage(4.24), "4.2 GB"},
		{FormatStorage(494.4), "494 GB"},
		{FormatStorage(999.7), "1.0 TB"},
		{FormatBitRate(640), "640 kbit/s"},
		{FormatBitRate(12400), "12.4 Mbit/s"},
		{FormatDuration(59 * time.Second), "0 min"},
		{FormatDuration(135 * time.Minute), "2 h 15 min"},
		{FormatDuration(50 * time.Hour), "2 d 2 h"},
	}
	for _, test := range tests {
		require.Equal(t, test.expected, test.actual)
	}
}

func TestDescribeRunEnd(t *testing.T) {
	for expected, report := range map[string]protocol.RunReport{
		"succeeded":               {State: protocol.RunStateSucceeded, ExitCode: new(0)},
		"failed with exit code 3": {State: protocol.RunStateFailed, ExitCode: new(3)},
		"reached its time limit":  {State: protocol.RunStateFailed, EndReason: new(protocol.EndReasonTimedOut)},
		"is already running":      {State: protocol.RunStateExpired, EndReason: new(protocol.EndReasonSkippedOverlap)},
	} {
		require.Equal(t, expected, DescribeRunEnd(report))
	}
}

func TestDescribeTestListsOnlyMeasuredValues(t *testing.T) {
	measurements := protocol.TestMeasurements{WriteMBs: new(2810.4), DurationSec: 3, EndedBy: new(protocol.TestEndStopped)}

	require.Equal(t, "Write: 2810 MB/s\nDuration: 3 s (stopped)", DescribeTest(measurements))
}
