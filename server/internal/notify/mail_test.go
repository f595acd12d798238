package notify

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var mailDestination = Destination{Address: "ada@example.com"}

// smtpSession accepts the login mailer:secret and answers RCPT by the recipient's name.
type smtpSession struct {
	received        chan []byte
	isAuthenticated bool
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*smtpSession) Reset()                   {}
func (*smtpSession) Logout() error            { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "mailer" || password != "secret" {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case "unknown@example.com":
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	case "greylisted@example.com":
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- content
	return err
}

type mailFixture struct {
	sender   *mailSender
	received chan []byte
}

// startSMTPServer starts a server on loopback and returns a sender that trusts its certificate.
func startSMTPServer(t *testing.T, scheme string, options ...func(*smtp.Server)) mailFixture {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()

	received := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{received: received}, nil
	}))
	server.MaxLineLength = 1000
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	for _, option := range options {
		option(server)
	}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if scheme == schemeImplicitTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := newMailSender(scheme+"://mailer:secret@"+listener.Addr().String(), "Hostdeck <alerts@example.com>")
	require.NoError(t, err)
	sender.tlsConfig.RootCAs = x509.NewCertPool()
	sender.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	return mailFixture{sender: sender, received: received}
}

func (f mailFixture) sendAndReceive(t *testing.T, message Message) *mail.Message {
	t.Helper()
	require.NoError(t, f.sender.Send(t.Context(), mailDestination, message))
	parsed, err := mail.ReadMessage(bytes.NewReader(<-f.received))
	require.NoError(t, err)
	return parsed
}

func decodeSubject(t *testing.T, received *mail.Message) string {
	t.Helper()
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	return subject
}

func TestMailIsDeliveredOverTLS(t *testing.T) {
	for _, scheme := range []string{schemeStartTLS, schemeImplicitTLS} {
		t.Run(scheme, func(t *testing.T) {
			received := startSMTPServer(t, scheme).sendAndReceive(t, Message{Title: "Studio is offline"})

			assert.Equal(t, "<ada@example.com>", received.Header.Get("To"))
			assert.Equal(t, "Studio is offline", received.Header.Get("Subject"))
		})
	}
}

func TestMailKeepsLongNonASCIISubject(t *testing.T) {
	title := strings.Repeat("Zoë的電腦💻", 60)

	received := startSMTPServer(t, schemeStartTLS).sendAndReceive(t, Message{Title: title})

	assert.Equal(t, title, decodeSubject(t, received))
}

func TestMailKeepsBodyText(t *testing.T) {
	received := startSMTPServer(t, schemeStartTLS).sendAndReceive(t, Message{Title: "Test", Body: "Größe = 5\n.\nend"})

	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "Größe = 5\r\n.\r\nend\r\n", string(body))
}

func TestMailTitleCannotAddHeader(t *testing.T) {
	received := startSMTPServer(t, schemeStartTLS).sendAndReceive(t, Message{Title: "Studio\r\nBcc: eve@example.com"})

	assert.Empty(t, received.Header.Get("Bcc"))
	assert.Equal(t, "Studio Bcc: eve@example.com", decodeSubject(t, received))
}

func TestMailIsNotSentWithoutTLS(t *testing.T) {
	fixture := startSMTPServer(t, schemeStartTLS, func(server *smtp.Server) {
		server.TLSConfig = nil
		server.AllowInsecureAuth = true
	})

	require.ErrorContains(t, fixture.sender.Send(t.Context(), mailDestination, Message{}), "STARTTLS")
	assert.Empty(t, fixture.received)
}

func TestMailIsNotSentToUntrustedCertificate(t *testing.T) {
	fixture := startSMTPServer(t, schemeImplicitTLS)
	fixture.sender.tlsConfig.RootCAs = x509.NewCertPool()

	err := fixture.sender.Send(t.Context(), mailDestination, Message{})

	require.ErrorAs(t, err, new(x509.UnknownAuthorityError))
}

func TestMailFailureIsPermanentOnlyFor5xxReply(t *testing.T) {
	for recipient, expected := range map[string]bool{"unknown@example.com": true, "greylisted@example.com": false} {
		t.Run(recipient, func(t *testing.T) {
			err := startSMTPServer(t, schemeStartTLS).sender.Send(t.Context(), Destination{Address: recipient}, Message{})

			require.Error(t, err)
			assert.Equal(t, expected, ClassifyError(err).Permanent)
		})
	}
}
