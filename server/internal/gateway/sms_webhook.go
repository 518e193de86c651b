package gateway

import "context"

// SMSWebhook is an SMSSender that posts each message to the agency's receiver.
type SMSWebhook struct {
	webhook webhook
}

type smsEvent struct {
	Type string `json:"type"`
	To   string `json:"to"`
	Body string `json:"body"`
}

// NewSMSWebhook returns a sender that signs its requests to webhookURL with secret.
func NewSMSWebhook(webhookURL, secret string) *SMSWebhook {
	return &SMSWebhook{webhook: newWebhook(webhookURL, secret)}
}

// SendSMS implements SMSSender.
func (s *SMSWebhook) SendSMS(ctx context.Context, phone, body string) error {
	return s.webhook.postEvent(ctx, smsEvent{Type: "sms.send", To: phone, Body: body})
}
