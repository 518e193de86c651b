package cases

import (
	"slices"

	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

var errCaseNotFound = apperror.NewNotFound("case")

// readerRoles may read cases and add referrals and addenda to them.
var readerRoles = []api.Role{api.RoleResponder, api.RoleCoordinator}

func requireRole(actor model.Actor, allowedRoles ...api.Role) error {
	if !slices.Contains(allowedRoles, actor.Role) {
		return apperror.New(api.ErrorCodeForbidden, "role=%s is not one of %v", actor.Role, allowedRoles)
	}
	return nil
}

// queryReadableCases starts a query on the cases that actor may read.
func queryReadableCases(db *gorm.DB, actor model.Actor) *gorm.DB {
	query := db.Table("cases").Where("cases.agency_id = ?", actor.AgencyID)
	switch actor.Role {
	case api.RoleCoordinator:
		return query
	case api.RoleResponder:
		return query.Where("cases.created_by = ?", actor.UserID)
	default:
		return query.Where("FALSE")
	}
}
