package notification

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// connectSocket returns the two ends of a WebSocket. The tests call sendPing in place of its timer.
func connectSocket(t *testing.T) (*socket, *websocket.Conn) {
	sockets := make(chan *socket, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := (&websocket.Upgrader{}).Upgrade(writer, request, nil)
		if !assert.NoError(t, err) {
			return
		}
		defer connection.Close()
		serverSocket := &socket{connection: connection}
		sockets <- serverSocket
		serverSocket.readUntilClosed()
	}))
	t.Cleanup(server.Close)
	client, _, err := (&websocket.Dialer{}).Dial(strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	t.Cleanup(func() { client.Close() })
	return <-sockets, client
}

func TestPongAnswersThePing(t *testing.T) {
	serverSocket, client := connectSocket(t)

	serverSocket.sendPing()
	require.True(t, serverSocket.isPongPending.Load())
	go client.ReadMessage()

	assert.Eventually(t, func() bool { return !serverSocket.isPongPending.Load() }, pingInterval, time.Millisecond)
}

func TestUnansweredPingClosesTheSocket(t *testing.T) {
	serverSocket, client := connectSocket(t)
	client.SetPingHandler(func(string) error { return nil })

	serverSocket.sendPing()
	serverSocket.sendPing()

	_, _, err := client.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "err=%v", err)
}
