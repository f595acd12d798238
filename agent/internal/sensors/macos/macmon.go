package macos

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"hostdeck/agent/internal/oscommand"
	"hostdeck/agent/internal/sensors/hardware"
	"hostdeck/server/protocol"
)

const (
	macmonName                 = "macmon"
	macmonIntervalMilliseconds = "5000"
	// macmonReadTimeout is the time without a valid line after which macmon is killed.
	macmonReadTimeout  = 15 * time.Second
	macmonRestartDelay = time.Minute
)

// macmonStream keeps one macmon process running and holds its latest line.
type macmonStream struct {
	readTimeout  time.Duration
	restartDelay time.Duration

	mutex     sync.Mutex // Guards the fields below.
	isRunning bool
	endedAt   time.Time
	latest    hardware.Helper
}

// ReadHelper returns macmon's latest values, and starts it if it is installed and not running.
// The process ends with ctx. macmon runs only on Apple silicon.
func (t *Tools) ReadHelper(ctx context.Context) (hardware.Helper, error) {
	if t.chip != protocol.ChipApple {
		return hardware.Helper{}, errors.ErrUnsupported
	}
	if !oscommand.IsInstalled(macmonName) {
		return hardware.Helper{}, nil
	}
	helper := t.macmon.startAndGetLatest(ctx)
	helper.IsInstalled = true
	return helper, nil
}

func (m *macmonStream) startAndGetLatest(ctx context.Context) hardware.Helper {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if !m.isRunning && time.Since(m.endedAt) >= m.restartDelay {
		m.isRunning = true
		go m.superviseProcess(ctx)
	}
	return m.latest
}

func (m *macmonStream) superviseProcess(ctx context.Context) {
	err := m.readLines(ctx)
	if ctx.Err() == nil {
		slog.Warn("macmon ended", "error", err)
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.isRunning, m.endedAt, m.latest = false, time.Now(), hardware.Helper{}
}

func (m *macmonStream) readLines(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	watchdog := time.AfterFunc(m.readTimeout, cancel)
	defer watchdog.Stop()

	command := oscommand.New(ctx, macmonName, "pipe", "-i", macmonIntervalMilliseconds)
	stdout, err := command.StdoutPipe()
	if err != nil {
		return err
	}
	if err := command.Start(); err != nil {
		return err
	}
	lines := bufio.NewScanner(stdout)
	for lines.Scan() {
		helper, err := parseMacmonLine(lines.Bytes())
		if err != nil {
			continue
		}
		watchdog.Reset(m.readTimeout)
		m.mutex.Lock()
		m.latest = helper
		m.mutex.Unlock()
	}
	return errors.Join(lines.Err(), command.Wait())
}

func parseMacmonLine(line []byte) (hardware.Helper, error) {
	var metrics struct {
		SystemWatts float64 `json:"sys_power"`
		Temperature struct {
			CPUAverage float64 `json:"cpu_temp_avg"`
		} `json:"temp"`
	}
	if err := json.Unmarshal(line, &metrics); err != nil {
		return hardware.Helper{}, fmt.Errorf("parse macmon output: %w", err)
	}
	return hardware.Helper{
		Celsius: hardware.CelsiusRange.Filter(metrics.Temperature.CPUAverage),
		Watts:   hardware.WattsRange.Filter(metrics.SystemWatts),
	}, nil
}
