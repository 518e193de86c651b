package outbox

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/cases"
	"offramp/server/internal/model"
)

// changedCaseSet collects the cases that the response of a batch returns.
type changedCaseSet struct {
	createdCases    []api.Case
	modifiedCaseIDs []uuid.UUID
	replayedCaseIDs []uuid.UUID
}

func (s *changedCaseSet) addModified(caseID *uuid.UUID) {
	if caseID != nil {
		s.modifiedCaseIDs = append(s.modifiedCaseIDs, *caseID)
	}
}

func (s *changedCaseSet) addReplayed(caseID *uuid.UUID) {
	if caseID != nil {
		s.replayedCaseIDs = append(s.replayedCaseIDs, *caseID)
	}
}

// loadCopies returns the current copy of each case once. A new case is read only if a later item changed it.
// A case that was only replayed has no audit entry from this request, so it is logged as a download.
func (s *changedCaseSet) loadCopies(ctx context.Context, service *cases.Service, actor model.Actor) ([]api.Case, error) {
	copies, err := service.LoadChangedCases(ctx, actor, s.modifiedCaseIDs)
	if err != nil {
		return nil, err
	}
	for _, createdCase := range s.createdCases {
		if !slices.Contains(s.modifiedCaseIDs, createdCase.ID) {
			copies = append(copies, createdCase)
		}
	}
	missingCaseIDs := slices.DeleteFunc(s.replayedCaseIDs, func(caseID uuid.UUID) bool {
		return slices.ContainsFunc(copies, func(loadedCase api.Case) bool { return loadedCase.ID == caseID })
	})
	replayedCases, err := service.DownloadCases(ctx, actor, missingCaseIDs)
	return append(copies, replayedCases...), err
}
