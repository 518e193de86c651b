package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

func TestProfileTakesTheDisciplineFromTheTeam(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	user := agency.Fire.User

	actual := apptest.Decode[api.Profile](agency.Fire.Get("/me"))

	assert.Equal(t, api.Profile{
		ID: user.ID, AgencyID: agency.ID, AgencyName: agency.Name, TimeZone: "America/Chicago",
		TeamID: &agency.FireTeamID, TeamName: new("Station 4"), Role: api.RoleResponder, Discipline: new(api.DisciplineFire),
		DisplayName: user.DisplayName, Email: user.Email, Phone: user.Phone, MFAEnabled: true, Active: true,
	}, actual)
}

func TestCoordinatorInATeamHasNoDiscipline(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	profile := apptest.Decode[api.Profile](agency.CreateUser(api.RoleCoordinator, agency.FireTeamID).Get("/me"))

	assert.Nil(t, profile.Discipline)
}

func TestSessionExpiresAfterTwelveHours(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	responder.Server.Clock.Advance(12*time.Hour - time.Second)
	responder.Get("/me").RequireStatus(http.StatusOK)
	responder.Server.Clock.Advance(time.Second)
	responder.Get("/me").RequireStatus(http.StatusUnauthorized).RequireError(api.ErrorCodeSessionExpired)
}

func TestLogoutRevokesOnlyTheCallersSession(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	otherDevice := agency.Server.SignInUser(agency.Police.User)

	agency.Police.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	agency.Police.Get("/me").RequireStatus(http.StatusUnauthorized).RequireError(api.ErrorCodeSessionRevoked)
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeSignedOut), 1)
}

func TestLogoutDeletesOnlyThePushRegistrationOfItsOwnSession(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	earlierSession := *responder
	responder.SignIn()
	responder.Put("/devices", api.DeviceRegistration{}).RequireStatus(http.StatusNoContent)
	listRegistrationsAfterLogout := func(client *apptest.Client) (registrations []model.PushRegistration) {
		client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
		require.NoError(t, client.Server.DB.Find(&registrations).Error)
		return registrations
	}

	assert.Len(t, listRegistrationsAfterLogout(&earlierSession), 1)
	assert.Empty(t, listRegistrationsAfterLogout(responder))
}

func TestDeactivationAndRevocationTakePrecedenceOverExpiry(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.Clock.Advance(24 * time.Hour)
	agency.Admin.SignIn()

	deactivateUser(agency, agency.Police.User.ID)
	agency.Admin.Post("/users/"+agency.Fire.User.ID.String()+"/reset-credentials", nil)

	agency.Police.Get("/me").RequireError(api.ErrorCodeUserDeactivated)
	agency.Fire.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
}

func TestTokenThatTheServerDidNotIssueIsRefused(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(responder.Token, &claims)
	require.NoError(t, err)
	expiredClaims := jwt.RegisteredClaims{ID: claims.ID, ExpiresAt: jwt.NewNumericDate(time.Unix(1, 0))}
	serverKey := []byte(responder.Server.Config.SessionSecret)
	signToken := func(method jwt.SigningMethod, claims jwt.Claims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, token := range map[string]string{
		"malformed":             "not a token",
		"unsigned":              signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"other key":             signToken(jwt.SigningMethodHS256, claims, []byte("other key")),
		"other key and expired": signToken(jwt.SigningMethodHS256, expiredClaims, []byte("other key")),
		"other algorithm":       signToken(jwt.SigningMethodHS512, claims, serverKey),
		"no expiry":             signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, serverKey),
	} {
		response := responder.WithHeader("Authorization", "Bearer "+token).Get("/me")

		assert.Equal(t, api.ErrorCodeUnauthenticated, response.GetError().Code, name)
	}
}

func TestCleanupDeletesOnlyRecordsWithoutEffect(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.InviteResponder()
	agency.Police.StartChallenge()
	agency.Police.SendWrongPasswords("unknown@example.org", 1)
	countRowsAfterCleanup := func(elapsed time.Duration) map[string]int64 {
		agency.Server.Clock.Set(apptest.StartTime.Add(elapsed))
		require.NoError(t, agency.Server.App.Handler.Auth.DeleteExpiredRecords(t.Context()))
		rowCounts := map[string]int64{}
		for _, table := range []string{"sessions", "account_codes", "challenges", "sign_in_failures"} {
			var rowCount int64
			require.NoError(t, agency.Server.DB.Table(table).Count(&rowCount).Error)
			if rowCount > 0 {
				rowCounts[table] = rowCount
			}
		}
		return rowCounts
	}

	assert.Equal(t, map[string]int64{"sessions": 4, "account_codes": 1, "challenges": 1, "sign_in_failures": 1}, countRowsAfterCleanup(time.Minute))
	assert.Equal(t, map[string]int64{"sessions": 4}, countRowsAfterCleanup(30*24*time.Hour))
	assert.Empty(t, countRowsAfterCleanup(31*24*time.Hour))
}
