package access_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/examples"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

// caller is a column of the authorization table.
type caller int

const (
	owner caller = iota
	viewGuest
	runGuest
	photoGuest
	revokedGuest
	stranger
	ownAgent     // The agent of the machine in question.
	siblingAgent // The agent of another machine of the same owner.
	foreignAgent // The agent of a stranger's machine.
	anonymous
	callerCount
)

var callerNames = [callerCount]string{
	"owner", "view guest", "run guest", "photo guest", "revoked guest", "stranger",
	"own agent", "sibling agent", "foreign agent", "no token",
}

// fixture is a connected machine with one script. Its methods create the owner's other resources.
type fixture struct {
	t       *testing.T
	server  *apitest.Server
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	t.Helper()
	f := &fixture{t: t, server: server, owner: server.SignUp("Ann")}
	f.machine = f.owner.PairMachine(func(info *protocol.MachineInfo) { info.ExampleIds = examples.ListIDs() })
	f.agent = f.machine.Connect(apitest.NewScript("backup"))
	return f
}

func (f *fixture) newClient(role caller) *apitest.Client {
	switch role {
	case owner:
		return f.owner.Client
	case viewGuest:
		return f.server.AddGuest(f.machine, protocol.Permissions{CanView: true}).Client
	case runGuest:
		return f.server.AddGuest(f.machine, protocol.Permissions{CanRun: true}).Client
	case photoGuest:
		return f.server.AddGuest(f.machine, protocol.Permissions{CanPhoto: true}).Client
	case revokedGuest:
		guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true, CanRun: true, CanPhoto: true})
		shareID := apitest.Decode[protocol.Machine](guest.Get("/machines/"+f.machine.ID), http.StatusOK).ShareID
		f.owner.Delete("/shares/" + *shareID).RequireStatus(http.StatusNoContent)
		return guest.Client
	case stranger:
		return f.server.SignUp("Eve").Client
	case ownAgent:
		return f.machine.Client
	case siblingAgent:
		return f.owner.PairMachine().Client
	case foreignAgent:
		return f.server.SignUp("Eve").PairMachine().Client
	default:
		return f.server.NewClient("")
	}
}

func (f *fixture) createResource(path string, body any) string {
	return apitest.Decode[protocol.ResourceReference](f.owner.Post(path, body), http.StatusCreated).ID
}

func (f *fixture) claimCommand(id string) string {
	require.True(f.t, f.agent.Claim(id))
	return id
}

func (f *fixture) getMachineID() string {
	return f.machine.ID
}

func (f *fixture) getScriptID() string {
	return f.owner.ListScripts(f.machine.ID)[0].ID
}

func (f *fixture) sendSnapshot() string {
	f.agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})
	f.agent.Sync()
	f.server.Advance(0)
	return f.machine.ID
}

func (f *fixture) queueRun() string {
	return f.createResource("/scripts/"+f.getScriptID()+"/run", nil)
}

func (f *fixture) queueInstall() string {
	return f.createResource("/machines/"+f.machine.ID+"/installs", protocol.InstallRequest{ExampleID: examples.ListIDs()[0]})
}

func (f *fixture) startSpeedTest() string {
	return f.claimCommand(f.createResource("/machines/"+f.machine.ID+"/tests", protocol.StartTestRequest{Type: protocol.TestTypeSpeed}))
}

func (f *fixture) startPhoto() string {
	return f.claimCommand(f.owner.RequestPhoto(f.machine.ID).ID)
}

func (f *fixture) takePhoto() string {
	return f.agent.TakePhoto(f.owner)
}

func (f *fixture) createInvite() string {
	return f.createResource("/shares", protocol.CreateShareRequest{MachineID: f.machine.ID, CanView: true})
}

func (f *fixture) addFavorite() string {
	return f.createResource("/favorites", protocol.AddFavoriteRequest{MachineID: f.machine.ID, Kind: protocol.FavoriteKindWanIP})
}

func (f *fixture) getOwnerEmail() string {
	return f.owner.Email
}
