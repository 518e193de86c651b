package notification_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
	"offramp/server/internal/gateway"
)

func registerDevice(client *apptest.Client, pushToken string) {
	client.Put("/devices", api.DeviceRegistration{PushToken: &pushToken, Platform: new(api.DevicePlatformAndroid)}).
		RequireStatus(http.StatusNoContent)
}

// triggerFirstPush submits the responder's first case and returns the push message of its arrival.
func triggerFirstPush(responder *apptest.Client) gateway.PushMessage {
	responder.SubmitCase()
	body := responder.Server.WaitForMessages(responder.User.ID.String(), 1)[0].Body
	var message gateway.PushMessage
	require.NoError(responder.T, json.Unmarshal([]byte(body), &message))
	return message
}

func TestPushNamesTheInboxEntryAndTheLatestRegistration(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	registerDevice(responder, "old-token")
	registerDevice(responder, "new-token")

	actual := triggerFirstPush(responder)

	entry := getInbox(responder, "").Items[0]
	assert.Equal(t, gateway.PushMessage{
		NotificationID: entry.ID, UserID: responder.User.ID, CaseID: entry.CaseID, Status: api.CaseStatusSubmitted,
		Devices: []gateway.PushDevice{{DeviceID: responder.DeviceID, Token: "new-token", Platform: api.DevicePlatformAndroid}},
	}, actual)
}

func TestRegistrationReachesTheGatewayAfterItRecovers(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	pushGateway := agency.Server.Push
	pushGateway.SetError(errors.New("gateway is down"))

	registerDevice(agency.Police, "token")
	apptest.WaitUntil(t, "an attempt fails", func() bool { return pushGateway.CountFailures() > 0 })
	pushGateway.SetError(nil)

	apptest.WaitUntil(t, "the token is registered", func() bool { return pushGateway.HasToken(agency.Police.DeviceID, "token") })
}

func TestDeviceRegistersWithoutAToken(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	responder.Put("/devices", api.DeviceRegistration{}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []gateway.PushDevice{{DeviceID: responder.DeviceID}}, triggerFirstPush(responder).Devices)
}

func TestInvalidRegistrationIsRefused(t *testing.T) {
	t.Parallel()

	apptest.NewAgency(t).Police.Put("/devices", map[string]string{"pushToken": strings.Repeat("a", 4097), "platform": "web"}).
		RequireFieldErrors(apptest.FieldErrors{"pushToken": "too_long", "platform": "invalid"})
}

func TestEndedRegistrationReceivesNoPush(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for cause, endRegistration := range map[string]func(agency *apptest.Agency, otherPhone *apptest.Client){
		"toggle":   func(agency *apptest.Agency, _ *apptest.Client) { agency.Police.Delete("/devices") },
		"sign-out": func(agency *apptest.Agency, _ *apptest.Client) { agency.Police.Post("/auth/logout", nil) },
		"revocation": func(_ *apptest.Agency, otherPhone *apptest.Client) {
			otherPhone.Post("/auth/password", api.PasswordChange{CurrentPassword: apptest.Password, NewPassword: "violet harbor lantern 42"})
		},
		"another user on the phone": func(agency *apptest.Agency, _ *apptest.Client) {
			agency.Fire.DeviceID = agency.Police.DeviceID
			agency.Fire.SignIn()
		},
	} {
		agency := server.CreateAgency()
		otherPhone := server.SignInUser(agency.Police.User)
		registerDevice(agency.Police, "token")

		endRegistration(agency, otherPhone)

		assert.Empty(t, triggerFirstPush(otherPhone).Devices, cause)
	}
}

func TestFormerResponderReceivesNoPush(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	registerDevice(agency.Police, "token")
	caseID := triggerFirstPush(agency.Police).CaseID
	userID := agency.Police.User.ID.String()
	agency.Admin.Patch("/users/"+userID, map[string]any{"role": api.RoleAdmin}).RequireStatus(http.StatusOK)

	agency.Coordinator.ApplyPayloads(api.StatusEventPayload{CaseID: caseID, From: api.CaseStatusSubmitted, To: api.CaseStatusUnderReview})

	assert.Contains(t, agency.Server.WaitForMessages(userID, 2)[0].Body, `"devices":[]`)
}

func TestInboxWorksWithoutAPushGateway(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t, func(options *app.Options) { options.Gateways.Push = nil }).Police

	registerDevice(responder, "token")
	responder.SubmitCase()

	assert.Len(t, getInbox(responder, "").Items, 1)
}
