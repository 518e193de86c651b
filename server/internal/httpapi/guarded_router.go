package httpapi

import (
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/auth"
)

// guardedRouter puts the checks of a route's accessRule before its handlers. The generated router's own
// middleware hooks run only after parameters are parsed, which is too late for authentication.
type guardedRouter struct {
	fiber.Router
	auth        *auth.Service
	options     Options
	rateLimiter fiber.Handler
}

func newGuardedRouter(router fiber.Router, authService *auth.Service, options Options) guardedRouter {
	return guardedRouter{Router: router, auth: authService, options: options, rateLimiter: newRateLimiter(options.AnonymousRequestsPerMinute)}
}

func (r guardedRouter) Get(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Get(path, r.prependGuards(fiber.MethodGet, path, handlers)...)
}

func (r guardedRouter) Post(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Post(path, r.prependGuards(fiber.MethodPost, path, handlers)...)
}

func (r guardedRouter) Put(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Put(path, r.prependGuards(fiber.MethodPut, path, handlers)...)
}

func (r guardedRouter) Patch(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Patch(path, r.prependGuards(fiber.MethodPatch, path, handlers)...)
}

func (r guardedRouter) Delete(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Delete(path, r.prependGuards(fiber.MethodDelete, path, handlers)...)
}

func (r guardedRouter) prependGuards(method, path string, handlers []fiber.Handler) []fiber.Handler {
	rule := accessRules[route{method, path}]
	var guards []fiber.Handler
	if r.options.RequiresProxy && !rule.isProbe {
		guards = append(guards, requireTrustedProxy(r.options.TrustedProxies))
	}
	if !rule.isAnonymous {
		guards = append(guards, r.requireRole(rule.roles))
	} else if !rule.isUnlimited {
		guards = append(guards, r.rateLimiter)
	}
	guards = append(guards, checkDeviceID, checkBody(rule.acceptsCSV))
	return append(guards, handlers...)
}

// requireRole authenticates the request and refuses a caller whose role is not in roles.
func (r guardedRouter) requireRole(roles []api.Role) fiber.Handler {
	return func(c *fiber.Ctx) error {
		state := getRequestState(c.UserContext())
		actor, err := r.auth.Authenticate(c.UserContext(), getBearerToken(c), state.clientAddress.String())
		if err != nil {
			return err
		}
		state.actor = actor
		if !slices.Contains(roles, actor.Role) {
			return apperror.New(api.ErrorCodeForbidden, "role=%s may not call this operation", actor.Role)
		}
		return c.Next()
	}
}

// getBearerToken reads the Authorization header or, since a browser cannot set that header on a WebSocket,
// the subprotocols "bearer, <token>". It returns "" if the request has neither.
func getBearerToken(c *fiber.Ctx) string {
	scheme, token, hasAuthorization := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !hasAuthorization {
		scheme, token, _ = strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ",")
	}
	if !strings.EqualFold(scheme, "bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}
