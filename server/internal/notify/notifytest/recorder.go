// Package notifytest provides senders that record messages, for tests and the dev server.
package notifytest

import (
	"context"
	"sync"

	"hostdeck/server/internal/notify"
	"hostdeck/server/protocol"
)

// Mail is a recorded e-mail.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// BotMessage is a recorded chat-bot message.
type BotMessage struct {
	ChatID string `json:"chatId"`
	Text   string `json:"text"`
}

// Push is a recorded push notification.
type Push struct {
	Token   string            `json:"token"`
	Title   string            `json:"title"`
	Message string            `json:"message"`
	Data    protocol.PushData `json:"data"`
}

// Messages holds the recorded messages of each channel, oldest first.
type Messages struct {
	Mail []Mail       `json:"mail"`
	Bot  []BotMessage `json:"bot"`
	Push []Push       `json:"push"`
}

// Recorder records the messages of all three channels.
type Recorder struct {
	mutex    sync.Mutex // guards messages
	messages Messages
}

// SenderFunc adapts a function to notify.Sender.
type SenderFunc func(ctx context.Context, destination notify.Destination, message notify.Message) error

// Send calls f.
func (f SenderFunc) Send(ctx context.Context, destination notify.Destination, message notify.Message) error {
	return f(ctx, destination, message)
}

// NewRecorder returns a recorder without messages.
func NewRecorder() *Recorder {
	return &Recorder{}
}

// Senders returns a recording sender for each channel.
func (r *Recorder) Senders() notify.Senders {
	return notify.Senders{
		protocol.ChannelEmail: r.newSender(func(address string, message notify.Message) {
			r.messages.Mail = append(r.messages.Mail, Mail{address, message.Title, message.Body})
		}),
		protocol.ChannelBot: r.newSender(func(address string, message notify.Message) {
			r.messages.Bot = append(r.messages.Bot, BotMessage{address, notify.FormatBotText(message)})
		}),
		protocol.ChannelPush: r.newSender(func(address string, message notify.Message) {
			r.messages.Push = append(r.messages.Push, Push{address, message.Title, message.Body, message.Data})
		}),
	}
}

// Messages returns a copy of the recorded messages. Its slices are never nil.
func (r *Recorder) Messages() Messages {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return Messages{
		Mail: append([]Mail{}, r.messages.Mail...),
		Bot:  append([]BotMessage{}, r.messages.Bot...),
		Push: append([]Push{}, r.messages.Push...),
	}
}

func (r *Recorder) newSender(record func(address string, message notify.Message)) SenderFunc {
	return func(_ context.Context, destination notify.Destination, message notify.Message) error {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		record(destination.Address, message)
		return nil
	}
}
