package auth

import (
	"context"
	"slices"

	"github.com/pquerna/otp"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

// GetInvitation describes the account that an invitation code belongs to.
func (s *Service) GetInvitation(ctx context.Context, code string) (api.Invitation, error) {
	db := s.DB.WithContext(ctx)
	user, err := s.findUserByCode(db, model.CodePurposeInvitation, code)
	if err != nil {
		return api.Invitation{}, err
	}
	var agency model.Agency
	if err := db.Where("id = ?", user.AgencyID).Take(&agency).Error; err != nil {
		return api.Invitation{}, err
	}
	return api.Invitation{
		Email:       user.Email,
		DisplayName: user.DisplayName,
		AgencyName:  agency.Name,
		Phone:       user.Phone,
		MFAMethods:  s.listMFAMethods(),
	}, nil
}

// AcceptInvitation starts an enrollment challenge that holds the chosen password and second factor.
// The account and its invitation stay unchanged until the challenge is answered.
func (s *Service) AcceptInvitation(ctx context.Context, acceptance api.InvitationAcceptance) (api.Challenge, error) {
	user, err := s.findUserByCode(s.DB.WithContext(ctx), model.CodePurposeInvitation, acceptance.Code)
	if err != nil {
		return api.Challenge{}, err
	}
	challenge := model.Challenge{UserID: user.ID, MFAMethod: acceptance.MFAMethod}
	if challenge.Phone, err = s.validateAcceptance(user, acceptance); err != nil {
		return api.Challenge{}, err
	}
	if challenge.PendingPasswordHash, err = s.Hasher.HashPassword(ctx, acceptance.Password); err != nil {
		return api.Challenge{}, err
	}
	var totpKey *otp.Key
	if acceptance.MFAMethod == api.MFAMethodTOTP {
		if totpKey, challenge.EncryptedTOTPSecret, err = s.generateTOTPKey(user); err != nil {
			return api.Challenge{}, err
		}
	}

	var smsCode string
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.lockUserWithCode(tx, user.ID, model.CodePurposeInvitation, acceptance.Code); err != nil {
			return err
		}
		if err := s.checkLockout(tx, getChallengeCounter(challenge)); err != nil {
			return err
		}
		smsCode, err = s.insertChallenge(tx, &challenge)
		return err
	})
	if err != nil {
		return api.Challenge{}, err
	}
	response, err := s.deliverChallenge(ctx, challenge, smsCode)
	if totpKey != nil {
		response.TOTPURI, response.TOTPSecret = new(totpKey.URL()), new(totpKey.Secret())
	}
	return response, err
}

// validateAcceptance returns the phone number that the account will have.
func (s *Service) validateAcceptance(user model.User, acceptance api.InvitationAcceptance) (string, error) {
	var validator validation.Validator
	checkNewPassword(&validator, "password", acceptance.Password, user.DisplayName, user.Email)
	phone := user.Phone
	if !slices.Contains(s.listMFAMethods(), acceptance.MFAMethod) {
		validator.AddError("mfaMethod", api.FieldErrorCodeInvalid, "is not offered by this server")
	} else if acceptance.MFAMethod == api.MFAMethodSMS && validator.RequirePresent("phone", acceptance.Phone != nil) {
		phone = validator.RequireE164Phone("phone", *acceptance.Phone)
	}
	return phone, validator.Err()
}

// completeEnrollment moves the credentials of the answered challenge to user and uses up the invitation.
func (s *Service) completeEnrollment(tx *gorm.DB, challenge model.Challenge, user model.User, origin Origin) error {
	err := tx.Model(&user).Updates(map[string]any{
		"password_hash":         challenge.PendingPasswordHash,
		"mfa_method":            challenge.MFAMethod,
		"phone":                 challenge.Phone,
		"encrypted_totp_secret": challenge.EncryptedTOTPSecret,
	}).Error
	if err != nil {
		return err
	}
	if err := s.RevokeAccess(tx, user.ID); err != nil {
		return err
	}
	return s.recordEvent(tx, user, origin, api.AuditEventTypeInvitationAccepted)
}

func (s *Service) listMFAMethods() []api.MFAMethod {
	if s.SMS == nil {
		return []api.MFAMethod{api.MFAMethodTOTP}
	}
	return []api.MFAMethod{api.MFAMethodTOTP, api.MFAMethodSMS}
}
