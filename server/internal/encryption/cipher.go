// Package encryption protects secrets that the database stores and the server must read back.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
)

const keyByteCount = 32

// ErrDecryption means that a ciphertext was altered or was encrypted under another key.
var ErrDecryption = errors.New("decryption failed: ENCRYPTION_KEY differs from the key that encrypted the value")

// Cipher is AES-256-GCM with random nonces.
type Cipher struct {
	aead cipher.AEAD
}

// DeriveKey returns a 256-bit key. Each purpose, such as "totp", gets an independent key from one secret.
func DeriveKey(secret, purpose string) ([]byte, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, purpose, keyByteCount)
	if err != nil {
		return nil, fmt.Errorf("derive key for purpose=%s: %w", purpose, err)
	}
	return key, nil
}

// NewCipher returns a Cipher under DeriveKey(secret, purpose).
func NewCipher(secret, purpose string) (*Cipher, error) {
	key, err := DeriveKey(secret, purpose)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt binds plaintext to additionalData, usually the ID of the row that stores the result.
func (c *Cipher) Encrypt(plaintext, additionalData []byte) []byte {
	return c.aead.Seal(nil, nil, plaintext, additionalData)
}

// Decrypt reverses Encrypt, or returns ErrDecryption.
func (c *Cipher) Decrypt(ciphertext, additionalData []byte) ([]byte, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, additionalData)
	if err != nil {
		return nil, ErrDecryption
	}
	return plaintext, nil
}
