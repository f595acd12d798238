package scripts_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func (f *fixture) reportScripts(items ...protocol.AgentScript) {
	f.agent.Send(protocol.AgentMessage{Scripts: &protocol.AgentScriptList{Items: items}})
	f.agent.Sync()
}

func waitForSettings(agent *apitest.Agent) protocol.ScriptSettingsUpdate {
	return agent.WaitFor(func(message protocol.ServerMessage) bool { return message.ScriptSettings != nil }).ScriptSettings.Items[0]
}

func TestImportShowsOnPhoneAtOnce(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()

	f.reportScripts(apitest.NewScript("backup"), apitest.NewScript("Архив"))

	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.ScriptsChanged != nil })
	require.Equal(t, "Архив", f.owner.ListScripts(f.machine.ID)[1].Name)
}

func TestReconnectKeepsScriptUnchanged(t *testing.T) {
	f := newFixture(t)

	f.machine.Connect(apitest.NewScript("backup"))

	require.Equal(t, []protocol.Script{f.script}, f.owner.ListScripts(f.machine.ID))
}

func TestRemovedScriptKeepsItsHistory(t *testing.T) {
	f := newFixture(t)
	run := apitest.Decode[protocol.Run](f.owner.Post("/scripts/"+f.script.ID+"/run", nil), http.StatusCreated)

	f.reportScripts()

	require.Empty(t, f.owner.ListScripts(f.machine.ID))
	kept := apitest.Decode[protocol.Run](f.owner.Get("/runs/"+run.ID), http.StatusOK)
	require.Nil(t, kept.ScriptID)
	require.Equal(t, "backup", kept.ScriptName)
}

func TestSettingsAreWaitingUntilAgentAcknowledges(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()
	saved := f.update(weekdaysAt0230)
	require.Less(t, saved.AppliedRevision, saved.Revision)

	update := waitForSettings(f.agent)
	acknowledged := apitest.NewScript("backup")
	acknowledged.AppliedRevision, acknowledged.Settings = update.Revision, update.Settings
	f.reportScripts(acknowledged)

	phone.WaitFor(func(event protocol.PhoneEvent) bool {
		return event.Script != nil && event.Script.AppliedRevision == saved.Revision
	})
}

func TestSettingsSavedWhileOfflineArriveOnReconnect(t *testing.T) {
	f := newFixture(t)
	f.agent.Close()
	f.update(weekdaysAt0230)

	update := waitForSettings(f.machine.Connect(apitest.NewScript("backup")))

	require.Equal(t, new("02:30"), update.Settings.TimeOfDay)
}

func TestNewerRevisionOfAgentIsAdopted(t *testing.T) {
	f := newFixture(t)
	newer := apitest.NewScript("backup")
	newer.AppliedRevision, newer.Settings.Trigger = 5, protocol.TriggerWake

	f.reportScripts(newer)

	require.Equal(t, 5, f.getScript().Revision)
	require.Equal(t, protocol.TriggerWake, f.getScript().Trigger)
}

func TestAdoptedSettingsReturnToAgentThatLostThem(t *testing.T) {
	f := newFixture(t)
	adopted := apitest.NewScript("report")
	adopted.Settings.Trigger = protocol.TriggerWake
	f.reportScripts(adopted)

	update := waitForSettings(f.machine.Connect(apitest.NewScript("report")))

	require.Equal(t, protocol.TriggerWake, update.Settings.Trigger)
}

func TestInvalidSettingsOfAgentAreReplaced(t *testing.T) {
	f := newFixture(t)
	broken := apitest.NewScript("broken")
	broken.Settings.Trigger = protocol.TriggerTime

	update := waitForSettings(f.machine.Connect(broken))

	require.Equal(t, protocol.TriggerManual, update.Settings.Trigger)
}

func TestScriptListIsLimited(t *testing.T) {
	f := newFixture(t)
	items := make([]protocol.AgentScript, protocol.MaxScriptCount+1)
	for index := range items {
		items[index] = apitest.NewScript(fmt.Sprint("script-", index))
	}

	f.reportScripts(items...)
	require.Len(t, f.owner.ListScripts(f.machine.ID), 1)
	f.reportScripts(items[1:]...)
	require.Len(t, f.owner.ListScripts(f.machine.ID), protocol.MaxScriptCount)
}

func TestListWithRepeatedKeyIsIgnored(t *testing.T) {
	f := newFixture(t)

	f.reportScripts(apitest.NewScript("duplicate"), apitest.NewScript("duplicate"))

	require.Equal(t, []protocol.Script{f.script}, f.owner.ListScripts(f.machine.ID))
}
