package notification

import (
	"context"
	"slices"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"offramp/server/internal/apperror"
)

// RequestSessionCheck closes this instance's sockets of ended sessions without waiting for the
// next periodic check. It never blocks.
func (h *Hub) RequestSessionCheck() {
	select {
	case h.sessionCheckRequests <- struct{}{}:
	default:
	}
}

// monitorSessions polls PostgreSQL, so a revocation by any instance or command closes the
// session's sockets, also while Redis is down.
func (h *Hub) monitorSessions(ctx context.Context) {
	ticker := time.NewTicker(h.config.SessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-h.sessionCheckRequests:
		}
		h.closeEndedSessions(ctx)
	}
}

func (h *Hub) closeEndedSessions(ctx context.Context) {
	sockets := h.listSockets()
	if len(sockets) == 0 {
		return
	}
	sessionIDs := make([]uuid.UUID, len(sockets))
	for index, socket := range sockets {
		sessionIDs[index] = socket.sessionID
	}
	endedSessionIDs, err := h.config.ListEndedSessionIDs(ctx, sessionIDs)
	if err != nil && ctx.Err() == nil {
		h.config.Logger.Warn("WebSocket sessions were not checked", "error", apperror.Redact(err))
	}
	for _, socket := range sockets {
		if slices.Contains(endedSessionIDs, socket.sessionID) {
			go socket.sendClose(websocket.ClosePolicyViolation)
		}
	}
}
