package servicedirectory

import (
	"regexp"
	"strings"

	"offramp/server/api"
)

var (
	categorySeparator = regexp.MustCompile(`[,;/|&+\n]|\band\b`)
	wordSeparator     = regexp.MustCompile(`[^\pL\pN]+`)
	genericSuffix     = regexp.MustCompile(` (services?|programs?|cent(er|re)s?|assistance|support)$`)
)

// needsByKeyword lists the keywords that name a need anywhere in a category, as in "emergency shelter".
var needsByKeyword = []struct {
	keywords *regexp.Regexp
	need     api.Need
}{
	{regexp.MustCompile(`\b(mental|behaviou?ral|psych|suicid|crisis (line|hotline|stabili[sz]ation|intervention)|mobile crisis)`), api.NeedMentalHealth},
	{regexp.MustCompile(`\b(substance|addiction|alcohol|detox|opioid|methadone|sober|harm reduction|chemical dependency|drug (abuse|treatment|rehab))`), api.NeedSubstanceUse},
	{regexp.MustCompile(`\b((re)?housing|shelter|homeless|rent(al)?\b)`), api.NeedHousing},
	{regexp.MustCompile(`\b(medical|dental|(primary|urgent) care|physical health)`), api.NeedMedical},
	{regexp.MustCompile(`\b(food|meal|pantry|pantries|soup kitchen|nutrition|groceries)`), api.NeedFood},
}

// needsByCategory lists the words that name a need only on their own: "counseling", but not "credit counseling".
var needsByCategory = map[string]api.Need{
	"counseling": api.NeedMentalHealth, "counselling": api.NeedMentalHealth, "crisis": api.NeedMentalHealth,
	"therapy": api.NeedMentalHealth, "mh": api.NeedMentalHealth,
	"drug": api.NeedSubstanceUse, "drugs": api.NeedSubstanceUse, "recovery": api.NeedSubstanceUse,
	"rehab": api.NeedSubstanceUse, "sud": api.NeedSubstanceUse,
	"health": api.NeedMedical, "health care": api.NeedMedical, "healthcare": api.NeedMedical,
	"clinic": api.NeedMedical, "hospital": api.NeedMedical,
}

// parseCategories maps a cell such as "Shelter / Substance Abuse" to needs. An unknown category becomes other.
func parseCategories(cell string) []api.Need {
	var needs []api.Need
	for _, category := range categorySeparator.Split(strings.ToLower(cell), -1) {
		if category = strings.TrimSpace(wordSeparator.ReplaceAllString(category, " ")); category != "" {
			needs = append(needs, matchNeeds(category)...)
		}
	}
	return mergeCategories(needs)
}

func matchNeeds(category string) []api.Need {
	if need, isKnown := needsByCategory[genericSuffix.ReplaceAllString(category, "")]; isKnown {
		return []api.Need{need}
	}
	var needs []api.Need
	for _, entry := range needsByKeyword {
		if entry.keywords.MatchString(category) {
			needs = append(needs, entry.need)
		}
	}
	if len(needs) == 0 {
		return []api.Need{api.NeedOther}
	}
	return needs
}
