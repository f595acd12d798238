package shares_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

var allPermissions = protocol.Permissions{CanView: true, CanRun: true, CanPhoto: true}

func isMachineRemoval(event protocol.PhoneEvent) bool {
	return event.MachineRemoved != nil
}

func isBlockingOthers(t *testing.T, tx *postgres.Tx) (isBlocking bool) {
	t.Helper()
	require.NoError(t, tx.QueryRow(t.Context(),
		`SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))`).Scan(&isBlocking))
	return isBlocking
}

func (f fixture) queueRun(user *apitest.User, scriptIndex int) string {
	script := user.ListScripts(f.machine.ID)[scriptIndex]
	return apitest.Decode[protocol.Run](user.Post("/scripts/"+script.ID+"/run", nil), http.StatusCreated).ID
}

func TestRevocationRemovesMachineFromOpenApp(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(viewOnly)
	phone := f.guest.OpenPhone()

	f.owner.Delete(sharePath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.machine.ID, phone.WaitFor(isMachineRemoval).MachineRemoved.MachineID)
	assert.Empty(t, apitest.Decode[protocol.MachineList](f.guest.Get("/machines"), http.StatusOK).Items)
}

func TestRevocationReachesPhoneOnOtherReplica(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(viewOnly)
	guest := f.guest.On(f.server.AddReplica())
	phone := guest.OpenPhone()

	f.owner.Delete(sharePath).RequireStatus(http.StatusNoContent)

	phone.WaitFor(isMachineRemoval)
	guest.Get("/machines/" + f.machine.ID).RequireStatus(http.StatusNotFound)
}

func TestRevocationEndsWatchOnOtherReplica(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(viewOnly)
	agent := f.machine.Connect()
	f.guest.On(f.server.AddReplica()).OpenPhone().Watch(f.machine.ID)
	agent.WaitForWatched(true)

	f.owner.Delete(sharePath).RequireStatus(http.StatusNoContent)

	agent.WaitForWatched(false)
}

func TestRevocationCancelsOnlyGuestsWaitingCommands(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(allPermissions)
	agent := f.machine.Connect(apitest.NewScript("backup"), apitest.NewScript("report"))
	guestRunID, ownerRunID := f.queueRun(f.guest, 0), f.queueRun(f.owner, 1)
	guestPhotoID := f.guest.RequestPhoto(f.machine.ID).ID

	f.owner.Delete(sharePath).RequireStatus(http.StatusNoContent)

	assert.False(t, agent.Claim(guestRunID))
	assert.False(t, agent.Claim(guestPhotoID))
	assert.True(t, agent.Claim(ownerRunID))
}

func TestRequestDuringRevocationIsNotQueued(t *testing.T) {
	f := newFixture(t)
	f.shareWithGuest(allPermissions)
	db := f.server.App.DB
	grant, err := access.Authorize(t.Context(), db, f.guest.ID, f.machine.ID, access.Photo)
	require.NoError(t, err)
	requestErr := make(chan error, 1)

	require.NoError(t, db.InTx(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, f.server.App.Shares.LeaveAll(t.Context(), tx, f.guest.ID))
		go func() {
			_, err := f.server.App.Photos.Request(t.Context(), grant, nil)
			requestErr <- err
		}()
		apitest.WaitUntil(t, func() bool { return len(requestErr) > 0 || isBlockingOthers(t, tx) })
		return nil
	}))

	assert.ErrorIs(t, <-requestErr, problem.ErrNotFound)
	assert.Empty(t, f.owner.ListPhotos(f.machine.ID))
}

func TestGuestCanLeave(t *testing.T) {
	f := newFixture(t)

	f.guest.Delete(f.shareWithGuest(viewOnly)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listShares())
}

func TestRevokedGuestCanBeInvitedAgain(t *testing.T) {
	f := newFixture(t)
	f.owner.Delete(f.shareWithGuest(viewOnly)).RequireStatus(http.StatusNoContent)

	joinShare(f.guest, *f.createInvite(viewOnly).Code).RequireStatus(http.StatusOK)
}

func TestPermissionChangeReachesGuestsPhone(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(viewOnly)
	phone := f.guest.OpenPhone()

	f.owner.Put(sharePath, allPermissions).RequireStatus(http.StatusOK)

	phone.WaitFor(func(event protocol.PhoneEvent) bool {
		return event.Machine != nil && event.Machine.Permissions == allPermissions
	})
}

func TestRemovedPermissionCancelsOnlyCommandsThatNeedIt(t *testing.T) {
	f := newFixture(t)
	sharePath := f.shareWithGuest(allPermissions)
	agent := f.machine.Connect(apitest.NewScript("backup"))
	runID, photoID := f.queueRun(f.guest, 0), f.guest.RequestPhoto(f.machine.ID).ID

	f.owner.Put(sharePath, protocol.Permissions{CanRun: true}).RequireStatus(http.StatusOK)

	assert.True(t, agent.Claim(runID))
	assert.False(t, agent.Claim(photoID))
}

func TestShareKeepsOnePermission(t *testing.T) {
	f := newFixture(t)

	f.owner.Put(f.shareWithGuest(viewOnly), protocol.Permissions{}).RequireFieldError("canView")
}
