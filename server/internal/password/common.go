package password

import (
	"encoding/json"
	"regexp"
	"slices"
	"strings"
	"sync"

	// The zxcvbn estimator keeps all of its dictionaries in memory, so only its password list is used.
	"github.com/ccojocar/zxcvbn-go/data"
)

// maxTrivialLength is the byte length up to which any base word is easy to guess.
const maxTrivialLength = 3

var (
	// suffixPattern matches the digits and symbols that people append, such as "123456789" or "2027!".
	suffixPattern    = regexp.MustCompile(`(12345)?\PL{1,6}$`)
	prefixPattern    = regexp.MustCompile(`^\d{1,6}`)
	separatorRemover = strings.NewReplacer(" ", "", "-", "", "_", "", ".", "")
	leetDecoder      = strings.NewReplacer("@", "a", "4", "a", "3", "e", "1", "i", "!", "i", "0", "o", "$", "s", "5", "s")

	domainTerms = []string{
		"offramp", "administrator", "admin", "coordinator", "responder", "firstresponder",
		"firefighter", "paramedic", "policeofficer", "changeme",
	}
	sequences = []string{
		"01234567890123456789", "98765432109876543210", "12345678910", "abcdefghijklmnopqrstuvwxyz",
		"zyxwvutsrqponmlkjihgfedcba", "qwertyuiopasdfghjklzxcvbnm", "mnbvcxzlkjhgfdsapoiuytrewq",
		"1q2w3e4r5t6y7u8i9o0p", "1qaz2wsx3edc4rfv5tgb", "qazwsxedcrfvtgbyhn", "!@#$%^&*()",
	}
)

var loadCommonPasswords = sync.OnceValue(func() []string {
	var asset struct{ List []string }
	if err := json.Unmarshal(data.MustAsset("data/Passwords.json"), &asset); err != nil {
		panic("decode the embedded password list: " + err.Error())
	}
	return asset.List
})

// isCommon reports whether password is a guessable word, also when that word is repeated,
// written with digits for letters, or given a short prefix or suffix.
func isCommon(password string, accountTerms []string) bool {
	text := normalizeWord(password)
	for _, variant := range []string{text, suffixPattern.ReplaceAllString(text, ""), prefixPattern.ReplaceAllString(text, "")} {
		word := findRepeatedUnit(variant)
		if isGuessableWord(word, accountTerms) || isGuessableWord(leetDecoder.Replace(word), accountTerms) {
			return true
		}
	}
	return false
}

func isGuessableWord(word string, accountTerms []string) bool {
	return len(word) <= maxTrivialLength ||
		slices.Contains(domainTerms, word) ||
		slices.Contains(loadCommonPasswords(), word) ||
		slices.ContainsFunc(accountTerms, func(term string) bool { return normalizeWord(term) == word }) ||
		slices.ContainsFunc(sequences, func(sequence string) bool { return strings.Contains(sequence, word) })
}

func normalizeWord(text string) string {
	return separatorRemover.Replace(strings.ToLower(text))
}

// findRepeatedUnit returns the shortest string whose repetition is text.
func findRepeatedUnit(text string) string {
	for length := 1; length <= len(text)/2; length++ {
		if strings.Repeat(text[:length], len(text)/length) == text {
			return text[:length]
		}
	}
	return text
}
