package display

import (
	"fmt"
	"strings"

	"hostdeck/server/protocol"
)

// DescribeRunEnd says how a finished run ended, as a phrase that follows the script's name.
func DescribeRunEnd(report protocol.RunReport) string {
	switch {
	case report.State == protocol.RunStateSucceeded:
		return "succeeded"
	case report.ExitCode != nil:
		return fmt.Sprintf("failed with exit code %d", *report.ExitCode)
	case report.EndReason == nil:
		return "failed"
	}
	switch *report.EndReason {
	case protocol.EndReasonStopped, protocol.EndReasonCancelled:
		return "was stopped"
	case protocol.EndReasonTimedOut:
		return "reached its time limit"
	case protocol.EndReasonSkippedOverlap:
		return "is already running"
	case protocol.EndReasonStartFailed:
		return "could not start"
	default:
		return "was interrupted"
	}
}

// DescribeTest returns one line for each value that a speed, SSD or stress test measured.
func DescribeTest(measurements protocol.TestMeasurements) string {
	var lines []string
	addLine := func(format string, value *float64) {
		if value != nil {
			lines = append(lines, fmt.Sprintf(format, *value))
		}
	}
	addLine("Download from your server: %.1f Mbit/s", measurements.DownMbps)
	addLine("Upload to your server: %.1f Mbit/s", measurements.UpMbps)
	addLine("Ping: %.1f ms", measurements.PingMs)
	addLine("Write: %.0f MB/s", measurements.WriteMBs)
	addLine("Read: %.0f MB/s", measurements.ReadMBs)
	if measurements.PeakTempLevel != nil {
		lines = append(lines, "Peak temperature: "+string(*measurements.PeakTempLevel))
	}

	duration := fmt.Sprintf("Duration: %d s", measurements.DurationSec)
	if measurements.EndedBy != nil && *measurements.EndedBy != protocol.TestEndCompleted {
		duration += " (" + string(*measurements.EndedBy) + ")"
	}
	return strings.Join(append(lines, duration), "\n")
}
