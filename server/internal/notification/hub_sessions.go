package notification

import (
	"context"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"offramp/server/internal/apperror"
)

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
			h.closeEndedSessions(ctx)
		}
	}
}

func (h *Hub) closeEndedSessions(ctx context.Context) {
	sockets := h.listSockets()
	if len(sockets) == 0 {
		return
	}
	now := h.config.Now()
	// Few sessions end before their expiry, so listing them costs less than sending every connected ID.
	var revokedSessionIDs []uuid.UUID
	err := h.config.DB.WithContext(ctx).Table("sessions").Joins("JOIN users ON users.id = sessions.user_id").
		Where("sessions.expires_at > ? AND (sessions.revoked_at IS NOT NULL OR NOT users.active)", now).
		Pluck("sessions.id", &revokedSessionIDs).Error
	if err != nil && ctx.Err() == nil {
		h.config.Logger.Warn("WebSocket sessions were not checked", "error", apperror.Redact(err))
	}
	isRevoked := make(map[uuid.UUID]bool, len(revokedSessionIDs))
	for _, sessionID := range revokedSessionIDs {
		isRevoked[sessionID] = true
	}
	for _, socket := range sockets {
		if isRevoked[socket.sessionID] || !now.Before(socket.sessionExpiresAt) {
			go socket.sendClose(websocket.ClosePolicyViolation)
		}
	}
}
