package auth

import (
	"errors"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

var errUnauthenticated = apperror.New(api.ErrorCodeUnauthenticated, "bearer token is missing or invalid")

func (s *Service) signToken(session model.Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
}

// parseSessionID verifies token's signature and returns the session that it names. It accepts an expired
// token, because the session's row decides which refusal applies: the phone keeps its downloaded cases
// after expiry but deletes them after revocation or deactivation.
func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	// The parser checks claims only after the signature, so ErrTokenExpired implies a valid signature.
	if err != nil && !errors.Is(err, jwt.ErrTokenExpired) {
		return uuid.Nil, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, errUnauthenticated
	}
	return sessionID, nil
}
