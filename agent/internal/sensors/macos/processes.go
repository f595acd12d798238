package macos

import (
	"context"
	"errors"
	"path"
	"regexp"
	"strconv"
	"strings"

	"hostdeck/agent/internal/sensors/hardware"
)

// The groups are the PID, resident KiB, CPU minutes, seconds and hundredths, and the command.
var processLinePattern = regexp.MustCompile(`(?m)^ *(\d{1,9}) +(\d{1,12}) +(\d{1,9}):(\d\d)[.,](\d\d) +(.+)$`)

// ListResidentProcesses returns every process with its resident size. It runs ps because
// the system calls refuse other users' processes, such as WindowServer and Spotlight.
func (t *Tools) ListResidentProcesses(ctx context.Context) ([]hardware.Process, error) {
	output, err := runTool(ctx, "ps", "-axww", "-o", "pid=", "-o", "rss=", "-o", "time=", "-o", "comm=")
	if err != nil {
		return nil, err
	}
	return parseProcesses(output)
}

func parseProcesses(output string) ([]hardware.Process, error) {
	var processes []hardware.Process
	for _, match := range processLinePattern.FindAllStringSubmatch(output, -1) {
		// The pattern admits only numbers that are in range.
		pid, _ := strconv.Atoi(match[1])
		kibibytes, _ := strconv.ParseUint(match[2], 10, 64)
		minutes, _ := strconv.ParseFloat(match[3], 64)
		seconds, _ := strconv.ParseFloat(match[4]+"."+match[5], 64)
		processes = append(processes, hardware.Process{
			PID:         pid,
			Command:     strings.Clone(match[6]),
			MemoryBytes: kibibytes * 1024,
			CPUSeconds:  minutes*60 + seconds,
		})
	}
	if len(processes) == 0 {
		return nil, errors.New("ps output has no process")
	}
	return processes, nil
}

// GetAppName returns the name of the outermost app bundle in executablePath, so that helpers
// count toward their app. Outside a bundle it returns the executable's name.
func GetAppName(executablePath string) string {
	if bundlePath, _, isInBundle := strings.Cut(executablePath, ".app/"); isInBundle {
		return path.Base(bundlePath)
	}
	name := path.Base(executablePath)
	// launchd starts these for Safari and for every other app's web views, outside any bundle.
	if strings.HasPrefix(name, "com.apple.WebKit.") {
		return "Safari web content"
	}
	return name
}
