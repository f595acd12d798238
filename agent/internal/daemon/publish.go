package daemon

import (
	"log/slog"
	"path/filepath"
	"reflect"

	"hostdeck/agent/internal/addresses"
	"hostdeck/agent/internal/sensors"
	"hostdeck/agent/internal/statefile"
	"hostdeck/agent/internal/timezone"
	"hostdeck/server/examples"
	"hostdeck/server/protocol"
)

const addressesVersion = 1

// handleSample also does the periodic work, which spares the daemon a timer of its own.
func (d *Daemon) handleSample(sample sensors.Sample) {
	d.engine.HandleSample(sample)
	d.publishInfo()
	d.retryScriptSettings()
	d.changes.Notify()
}

func (d *Daemon) handleAddressChange(state addresses.State) {
	d.publishInfo()
	d.sendLatestSnapshot()
	d.engine.HandleAddresses(state.Addresses)
	d.changes.Notify()
	if err := statefile.Save(d.getAddressesPath(), addressesVersion, state.Addresses); err != nil {
		slog.Error("Cannot store the addresses", "error", err)
	}
}

// loadAddresses returns the last known addresses, which stand until a look-up succeeds.
func (d *Daemon) loadAddresses() protocol.Addresses {
	var stored protocol.Addresses
	if err := statefile.Load(d.getAddressesPath(), addressesVersion, &stored); err != nil {
		slog.Warn("Ignoring the stored addresses", "error", err)
	}
	return stored
}

func (d *Daemon) getAddressesPath() string {
	return filepath.Join(d.options.DataDirectory, "addresses.json")
}

func (d *Daemon) buildInfo() protocol.MachineInfo {
	facts, network := d.sampler.GetFacts(), d.addresses.GetState()
	return protocol.MachineInfo{
		Name:            facts.Name,
		Kind:            facts.Kind,
		Chip:            facts.Chip,
		CoreCount:       facts.CoreCount,
		OsName:          facts.OSName,
		HelperInstalled: facts.HelperInstalled,
		Addresses:       network.Addresses,
		VncAvailable:    network.VNCAvailable,
		AgentVersion:    d.options.Version,
		ExampleIds:      examples.ListIDs(),
		PhotosEnabled:   d.settings.Get().RemotePhotos,
		TimeZone:        timezone.ReadName(),
	}
}

// publishInfo sends the info if it differs from what the server has.
func (d *Daemon) publishInfo() {
	d.publishMutex.Lock()
	defer d.publishMutex.Unlock()
	if info := d.buildInfo(); !reflect.DeepEqual(info, d.publishedInfo) {
		d.publishedInfo = info
		d.link.Send(protocol.AgentMessage{Info: &info})
	}
}

func (d *Daemon) publishScripts() {
	d.publishMutex.Lock()
	defer d.publishMutex.Unlock()
	d.link.Send(protocol.AgentMessage{Scripts: &protocol.AgentScriptList{Items: d.scripts.ListForServer()}})
	d.changes.Notify()
}

// getSnapshot is nil before the first sample.
func (d *Daemon) getSnapshot() *protocol.Snapshot {
	if !d.hasReadings.Load() {
		return nil
	}
	return new(d.sampler.GetSnapshot())
}

func (d *Daemon) sendLatestSnapshot() {
	if snapshot := d.getSnapshot(); snapshot != nil {
		d.link.Send(protocol.AgentMessage{Snapshot: snapshot})
	}
}

func (d *Daemon) handleSnapshot(snapshot protocol.Snapshot) {
	d.hasReadings.Store(true)
	d.link.Send(protocol.AgentMessage{Snapshot: &snapshot})
}

// reportAlert drops an alert that has no recipient, which would otherwise arrive stale much later.
func (d *Daemon) reportAlert(alert protocol.AlertReport) {
	if credential, _ := d.credentials.Get(d.getListedServerURL()); credential.Owner != nil {
		d.journal.Finish(alert.ID, protocol.AgentMessage{Alert: &alert})
	}
}
