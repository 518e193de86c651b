package main_test

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestBinaryEmbedsTimeZonesAndLinksNoDevOrTestPackage(t *testing.T) {
	t.Parallel()

	output, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, strings.Fields(string(output)), "time/tzdata")
	assert.NotRegexp(t, `(?m)^offramp/server/(dev|.*test$)`, string(output))
}

func TestServeNamesEachMissingOrWeakVariable(t *testing.T) {
	t.Parallel()
	installation := &installation{t: t, variables: map[string]string{"DATABASE_URL": "", "SESSION_SECRET": "hunter2"}}

	output := installation.runCommand(1, "serve")

	assert.Contains(t, output, "DATABASE_URL is required")
	assert.Contains(t, output, "SESSION_SECRET must be at least 32")
	assert.NotContains(t, output, "hunter2")
}

func TestWrongArgumentsPrintTheUsage(t *testing.T) {
	t.Parallel()
	installation := &installation{t: t}

	assert.Contains(t, installation.runCommand(2, "start"), "Usage: offramp <command>")
	assert.Contains(t, installation.runCommand(2, "create-agency", "--name", "Riverton", "Police"), `unexpected argument "Police"`)
}

func TestTwoInstancesStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	installation := newInstallation(t)

	clients := apptest.RunConcurrently(2, func(int) *apptest.Client { return installation.connectClient() })

	for _, client := range clients {
		require.NotNil(t, client)
		client.SendWrongPasswords("admin@example.org", 1)
	}
	assert.Contains(t, installation.runCommand(0, "migrate"), "Migrations applied: 0")
}

func TestCreateAgencyNamesEachInvalidFlag(t *testing.T) {
	t.Parallel()

	output := newInstallation(t).runCommand(1, "create-agency", "--name", "Riverton", "--time-zone", "Central", "--admin-email", "alex")

	assert.Equal(t, "--time-zone must be an IANA time zone, such as America/Chicago\n"+
		"--admin-name is required\n--admin-email is not an email address\n", output)
}

func TestResetCredentialsLetsASoleAdminEnrollAgain(t *testing.T) {
	t.Parallel()
	installation := newInstallation(t)
	admin := installation.connectClient()
	enrollAuthenticator(admin, installation.createAgency())

	output := installation.runCommand(0, "reset-credentials", "--email", "Admin@example.org")

	admin.Get("/me").RequireError(api.ErrorCodeSessionRevoked)
	enrollAuthenticator(admin, apptest.FindAccountCode(t, output))
	admin.Get("/agency").RequireStatus(http.StatusOK)
}

func enrollAuthenticator(client *apptest.Client, invitationCode string) (totpSecret, totpCode string) {
	challenge := apptest.Decode[api.Challenge](client.AcceptInvitation(invitationCode, api.MFAMethodTOTP, nil))
	totpCode = apptest.ComputeTOTPCode(client.T, *challenge.TOTPSecret, time.Now())
	client.CompleteChallenge(challenge, totpCode)
	return *challenge.TOTPSecret, totpCode
}
