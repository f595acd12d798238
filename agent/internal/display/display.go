// Package display formats readings as text for the user.
package display

import (
	"fmt"
	"time"
)

// FormatMemory takes megabytes, and counts in powers of 1024.
func FormatMemory(megabytes float64) string {
	if megabytes < 1000 {
		return fmt.Sprintf("%.0f MB", megabytes)
	}
	return fmt.Sprintf("%.1f GB", megabytes/1024)
}

// FormatStorage takes gigabytes, and counts in powers of 1000.
func FormatStorage(gigabytes float64) string {
	switch {
	case gigabytes < 10:
		return fmt.Sprintf("%.1f GB", gigabytes)
	case gigabytes < 999.5:
		return fmt.Sprintf("%.0f GB", gigabytes)
	default:
		return fmt.Sprintf("%.1f TB", gigabytes/1000)
	}
}

// FormatBitRate takes kilobits per second.
func FormatBitRate(kilobitsPerSecond float64) string {
	if kilobitsPerSecond < 999.5 {
		return fmt.Sprintf("%.0f kbit/s", kilobitsPerSecond)
	}
	return fmt.Sprintf("%.1f Mbit/s", kilobitsPerSecond/1000)
}

// FormatPercent takes a value from 0 to 100.
func FormatPercent(percent float64) string {
	return fmt.Sprintf("%.0f%%", percent)
}

// FormatDuration shows the two largest units, down to minutes.
func FormatDuration(duration time.Duration) string {
	hours, minutes := int(duration.Hours()), int(duration.Minutes())%60
	switch {
	case hours >= 24:
		return fmt.Sprintf("%d d %d h", hours/24, hours%24)
	case hours > 0:
		return fmt.Sprintf("%d h %d min", hours, minutes)
	default:
		return fmt.Sprintf("%d min", minutes)
	}
}
