package daemon

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"hostdeck/agent/internal/desktop"
	"hostdeck/server/protocol"
)

// linkHandler implements relay.Handler.
type linkHandler struct {
	*Daemon
}

func (h linkHandler) GetInfo() protocol.MachineInfo {
	return h.buildInfo()
}

func (h linkHandler) HandlePairingCode(code string) {
	fmt.Fprintf(h.options.Output, "Pairing code: %s\n", code)
}

// HandlePaired keeps the reports of an earlier pairing from the new owner.
func (h linkHandler) HandlePaired(owner protocol.PairingOwner) error {
	h.journal.DiscardFinished()
	if err := h.scripts.ResetRevisions(); err != nil {
		return err
	}
	fmt.Fprintf(h.options.Output, "Paired with the account of %s (%s). If that is not yours, run `hostdeck-agent unpair`.\n",
		owner.OwnerName, owner.OwnerEmail)
	return nil
}

func (h linkHandler) BuildHello() protocol.AgentHello {
	h.publishMutex.Lock()
	defer h.publishMutex.Unlock()
	h.publishedInfo = h.buildInfo()
	return protocol.AgentHello{
		Info:    h.publishedInfo,
		Scripts: protocol.AgentScriptList{Items: h.scripts.ListForServer()},
		OpenIds: h.dispatcher.ListOpenIDs(),
	}
}

func (h linkHandler) HandleMessage(message protocol.ServerMessage) {
	switch {
	case message.Welcome != nil:
		h.sendLatestSnapshot()
		h.dispatcher.ResendClaims()
		h.runs.ResendActive()
		h.journal.ResendFinished()
		h.addresses.Refresh()
	case message.Command != nil:
		h.dispatcher.HandleOffer(*message.Command)
	case message.ClaimAnswer != nil:
		h.dispatcher.HandleClaimAnswer(*message.ClaimAnswer)
	case message.Stop != nil:
		h.dispatcher.HandleStop(message.Stop.ID)
	case message.Ack != nil:
		h.journal.Acknowledge(message.Ack.ID)
	case message.Watched != nil:
		h.sampler.SetWatched(*message.Watched)
	case message.ScriptSettings != nil:
		h.storeScriptSettings(message.ScriptSettings.Items)
	case message.AlertSettings != nil:
		h.engine.SetAlertSettings(*message.AlertSettings)
	case message.OpenPanel != nil:
		h.startTask(func(ctx context.Context) {
			if err := desktop.OpenPanel(ctx, *message.OpenPanel); err != nil {
				slog.Warn("Cannot open the panel", "panel", *message.OpenPanel, "error", err)
			}
		})
	}
}

// HandleDisconnect drops what the next connection sends or fetches again.
func (h linkHandler) HandleDisconnect() {
	h.sampler.SetWatched(false)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.peers, h.peersFetchedAt = nil, time.Time{}
	h.unsavedSettings, h.settingsError = nil, nil
}

func (h linkHandler) HandleStatusChange() {
	h.changes.Notify()
}

// storeScriptSettings acknowledges the updates that it could store. The others are retried, so
// that they take effect once a full disk has space again.
func (d *Daemon) storeScriptSettings(updates []protocol.ScriptSettingsUpdate) {
	err := d.scripts.ApplySettings(updates)
	d.publishScripts()
	if err == nil {
		return
	}
	slog.Error("Cannot store script settings", "error", err)
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.unsavedSettings, d.settingsError = append(d.unsavedSettings, updates...), err
}

func (d *Daemon) retryScriptSettings() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if len(d.unsavedSettings) == 0 {
		return
	}
	if d.settingsError = d.scripts.ApplySettings(d.unsavedSettings); d.settingsError == nil {
		d.unsavedSettings = nil
		d.publishScripts()
	}
}
