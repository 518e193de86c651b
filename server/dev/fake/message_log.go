// Package fake holds in-memory gateways for development and tests. The production binary never links it.
package fake

import (
	"slices"
	"sync"
)

// maxMessageCount bounds the memory of a long-running dev server.
const maxMessageCount = 10_000

// The values of Message.Channel.
const (
	ChannelSMS  = "sms"
	ChannelMail = "mail"
	ChannelPush = "push"
)

// Message is one recorded send. To is a phone number, an email or a user ID, depending on Channel.
type Message struct {
	Channel string `json:"channel"`
	To      string `json:"to"`
	Subject string `json:"subject,omitempty"`
	Body    string `json:"body"`
}

// MessageLog keeps the latest messages of the fake gateways. The zero value is ready to use.
type MessageLog struct {
	// OnMessage, when set, is called with each message, one call at a time.
	OnMessage func(Message)

	mutex    sync.Mutex
	messages []Message
}

// ListMessages returns the messages sent to recipient, newest first. An empty recipient matches all.
func (l *MessageLog) ListMessages(recipient string) []Message {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(l.messages) {
		if recipient == "" || message.To == recipient {
			matches = append(matches, message)
		}
	}
	return matches
}

func (l *MessageLog) appendMessage(message Message) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.OnMessage != nil {
		l.OnMessage(message)
	}
	l.messages = append(l.messages, message)
	if len(l.messages) > maxMessageCount {
		l.messages = l.messages[1:]
	}
}
