package notify

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"
)

const (
	schemeImplicitTLS = "smtps"
	// schemeStartTLS requires STARTTLS; there is no fallback to plain text.
	schemeStartTLS = "smtp"
)

var defaultSMTPPorts = map[string]string{schemeImplicitTLS: "465", schemeStartTLS: "587"}

type mailSender struct {
	server    *url.URL
	from      *mail.Address
	tlsConfig *tls.Config
}

func newMailSender(smtpURL, from string) (*mailSender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || defaultSMTPPorts[server.Scheme] == "" {
		return nil, errors.New("SMTP_URL must be an smtp:// or smtps:// URL")
	}
	if server.Port() == "" {
		server.Host = net.JoinHostPort(server.Hostname(), defaultSMTPPorts[server.Scheme])
	}
	fromAddress, err := mail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", from, err)
	}
	tlsConfig := &tls.Config{ServerName: server.Hostname(), MinVersion: tls.VersionTLS12}
	return &mailSender{server: server, from: fromAddress, tlsConfig: tlsConfig}, nil
}

func (s *mailSender) Send(ctx context.Context, destination Destination, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, SendTimeout)
	defer cancel()

	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.server.Host)
	if err != nil {
		return &Error{Reason: "The mail server could not be reached.", Cause: err}
	}
	// net/smtp takes no context. This closes the connection on timeout and on return.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.openSession(connection)
	if err != nil {
		return &Error{Reason: "The mail server did not accept this server. Ask the server's operator.", Cause: err}
	}
	if err := client.Rcpt(destination.Address); err != nil {
		return classifySMTPFailure("The mail server refused this address.", err)
	}
	if err := writeContent(client, formatMail(s.from, destination.Address, message, time.Now())); err != nil {
		return classifySMTPFailure("The mail server refused the message.", err)
	}
	// The message is accepted by now, so a failed QUIT must not cause a retry.
	_ = client.Quit()
	return nil
}

// openSession negotiates TLS, authenticates and sends MAIL FROM.
func (s *mailSender) openSession(connection net.Conn) (*smtp.Client, error) {
	if s.server.Scheme == schemeImplicitTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.server.Hostname())
	if err != nil {
		return nil, fmt.Errorf("read greeting: %w", err)
	}
	if s.server.Scheme == schemeStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if user := s.server.User; user != nil {
		password, _ := user.Password()
		if err := client.Auth(smtp.PlainAuth("", user.Username(), password, s.server.Hostname())); err != nil {
			return nil, fmt.Errorf("AUTH: %w", err)
		}
	}
	if err := client.Mail(s.from.Address); err != nil {
		return nil, fmt.Errorf("MAIL FROM: %w", err)
	}
	return client, nil
}

func writeContent(client *smtp.Client, content []byte) error {
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}

// classifySMTPFailure treats a 5xx reply as permanent and everything else as temporary.
func classifySMTPFailure(permanentReason string, err error) *Error {
	if reply, ok := errors.AsType[*textproto.Error](err); ok && reply.Code >= 500 {
		return &Error{Reason: permanentReason, Permanent: true, Cause: err}
	}
	return &Error{Reason: "The mail server is not taking messages right now.", Cause: err}
}
