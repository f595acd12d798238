package shares_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/shares"
	"hostdeck/server/protocol"
)

var viewOnly = protocol.Permissions{CanView: true}

type fixture struct {
	server  *apitest.Server
	owner   *apitest.User
	guest   *apitest.User
	machine *apitest.Machine
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	return fixture{server: server, owner: owner, guest: server.SignUp("Bob"), machine: owner.PairMachine()}
}

func (f fixture) postInvite(permissions protocol.Permissions) *apitest.Response {
	return f.owner.Post("/shares", protocol.CreateShareRequest{
		MachineID: f.machine.ID, CanView: permissions.CanView, CanRun: permissions.CanRun, CanPhoto: permissions.CanPhoto,
	})
}

func (f fixture) createInvite(permissions protocol.Permissions) protocol.Share {
	return apitest.Decode[protocol.Share](f.postInvite(permissions), http.StatusCreated)
}

// shareWithGuest returns the share's path.
func (f fixture) shareWithGuest(permissions protocol.Permissions) string {
	invite := f.createInvite(permissions)
	joinShare(f.guest, *invite.Code).RequireStatus(http.StatusOK)
	return "/shares/" + invite.ID
}

func (f fixture) listShares() []protocol.Share {
	return apitest.Decode[protocol.ShareList](f.owner.Get("/machines/"+f.machine.ID+"/shares"), http.StatusOK).Items
}

func joinShare(user *apitest.User, code string) *apitest.Response {
	return user.Post("/shares/join", protocol.CodeRequest{Code: code})
}

func TestJoiningGivesMachineWithInvitedPermissions(t *testing.T) {
	f := newFixture(t)
	permissions := protocol.Permissions{CanView: true, CanPhoto: true}

	machine := apitest.Decode[protocol.Machine](joinShare(f.guest, *f.createInvite(permissions).Code), http.StatusOK)

	assert.Equal(t, f.machine.ID, machine.ID)
	assert.Equal(t, protocol.MachineRoleGuest, machine.Role)
	assert.Equal(t, permissions, machine.Permissions)
}

func TestCodeIgnoresCaseSpacesAndHyphen(t *testing.T) {
	f := newFixture(t)
	code := strings.ToLower(*f.createInvite(viewOnly).Code)

	joinShare(f.guest, " "+code[:4]+" - "+code[4:]).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	code := *f.createInvite(viewOnly).Code
	joinShare(f.guest, code).RequireStatus(http.StatusOK)

	joinShare(f.server.SignUp("Eve"), code).RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
}

func TestInviteExpires(t *testing.T) {
	f := newFixture(t)
	code := *f.createInvite(viewOnly).Code

	f.server.Clock.Advance(shares.InviteLifetime)

	joinShare(f.guest, code).RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
	assert.Empty(t, f.listShares())
}

func TestRevokedInviteCannotBeUsed(t *testing.T) {
	f := newFixture(t)
	invite := f.createInvite(viewOnly)

	f.owner.Delete("/shares/" + invite.ID).RequireStatus(http.StatusNoContent)

	joinShare(f.guest, *invite.Code).RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
}

func TestUserWithAccessLeavesCodeUnused(t *testing.T) {
	f := newFixture(t)
	f.shareWithGuest(viewOnly)
	code := *f.createInvite(viewOnly).Code

	joinShare(f.owner, code).RequireProblem(http.StatusConflict, protocol.ProblemCodeAlreadyHasAccess)
	joinShare(f.guest, code).RequireProblem(http.StatusConflict, protocol.ProblemCodeAlreadyHasAccess)

	joinShare(f.server.SignUp("Cy"), code).RequireStatus(http.StatusOK)
}

func TestInviteNeedsOnePermission(t *testing.T) {
	newFixture(t).postInvite(protocol.Permissions{}).RequireFieldError("canView")
}

func TestInviteCountIsLimited(t *testing.T) {
	f := newFixture(t)
	for range shares.MaxPerMachine {
		f.createInvite(viewOnly)
	}

	f.postInvite(viewOnly).RequireProblem(http.StatusConflict, protocol.ProblemCodeLimitExceeded)
}

func TestListShowsGuestsAndInvites(t *testing.T) {
	f := newFixture(t)
	f.shareWithGuest(viewOnly)
	invite := f.createInvite(viewOnly)

	listed := f.listShares()

	require.Len(t, listed, 2)
	assert.Equal(t, protocol.ShareStateActive, listed[0].State)
	assert.Equal(t, new("Bob"), listed[0].GuestName)
	assert.Nil(t, listed[0].Code)
	assert.Equal(t, invite, listed[1])
}

func TestOwnersPhoneLearnsOfJoin(t *testing.T) {
	f := newFixture(t)
	code := *f.createInvite(viewOnly).Code
	phone := f.owner.OpenPhone()

	joinShare(f.guest, code).RequireStatus(http.StatusOK)

	event := phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.SharesChanged != nil })
	assert.Equal(t, f.machine.ID, event.SharesChanged.MachineID)
}
