package model

import (
	"strings"

	"github.com/google/uuid"
)

const caseNumberDigitCount = 8

// ParseCaseNumber returns the inclusive range of the case IDs that caseNumber, such as 7F3A-91C2, names.
// Letter case, hyphens and spaces are ignored. ok is false unless 8 hex digits remain.
func ParseCaseNumber(caseNumber string) (firstID, lastID uuid.UUID, ok bool) {
	digits := strings.NewReplacer("-", "", " ", "").Replace(caseNumber)
	if len(digits) != caseNumberDigitCount {
		return uuid.Nil, uuid.Nil, false
	}
	firstID, err := uuid.Parse(digits + "-0000-0000-0000-000000000000")
	if err != nil {
		return uuid.Nil, uuid.Nil, false
	}
	return firstID, uuid.MustParse(digits + "-ffff-ffff-ffff-ffffffffffff"), true
}
