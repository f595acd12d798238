package runner

import (
	"syscall"
	"time"

	"github.com/shirou/gopsutil/v4/process"
)

const (
	groupPollInterval = 20 * time.Millisecond
	// startTimeTolerance covers the whole seconds in which Linux reports its boot time.
	startTimeTolerance = 5 * time.Second
)

// Group identifies the process group of a script across a restart of the agent.
type Group struct {
	// LeaderPID is also the group's id.
	LeaderPID int `json:"leaderPid"`
	// StartedAt tells the leader from a later process with the same PID.
	StartedAt time.Time `json:"startedAt"`
}

// TerminateOrphan ends a group that an earlier agent process left running. It does nothing once
// the leader has exited, since a script may leave background processes.
func (g Group) TerminateOrphan(killDelay time.Duration) {
	// kill(2) gives the ids 0 and -1 special meanings.
	if g.LeaderPID <= 1 {
		return
	}
	leader := process.Process{Pid: int32(g.LeaderPID)}
	createdAtMs, err := leader.CreateTime()
	if err == nil && time.UnixMilli(createdAtMs).Sub(g.StartedAt).Abs() <= startTimeTolerance {
		g.terminate(killDelay)
	}
}

// terminate sends SIGTERM to the group, and SIGKILL if a member is left after killDelay.
func (g Group) terminate(killDelay time.Duration) {
	_ = g.signal(syscall.SIGTERM)
	// A stopped process handles SIGTERM only after it continues.
	_ = g.signal(syscall.SIGCONT)
	for deadline := time.Now().Add(killDelay); time.Now().Before(deadline); time.Sleep(groupPollInterval) {
		if g.signal(0) != nil {
			return
		}
	}
	_ = g.signal(syscall.SIGKILL)
}

func (g Group) signal(signal syscall.Signal) error {
	return syscall.Kill(-g.LeaderPID, signal)
}
