package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// The figures are those of TestOutcomesMatchTheCalculatedFigures.
const expectedExport = "\uFEFF" + `section,name,from,to,caseCount,divertedCount,diversionRate,resolvedCount,medianResolutionDays,` +
	`referralCount,pendingCount,acceptedCount,declinedCount,noShowCount,completedCount
total,Cedar Falls Public Safety,2026-12-01,2026-12-31,5,3,0.6000,4,3.50,,,,,,
previous_period,Cedar Falls Public Safety,2026-10-31,2026-11-30,2,1,0.5000,1,4.00,,,,,,
arrestable_offense,Cedar Falls Public Safety,2026-12-01,2026-12-31,2,1,0.5000,,,,,,,,
team,Central Patrol,2026-12-01,2026-12-31,3,2,0.6667,3,2.00,,,,,,
team,Station 4,2026-12-01,2026-12-31,2,1,0.5000,1,5.00,,,,,,
month,2026-07,2026-07-01,2026-07-31,0,0,,,,,,,,,
month,2026-08,2026-08-01,2026-08-31,0,0,,,,,,,,,
month,2026-09,2026-09-01,2026-09-30,0,0,,,,,,,,,
month,2026-10,2026-10-01,2026-10-31,0,0,,,,,,,,,
month,2026-11,2026-11-01,2026-11-30,2,1,0.5000,,,,,,,,
month,2026-12,2026-12-01,2026-12-31,5,3,0.6000,,,,,,,,
disposition,diverted,2026-12-01,2026-12-31,3,,,,,,,,,,
disposition,arrested,2026-12-01,2026-12-31,1,,,,,,,,,,
disposition,transported,2026-12-01,2026-12-31,1,,,,,,,,,,
disposition,declined,2026-12-01,2026-12-31,0,,,,,,,,,,
need,mental_health,2026-12-01,2026-12-31,0,,,,,,,,,,
need,substance_use,2026-12-01,2026-12-31,0,,,,,,,,,,
need,housing,2026-12-01,2026-12-31,3,,,,,,,,,,
need,medical,2026-12-01,2026-12-31,2,,,,,,,,,,
need,food,2026-12-01,2026-12-31,2,,,,,,,,,,
need,other,2026-12-01,2026-12-31,0,,,,,,,,,,
service,Harbor,2026-12-01,2026-12-31,,,,,,3,1,0,1,0,1
service,Beacon,2026-12-01,2026-12-31,,,,,,2,0,1,0,1,0
`

func TestExportHoldsTheFiguresAndNothingElse(t *testing.T) {
	t.Parallel()

	response := createHistory(t).Admin.Get("/outcomes/export" + decemberQuery)

	assert.Equal(t, expectedExport, string(response.Body))
	assert.Len(t, response.DecodeCSV(), 23)
	assert.Contains(t, response.Header.Get("Content-Disposition"), "offramp-outcomes-2026-12-01-to-2026-12-31.csv")
}

func TestExportKeepsAFormulaInATeamNameAsText(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Admin.Patch("/teams/"+agency.FireTeamID.String(), api.TeamInput{Name: new("=1+1")})

	rows := agency.Admin.Get("/outcomes/export?teamId=" + agency.FireTeamID.String()).DecodeCSV()

	assert.Equal(t, "'=1+1", rows[0]["name"])
}

func TestExportIsLogged(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	agency.Admin.Get("/outcomes/export").RequireStatus(http.StatusOK)

	assert.Len(t, agency.ListAuditEntries(api.AuditEventTypeOutcomesExported), 1)
}
