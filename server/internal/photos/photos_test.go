package photos_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/photos"
	"hostdeck/server/protocol"
)

var photoOnly = protocol.Permissions{CanPhoto: true}

type fixture struct {
	t       *testing.T
	server  *apitest.Server
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	machine := owner.PairMachine()
	return fixture{t: t, server: server, owner: owner, machine: machine, agent: machine.Connect()}
}

func (f fixture) startPhoto() string {
	photoID := f.owner.RequestPhoto(f.machine.ID).ID
	require.True(f.t, f.agent.Claim(photoID))
	return photoID
}

func (f fixture) getNewestPhoto() protocol.Photo {
	return f.owner.ListPhotos(f.machine.ID)[0]
}

func TestCommandNamesRequester(t *testing.T) {
	f := newFixture(t)

	f.server.AddGuest(f.machine, photoOnly).RequestPhoto(f.machine.ID)

	assert.Equal(t, "Guest", f.agent.WaitForCommand().Photo.RequesterName)
}

func TestRequestIsRefusedWhilePhotosAreOff(t *testing.T) {
	f := newFixture(t)
	machine := f.owner.PairMachine(func(info *protocol.MachineInfo) { info.PhotosEnabled = false })

	f.owner.Post("/machines/"+machine.ID+"/photo", nil).RequireProblem(http.StatusConflict, protocol.ProblemCodePhotosDisabled)
}

func TestPhotoCountIsLimited(t *testing.T) {
	f := newFixture(t)
	f.server.Exec(`
		INSERT INTO commands (id, machine_id, kind, state, created_at, finished_at)
		SELECT gen_random_uuid(), $1, 'photo', 'succeeded', $2, $2 FROM generate_series(1, $3)`,
		f.machine.ID, apitest.StartTime, photos.MaxPerMachine)

	f.owner.Post("/machines/"+f.machine.ID+"/photo", nil).RequireProblem(http.StatusConflict, protocol.ProblemCodeLimitExceeded)
}

func TestAgentFailureIsShown(t *testing.T) {
	f := newFixture(t)

	f.agent.SendResult(protocol.CommandResult{ID: f.startPhoto(), Failure: new(protocol.CommandFailureNoticeFailed)})

	assert.Equal(t, new(protocol.CommandFailureNoticeFailed), f.getNewestPhoto().Failure)
}

func TestSuccessWithoutUploadFails(t *testing.T) {
	f := newFixture(t)

	f.agent.SendResult(protocol.CommandResult{ID: f.startPhoto()})

	assert.Equal(t, protocol.RunStateFailed, f.getNewestPhoto().State)
}

func TestResultAfterUploadKeepsSuccess(t *testing.T) {
	f := newFixture(t)

	f.agent.SendResult(protocol.CommandResult{ID: f.agent.TakePhoto(f.owner)})

	assert.Equal(t, protocol.RunStateSucceeded, f.getNewestPhoto().State)
}

func TestGuestListsOnlyOwnPhotos(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, photoOnly)
	f.agent.TakePhoto(f.owner)
	guestPhotoID := f.agent.TakePhoto(guest)

	listed := guest.ListPhotos(f.machine.ID)

	require.Len(t, listed, 1)
	assert.Equal(t, guestPhotoID, listed[0].ID)
}

func TestGuestLosesOwnPhotosWithPermission(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, photoOnly)
	imagePath := "/photos/" + f.agent.TakePhoto(guest) + "/image"
	guest.Get(imagePath).RequireStatus(http.StatusOK)

	f.server.Exec(`UPDATE shares SET can_photo = false, can_view = true`)

	guest.Get(imagePath).RequireStatus(http.StatusForbidden)
	assert.Empty(t, guest.ListPhotos(f.machine.ID))
}

func TestPeerRequestNamesOwner(t *testing.T) {
	f := newFixture(t)

	f.owner.PairMachine().Post("/agent/machines/"+f.machine.ID+"/photo", nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, "Ann", f.agent.WaitForCommand().Photo.RequesterName)
}

func TestAgentCannotUseItsOwnersShare(t *testing.T) {
	f := newFixture(t)
	guestsMachine := f.server.AddGuest(f.machine, photoOnly).PairMachine()

	guestsMachine.Post("/agent/machines/"+f.machine.ID+"/photo", nil).RequireStatus(http.StatusNotFound)
}
