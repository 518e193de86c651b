package httpapi

import (
	"errors"
	"net/http"
	"regexp"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v2"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

// parameterErrorPattern extracts the parameter's name from an error of the generated router.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter ([\w-]+):`)

// writeError is the only function that turns an error into a response.
func writeError(c *fiber.Ctx, err error) error {
	status, body := convertError(err)
	if body.RetryAfterSeconds != nil {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*body.RetryAfterSeconds))
	}
	return c.Status(status).JSON(body)
}

func convertError(err error) (int, api.Error) {
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return fiberError.Code, apperror.ToAPI(convertFiberError(fiberError))
	}
	body := apperror.ToAPI(err)
	return getStatus(body.Code), body
}

// convertFiberError drops the message of a routing or decoding error, which quotes the request.
func convertFiberError(fiberError *fiber.Error) *apperror.Error {
	switch fiberError.Code {
	case fiber.StatusNotFound:
		return apperror.NewNotFound("route")
	case fiber.StatusRequestEntityTooLarge:
		return errBodyTooLarge
	case fiber.StatusBadRequest:
		if match := parameterErrorPattern.FindStringSubmatch(fiberError.Message); match != nil {
			return apperror.New(api.ErrorCodeInvalidRequest, "parameter %s is malformed", match[1])
		}
		return apperror.New(api.ErrorCodeInvalidRequest, "the request is malformed or a field has the wrong type")
	default:
		return apperror.New(api.ErrorCodeInvalidRequest, "%s", strings.ToLower(http.StatusText(fiberError.Code)))
	}
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest:
		return fiber.StatusBadRequest
	case api.ErrorCodeUnauthenticated, api.ErrorCodeSessionExpired, api.ErrorCodeSessionRevoked, api.ErrorCodeUserDeactivated,
		api.ErrorCodeInvalidCredentials, api.ErrorCodeInvalidCode, api.ErrorCodeChallengeExpired:
		return fiber.StatusUnauthorized
	case api.ErrorCodeForbidden:
		return fiber.StatusForbidden
	case api.ErrorCodeNotFound:
		return fiber.StatusNotFound
	case api.ErrorCodeConflict, api.ErrorCodeDuplicateReferral, api.ErrorCodeDependencyFailed, api.ErrorCodeLastAdmin:
		return fiber.StatusConflict
	case api.ErrorCodePayloadTooLarge:
		return fiber.StatusRequestEntityTooLarge
	case api.ErrorCodeValidationFailed, api.ErrorCodeInvalidTransition, api.ErrorCodeConsentRequired, api.ErrorCodeReferralLimitReached,
		api.ErrorCodeCSVEmpty, api.ErrorCodeCSVInvalidEncoding, api.ErrorCodeCSVMalformed, api.ErrorCodeCSVMissingColumn:
		return fiber.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited, api.ErrorCodeSignInLocked:
		return fiber.StatusTooManyRequests
	case api.ErrorCodeSMSUnavailable, api.ErrorCodeServiceUnavailable:
		return fiber.StatusServiceUnavailable
	default:
		return fiber.StatusInternalServerError
	}
}
