// Package api holds the request and response types generated from openapi.yaml.
// It does not import Fiber, so domain packages take and return these types directly.
package api

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml
