package machines_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/machines"
	"hostdeck/server/protocol"
)

func createPairing(server *apitest.Server) protocol.PairingTicket {
	response := server.NewClient("").Post("/agent/pairings", apitest.NewMachineInfo())
	return apitest.Decode[protocol.PairingTicket](response, http.StatusCreated)
}

func postCode(user *apitest.User, code string) *apitest.Response {
	return user.Post("/pair", protocol.CodeRequest{Code: code})
}

func TestPairedMachineHasItsAddresses(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp("Ann")

	paired := apitest.Decode[protocol.Machine](postCode(user, createPairing(server).Code), http.StatusCreated)

	require.Equal(t, new("203.0.113.7"), paired.WanIP)
	require.Equal(t, new("192.168.1.20"), paired.LanIP)
	require.Equal(t, []protocol.Machine{paired}, listMachines(user))
}

func TestCodeAcceptsLowerCaseSpacesAndHyphen(t *testing.T) {
	server := apitest.NewServer(t)
	code := strings.ToLower(createPairing(server).Code)

	postCode(server.SignUp("Ann"), " "+code[:4]+" - "+code[4:]).RequireStatus(http.StatusCreated)
}

func TestCodeIsSingleUse(t *testing.T) {
	server := apitest.NewServer(t)
	code := createPairing(server).Code
	postCode(server.SignUp("Ann"), code).RequireStatus(http.StatusCreated)

	postCode(server.SignUp("Bob"), code).RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
}

func TestPairingExpiresAfterTenMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	ticket := createPairing(server)

	server.Clock.Advance(10 * time.Minute)

	postCode(server.SignUp("Ann"), ticket.Code).RequireProblem(http.StatusNotFound, protocol.ProblemCodeCodeNotFound)
	server.NewClient(ticket.Token).Get("/agent/pairing").RequireStatus(http.StatusUnauthorized)
}

func TestAgentLearnsWhichAccountClaimedIt(t *testing.T) {
	server := apitest.NewServer(t)
	user, ticket := server.SignUp("Ann"), createPairing(server)
	getOwner := func() *protocol.PairingOwner {
		return apitest.Decode[protocol.PairingStatus](server.NewClient(ticket.Token).Get("/agent/pairing"), http.StatusOK).Owner
	}
	require.Nil(t, getOwner())

	paired := apitest.Decode[protocol.Machine](postCode(user, ticket.Code), http.StatusCreated)

	require.Equal(t, &protocol.PairingOwner{MachineID: paired.ID, MachineName: "Studio", OwnerName: "Ann", OwnerEmail: user.Email}, getOwner())
}

func TestUnclaimedTokenOpensNoOtherRoute(t *testing.T) {
	server := apitest.NewServer(t)
	agent := server.NewClient(createPairing(server).Token)

	agent.Get("/agent/machines").RequireStatus(http.StatusUnauthorized)
	agent.Get("/agent/socket").RequireStatus(http.StatusUnauthorized)
}

func TestAgentTokenIsNotStored(t *testing.T) {
	server := apitest.NewServer(t)
	machine := server.SignUp("Ann").PairMachine()

	var isHashed bool
	err := server.App.DB.QueryRow(t.Context(),
		`SELECT token_hash = sha256(convert_to($1, 'UTF8')) AND strpos(machines::text, $1) = 0 FROM machines`, machine.Token).Scan(&isHashed)

	require.NoError(t, err)
	require.True(t, isHashed)
}

func TestMachineLimitLeavesCodeUsable(t *testing.T) {
	server := apitest.NewServer(t)
	user, code := server.SignUp("Ann"), createPairing(server).Code
	server.Exec(`
		INSERT INTO machines (id, owner_id, token_hash, name, info, created_at)
		SELECT gen_random_uuid(), $1, int4send(number), 'Mac', '{}', now() FROM generate_series(1, $2) AS number`,
		user.ID, machines.MaxPerAccount)

	postCode(user, code).RequireProblem(http.StatusConflict, protocol.ProblemCodeLimitExceeded)

	postCode(server.SignUp("Bob"), code).RequireStatus(http.StatusCreated)
}

func TestAgentCanUnpairItself(t *testing.T) {
	user := apitest.NewServer(t).SignUp("Ann")

	user.PairMachine().Delete("/agent/pairing").RequireStatus(http.StatusNoContent)

	require.Empty(t, listMachines(user))
}

func TestPeersAreTheOwnersOtherMachines(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.AddGuest(server.SignUp("Bob").PairMachine(), protocol.Permissions{CanView: true})
	machine, peer := user.PairMachine(), user.PairMachine()

	peers := apitest.Decode[protocol.PeerMachineList](machine.Get("/agent/machines"), http.StatusOK).Items

	require.Len(t, peers, 1)
	require.Equal(t, peer.ID, peers[0].ID)
}
