package notification

import (
	"cmp"
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"offramp/server/internal/model"
)

const defaultSessionCheckInterval = 5 * time.Second

// HubConfig holds the dependencies of a Hub.
type HubConfig struct {
	Redis *redis.Client
	// RedisNamespace separates deployments that share a Redis server.
	RedisNamespace string
	// ListEndedSessionIDs returns those of sessionIDs that are revoked, expired or of a deactivated user.
	ListEndedSessionIDs func(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
	Logger              *slog.Logger
	// SessionCheckInterval is how long a socket can outlive its session. It defaults to 5 s.
	SessionCheckInterval time.Duration
}

// Hub holds this instance's WebSockets and exchanges sync signals with other instances through Redis.
type Hub struct {
	config               HubConfig
	instanceID           uuid.UUID
	unpublishedUserIDs   chan uuid.UUID
	sessionCheckRequests chan struct{}

	mutex           sync.Mutex
	socketsByUserID map[uuid.UUID][]*socket
	isStopped       bool
}

// NewHub returns a Hub without connecting to Redis.
func NewHub(config HubConfig) *Hub {
	config.SessionCheckInterval = cmp.Or(config.SessionCheckInterval, defaultSessionCheckInterval)
	return &Hub{
		config:               config,
		instanceID:           uuid.New(),
		unpublishedUserIDs:   make(chan uuid.UUID, publishQueueSize),
		sessionCheckRequests: make(chan struct{}, 1),
		socketsByUserID:      map[uuid.UUID][]*socket{},
	}
}

// Run exchanges signals and checks sessions until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.publishSignals(ctx) })
	group.Go(func() { h.receiveSignals(ctx) })
	h.monitorSessions(ctx)

	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	for _, socket := range h.listSockets() {
		group.Go(func() { socket.sendClose(websocket.CloseGoingAway) })
	}
	group.Wait()
}

// ServeSocket sends the actor's sync signals to connection, and returns when it has closed.
func (h *Hub) ServeSocket(actor model.Actor, connection *websocket.Conn) {
	socket := &socket{sessionID: actor.SessionID, connection: connection}
	if !h.addSocket(actor.UserID, socket) {
		socket.sendClose(websocket.CloseGoingAway)
		return
	}
	defer h.removeSocket(actor.UserID, socket)
	// This signal covers a change committed between the handshake and addSocket.
	socket.queueSignal()
	socket.readUntilClosed()
}

// SignalUser tells the phones of userID to sync, on every instance. It never blocks.
func (h *Hub) SignalUser(userID uuid.UUID) {
	h.signalLocalSockets(userID)
	select {
	case h.unpublishedUserIDs <- userID:
	default:
		// Redis is stalled. Phones on other instances get the change at their next poll.
	}
}

func (h *Hub) signalLocalSockets(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, socket := range h.socketsByUserID[userID] {
		socket.queueSignal()
	}
}

// addSocket returns false once the hub has stopped.
func (h *Hub) addSocket(userID uuid.UUID, socket *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return false
	}
	h.socketsByUserID[userID] = append(h.socketsByUserID[userID], socket)
	return true
}

func (h *Hub) removeSocket(userID uuid.UUID, closedSocket *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUserID[userID] = slices.DeleteFunc(h.socketsByUserID[userID], func(socket *socket) bool {
		return socket == closedSocket
	})
	if len(h.socketsByUserID[userID]) == 0 {
		delete(h.socketsByUserID, userID)
	}
}

func (h *Hub) listSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := make([]*socket, 0, len(h.socketsByUserID))
	for _, userSockets := range h.socketsByUserID {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}
