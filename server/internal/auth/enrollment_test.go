package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
)

const enrolledPhone = "+12025550142"

func startSMSEnrollment(client *apptest.Client, invitationCode string) (api.Challenge, string) {
	challenge := apptest.Decode[api.Challenge](client.AcceptInvitation(invitationCode, api.MFAMethodSMS, new(enrolledPhone)))
	return challenge, client.Server.GetSMSCode(enrolledPhone)
}

// inviteResponder returns a device with no session, an invited user and their invitation code.
func inviteResponder(t *testing.T) (*apptest.Client, api.User, string) {
	agency := apptest.NewAgency(t)
	user, code := agency.InviteResponder()
	return agency.Server.NewClient(), user, code
}

func TestInvitationMailCarriesALinkWithItsCode(t *testing.T) {
	t.Parallel()
	client, user, code := inviteResponder(t)

	assert.Contains(t, client.Server.Messages.ListMessages(user.Email)[0].Body, "offramp://invitation?code="+code)
}

func TestInvitationCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	client, user, code := inviteResponder(t)

	invitation := apptest.Decode[api.Invitation](client.LookUpInvitation(" " + strings.ToLower(strings.Replace(code, "-", " ", 1)) + "\n"))

	assert.Equal(t, api.Invitation{
		Email: user.Email, DisplayName: user.DisplayName, AgencyName: "Cedar Falls Public Safety",
		MFAMethods: []api.MFAMethod{api.MFAMethodTOTP, api.MFAMethodSMS},
	}, invitation)
}

func TestInvitationIsStoredAsAKeyedHash(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)

	instance := client.Server.StartInstance(func(options *app.Options) { options.Config.EncryptionKey = "other key" })

	instance.NewClient().LookUpInvitation(code).RequireError(api.ErrorCodeInvalidCode)
}

func TestInvitationLastsSevenDays(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)

	client.Server.Clock.Advance(7*24*time.Hour - time.Second)
	client.LookUpInvitation(code).RequireStatus(http.StatusOK)
	client.Server.Clock.Advance(time.Second)
	client.AcceptInvitation(code, api.MFAMethodTOTP, nil).RequireError(api.ErrorCodeInvalidCode)
}

func TestSMSEnrollmentSetsThePasswordAndThePhone(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	user, code := agency.InviteResponder()
	client := agency.Server.NewClient()

	client.CompleteChallenge(startSMSEnrollment(client, code))

	challenge := apptest.Decode[api.Challenge](client.SendCredentials(user.Email, apptest.NewPassword))
	assert.Equal(t, enrolledPhone, client.CompleteChallenge(challenge, agency.Server.GetSMSCode(enrolledPhone)).User.Phone)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeInvitationAccepted), 1)
}

func TestAuthenticatorEnrollmentOffersALinkWithTheKey(t *testing.T) {
	t.Parallel()
	client, user, code := inviteResponder(t)

	challenge := apptest.Decode[api.Challenge](client.AcceptInvitation(code, api.MFAMethodTOTP, nil))

	assert.Contains(t, *challenge.TOTPURI, "otpauth://totp/Offramp:"+user.Email)
	assert.Contains(t, *challenge.TOTPURI, "secret="+*challenge.TOTPSecret)
}

func TestUnconfirmedEnrollmentChangesNothing(t *testing.T) {
	t.Parallel()
	client, user, code := inviteResponder(t)
	challenge, _ := startSMSEnrollment(client, code)

	sendWrongCodes(client, challenge, 1)

	client.SendCredentials(user.Email, apptest.NewPassword).RequireError(api.ErrorCodeInvalidCredentials)
	client.LookUpInvitation(code).RequireStatus(http.StatusOK)
}

func TestInvitationIsSingleUse(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)
	otherChallenge, otherSMSCode := startSMSEnrollment(client, code)

	client.CompleteChallenge(startSMSEnrollment(client, code))

	client.AnswerChallenge(otherChallenge, otherSMSCode).RequireError(api.ErrorCodeChallengeExpired)
	client.AcceptInvitation(code, api.MFAMethodTOTP, nil).RequireError(api.ErrorCodeInvalidCode)
}

func TestAcceptanceReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)

	response := client.Post("/auth/invitations/accept",
		api.InvitationAcceptance{Code: code, Password: "JordanLee2027", MFAMethod: api.MFAMethodSMS, Phone: new("555-0142")})

	response.RequireFieldErrors(apptest.FieldErrors{"password": api.FieldErrorCodeTooCommon, "phone": api.FieldErrorCodeInvalid})
}

func TestSMSEnrollmentRequiresAPhone(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)

	client.AcceptInvitation(code, api.MFAMethodSMS, nil).RequireFieldErrors(apptest.FieldErrors{"phone": api.FieldErrorCodeRequired})
}

func TestServerWithoutSMSSenderOffersOnlyAuthenticatorApps(t *testing.T) {
	t.Parallel()
	client, _, code := inviteResponder(t)

	client = client.WithServer(client.Server.StartInstance(func(options *app.Options) { options.Gateways.SMS = nil }))

	assert.Equal(t, []api.MFAMethod{api.MFAMethodTOTP}, apptest.Decode[api.Invitation](client.LookUpInvitation(code)).MFAMethods)
	client.AcceptInvitation(code, api.MFAMethodSMS, new(enrolledPhone)).RequireFieldErrors(apptest.FieldErrors{"mfaMethod": api.FieldErrorCodeInvalid})
}
