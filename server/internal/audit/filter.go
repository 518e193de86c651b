package audit

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const newestFirst = "at DESC, id DESC"

// entryFilter is the validated filter of a page or an export.
type entryFilter struct {
	actor  model.Actor
	params api.ExportAuditEntriesParams
	// caseIDs is nil without a case filter, and empty when the filter matches no case.
	caseIDs model.UUIDArray
}

func parseFilter(db *gorm.DB, actor model.Actor, params api.ExportAuditEntriesParams) (entryFilter, error) {
	filter := entryFilter{actor: actor, params: params}
	if params.From != nil && params.To != nil && params.To.Before(params.From.Time) {
		return filter, apperror.NewFieldError("to", api.FieldErrorCodeInvalid, "must not be before from")
	}
	if params.CaseID == nil && params.CaseNumber == nil {
		return filter, nil
	}
	query := db.Model(&model.Case{}).Where("agency_id = ?", actor.AgencyID)
	if params.CaseID != nil {
		query = query.Where("id = ?", *params.CaseID)
	}
	if params.CaseNumber != nil {
		firstID, lastID, ok := model.ParseCaseNumber(*params.CaseNumber)
		if !ok {
			return filter, apperror.NewFieldError("caseNumber", api.FieldErrorCodeInvalid, "must be 8 hex digits, such as 7F3A-91C2")
		}
		query = query.Where("id BETWEEN ? AND ?", firstID, lastID)
	}
	var caseIDs []uuid.UUID
	if err := query.Pluck("id", &caseIDs).Error; err != nil {
		return filter, fmt.Errorf("find cases of the audit filter: %w", err)
	}
	filter.caseIDs = append(model.UUIDArray{}, caseIDs...)
	return filter, nil
}

// buildQuery selects the matching entries through the index of the most selective condition.
func (f entryFilter) buildQuery(db *gorm.DB) *gorm.DB {
	query := db.Model(&model.AuditEntry{})
	if f.params.UserID == nil && f.caseIDs == nil {
		query = query.Where("agency_id = ?", f.actor.AgencyID)
	} else {
		// IS NOT DISTINCT FROM cannot use an index. With "=", the planner can prefer an index that is
		// already in page order, and scan millions of newer entries to reach an old case or a former user.
		query = query.Where("agency_id IS NOT DISTINCT FROM ?", f.actor.AgencyID)
	}
	switch {
	case f.params.UserID != nil && f.caseIDs == nil:
		query = query.Where("user_id = ?", *f.params.UserID)
	case f.params.UserID != nil:
		query = query.Where("user_id IS NOT DISTINCT FROM ?", *f.params.UserID)
	}
	switch {
	case f.caseIDs != nil && f.params.IncludeLists != nil && *f.params.IncludeLists:
		query = query.Where("case_id = ANY (?) OR case_ids && ?", f.caseIDs, f.caseIDs)
	case f.caseIDs != nil:
		query = query.Where("case_id = ANY (?)", f.caseIDs)
	}
	if f.params.From != nil {
		query = query.Where("at >= ?", model.GetDayStart(f.params.From.Time, f.actor.Location))
	}
	if f.params.To != nil {
		query = query.Where("at < ?", model.GetDayStart(f.params.To.AddDate(0, 0, 1), f.actor.Location))
	}
	return query
}
