package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/alerts"
	"hostdeck/server/internal/apitest"
	"hostdeck/server/protocol"
)

func TestInboxIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	for _, detail := range []string{"first", "second", "third"} {
		f.agent.ReportAlert(protocol.AlertTypeIPChanged, detail)
	}

	firstPage := apitest.Decode[protocol.AlertList](f.owner.Get("/alerts?limit=2"), http.StatusOK)
	lastPage := apitest.Decode[protocol.AlertList](f.owner.Get("/alerts?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, "third", firstPage.Items[0].Body)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "first", lastPage.Items[0].Body)
}

func TestUnreadCountCoversAlertsSinceLastRead(t *testing.T) {
	f := newFixture(t)
	f.reportAddressChange()
	f.owner.Post("/alerts/read", nil).RequireStatus(http.StatusNoContent)

	f.reportAddressChange()

	assert.Equal(t, 1, f.owner.ListAlerts().UnreadCount)
}

func TestReadingReachesOtherPhone(t *testing.T) {
	f := newFixture(t)
	f.reportAddressChange()
	phone := f.owner.SignIn().OpenPhone()

	f.owner.Post("/alerts/read", nil).RequireStatus(http.StatusNoContent)

	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.AlertsChanged != nil })
}

func TestGuestCannotSeeOwnersAlerts(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true})
	f.reportAddressChange()

	assert.Empty(t, guest.ListAlerts().Items)
}

func TestGuestCannotClearOwnersAlerts(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true})
	f.reportAddressChange()

	guest.Delete("/alerts").RequireStatus(http.StatusNoContent)
	assert.Len(t, f.listTitles(), 1)
}

func TestOldAlertIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.reportAddressChange()

	f.server.Advance(alerts.Retention + time.Second)

	assert.Empty(t, f.owner.SignIn().ListAlerts().Items)
}
