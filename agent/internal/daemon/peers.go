package daemon

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"hostdeck/agent/internal/control"
	"hostdeck/agent/internal/relay"
	"hostdeck/server/protocol"
)

const peerRefreshInterval = time.Minute

var errNotConnected = errors.New("the agent is not connected to its server; `hostdeck-agent status` shows why")

// ListPeers implements control.Service.
func (d *Daemon) ListPeers(ctx context.Context) ([]protocol.PeerMachine, error) {
	api, err := d.getConnectedAPI()
	if err != nil {
		return nil, err
	}
	return api.ListPeers(ctx)
}

// RequestPhoto implements control.Service.
func (d *Daemon) RequestPhoto(ctx context.Context, machine string) (protocol.Photo, error) {
	api, err := d.getConnectedAPI()
	if err != nil {
		return protocol.Photo{}, err
	}
	peers, err := api.ListPeers(ctx)
	if err != nil {
		return protocol.Photo{}, err
	}
	peer, err := control.FindPeer(peers, machine)
	if err != nil {
		return protocol.Photo{}, err
	}
	photo, err := api.RequestPeerPhoto(ctx, peer.ID)
	if relay.HasCode(err, protocol.ProblemCodePhotosDisabled) {
		return photo, fmt.Errorf("remote photos are switched off on %s", peer.Name)
	}
	return photo, err
}

func (d *Daemon) getConnectedAPI() (relay.API, error) {
	api, err := d.link.GetAPI()
	if err == nil && d.link.GetStatus().Connection != control.ConnectionConnected {
		return relay.API{}, errNotConnected
	}
	return api, err
}

// refreshStalePeers fetches the peers in the background, at most once per peerRefreshInterval.
func (d *Daemon) refreshStalePeers() {
	d.mutex.Lock()
	isStale := d.options.Clock.Since(d.peersFetchedAt) >= peerRefreshInterval
	if isStale {
		d.peersFetchedAt = d.options.Clock.Now()
	}
	d.mutex.Unlock()
	if !isStale {
		return
	}
	d.startTask(func(ctx context.Context) {
		peers, err := d.ListPeers(ctx)
		if err != nil {
			slog.Warn("Cannot list the other machines", "error", err)
			return
		}
		d.mutex.Lock()
		d.peers = peers
		d.mutex.Unlock()
		d.changes.Notify()
	})
}
