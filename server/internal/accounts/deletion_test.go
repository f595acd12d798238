package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/commands"
	"hostdeck/server/protocol"
)

const closeCodeUnauthorized = 4401

func deleteAccount(user *apitest.User) {
	user.Post("/me/deletion", protocol.DeleteAccountRequest{Password: apitest.Password}).RequireStatus(http.StatusNoContent)
}

func (f fixture) listNonEmptyTables(t *testing.T) (names []string) {
	t.Helper()
	err := f.server.App.DB.QueryRow(t.Context(), `
		SELECT array_agg(tablename) FROM pg_tables
		WHERE schemaname = current_schema() AND tablename <> 'schema_migrations'
			AND query_to_xml(format('SELECT FROM %I.%I LIMIT 1', schemaname, tablename), false, true, '')::text <> ''`).Scan(&names)
	require.NoError(t, err)
	return names
}

func TestDeletionNeedsPassword(t *testing.T) {
	f := newFixture(t)

	f.user.Post("/me/deletion", protocol.DeleteAccountRequest{Password: "wrong"}).RequireFieldError("password")

	f.user.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionLeavesNoRowsOrFiles(t *testing.T) {
	f := newFixture(t)
	f.confirmAlertEmail(f.requestConfirmationCode(alertAddress)).RequireStatus(http.StatusOK)
	f.user.SetAlertRule(protocol.AlertRule{Type: protocol.AlertTypeCPUHigh})
	machine := f.user.PairMachine()
	agent := machine.Connect(apitest.NewScript("backup"))
	agent.Send(protocol.AgentMessage{Snapshot: apitest.NewSnapshot()})
	agent.ReportAlert(protocol.AlertTypeStorageLow, "12 GB left.")
	agent.TakePhoto(f.user)
	f.user.Post("/shares", protocol.CreateShareRequest{MachineID: machine.ID, CanView: true}).RequireStatus(http.StatusCreated)
	f.user.Post("/favorites", protocol.AddFavoriteRequest{MachineID: machine.ID, Kind: "vnc"}).RequireStatus(http.StatusCreated)
	f.server.Advance(time.Second)
	require.Subset(t, f.listNonEmptyTables(t), []string{"users", "metric_buckets", "alerts", "commands"})

	deleteAccount(f.user)

	assert.Empty(t, f.listNonEmptyTables(t))
	assert.Empty(t, f.server.ListPhotoFiles())
}

func TestDeletionClosesSockets(t *testing.T) {
	f := newFixture(t)
	agent, phone := f.user.PairMachine().Connect(), f.user.OpenPhone()

	deleteAccount(f.user)

	assert.Equal(t, closeCodeUnauthorized, agent.WaitForClose())
	assert.Equal(t, closeCodeUnauthorized, phone.WaitForClose())
}

func TestDeletionRemovesMachineFromGuestsApp(t *testing.T) {
	f := newFixture(t)
	phone := f.server.AddGuest(f.user.PairMachine(), protocol.Permissions{CanView: true}).OpenPhone()

	deleteAccount(f.user)

	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.MachineRemoved != nil })
}

func TestDeletedGuestsWaitingCommandIsCancelled(t *testing.T) {
	f := newFixture(t)
	machine := f.user.PairMachine()
	guest := f.server.AddGuest(machine, protocol.Permissions{CanPhoto: true})
	guest.RequestPhoto(machine.ID)

	deleteAccount(guest)

	assert.Equal(t, new(protocol.CommandFailureCancelled), f.user.ListPhotos(machine.ID)[0].Failure)
}

func TestDeletedGuestsPhotoStaysWithoutName(t *testing.T) {
	f := newFixture(t)
	machine := f.user.PairMachine()
	guest := f.server.AddGuest(machine, protocol.Permissions{CanPhoto: true})
	photoID := machine.Connect().TakePhoto(guest)

	deleteAccount(guest)

	stored, err := f.server.App.Commands.Get(t.Context(), commands.KindPhoto, photoID)
	require.NoError(t, err)
	assert.Equal(t, "Deleted account", stored.Message.Photo.RequesterName)
	assert.Equal(t, "Deleted account", f.user.ListPhotos(machine.ID)[0].RequestedByName)
}
