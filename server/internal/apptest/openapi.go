package apptest

import (
	"errors"
	"path/filepath"
	"runtime"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
)

// LoadSpecification returns the parsed openapi.yaml.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "api", "openapi.yaml"))
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := LoadSpecification()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// validateResponse checks the status, headers and body of a response to an operation of openapi.yaml.
func validateResponse(response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(response.request)
	if errors.Is(err, routers.ErrPathNotFound) || errors.Is(err, routers.ErrMethodNotAllowed) {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(response.request.Context(), input.SetBodyBytes(response.Body))
}
