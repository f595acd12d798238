package notify

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"fmt"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"time"
)

// formatMail returns message as an RFC 5322 text. The Message-ID of an alert is the same on every
// attempt, so that mailboxes can discard a repeated delivery.
func formatMail(from *mail.Address, recipient string, message Message, date time.Time) []byte {
	domain := from.Address[strings.LastIndexByte(from.Address, '@')+1:]
	headers := [][2]string{
		{"From", from.String()},
		{"To", (&mail.Address{Address: recipient}).String()},
		{"Subject", encodeSubject(message.Title)},
		{"Date", date.Format(time.RFC1123Z)},
		{"Message-ID", fmt.Sprintf("<%s@%s>", cmp.Or(message.Data.AlertID, rand.Text()), domain)},
		{"Auto-Submitted", "auto-generated"},
		{"MIME-Version", "1.0"},
		{"Content-Type", "text/plain; charset=utf-8"},
		{"Content-Transfer-Encoding", "quoted-printable"},
	}

	var content bytes.Buffer
	for _, header := range headers {
		fmt.Fprintf(&content, "%s: %s\r\n", header[0], header[1])
	}
	content.WriteString("\r\n")
	// Writes to a bytes.Buffer cannot fail.
	body := quotedprintable.NewWriter(&content)
	_, _ = body.Write([]byte(message.Body + "\n"))
	_ = body.Close()
	return content.Bytes()
}

// encodeSubject replaces line breaks, so that title cannot add a header, and puts each encoded word
// on a line of its own, so that a long title stays within SMTP's line length.
func encodeSubject(title string) string {
	encoded := mime.BEncoding.Encode("utf-8", strings.Join(strings.Fields(title), " "))
	return strings.ReplaceAll(encoded, "?= =?", "?=\r\n =?")
}
