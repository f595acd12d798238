package relay

import (
	"context"
	"net/http"

	"hostdeck/agent/internal/control"
)

// obtainCredential returns the stored credential for serverURL, or requests a pairing code.
func (l *Link) obtainCredential(ctx context.Context, serverURL string) (Credential, error) {
	if credential, found := l.credentials.Get(serverURL); found {
		return credential, nil
	}
	ticket, err := API{ServerURL: serverURL}.createPairing(ctx, l.handler.GetInfo())
	if err != nil {
		return Credential{}, err
	}
	if ticket.Token == "" {
		return Credential{}, &ResponseError{Status: http.StatusOK}
	}
	credential := Credential{ServerURL: serverURL, Ticket: ticket}
	return credential, l.credentials.save(credential)
}

// waitForOwner polls until the user enters the code. The code is shown only after the server has
// confirmed it, since a stored one may have expired.
func (l *Link) waitForOwner(ctx context.Context, credential Credential) error {
	for {
		status, err := credential.GetAPI().getPairingStatus(ctx)
		if err != nil {
			return err
		}
		if status.Owner != nil {
			if err := l.handler.HandlePaired(*status.Owner); err != nil {
				return err
			}
			l.setStatus(Status{Connection: control.ConnectionConnecting})
			return l.credentials.setOwner(credential.Ticket.Token, *status.Owner)
		}
		if l.GetStatus().Connection != control.ConnectionPairing {
			l.handler.HandlePairingCode(credential.Ticket.Code)
			l.setStatus(Status{Connection: control.ConnectionPairing})
		}
		if err := sleep(ctx, l.timing.PairingPollInterval); err != nil {
			return err
		}
	}
}
