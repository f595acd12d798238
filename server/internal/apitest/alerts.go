package apitest

import (
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

var mailedCodePattern = regexp.MustCompile(`(?m)^[0-9A-Z]{8}$`)

// ReportAlert reports a condition that occurs now, and returns the acknowledged report.
func (a *Agent) ReportAlert(alertType protocol.AlertType, detail string) protocol.AlertReport {
	a.t.Helper()
	report := protocol.AlertReport{ID: ids.New(), Type: alertType, At: a.machine.server.Clock.Now(), Detail: detail}
	a.SendAlert(report)
	return report
}

// SendAlert sends report and waits for its acknowledgment.
func (a *Agent) SendAlert(report protocol.AlertReport) {
	a.t.Helper()
	a.Send(protocol.AgentMessage{Alert: &report})
	a.WaitForAck(report.ID)
}

// SendResult sends the result of a test, photo or install and waits for its acknowledgment.
func (a *Agent) SendResult(result protocol.CommandResult) {
	a.t.Helper()
	a.Send(protocol.AgentMessage{Result: &result})
	a.WaitForAck(result.ID)
}

// ListAlerts returns the first page of the inbox.
func (c *Client) ListAlerts() protocol.AlertList {
	c.server.t.Helper()
	return Decode[protocol.AlertList](c.Get("/alerts"), http.StatusOK)
}

// SetAlertRule replaces one rule.
func (c *Client) SetAlertRule(rule protocol.AlertRule) {
	c.server.t.Helper()
	rule.Channels = append([]protocol.Channel{}, rule.Channels...)
	c.Put("/alert-rules", protocol.UpdateAlertRulesRequest{Items: []protocol.AlertRule{rule}}).RequireStatus(http.StatusOK)
}

// SetPushToken registers an iOS push token for the client's session.
func (c *Client) SetPushToken(token string) {
	c.server.t.Helper()
	c.Put("/me", map[string]string{"pushToken": token, "pushPlatform": "ios"}).RequireStatus(http.StatusOK)
}

// SetBotChatID stores the chat that alerts go to.
func (c *Client) SetBotChatID(chatID string) {
	c.server.t.Helper()
	c.Put("/me", map[string]string{"botChatId": chatID}).RequireStatus(http.StatusOK)
}

// WaitForMailedCode waits until mailCount e-mails are recorded, and returns the code in the last.
func (s *Server) WaitForMailedCode(mailCount int) string {
	s.t.Helper()
	WaitUntil(s.t, func() bool { return len(s.Recorder.Messages().Mail) >= mailCount })
	code := mailedCodePattern.FindString(s.Recorder.Messages().Mail[mailCount-1].Text)
	require.NotEmpty(s.t, code)
	return code
}
