package httpapi

import (
	"sync"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
)

// socketBufferByteCount fits any control frame and the sync message.
const socketBufferByteCount = 256

// socketWriteBuffers lets an idle socket hold no write buffer.
var socketWriteBuffers sync.Pool

// openWebSocket accepts any origin, because it authenticates by token and never by cookie.
func (h *Handler) openWebSocket(c *fiber.Ctx) error {
	actor := getActor(c.UserContext())
	upgradeConnection := websocket.New(
		func(connection *websocket.Conn) { h.Notifications.Hub.ServeSocket(actor, connection.Conn) },
		websocket.Config{
			Subprotocols:    []string{"bearer"},
			ReadBufferSize:  socketBufferByteCount,
			WriteBufferSize: socketBufferByteCount,
			WriteBufferPool: &socketWriteBuffers,
		},
	)
	return upgradeConnection(c)
}
