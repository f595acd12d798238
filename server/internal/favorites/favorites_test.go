package favorites_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/favorites"
	"hostdeck/server/protocol"
)

type fixture struct {
	server   *apitest.Server
	owner    *apitest.User
	machine  *apitest.Machine
	scriptID string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp("Ann")
	machine := owner.PairMachine()
	machine.Connect(apitest.NewScript("backup")).Close()
	return fixture{server: server, owner: owner, machine: machine, scriptID: owner.ListScripts(machine.ID)[0].ID}
}

func (f fixture) postFavorite(user *apitest.User, kind protocol.FavoriteKind, scriptID *string) *apitest.Response {
	return user.Post("/favorites", protocol.AddFavoriteRequest{Kind: kind, MachineID: f.machine.ID, ScriptID: scriptID})
}

func (f fixture) addFavorite(user *apitest.User, kind protocol.FavoriteKind) protocol.Favorite {
	return apitest.Decode[protocol.Favorite](f.postFavorite(user, kind, &f.scriptID), http.StatusCreated)
}

func (f fixture) getSharePath(guest *apitest.User) string {
	return "/shares/" + *apitest.Decode[protocol.Machine](guest.Get("/machines/"+f.machine.ID), http.StatusOK).ShareID
}

func listFavorites(user *apitest.User) []protocol.Favorite {
	return apitest.Decode[protocol.FavoriteList](user.Get("/favorites"), http.StatusOK).Items
}

func TestFavoritesAreListedOldestFirst(t *testing.T) {
	f := newFixture(t)
	vnc := f.addFavorite(f.owner, protocol.FavoriteKindVnc)
	script := f.addFavorite(f.owner, protocol.FavoriteKindScript)

	assert.Equal(t, []protocol.Favorite{vnc, script}, listFavorites(f.owner))
}

func TestScriptFavoriteCarriesItsLastRun(t *testing.T) {
	f := newFixture(t)
	f.addFavorite(f.owner, protocol.FavoriteKindScript)

	f.owner.Post("/scripts/"+f.scriptID+"/run", nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, protocol.RunStateQueued, listFavorites(f.owner)[0].Script.LastRun.State)
}

func TestAddingTwiceReturnsSameFavorite(t *testing.T) {
	f := newFixture(t)

	for _, kind := range []protocol.FavoriteKind{protocol.FavoriteKindScript, protocol.FavoriteKindWanIP} {
		first := f.addFavorite(f.owner, kind)
		assert.Equal(t, first.ID, f.addFavorite(f.owner, kind).ID)
	}
}

func TestScriptFavoriteNeedsScriptID(t *testing.T) {
	f := newFixture(t)

	f.postFavorite(f.owner, protocol.FavoriteKindScript, nil).RequireFieldError("scriptId")
}

func TestScriptMustBelongToMachine(t *testing.T) {
	f := newFixture(t)
	f.machine = f.owner.PairMachine()

	for _, scriptID := range []string{f.scriptID, "not-a-uuid"} {
		f.postFavorite(f.owner, protocol.FavoriteKindScript, &scriptID).RequireStatus(http.StatusNotFound)
	}
}

func TestGuestCannotAddVNCFavorite(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true})

	f.postFavorite(guest, protocol.FavoriteKindVnc, nil).RequireStatus(http.StatusForbidden)
}

func TestRemovalReachesUsersPhones(t *testing.T) {
	f := newFixture(t)
	favorite := f.addFavorite(f.owner, protocol.FavoriteKindLanIP)
	phone := f.owner.OpenPhone()

	f.owner.Delete("/favorites/" + favorite.ID).RequireStatus(http.StatusNoContent)

	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.FavoritesChanged != nil })
	assert.Empty(t, listFavorites(f.owner))
}

func TestFavoriteVanishesWithScript(t *testing.T) {
	f := newFixture(t)
	f.addFavorite(f.owner, protocol.FavoriteKindScript)

	f.machine.Connect()

	assert.Empty(t, listFavorites(f.owner))
}

func TestFavoriteVanishesWithMachine(t *testing.T) {
	f := newFixture(t)
	f.addFavorite(f.owner, protocol.FavoriteKindWanIP)

	f.owner.Delete("/machines/" + f.machine.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFavorites(f.owner))
}

func TestFavoriteIsDeletedWithShare(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true})
	favorite := f.addFavorite(guest, protocol.FavoriteKindScript)

	f.owner.Delete(f.getSharePath(guest)).RequireStatus(http.StatusNoContent)

	guest.Delete("/favorites/" + favorite.ID).RequireStatus(http.StatusNotFound)
}

func TestFavoriteIsHiddenWithoutItsPermission(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true})
	f.addFavorite(guest, protocol.FavoriteKindWanIP)
	script := f.addFavorite(guest, protocol.FavoriteKindScript)

	f.owner.Put(f.getSharePath(guest), protocol.Permissions{CanRun: true}).RequireStatus(http.StatusOK)

	assert.Equal(t, []protocol.Favorite{script}, listFavorites(guest))
}

func TestFavoriteCountIsLimited(t *testing.T) {
	f := newFixture(t)
	agentScripts := make([]protocol.AgentScript, favorites.MaxPerUser)
	for index := range agentScripts {
		agentScripts[index] = apitest.NewScript(strconv.Itoa(index))
	}
	f.machine.Connect(agentScripts...)
	for _, script := range f.owner.ListScripts(f.machine.ID) {
		f.postFavorite(f.owner, protocol.FavoriteKindScript, &script.ID).RequireStatus(http.StatusCreated)
	}

	f.postFavorite(f.owner, protocol.FavoriteKindVnc, nil).RequireProblem(http.StatusConflict, protocol.ProblemCodeLimitExceeded)
}
