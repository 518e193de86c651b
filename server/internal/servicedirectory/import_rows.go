package servicedirectory

import (
	"cmp"
	"slices"
	"strings"

	"offramp/server/api"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
	"offramp/server/internal/validation"
)

const valueSeparator = "; "

var importColumns = []csvfile.Column{
	{Name: "name", IsRequired: true, Synonyms: []string{
		"service name", "organization", "organization name", "organisation", "organisation name", "provider",
		"provider name", "agency", "agency name", "program name", "program", "facility", "facility name",
		"resource", "resource name", "service",
	}},
	{Name: "categories", Synonyms: []string{
		"category", "needs", "need", "service categories", "service category", "type", "types",
		"service types", "service type", "type of service",
	}},
	{Name: "phone", Synonyms: []string{
		"phone number", "phone no", "phones", "telephone", "telephone number", "tel", "main phone",
		"contact phone", "contact number", "phone 1", "hotline",
	}},
	{Name: "hours", Synonyms: []string{
		"opening hours", "hours of operation", "operating hours", "business hours", "open hours", "schedule",
	}},
	{Name: "address", Synonyms: []string{
		"full address", "street address", "physical address", "address 1", "address line 1", "street", "location",
	}},
	{Name: "active", Synonyms: []string{"is active", "status"}},
}

// punctuationNormalizer makes "St. Mary’s" equal "St Mary's".
var punctuationNormalizer = strings.NewReplacer("’", "'", "‘", "'", "“", `"`, "”", `"`, "–", "-", "—", "-", ".", " ", ",", " ")

var inactiveValues = []string{"no", "n", "false", "0", "inactive", "closed", "temporarily closed", "defunct"}

// importedService is the merge of the rows that share a serviceKey.
type importedService struct {
	// line is that of the first row.
	line int
	// service has no categories if no row names one.
	service model.Service
}

// serviceKey identifies a service in an import, ignoring letter case, spacing and typographic punctuation.
type serviceKey struct {
	name    string
	address string
}

func buildServiceKey(name, address string) serviceKey {
	normalizeText := func(text string) string {
		return strings.ToLower(validation.SanitizeLine(punctuationNormalizer.Replace(text)))
	}
	return serviceKey{name: normalizeText(name), address: normalizeText(address)}
}

// mergeRows returns the services of rows in file order, and an error for each skipped row.
func mergeRows(rows []csvfile.Row) ([]*importedService, []api.ImportRowError) {
	var services []*importedService
	servicesByKey := map[serviceKey]*importedService{}
	rowErrors := []api.ImportRowError{}
	for _, row := range rows {
		key := buildServiceKey(row.GetCell("name"), row.GetCell("address"))
		imported, isRepeated := servicesByKey[key]
		if !isRepeated {
			imported = &importedService{line: row.Line}
		}
		merged, fieldErrors := mergeRow(imported.service, row)
		if len(fieldErrors) > 0 {
			rowErrors = append(rowErrors, row.BuildError(fieldErrors[0]))
			continue
		}
		imported.service = merged
		if !isRepeated {
			services, servicesByKey[key] = append(services, imported), imported
		}
	}
	return services, rowErrors
}

// mergeRow adds the categories, phone and hours of row to service, which is zero for a first row.
func mergeRow(service model.Service, row csvfile.Row) (model.Service, []api.FieldError) {
	validator := row.NewValidator()
	categoryText := validator.CheckText("categories", row.GetCell("categories"), validation.MaxNarrativeLength)
	if validator.Err() != nil {
		return service, validator.FieldErrors()
	}
	categories := mergeCategories(service.Categories, parseCategories(categoryText))
	applyInput(validator, &service, api.ServiceInput{
		Name:       new(cmp.Or(service.Name, row.GetCell("name"))),
		Categories: addDefaultCategory(categories),
		Phone:      new(appendValues(service.Phone, strings.ReplaceAll(row.GetCell("phone"), "\n", valueSeparator))),
		Hours:      new(appendValues(service.Hours, row.GetCell("hours"))),
		Address:    new(cmp.Or(service.Address, row.GetCell("address"))),
		Active:     new(service.Active || !slices.Contains(inactiveValues, strings.ToLower(row.GetCell("active")))),
	})
	service.Categories = categories
	return service, validator.FieldErrors()
}

func addDefaultCategory(categories []api.Need) []api.Need {
	if len(categories) == 0 {
		return []api.Need{api.NeedOther}
	}
	return categories
}

// appendValues adds the semicolon-separated values of cell that list lacks, ignoring letter case, spaces and punctuation.
func appendValues(list, cell string) string {
	if list == "" {
		return cell
	}
	isListed := map[string]bool{"": true}
	for value := range strings.SplitSeq(list, ";") {
		isListed[normalizeValue(value)] = true
	}
	values := []string{list}
	for value := range strings.SplitSeq(cell, ";") {
		if !isListed[normalizeValue(value)] {
			values = append(values, strings.TrimSpace(value))
		}
	}
	return strings.Join(values, valueSeparator)
}

func normalizeValue(value string) string {
	return wordSeparator.ReplaceAllString(strings.ToLower(value), "")
}
