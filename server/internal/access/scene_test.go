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

// scene is a connected machine with one script. Its methods create the owner's other resources.
type scene struct {
	t       *testing.T
	server  *apitest.Server
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

func newScene(t *testing.T, server *apitest.Server) *scene {
	t.Helper()
	s := &scene{t: t, server: server, owner: server.SignUp("Ann")}
	s.machine = s.owner.PairMachine(func(info *protocol.MachineInfo) { info.ExampleIds = examples.ListIDs() })
	s.agent = s.machine.Connect(apitest.NewScript("backup"))
	return s
}

func (s *scene) newClient(role caller) *apitest.Client {
	switch role {
	case owner:
		return s.owner.Client
	case viewGuest:
		return s.server.AddGuest(s.machine, protocol.Permissions{CanView: true}).Client
	case runGuest:
		return s.server.AddGuest(s.machine, protocol.Permissions{CanRun: true}).Client
	case photoGuest:
		return s.server.AddGuest(s.machine, protocol.Permissions{CanPhoto: true}).Client
	case revokedGuest:
		guest := s.server.AddGuest(s.machine, protocol.Permissions{CanView: true, CanRun: true, CanPhoto: true})
		shareID := apitest.Decode[protocol.Machine](guest.Get("/machines/"+s.machine.ID), http.StatusOK).ShareID
		s.owner.Delete("/shares/" + *shareID).RequireStatus(http.StatusNoContent)
		return guest.Client
	case stranger:
		return s.server.SignUp("Eve").Client
	case ownAgent:
		return s.machine.Client
	case siblingAgent:
		return s.owner.PairMachine().Client
	case foreignAgent:
		return s.server.SignUp("Eve").PairMachine().Client
	default:
		return s.server.NewClient("")
	}
}

func (s *scene) createResource(path string, body any) string {
	return apitest.Decode[protocol.ResourceReference](s.owner.Post(path, body), http.StatusCreated).ID
}

func (s *scene) claimCommand(id string) string {
	require.True(s.t, s.agent.Claim(id))
	return id
}

func (s *scene) getMachineID() string {
	return s.machine.ID
}

func (s *scene) getScriptID() string {
	return s.owner.ListScripts(s.machine.ID)[0].ID
}

func (s *scene) sendSnapshot() string {
	s.agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})
	s.agent.Sync()
	s.server.Advance(0)
	return s.machine.ID
}

func (s *scene) queueRun() string {
	return s.createResource("/scripts/"+s.getScriptID()+"/run", nil)
}

func (s *scene) queueInstall() string {
	return s.createResource("/machines/"+s.machine.ID+"/installs", protocol.InstallRequest{ExampleID: examples.ListIDs()[0]})
}

func (s *scene) startSpeedTest() string {
	return s.claimCommand(s.createResource("/machines/"+s.machine.ID+"/tests", protocol.StartTestRequest{Type: protocol.TestTypeSpeed}))
}

func (s *scene) startPhoto() string {
	return s.claimCommand(s.owner.RequestPhoto(s.machine.ID).ID)
}

func (s *scene) takePhoto() string {
	return s.agent.TakePhoto(s.owner)
}

func (s *scene) createInvite() string {
	return s.createResource("/shares", protocol.CreateShareRequest{MachineID: s.machine.ID, CanView: true})
}

func (s *scene) addFavorite() string {
	return s.createResource("/favorites", protocol.AddFavoriteRequest{MachineID: s.machine.ID, Kind: protocol.FavoriteKindWanIP})
}

func (s *scene) getOwnerEmail() string {
	return s.owner.Email
}
