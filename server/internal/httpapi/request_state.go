package httpapi

import (
	"context"
	"net/netip"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"offramp/server/internal/auth"
	"offramp/server/internal/model"
)

const deviceIDHeader = "X-Device-Id"

type requestStateKey struct{}

// requestState is what the middleware passes to a handler through its context.
type requestState struct {
	fiberContext  *fiber.Ctx
	requestID     string
	clientAddress netip.Addr
	// actor is the zero Actor until the request is authenticated.
	actor model.Actor
}

// attachRequestState gives the request's context a requestState and a deadline.
func attachRequestState(trustedProxies []netip.Prefix) fiber.Handler {
	return func(c *fiber.Ctx) error {
		state := &requestState{fiberContext: c, requestID: uuid.NewString(), clientAddress: resolveClientAddress(c, trustedProxies)}
		ctx, cancel := context.WithTimeout(context.WithValue(context.Background(), requestStateKey{}, state), handlerTimeout)
		defer cancel()
		c.SetUserContext(ctx)
		return c.Next()
	}
}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getActor returns the authenticated caller.
func getActor(ctx context.Context) model.Actor {
	return getRequestState(ctx).actor
}

// getFiberContext returns the request's Fiber context, which is valid only until the handler returns.
func getFiberContext(ctx context.Context) *fiber.Ctx {
	return getRequestState(ctx).fiberContext
}

func getOrigin(ctx context.Context) auth.Origin {
	return auth.Origin{DeviceID: getFiberContext(ctx).Get(deviceIDHeader), IPAddress: getRequestState(ctx).clientAddress.String()}
}
