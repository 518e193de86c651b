// Package gateway declares the outbound SMS, mail and push interfaces and their production implementations.
package gateway

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"offramp/server/api"
)

// ErrUndeliverable marks a failure that no retry can fix, such as an unknown mail recipient.
var ErrUndeliverable = errors.New("message is undeliverable")

// SMSSender sends text messages.
type SMSSender interface {
	// SendSMS sends body to phone, an E.164 number.
	SendSMS(ctx context.Context, phone, body string) error
}

// Mailer sends mail.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}

// PushGateway sends status notifications to phones.
type PushGateway interface {
	// Register announces a device's push token, for providers that need it before the first message.
	Register(ctx context.Context, device PushDevice) error
	Send(ctx context.Context, message PushMessage) error
}

// Mail is a message to one recipient, with alternative text and HTML bodies.
type Mail struct {
	To       string
	Subject  string
	TextBody string
	HTMLBody string
}

// PushDevice is the push address of a device. Token and Platform are empty when the device reported none.
type PushDevice struct {
	DeviceID string             `json:"deviceId"`
	Token    string             `json:"token"`
	Platform api.DevicePlatform `json:"platform"`
}

// PushMessage tells a user that a case reached a status. It holds no case contents.
type PushMessage struct {
	// NotificationID is the ID of the inbox entry. It is the same on every attempt.
	NotificationID uuid.UUID      `json:"notificationId"`
	UserID         uuid.UUID      `json:"userId"`
	CaseID         uuid.UUID      `json:"caseId"`
	Status         api.CaseStatus `json:"status"`
	// Devices holds the user's registrations at the time of the attempt.
	Devices []PushDevice `json:"devices"`
}
