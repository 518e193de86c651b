package auth

import (
	"crypto/rand"
	"math/big"
)

// generateRandomText returns length characters drawn uniformly from the ASCII string alphabet.
func generateRandomText(alphabet string, length int) string {
	text := make([]byte, length)
	for index := range text {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		text[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(text)
}
