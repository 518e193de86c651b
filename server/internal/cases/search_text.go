package cases

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"offramp/server/internal/model"
)

const trigramLength = 3

// normalizeSearchText returns the words of text in lower case, without accents or apostrophes,
// separated by single spaces. The result holds no LIKE metacharacter.
func normalizeSearchText(text string) string {
	foldedText := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character) || character == '\'' || character == '’':
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(foldedText), " ")
}

// buildSearchEntry returns false for a case with neither a subject name nor an incident number.
// A space precedes every word of the entry, so that a pattern can match the start of a word.
func buildSearchEntry(record model.Case) (model.CaseSearchEntry, bool) {
	entry := model.CaseSearchEntry{AgencyID: record.AgencyID, SubmittedAt: record.SubmittedAt, CaseID: record.ID}
	for _, value := range []*string{record.SubjectName, record.IncidentNumber} {
		if value != nil {
			entry.SearchText += " " + normalizeSearchText(*value)
		}
	}
	return entry, entry.SearchText != ""
}

// buildSearchPatterns returns one LIKE pattern per term of query. A term shorter than a trigram
// matches the start of a word only, since the index cannot find it elsewhere.
func buildSearchPatterns(query string) []string {
	var patterns []string
	for field := range strings.FieldsSeq(query) {
		term := normalizeSearchText(field)
		if term == "" {
			continue
		}
		if utf8.RuneCountInString(term) < trigramLength {
			term = " " + term
		}
		patterns = append(patterns, "%"+term+"%")
	}
	return patterns
}
