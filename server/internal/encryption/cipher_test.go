package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/encryption"
)

func newCipher(t *testing.T, secret, purpose string) *encryption.Cipher {
	cipher, err := encryption.NewCipher(secret, purpose)
	require.NoError(t, err)
	return cipher
}

func TestDecryptReversesEncrypt(t *testing.T) {
	ciphertext := newCipher(t, "secret", "totp").Encrypt([]byte("plaintext"), []byte("row 1"))

	actual, err := newCipher(t, "secret", "totp").Decrypt(ciphertext, []byte("row 1"))

	require.NoError(t, err)
	assert.Equal(t, "plaintext", string(actual))
}

func TestDecryptFailsWithAnotherSecretPurposeOrRow(t *testing.T) {
	ciphertext := newCipher(t, "secret", "totp").Encrypt([]byte("plaintext"), []byte("row 1"))

	for _, input := range []struct{ secret, purpose, additionalData string }{
		{"other", "totp", "row 1"}, {"secret", "mail", "row 1"}, {"secret", "totp", "row 2"},
	} {
		_, err := newCipher(t, input.secret, input.purpose).Decrypt(ciphertext, []byte(input.additionalData))

		assert.ErrorIs(t, err, encryption.ErrDecryption, "%+v", input)
	}
}
