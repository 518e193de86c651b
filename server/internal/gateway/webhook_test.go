package gateway_test

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/gateway"
)

const webhookSecret = "0123456789abcdef0123456789abcdef"

var testDevice = gateway.PushDevice{DeviceID: "device-1", Token: "token-1", Platform: "ios"}

type receivedRequest struct {
	header http.Header
	body   string
}

func startReceiver(t *testing.T, respond http.HandlerFunc) (string, chan receivedRequest) {
	requests := make(chan receivedRequest, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- receivedRequest{header: request.Header, body: string(body)}
		respond(writer, request)
	}))
	t.Cleanup(server.Close)
	return server.URL, requests
}

func acceptRequest(writer http.ResponseWriter, _ *http.Request) {
	writer.WriteHeader(http.StatusNoContent)
}

func sendSMS(ctx context.Context, url string) error {
	return gateway.NewSMSWebhook(url, webhookSecret).SendSMS(ctx, "+15555550100", "Your code is 123456")
}

func TestSMSWebhookPostsTheMessage(t *testing.T) {
	url, requests := startReceiver(t, acceptRequest)

	require.NoError(t, sendSMS(t.Context(), url))

	assert.JSONEq(t, `{"type":"sms.send","to":"+15555550100","body":"Your code is 123456"}`, (<-requests).body)
}

func TestPushWebhookPostsTheRegistration(t *testing.T) {
	url, requests := startReceiver(t, acceptRequest)

	require.NoError(t, gateway.NewPushWebhook(url, webhookSecret).Register(t.Context(), testDevice))

	assert.JSONEq(t, `{"type":"push.register","deviceId":"device-1","token":"token-1","platform":"ios"}`, (<-requests).body)
}

func TestPushWebhookPostsTheMessage(t *testing.T) {
	url, requests := startReceiver(t, acceptRequest)
	message := gateway.PushMessage{
		NotificationID: uuid.New(), UserID: uuid.New(), CaseID: uuid.New(),
		Status: api.CaseStatusReferred, Devices: []gateway.PushDevice{testDevice},
	}

	require.NoError(t, gateway.NewPushWebhook(url, webhookSecret).Send(t.Context(), message))

	expected := fmt.Sprintf(`{"type":"push.send","notificationId":%q,"userId":%q,"caseId":%q,"status":"referred",
		"devices":[{"deviceId":"device-1","token":"token-1","platform":"ios"}]}`, message.NotificationID, message.UserID, message.CaseID)
	assert.JSONEq(t, expected, (<-requests).body)
}

func TestWebhookSignsTheTimestampAndBody(t *testing.T) {
	url, requests := startReceiver(t, acceptRequest)
	startTime := time.Now().Truncate(time.Second)

	require.NoError(t, sendSMS(t.Context(), url))

	request := <-requests
	timestamp, err := strconv.ParseInt(request.header.Get("X-Offramp-Timestamp"), 10, 64)
	require.NoError(t, err)
	assert.WithinRange(t, time.Unix(timestamp, 0), startTime, time.Now())
	mac := hmac.New(sha256.New, []byte(webhookSecret))
	fmt.Fprintf(mac, "%d.%s", timestamp, request.body)
	assert.Equal(t, fmt.Sprintf("sha256=%x", mac.Sum(nil)), request.header.Get("X-Offramp-Signature"))
}

func TestWebhookFailsOnAnErrorStatus(t *testing.T) {
	url, _ := startReceiver(t, http.NotFound)

	assert.ErrorContains(t, sendSMS(t.Context(), url), "status=404")
}

func TestWebhookDoesNotFollowARedirect(t *testing.T) {
	otherURL, otherRequests := startReceiver(t, acceptRequest)
	url, _ := startReceiver(t, http.RedirectHandler(otherURL, http.StatusTemporaryRedirect).ServeHTTP)

	assert.ErrorContains(t, sendSMS(t.Context(), url), "status=307")
	assert.Empty(t, otherRequests)
}

func TestWebhookStopsWaitingWhenTheContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	url, _ := startReceiver(t, func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		<-request.Context().Done()
	})

	assert.ErrorIs(t, sendSMS(ctx, url), context.Canceled)
}

func TestWebhookErrorOmitsTheURL(t *testing.T) {
	url, _ := startReceiver(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := sendSMS(t.Context(), url+"/hook?key=url-secret")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "url-secret")
}
