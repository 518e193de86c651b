package gateway

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

const (
	// webhookTimeout is below the app's 15 s request timeout, because sign-in waits for the SMS webhook.
	webhookTimeout     = 8 * time.Second
	maxIdleConnections = 16
	maxResponseBytes   = 64 << 10
)

// webhook posts signed JSON to one URL, as docs/webhooks.md describes.
type webhook struct {
	url    string
	secret []byte
	client *http.Client
}

func newWebhook(webhookURL, secret string) webhook {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return webhook{
		url:    webhookURL,
		secret: []byte(secret),
		client: &http.Client{
			Transport: transport,
			Timeout:   webhookTimeout,
			// A redirect would send sign-in codes to a URL that the operator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// postEvent returns an error unless the receiver answers with a 2xx status.
func (w webhook) postEvent(ctx context.Context, event any) error {
	body, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode webhook event: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, w.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build webhook request: %w", removeURL(err))
	}
	timestamp := strconv.FormatInt(time.Now().Unix(), 10)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Offramp-Timestamp", timestamp)
	request.Header.Set("X-Offramp-Signature", w.computeSignature(timestamp, body))

	response, err := w.client.Do(request)
	if err != nil {
		return fmt.Errorf("post webhook event: %w", removeURL(err))
	}
	defer response.Body.Close()
	// Draining the body lets the connection be reused. The status alone decides the result.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("webhook receiver answered status=%d", response.StatusCode)
	}
	return nil
}

func (w webhook) computeSignature(timestamp string, body []byte) string {
	mac := hmac.New(sha256.New, w.secret)
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	return "sha256=" + hex.EncodeToString(mac.Sum(nil))
}

// removeURL keeps the webhook URL, which can hold a credential, out of logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
