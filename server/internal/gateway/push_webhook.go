package gateway

import "context"

// PushWebhook is a PushGateway that posts each call to the agency's receiver.
type PushWebhook struct {
	webhook webhook
}

type registrationEvent struct {
	Type string `json:"type"`
	PushDevice
}

type pushEvent struct {
	Type string `json:"type"`
	PushMessage
}

// NewPushWebhook returns a gateway that signs its requests to webhookURL with secret.
func NewPushWebhook(webhookURL, secret string) *PushWebhook {
	return &PushWebhook{webhook: newWebhook(webhookURL, secret)}
}

// Register implements PushGateway.
func (p *PushWebhook) Register(ctx context.Context, device PushDevice) error {
	return p.webhook.postEvent(ctx, registrationEvent{Type: "push.register", PushDevice: device})
}

// Send implements PushGateway.
func (p *PushWebhook) Send(ctx context.Context, message PushMessage) error {
	return p.webhook.postEvent(ctx, pushEvent{Type: "push.send", PushMessage: message})
}
