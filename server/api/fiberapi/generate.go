// Package fiberapi holds the strict Fiber server interface generated from openapi.yaml.
package fiberapi

//go:generate go tool oapi-codegen -config codegen.yaml ../openapi.yaml
