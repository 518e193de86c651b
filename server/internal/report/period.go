package report

import (
	"fmt"
	"time"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/model"
)

const (
	defaultDayCount = 30
	minYear         = 1900
	maxYearCount    = 200
	minMonthCount   = 6
)

// period is an inclusive range of calendar days in location. from and to are at midnight UTC,
// so date arithmetic is free of daylight saving changes.
type period struct {
	from, to time.Time
	location *time.Location
}

func parsePeriod(params api.GetOutcomesParams, now time.Time, location *time.Location) (period, error) {
	result := period{to: model.GetDayStart(now.In(location), time.UTC), location: location}
	if params.To != nil {
		result.to = params.To.Time
	}
	result.from = result.to.AddDate(0, 0, 1-defaultDayCount)
	if params.From != nil {
		result.from = params.From.Time
	}
	if result.from.Year() < minYear {
		return period{}, apperror.NewFieldError("from", api.FieldErrorCodeInvalid, fmt.Sprintf("must not be before %d", minYear))
	}
	if result.to.Before(result.from) {
		return period{}, apperror.NewFieldError("to", api.FieldErrorCodeInvalid, "must not be before from")
	}
	if result.to.After(result.from.AddDate(maxYearCount, 0, 0)) {
		return period{}, apperror.NewFieldError("to", api.FieldErrorCodeTooLong, fmt.Sprintf("must be at most %d years after from", maxYearCount))
	}
	return result, nil
}

// getBounds returns the first instant of the period and the first instant after it.
func (p period) getBounds() (start, end time.Time) {
	return model.GetDayStart(p.from, p.location), model.GetDayStart(p.to.AddDate(0, 0, 1), p.location)
}

// getPreviousPeriod returns the period of equal length that ends the day before p.
func (p period) getPreviousPeriod() period {
	to := p.from.AddDate(0, 0, -1)
	return period{from: to.Add(p.from.Sub(p.to)), to: to, location: p.location}
}

// listMonths returns the whole calendar months that overlap p, oldest first, extended back to minMonthCount.
func (p period) listMonths() []period {
	firstMonth, lastMonth := getMonthStart(p.from), getMonthStart(p.to)
	if extendedMonth := lastMonth.AddDate(0, 1-minMonthCount, 0); extendedMonth.Before(firstMonth) {
		firstMonth = extendedMonth
	}
	var months []period
	for month := firstMonth; !month.After(lastMonth); month = month.AddDate(0, 1, 0) {
		months = append(months, period{from: month, to: month.AddDate(0, 1, -1), location: p.location})
	}
	return months
}

func getMonthStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.Day())
}
