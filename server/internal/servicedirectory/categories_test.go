package servicedirectory

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
)

func TestCategoryWordsMapToNeeds(t *testing.T) {
	for cell, expected := range map[string][]api.Need{
		"":                             nil,
		"mental_health; substance_use": {api.NeedMentalHealth, api.NeedSubstanceUse},
		"Emergency SHELTER/ housing":   {api.NeedHousing},
		"Drug and Alcohol":             {api.NeedSubstanceUse},
		"Behavioral Health Services":   {api.NeedMentalHealth},
		"Health Services\nFood pantry": {api.NeedMedical, api.NeedFood},
		"Counseling":                   {api.NeedMentalHealth},
		"Credit counseling":            {api.NeedOther},
		"Developmental, Parenting":     {api.NeedOther},
		"Legal | Meals":                {api.NeedOther, api.NeedFood},
	} {
		assert.Equal(t, expected, parseCategories(cell), "cell=%q", cell)
	}
}
