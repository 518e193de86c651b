package fake

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"

	"offramp/server/internal/gateway"
)

// errorInjector lets a test make a gateway fail.
type errorInjector struct {
	mutex        sync.Mutex
	err          error
	failureCount int
}

// SetError makes every later call return err and record nothing. A nil err ends the failure.
func (i *errorInjector) SetError(err error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.err = err
}

// CountFailures returns the number of calls that returned an injected error.
func (i *errorInjector) CountFailures() int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.failureCount
}

func (i *errorInjector) runUnlessFailing(record func()) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.err != nil {
		i.failureCount++
		return i.err
	}
	record()
	return nil
}

// SMSSender records text messages in Log.
type SMSSender struct {
	Log *MessageLog
	errorInjector
}

// SendSMS implements gateway.SMSSender.
func (s *SMSSender) SendSMS(_ context.Context, phone, body string) error {
	return s.runUnlessFailing(func() {
		s.Log.appendMessage(Message{Channel: ChannelSMS, To: phone, Body: body})
	})
}

// Mailer records the subject and text body of each mail in Log.
type Mailer struct {
	Log *MessageLog
	errorInjector
}

// SendMail implements gateway.Mailer.
func (m *Mailer) SendMail(_ context.Context, mail gateway.Mail) error {
	return m.runUnlessFailing(func() {
		m.Log.appendMessage(Message{Channel: ChannelMail, To: mail.To, Subject: mail.Subject, Body: mail.TextBody})
	})
}

// PushGateway records push messages in Log, with the message's JSON as the body.
type PushGateway struct {
	Log *MessageLog
	errorInjector
	tokensByDeviceID sync.Map
}

// Register implements gateway.PushGateway.
func (p *PushGateway) Register(_ context.Context, device gateway.PushDevice) error {
	return p.runUnlessFailing(func() { p.tokensByDeviceID.Store(device.DeviceID, device.Token) })
}

// HasToken reports whether token is the latest one registered for deviceID.
func (p *PushGateway) HasToken(deviceID, token string) bool {
	registeredToken, _ := p.tokensByDeviceID.Load(deviceID)
	return registeredToken == token
}

// Send implements gateway.PushGateway.
func (p *PushGateway) Send(_ context.Context, message gateway.PushMessage) error {
	body, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode push message: %w", err)
	}
	return p.runUnlessFailing(func() {
		p.Log.appendMessage(Message{Channel: ChannelPush, To: message.UserID.String(), Body: string(body)})
	})
}
