package servicedirectory

import (
	"cmp"
	"regexp"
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

var valueFormatting = regexp.MustCompile(`[^\pL\pN;]+`)

var inactiveValues = []string{"no", "n", "false", "0", "inactive", "closed", "temporarily closed", "defunct"}

// importedService is the merge of the rows that share a serviceKey.
type importedService struct {
	// line is that of the first row.
	line int
	// service has no categories if no row names one.
	service model.Service
}

// serviceKey identifies a service in an import, ignoring letter case and spacing.
type serviceKey struct {
	name    string
	address string
}

func buildServiceKey(name, address string) serviceKey {
	return serviceKey{
		name:    strings.ToLower(validation.SanitizeLine(name)),
		address: strings.ToLower(validation.SanitizeLine(address)),
	}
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
	categories := mergeCategories(service.Categories, parseCategories(row.GetCell("categories")))
	validator := row.NewValidator()
	applyInput(validator, &service, api.ServiceInput{
		Name:       new(cmp.Or(service.Name, row.GetCell("name"))),
		Categories: addDefaultCategory(categories),
		Phone:      new(appendValue(service.Phone, strings.ReplaceAll(row.GetCell("phone"), "\n", valueSeparator))),
		Hours:      new(appendValue(service.Hours, row.GetCell("hours"))),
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

// appendValue adds value to list unless list holds it, ignoring letter case, spaces and punctuation.
func appendValue(list, value string) string {
	if list == "" {
		return value
	}
	if value == "" || strings.Contains(normalizeList(list), normalizeList(value)) {
		return list
	}
	return list + valueSeparator + value
}

// normalizeList delimits every value on both sides, so that 211 is not found inside 555-0211.
func normalizeList(list string) string {
	return ";" + valueFormatting.ReplaceAllString(strings.ToLower(list), "") + ";"
}
