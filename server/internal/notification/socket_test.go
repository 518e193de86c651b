package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func dialSocket(client *apptest.Client, header http.Header) (*websocket.Conn, *http.Response, error) {
	return (&websocket.Dialer{}).Dial(strings.Replace(client.Server.URL, "http", "ws", 1)+"/websocket", header)
}

// openSocket returns after the first signal, when the hub holds the socket.
func openSocket(client *apptest.Client) *websocket.Conn {
	connection, _, err := dialSocket(client, http.Header{"Authorization": {"Bearer " + client.Token}})
	require.NoError(client.T, err)
	client.T.Cleanup(func() { connection.Close() })
	require.NoError(client.T, connection.SetReadDeadline(time.Now().Add(apptest.WaitTimeout)))
	requireSignal(client.T, connection)
	return connection
}

func requireSignal(t testing.TB, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type":"sync"}`, string(message))
}

// requireClose fails if a signal precedes the close frame.
func requireClose(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "err=%v", err)
}

func waitForSubscribers(server *apptest.Server, expectedCount int64) {
	channelName := server.Config.RedisNamespace + ":signals"
	apptest.WaitUntil(server.T, "the subscriber count matches", func() bool {
		return server.Redis.PubSubNumSub(server.T.Context(), channelName).Val()[channelName] == expectedCount
	})
}

func TestStatusChangeSignalsEachPhoneOfTheCreatorOnly(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	submittedCase := agency.Police.SubmitCase()
	firstSocket, secondSocket := openSocket(agency.Police), openSocket(agency.Server.SignInUser(agency.Police.User))
	otherSocket := openSocket(agency.Fire)

	agency.Coordinator.AdvanceCase(submittedCase, api.CaseStatusUnderReview)

	requireSignal(t, firstSocket)
	requireSignal(t, secondSocket)
	agency.Server.Stop()
	requireClose(t, otherSocket, websocket.CloseGoingAway)
}

func TestSignalReachesAnotherInstance(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	socket := openSocket(agency.Police.WithServer(agency.Server.StartInstance()))
	waitForSubscribers(agency.Server, 2)

	agency.Police.SubmitCase()

	requireSignal(t, socket)
}

func TestSignalReachesAnInstanceThatStartedWithoutRedis(t *testing.T) {
	t.Parallel()
	proxy := apptest.StartRedisProxy(t)
	proxy.SetDown(true)
	agency := apptest.NewAgency(t)
	socket := openSocket(agency.Police.WithServer(agency.Server.StartInstance(proxy.ConnectInstance)))

	proxy.SetDown(false)
	waitForSubscribers(agency.Server, 2)
	agency.Police.SubmitCase()

	requireSignal(t, socket)
}

func TestInstanceSignalsItsOwnSocketsWithoutRedis(t *testing.T) {
	t.Parallel()
	proxy := apptest.StartRedisProxy(t)
	agency := apptest.NewAgency(t, proxy.ConnectInstance)
	socket := openSocket(agency.Police)

	proxy.SetDown(true)
	agency.Police.SubmitCase()

	requireSignal(t, socket)
}

func TestSocketClosesWhenItsSessionEndsOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	otherInstance := server.StartInstance()

	for cause, endSession := range map[string]func(agency *apptest.Agency){
		"sign-out": func(agency *apptest.Agency) { agency.Police.Post("/auth/logout", nil) },
		"expiry":   func(*apptest.Agency) { server.Clock.Advance(12*time.Hour + time.Second) },
		"deactivation": func(agency *apptest.Agency) {
			agency.Admin.Patch("/users/"+agency.Police.User.ID.String(), api.UserUpdate{Active: new(false)})
		},
	} {
		agency := server.CreateAgency()
		socket := openSocket(agency.Police.WithServer(otherInstance))

		endSession(agency)

		t.Run(cause, func(t *testing.T) { requireClose(t, socket, websocket.ClosePolicyViolation) })
	}
}

func TestSubprotocolAuthenticatesWithoutEchoingTheToken(t *testing.T) {
	t.Parallel()
	responder := apptest.NewAgency(t).Police

	connection, _, err := dialSocket(responder, http.Header{"Sec-Websocket-Protocol": {"bearer, " + responder.Token}})

	require.NoError(t, err)
	defer connection.Close()
	assert.Equal(t, "bearer", connection.Subprotocol())
}

func TestSocketNeedsASession(t *testing.T) {
	t.Parallel()

	_, response, err := dialSocket(apptest.NewServer(t).NewClient(), nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestRequestWithoutAnUpgradeIsRefused(t *testing.T) {
	t.Parallel()

	apptest.NewAgency(t).Police.Get("/websocket").RequireStatus(http.StatusUpgradeRequired)
}
