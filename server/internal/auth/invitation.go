package auth

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	// invitationBatchSize bounds the number of rendered mails in memory during an import.
	invitationBatchSize = 100
)

// IssuedInvitation is an invitation in clear text, which only its mail and the server commands show.
type IssuedInvitation struct {
	Email string
	Code  string
	Link  string
}

// IssueInvitations stores an invitation for each of users and queues its mail.
// The caller calls WakeWorkers after tx commits.
func (s *Service) IssueInvitations(tx *gorm.DB, agencyName string, users ...model.User) ([]IssuedInvitation, error) {
	var invitations []IssuedInvitation
	for batch := range slices.Chunk(users, invitationBatchSize) {
		var rows []model.AccountCode
		var mails []gateway.Mail
		for _, user := range batch {
			code, row := s.generateAccountCode(user.ID, model.CodePurposeInvitation, invitationLifetime)
			content := buildInvitationContent(agencyName, code)
			mail, err := renderMail(user, content)
			if err != nil {
				return nil, err
			}
			rows, mails = append(rows, row), append(mails, mail)
			invitations = append(invitations, IssuedInvitation{Email: user.Email, Code: code, Link: string(content.Link)})
		}
		if err := tx.Create(&rows).Error; err != nil {
			return nil, err
		}
		if err := s.Jobs.QueueMail(tx, mails...); err != nil {
			return nil, err
		}
	}
	return invitations, nil
}

// ResetCredentials returns user to the invited state: it revokes their access, clears their password,
// second factor, known devices and lockouts, and issues a new invitation. The caller holds the lock on user.
func (s *Service) ResetCredentials(tx *gorm.DB, agencyName string, user model.User) (IssuedInvitation, error) {
	err := tx.Model(&user).
		Updates(map[string]any{"password_hash": "", "mfa_method": "", "encrypted_totp_secret": nil, "last_totp_step": 0}).Error
	if err != nil {
		return IssuedInvitation{}, err
	}
	if err := s.RevokeAccess(tx, user.ID); err != nil {
		return IssuedInvitation{}, err
	}
	if err := tx.Where("user_id = ?", user.ID).Delete(&model.KnownDevice{}).Error; err != nil {
		return IssuedInvitation{}, err
	}
	if err := ClearFailures(tx, user.ID); err != nil {
		return IssuedInvitation{}, err
	}
	invitations, err := s.IssueInvitations(tx, agencyName, user)
	if err != nil {
		return IssuedInvitation{}, err
	}
	return invitations[0], nil
}
