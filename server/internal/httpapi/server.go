package httpapi

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"

	"offramp/server/api/fiberapi"
)

const (
	// handlerTimeout equals the app's request timeout.
	handlerTimeout  = 15 * time.Second
	readTimeout     = 30 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Options configures a Server.
type Options struct {
	// TrustedProxies holds the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// RequiresProxy refuses API requests from any other peer. It is set when the listener has no TLS.
	RequiresProxy bool
	// AnonymousRequestsPerMinute limits each client address on the routes that need no session.
	AnonymousRequestsPerMinute int
	// RegisterExtensions, when set, adds an entry point's own middleware and routes before the API's.
	RegisterExtensions func(router fiber.Router)
}

// Server serves the API.
type Server struct {
	app *fiber.App
}

// NewServer registers the middleware and routes for handler.
func NewServer(handler *Handler, options Options) *Server {
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		ReduceMemoryUsage:            true,
		BodyLimit:                    maxReadByteCount,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 writeError,
	})
	app.Use(attachRequestState(options.TrustedProxies), setResponseHeaders, handler.logRequest, handler.recoverPanic)
	if options.RegisterExtensions != nil {
		options.RegisterExtensions(app)
	}
	router := newGuardedRouter(app, handler.Auth, options)
	fiberapi.RegisterHandlers(router, fiberapi.NewStrictHandler(handler, nil))
	router.Get("/websocket", handler.openWebSocket)
	return &Server{app: app}
}

// Serve accepts connections on listener until ctx is canceled, then waits for the requests in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Listener(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownErr := s.app.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown has closed listener already, unless it ran before Fiber started to accept on it.
		_ = listener.Close()
		return errors.Join(shutdownErr, <-serveResult)
	}
}
