package validation

import (
	"strings"
	"unicode"
)

// SanitizeText drops NUL and the other control characters of multi-line text, except tabs and line
// breaks. Invalid UTF-8, such as a lone surrogate, becomes U+FFFD. Everything else is unchanged.
func SanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\r' && character != '\t' {
			return -1
		}
		return character
	}, text)
}

// SanitizeLine is SanitizeText for single-line text: it also trims the text
// and replaces each run of white space with one space.
func SanitizeLine(text string) string {
	return strings.Join(strings.Fields(SanitizeText(text)), " ")
}

// IsBlank reports whether text holds only white space.
func IsBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}
