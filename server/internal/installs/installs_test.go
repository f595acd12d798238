package installs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/examples"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

var exampleID = examples.ListIDs()[0]

type fixture struct {
	owner   *apitest.User
	machine *apitest.Machine
	agent   *apitest.Agent
}

// newFixture connects an agent that embeds only exampleID.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	owner := apitest.NewServer(t).SignUp("Ann")
	machine := owner.PairMachine(func(info *protocol.MachineInfo) { info.ExampleIds = []string{exampleID} })
	return fixture{owner: owner, machine: machine, agent: machine.Connect()}
}

func (f fixture) postInstall(exampleID string) *apitest.Response {
	return f.owner.Post("/machines/"+f.machine.ID+"/installs", protocol.InstallRequest{ExampleID: exampleID})
}

func (f fixture) queueInstall() string {
	return apitest.Decode[protocol.Install](f.postInstall(exampleID), http.StatusCreated).ID
}

func TestLibraryIsListedWithSources(t *testing.T) {
	listed := apitest.Decode[protocol.ExampleList](newFixture(t).owner.Get("/examples"), http.StatusOK)

	assert.Equal(t, examples.List(), listed.Items)
}

func TestAgentGetsOnlyExampleID(t *testing.T) {
	f := newFixture(t)

	installID := f.queueInstall()

	assert.Equal(t, protocol.Command{ID: installID, Install: &protocol.InstallCommand{ExampleID: exampleID}}, f.agent.WaitForCommand())
}

func TestSuccessReachesPhone(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()
	installID := f.queueInstall()
	require.True(t, f.agent.Claim(installID))

	f.agent.SendResult(protocol.CommandResult{ID: installID})

	phone.WaitFor(func(event protocol.PhoneEvent) bool {
		return event.Install != nil && event.Install.State == protocol.RunStateSucceeded
	})
}

func TestInstallWhoseGrantNeverArrivedExpires(t *testing.T) {
	f := newFixture(t)
	installID := f.queueInstall()
	require.True(t, f.agent.Claim(installID))

	f.agent.SendResult(protocol.CommandResult{ID: installID, Failure: new(protocol.CommandFailureNotDelivered)})

	listed := apitest.Decode[protocol.InstallList](f.owner.Get("/machines/"+f.machine.ID+"/installs"), http.StatusOK)
	assert.Equal(t, protocol.RunStateExpired, listed.Items[0].State)
}

func TestSecondTapReturnsUnfinishedInstall(t *testing.T) {
	f := newFixture(t)
	firstID := f.queueInstall()

	assert.Equal(t, firstID, f.queueInstall())
}

func TestListHoldsNewestInstallOfExample(t *testing.T) {
	f := newFixture(t)
	failedID := f.queueInstall()
	require.True(t, f.agent.Claim(failedID))
	f.agent.SendResult(protocol.CommandResult{ID: failedID, Failure: new(protocol.CommandFailureError)})
	retryID := f.queueInstall()

	listed := apitest.Decode[protocol.InstallList](f.owner.Get("/machines/"+f.machine.ID+"/installs"), http.StatusOK).Items

	require.Len(t, listed, 1)
	assert.Equal(t, retryID, listed[0].ID)
}

func TestAgentWithoutExampleIsTooOld(t *testing.T) {
	newFixture(t).postInstall(examples.ListIDs()[1]).RequireProblem(http.StatusConflict, protocol.ProblemCodeAgentTooOld)
}

func TestUnknownExampleIsRefused(t *testing.T) {
	newFixture(t).postInstall("no-such-example").RequireFieldError("exampleId")
}
