package httpapi

import (
	"regexp"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/csvfile"
)

const (
	maxJSONByteCount = 1 << 20
	maxCSVByteCount  = csvfile.MaxFileBytes
	// maxReadByteCount exceeds both limits, so a client that is slightly over one finishes its upload
	// and reads the 413. Past this size the server answers at once and closes the connection.
	maxReadByteCount = 6 << 20
	// ipv6SubscriberBitCount is the prefix length that one IPv6 subscriber controls.
	ipv6SubscriberBitCount = 64
)

var (
	deviceIDPattern = regexp.MustCompile(`^[ -~]{0,64}$`)

	errBodyTooLarge = apperror.New(api.ErrorCodePayloadTooLarge,
		"a request body is at most %d bytes, and a CSV import %d bytes", maxJSONByteCount, maxCSVByteCount)
)

func checkDeviceID(c *fiber.Ctx) error {
	if !deviceIDPattern.MatchString(c.Get(deviceIDHeader)) {
		return apperror.New(api.ErrorCodeInvalidRequest, "%s must be at most 64 printable ASCII characters", deviceIDHeader)
	}
	return c.Next()
}

// checkBody enforces the size limit. It also refuses what Fiber would otherwise accept:
// a compressed body, which it inflates without a limit, and XML or form data in place of JSON.
func checkBody(acceptsCSV bool) fiber.Handler {
	maxByteCount := maxJSONByteCount
	if acceptsCSV {
		maxByteCount = maxCSVByteCount
	}
	return func(c *fiber.Ctx) error {
		byteCount := len(c.Request().Body())
		switch {
		case len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0:
			return fiber.ErrUnsupportedMediaType
		case byteCount > maxByteCount:
			return errBodyTooLarge
		case byteCount > 0 && !acceptsCSV && !c.Is("json"):
			return fiber.ErrUnsupportedMediaType
		}
		return c.Next()
	}
}

// newRateLimiter counts per instance. The limits on guessing a password or a code are in PostgreSQL.
func newRateLimiter(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getRateLimitKey,
		LimitReached: func(c *fiber.Ctx) error {
			seconds, _ := strconv.Atoi(c.GetRespHeader(fiber.HeaderRetryAfter))
			return apperror.NewRateLimited("too many requests from this address", time.Duration(max(seconds, 1))*time.Second)
		},
	})
}

func getRateLimitKey(c *fiber.Ctx) string {
	address := getRequestState(c.UserContext()).clientAddress
	prefix, _ := address.Prefix(min(address.BitLen(), ipv6SubscriberBitCount))
	return prefix.String()
}
