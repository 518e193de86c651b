package auth

import (
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const (
	// accountCodeAlphabet leaves out 0, 1, I and O, which are easy to mistype. A code holds 60 bits.
	accountCodeAlphabet    = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	accountCodeGroupCount  = 3
	accountCodeGroupLength = 4
)

// generateAccountCode returns a code such as 7KQM-X2PD-9RTW and the row that stores its hash.
func (s *Service) generateAccountCode(userID uuid.UUID, purpose model.CodePurpose, lifetime time.Duration) (string, model.AccountCode) {
	groups := make([]string, accountCodeGroupCount)
	for index := range groups {
		groups[index] = generateRandomText(accountCodeAlphabet, accountCodeGroupLength)
	}
	code := strings.Join(groups, "-")
	return code, model.AccountCode{
		CodeHash:  s.hashAccountCode(purpose, code),
		UserID:    userID,
		Purpose:   purpose,
		ExpiresAt: s.Now().Add(lifetime),
	}
}

// hashAccountCode ignores letter case, spaces and hyphens.
func (s *Service) hashAccountCode(purpose model.CodePurpose, code string) []byte {
	groups := strings.FieldsFunc(strings.ToUpper(code), func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Dash)
	})
	return s.computeHash(string(purpose), strings.Join(groups, ""))
}

// findUserByCode returns the user to whom the unexpired code was mailed, or invalid_code.
func (s *Service) findUserByCode(db *gorm.DB, purpose model.CodePurpose, code string) (model.User, error) {
	var user model.User
	err := db.Joins("JOIN account_codes ON account_codes.user_id = users.id").
		Where("code_hash = ? AND expires_at > ?", s.hashAccountCode(purpose, code), s.Now()).
		Take(&user).Error
	return user, apperror.ReplaceNotFound(err, errInvalidCode)
}

// lockUserWithCode locks userID and returns invalid_code if code was used or replaced in the meantime.
func (s *Service) lockUserWithCode(tx *gorm.DB, userID uuid.UUID, purpose model.CodePurpose, code string) error {
	if _, err := lockUser(tx, userID); err != nil {
		return err
	}
	_, err := s.findUserByCode(tx, purpose, code)
	return err
}
