// Package password holds the password policy and password hashing.
package password

import (
	"context"
	"crypto/rand"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

// Hasher runs bcrypt on at most half of the CPUs, so a burst of sign-ins cannot starve other requests.
type Hasher struct {
	cost      int
	dummyHash string
	semaphore *semaphore.Weighted
}

// NewHasher returns a Hasher with the given bcrypt cost.
func NewHasher(ctx context.Context, cost int) (*Hasher, error) {
	hasher := &Hasher{cost: cost, semaphore: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
	var err error
	hasher.dummyHash, err = hasher.HashPassword(ctx, rand.Text())
	return hasher, err
}

// HashPassword returns the salted hash of password.
func (h *Hasher) HashPassword(ctx context.Context, password string) (string, error) {
	if err := h.semaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer h.semaphore.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches hash. An empty hash matches nothing but takes
// as long as any other, so the duration does not reveal whether an account exists.
func (h *Hasher) VerifyPassword(ctx context.Context, hash, password string) (bool, error) {
	if err := h.semaphore.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer h.semaphore.Release(1)
	if hash == "" {
		hash = h.dummyHash
	}
	err := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password))
	// bcrypt ignores everything after maxByteCount.
	return err == nil && len(password) <= maxByteCount, nil
}
