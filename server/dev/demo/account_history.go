package demo

import (
	"time"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/model"
)

const (
	lockedUserName    = "Travis Coleman"
	failedSignInCount = 5
)

// buildSetupEntries returns the audit entries of the admin who set the agency up, one minute apart.
func buildSetupEntries(staff staff, services []model.Service, startTime time.Time) []model.AuditEntry {
	admin := staff.findActor(adminLoginName)
	var entries []model.AuditEntry
	addEntry := func(eventType api.AuditEventType, targetID uuid.UUID) {
		entry := audit.NewEntry(admin, eventType, startTime.Add(time.Duration(len(entries))*time.Minute))
		entry.TargetID = &targetID
		entries = append(entries, entry)
	}
	for _, team := range staff.teams {
		addEntry(api.AuditEventTypeTeamCreated, team.ID)
	}
	for _, service := range services {
		addEntry(api.AuditEventTypeServiceCreated, service.ID)
	}
	for _, user := range staff.users {
		if user.ID != admin.UserID {
			addEntry(api.AuditEventTypeUserInvited, user.ID)
		}
		if !user.Active {
			addEntry(api.AuditEventTypeUserDeactivated, user.ID)
		}
	}
	return entries
}

// buildSignInEntries returns each active responder's latest sign-in, then the locked user's failures.
func buildSignInEntries(staff staff, now time.Time) []model.AuditEntry {
	var entries []model.AuditEntry
	for index, actor := range staff.listActiveActors(api.RoleResponder) {
		entries = append(entries, audit.NewEntry(actor, api.AuditEventTypeSignedIn, now.Add(-time.Duration(index+3)*47*time.Minute)))
	}
	for index := range failedSignInCount {
		entries = append(entries, audit.NewEntry(staff.findActor(lockedUserName), api.AuditEventTypeSignInFailed,
			now.Add(-time.Duration(index+90)*time.Minute)))
	}
	return entries
}

// buildLockout lasts a year, not 15 minutes, so that the admin has a locked account to release.
func buildLockout(staff staff, now time.Time) *model.SignInFailure {
	return &model.SignInFailure{AccountID: staff.findActor(lockedUserName).UserID, StartsLockout: true, ExpiresAt: now.AddDate(1, 0, 0)}
}
