package apptest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"offramp/server/api"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// FieldErrors maps each invalid field to its error code.
type FieldErrors map[string]api.FieldErrorCode

func (r *Response) String() string {
	return fmt.Sprintf("%s %s: %d %.2000s", r.request.Method, r.request.URL.Path, r.Status, r.Body)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, response.String())
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, r.String())
	return r
}

// GetError returns the body of a failed response, and the zero Error for a successful one.
func (r *Response) GetError() api.Error {
	r.t.Helper()
	var body api.Error
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.t, json.Unmarshal(r.Body, &body), r.String())
	}
	return body
}

// RequireError stops the test unless the response is an error with the expected code.
func (r *Response) RequireError(expected api.ErrorCode) api.Error {
	r.t.Helper()
	body := r.GetError()
	require.Equal(r.t, expected, body.Code, r.String())
	return body
}

// RequireFieldErrors stops the test unless the response is validation_failed with exactly the expected fields.
func (r *Response) RequireFieldErrors(expected FieldErrors) {
	r.t.Helper()
	require.Equal(r.t, expected, GetFieldErrors(r.RequireError(api.ErrorCodeValidationFailed)))
}

// GetFieldErrors indexes the field errors of body.
func GetFieldErrors(body api.Error) FieldErrors {
	fieldErrors := FieldErrors{}
	for _, fieldError := range body.FieldErrors {
		fieldErrors[fieldError.Field] = fieldError.Code
	}
	return fieldErrors
}
