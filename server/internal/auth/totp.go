package auth

import (
	"fmt"

	"github.com/pquerna/otp"
	"github.com/pquerna/otp/hotp"
	"github.com/pquerna/otp/totp"
	"gorm.io/gorm"

	"offramp/server/internal/model"
)

const (
	totpIssuer        = "Offramp"
	totpPeriodSeconds = 30
	// totpSkewStepCount allows for a phone's clock drift and for the time it takes to type a code.
	totpSkewStepCount = 1
)

// generateTOTPKey returns a new authenticator key and its secret encrypted for user.
func (s *Service) generateTOTPKey(user model.User) (*otp.Key, []byte, error) {
	key, err := totp.Generate(totp.GenerateOpts{Issuer: totpIssuer, AccountName: user.Email, Period: totpPeriodSeconds})
	if err != nil {
		return nil, nil, fmt.Errorf("generate TOTP key: %w", err)
	}
	return key, s.TOTPCipher.Encrypt([]byte(key.Secret()), user.ID[:]), nil
}

// consumeTOTPCode reports whether code is valid for a time step after the user's last accepted one,
// and stores that step. The caller holds the lock on user.
func (s *Service) consumeTOTPCode(tx *gorm.DB, user model.User, encryptedSecret []byte, code string) (bool, error) {
	secret, err := s.TOTPCipher.Decrypt(encryptedSecret, user.ID[:])
	if err != nil {
		s.Logger.Error("authenticator key is unreadable", "userId", user.ID, "error", err)
		return false, err
	}
	currentStep := s.Now().Unix() / totpPeriodSeconds
	for step := currentStep + totpSkewStepCount; step >= currentStep-totpSkewStepCount && step > user.LastTOTPStep; step-- {
		if hotp.Validate(code, uint64(step), string(secret)) {
			return true, tx.Model(&user).Update("last_totp_step", step).Error
		}
	}
	return false, nil
}
