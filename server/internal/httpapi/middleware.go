package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"offramp/server/internal/apperror"
)

var errHandlerPanicked = errors.New("handler panicked")

func setResponseHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderXRequestID, getRequestState(c.UserContext()).requestID)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; frame-ancestors 'none'")
	c.Set(fiber.HeaderStrictTransportSecurity, "max-age=31536000")
	return c.Next()
}

// logRequest writes the response of a failed request and logs one line per request.
// It logs the route's pattern, because a path, a query string or a body can hold user input.
func (h *Handler) logRequest(c *fiber.Ctx) error {
	startedAt := time.Now()
	ctx := c.UserContext()
	handlerErr := c.Next()
	if handlerErr != nil {
		if err := writeError(c, handlerErr); err != nil {
			return err
		}
	}

	state, status := getRequestState(ctx), c.Response().StatusCode()
	attributes := []slog.Attr{
		slog.String("requestId", state.requestID),
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", status),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		slog.String("ipAddress", state.clientAddress.String()),
	}
	if state.actor.UserID != uuid.Nil {
		attributes = append(attributes, slog.String("userId", state.actor.UserID.String()))
	}
	level := slog.LevelInfo
	switch {
	case handlerErr != nil && status >= fiber.StatusInternalServerError:
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", apperror.Redact(handlerErr)))
	case handlerErr != nil:
		_, body := convertError(handlerErr)
		attributes = append(attributes, slog.String("errorCode", string(body.Code)))
	case accessRules[route{fiber.MethodGet, c.Route().Path}].isProbe:
		level = slog.LevelDebug
	}
	h.Logger.LogAttrs(ctx, level, "request", attributes...)
	return nil
}

// recoverPanic turns a panic into internal_error. It logs the stack and the type of the panic's value,
// but not the value, which can hold case contents.
func (h *Handler) recoverPanic(c *fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			h.Logger.Error("handler panicked", "requestId", getRequestState(c.UserContext()).requestID,
				"valueType", fmt.Sprintf("%T", value), "stack", string(debug.Stack()))
			err = errHandlerPanicked
		}
	}()
	return c.Next()
}
