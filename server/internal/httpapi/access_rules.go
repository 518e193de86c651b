package httpapi

import "offramp/server/api"

type route struct {
	method string
	path   string
}

// accessRule says who may call a route. The zero value admits nobody.
type accessRule struct {
	roles []api.Role
	// isAnonymous routes need no session and are rate limited, unless isUnlimited.
	isAnonymous bool
	isUnlimited bool
	// isProbe routes may be called without passing through the proxy.
	isProbe bool
	// acceptsCSV routes take a file instead of JSON.
	acceptsCSV bool
}

var (
	livenessProbe          = accessRule{isAnonymous: true, isProbe: true, isUnlimited: true}
	readinessProbe         = accessRule{isAnonymous: true, isProbe: true}
	anonymous              = accessRule{isAnonymous: true}
	anyRole                = accessRule{roles: []api.Role{api.RoleResponder, api.RoleCoordinator, api.RoleAdmin}}
	responderOnly          = accessRule{roles: []api.Role{api.RoleResponder}}
	coordinatorOnly        = accessRule{roles: []api.Role{api.RoleCoordinator}}
	adminOnly              = accessRule{roles: []api.Role{api.RoleAdmin}}
	adminImport            = accessRule{roles: []api.Role{api.RoleAdmin}, acceptsCSV: true}
	responderOrCoordinator = accessRule{roles: []api.Role{api.RoleResponder, api.RoleCoordinator}}
	coordinatorOrAdmin     = accessRule{roles: []api.Role{api.RoleCoordinator, api.RoleAdmin}}
)

// accessRules has a row for every operation of openapi.yaml. A route without a row refuses every caller.
var accessRules = map[route]accessRule{
	{"GET", "/healthz"}: livenessProbe,
	{"GET", "/readyz"}:  readinessProbe,

	{"POST", "/auth/login"}:                  anonymous,
	{"POST", "/auth/verify"}:                 anonymous,
	{"POST", "/auth/resend"}:                 anonymous,
	{"POST", "/auth/invitations/lookup"}:     anonymous,
	{"POST", "/auth/invitations/accept"}:     anonymous,
	{"POST", "/auth/password-reset"}:         anonymous,
	{"POST", "/auth/password-reset/confirm"}: anonymous,

	{"POST", "/auth/logout"}:   anyRole,
	{"POST", "/auth/password"}: anyRole,
	{"GET", "/me"}:             anyRole,
	{"PUT", "/devices"}:        anyRole,
	{"DELETE", "/devices"}:     anyRole,
	{"POST", "/outbox"}:        anyRole,
	{"GET", "/sync"}:           anyRole,
	{"GET", "/websocket"}:      anyRole,

	{"GET", "/cases"}:              coordinatorOnly,
	{"GET", "/cases/counts"}:       coordinatorOnly,
	{"POST", "/cases/search"}:      coordinatorOnly,
	{"GET", "/cases/:id"}:          responderOrCoordinator,
	{"POST", "/cases/:id/status"}:  coordinatorOnly,
	{"POST", "/cases/:id/addenda"}: responderOrCoordinator,

	{"GET", "/notifications"}:       responderOnly,
	{"POST", "/notifications/read"}: responderOnly,
	{"GET", "/leaderboard"}:         responderOrCoordinator,

	{"GET", "/services"}:         anyRole,
	{"POST", "/services"}:        adminOnly,
	{"POST", "/services/import"}: adminImport,
	{"PATCH", "/services/:id"}:   adminOnly,
	{"DELETE", "/services/:id"}:  adminOnly,

	{"GET", "/agency"}:      adminOnly,
	{"GET", "/teams"}:       coordinatorOrAdmin,
	{"POST", "/teams"}:      adminOnly,
	{"PATCH", "/teams/:id"}: adminOnly,

	{"GET", "/users"}:                        adminOnly,
	{"POST", "/users"}:                       adminOnly,
	{"POST", "/users/import"}:                adminImport,
	{"GET", "/users/:id"}:                    adminOnly,
	{"PATCH", "/users/:id"}:                  adminOnly,
	{"POST", "/users/:id/invitation"}:        adminOnly,
	{"POST", "/users/:id/unlock"}:            adminOnly,
	{"POST", "/users/:id/reset-credentials"}: adminOnly,

	{"GET", "/outcomes"}:        adminOnly,
	{"GET", "/outcomes/export"}: adminOnly,
	{"GET", "/audit"}:           adminOnly,
	{"GET", "/audit/export"}:    adminOnly,
}
