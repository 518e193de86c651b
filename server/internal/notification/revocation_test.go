package notification_test

import (
	"testing"

	"github.com/fasthttp/websocket"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestSocketClosesWhenItsUsersCredentialsChange(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for cause, changeCredentials := range map[string]func(client *apptest.Client){
		"reset by an admin": func(client *apptest.Client) {
			agency.Admin.Post("/users/"+client.User.ID.String()+"/reset-credentials", nil)
		},
		"password reset": func(client *apptest.Client) {
			client.Post("/auth/password-reset", map[string]string{"email": client.User.Email})
			code := agency.Server.WaitForMailedCode(client.User.Email, 1)
			client.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Code: code, Password: apptest.NewPassword})
		},
		"password change on another device": func(client *apptest.Client) {
			change := api.PasswordChange{CurrentPassword: apptest.Password, NewPassword: apptest.NewPassword}
			agency.Server.SignInUser(client.User).Post("/auth/password", change)
		},
	} {
		client := agency.CreateUser(api.RoleResponder, agency.PoliceTeamID)
		socket := openSocket(client)

		changeCredentials(client)

		t.Run(cause, func(t *testing.T) { requireClose(t, socket, websocket.ClosePolicyViolation) })
	}
}
