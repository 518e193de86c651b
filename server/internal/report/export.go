package report

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"strconv"
	"time"

	"offramp/server/api"
	"offramp/server/internal/audit"
	"offramp/server/internal/csvfile"
	"offramp/server/internal/model"
)

// The export is one table, so a spreadsheet can filter it by section. A row fills the columns that apply to it.
var exportHeader = []string{
	"section", "name", "from", "to", "caseCount", "divertedCount", "diversionRate", "resolvedCount", "medianResolutionDays",
	"referralCount", "pendingCount", "acceptedCount", "declinedCount", "noShowCount", "completedCount",
}

// exportRow maps a column of exportHeader to its cell.
type exportRow map[string]string

// ExportOutcomes returns the figures of GetOutcomes as CSV, and logs the export.
func (s *Service) ExportOutcomes(ctx context.Context, actor model.Actor, params api.ExportOutcomesParams) (csvfile.Export, error) {
	outcomes, err := s.GetOutcomes(ctx, actor, api.GetOutcomesParams(params))
	if err != nil {
		return csvfile.Export{}, err
	}
	scopeName := actor.AgencyName
	if params.TeamID != nil {
		scopeName = outcomes.Teams[0].Name
	}
	rows := buildExportRows(outcomes, scopeName)
	var content bytes.Buffer
	if err := writeRows(csvfile.NewWriter(&content), rows); err != nil {
		return csvfile.Export{}, fmt.Errorf("write outcomes: %w", err)
	}
	entry := audit.NewEntry(actor, api.AuditEventTypeOutcomesExported, s.Now())
	entry.TargetID = params.TeamID
	if err := audit.Record(s.DB.WithContext(ctx), entry); err != nil {
		return csvfile.Export{}, err
	}
	fileName := fmt.Sprintf("offramp-outcomes-%s-to-%s.csv", outcomes.From, outcomes.To)
	return csvfile.Export{FileName: fileName, RowCount: len(rows), Body: io.NopCloser(&content)}, nil
}

func buildExportRows(outcomes api.Outcomes, scopeName string) []exportRow {
	var rows []exportRow
	addRow := func(section, name string, rowPeriod period) exportRow {
		row := exportRow{"section": section, "name": name, "from": rowPeriod.from.Format(time.DateOnly), "to": rowPeriod.to.Format(time.DateOnly)}
		rows = append(rows, row)
		return row
	}
	reportPeriod := period{from: outcomes.From.Time, to: outcomes.To.Time}
	addRow("total", scopeName, reportPeriod).setTotals(outcomes.AgencyTotals)
	addRow("previous_period", scopeName, reportPeriod.getPreviousPeriod()).setTotals(outcomes.PreviousTotals)
	offenses := outcomes.ArrestableOffense
	addRow("arrestable_offense", scopeName, reportPeriod).setDiversion(offenses.CaseCount, offenses.DivertedCount, offenses.DiversionRate)
	for _, team := range outcomes.Teams {
		row := addRow("team", team.Name, reportPeriod)
		row.setDiversion(team.CaseCount, team.DivertedCount, team.DiversionRate)
		row.setResolution(team.ResolvedCount, team.MedianResolutionDays)
	}
	for index, monthPeriod := range reportPeriod.listMonths() {
		month := outcomes.Months[index]
		addRow("month", month.Month, monthPeriod).setDiversion(month.CaseCount, month.DivertedCount, month.DiversionRate)
	}
	for _, count := range outcomes.Dispositions {
		addRow("disposition", string(count.Disposition), reportPeriod).setCount("caseCount", count.CaseCount)
	}
	for _, count := range outcomes.Needs {
		addRow("need", string(count.Need), reportPeriod).setCount("caseCount", count.CaseCount)
	}
	for _, service := range outcomes.Services {
		addRow("service", service.Name, reportPeriod).setReferrals(service)
	}
	return rows
}

func (r exportRow) setTotals(totals api.OutcomeTotals) {
	r.setDiversion(totals.CaseCount, totals.DivertedCount, totals.DiversionRate)
	r.setResolution(totals.ResolvedCount, totals.MedianResolutionDays)
}

func (r exportRow) setDiversion(caseCount, divertedCount int, diversionRate *float64) {
	r.setCount("caseCount", caseCount)
	r.setCount("divertedCount", divertedCount)
	if diversionRate != nil {
		r["diversionRate"] = fmt.Sprintf("%.4f", *diversionRate)
	}
}

func (r exportRow) setResolution(resolvedCount int, medianDays *float64) {
	r.setCount("resolvedCount", resolvedCount)
	if medianDays != nil {
		r["medianResolutionDays"] = fmt.Sprintf("%.2f", *medianDays)
	}
}

func (r exportRow) setReferrals(service api.ServiceOutcomes) {
	r.setCount("referralCount", service.ReferralCount)
	r.setCount("pendingCount", service.PendingCount)
	r.setCount("acceptedCount", service.AcceptedCount)
	r.setCount("declinedCount", service.DeclinedCount)
	r.setCount("noShowCount", service.NoShowCount)
	r.setCount("completedCount", service.CompletedCount)
}

func (r exportRow) setCount(column string, count int) {
	r[column] = strconv.Itoa(count)
}

func writeRows(writer *csvfile.Writer, rows []exportRow) error {
	if err := writer.WriteRow(exportHeader...); err != nil {
		return err
	}
	for _, row := range rows {
		cells := make([]string, len(exportHeader))
		for index, column := range exportHeader {
			cells[index] = row[column]
		}
		if err := writer.WriteRow(cells...); err != nil {
			return err
		}
	}
	return writer.Flush()
}
