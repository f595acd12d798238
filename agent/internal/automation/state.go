package automation

import (
	"cmp"
	"errors"
	"path/filepath"

	"hostdeck/agent/internal/conditions"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

const (
	stateFileName = "conditions.json"
	stateVersion  = 1
)

// state is what the triggers and alerts keep across restarts.
type state struct {
	WANAddresses conditions.WANAddresses `json:"wanAddresses"`
	// AlertSettings is nil until a server has sent them.
	AlertSettings *protocol.AgentAlertSettings               `json:"alertSettings"`
	AlertEpisodes map[protocol.AlertType]*conditions.Episode `json:"alertEpisodes"`
}

func (e *Engine) getStatePath() string {
	return filepath.Join(e.options.DataDirectory, stateFileName)
}

func (e *Engine) loadState() error {
	err := statefile.Load(e.getStatePath(), stateVersion, &e.state)
	if errors.Is(err, statefile.ErrDamaged) {
		e.options.Logger.Error("Triggers and alerts restart without their history", "error", err)
	} else if err != nil {
		return err
	}

	storedEpisodes := e.state.AlertEpisodes
	e.state.AlertEpisodes = map[protocol.AlertType]*conditions.Episode{}
	for _, alert := range readingAlerts {
		e.state.AlertEpisodes[alert.alertType] = cmp.Or(storedEpisodes[alert.alertType], &conditions.Episode{})
	}
	return nil
}

// saveState only logs a failure: a full disk must not hold back the alert that reports it.
func (e *Engine) saveState() {
	if err := statefile.Save(e.getStatePath(), stateVersion, e.state); err != nil {
		e.options.Logger.Error("A trigger or alert may repeat after a restart", "error", err)
	}
}
