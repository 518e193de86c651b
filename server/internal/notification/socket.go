package notification

import (
	"sync"
	"sync/atomic"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
)

const (
	// pingInterval is below the 60 s idle timeout that is common in proxies and load balancers.
	pingInterval = 30 * time.Second
	writeTimeout = 5 * time.Second
	// maxMessageBytes is small because clients send only control frames.
	maxMessageBytes = 256
	syncMessage     = `{"type":"sync"}`
)

// socket is one WebSocket. To save memory, an idle socket has only its reading goroutine;
// each write runs in a goroutine of its own, so a stalled phone delays nobody else.
type socket struct {
	sessionID      uuid.UUID
	isSignalQueued atomic.Bool
	isPongPending  atomic.Bool

	mutex sync.Mutex
	// connection is nil once the socket is closing, because the HTTP server reuses the underlying object.
	connection *websocket.Conn
}

// readUntilClosed processes control frames and discards messages.
func (s *socket) readUntilClosed() {
	s.mutex.Lock()
	connection := s.connection
	s.mutex.Unlock()
	if connection == nil {
		return
	}
	defer s.releaseConnection()
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(func(string) error {
		s.isPongPending.Store(false)
		return nil
	})
	time.AfterFunc(pingInterval, s.sendPing)
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}

// queueSignal never blocks. Signals that arrive while one is waiting to be written merge into it.
func (s *socket) queueSignal() {
	if s.isSignalQueued.Swap(true) {
		return
	}
	go s.writeFrame(websocket.TextMessage, []byte(syncMessage))
}

// sendPing closes the socket if the previous ping is unanswered.
func (s *socket) sendPing() {
	if s.isPongPending.Swap(true) {
		s.releaseConnection()
		return
	}
	s.writeFrame(websocket.PingMessage, nil)
	time.AfterFunc(pingInterval, s.sendPing)
}

func (s *socket) sendClose(closeCode int) {
	s.writeFrame(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
	s.releaseConnection()
}

// writeFrame ignores errors: after a failed write no ping is answered, and sendPing closes the socket.
func (s *socket) writeFrame(messageType int, payload []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.connection == nil {
		return
	}
	if messageType == websocket.TextMessage {
		s.isSignalQueued.Store(false)
	}
	_ = s.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
	_ = s.connection.WriteMessage(messageType, payload)
}

// releaseConnection ends readUntilClosed. It expires the read deadline, because Close does nothing
// on a connection that fasthttp has hijacked.
func (s *socket) releaseConnection() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.connection != nil {
		_ = s.connection.NetConn().SetReadDeadline(time.Now())
		s.connection = nil
	}
}
