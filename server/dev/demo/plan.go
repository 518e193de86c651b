package demo

import (
	"math/rand/v2"
	"time"

	"offramp/server/api"
	"offramp/server/internal/model"
)

const (
	day = 24 * time.Hour
	// todayCaseCount cases fall after midnight, so the rankings are populated on a Monday or a 1st too.
	todayCaseCount   = 8
	policeStreakDays = 6
	fireRotaDays     = 3
)

// statusesByAgeDays gives a recent case its status. An older case has ended.
var statusesByAgeDays = []api.CaseStatus{
	api.CaseStatusSubmitted, api.CaseStatusUnderReview, api.CaseStatusReferred, api.CaseStatusInProgress,
	api.CaseStatusInProgress, api.CaseStatusResolved,
}

// casePlan says who files a case and when, and the status that it has reached by now.
type casePlan struct {
	responder   model.Actor
	coordinator model.Actor
	queuedAt    time.Time
	status      api.CaseStatus
	isDiverted  bool
}

func pickElement[Element any](random *rand.Rand, elements ...Element) Element {
	return elements[random.IntN(len(elements))]
}

// planCases returns the same history for every run, relative to now. The diversion rate rises over time.
func planCases(staff staff, now time.Time) []casePlan {
	random := rand.New(rand.NewPCG(7, 12))
	responders, coordinators := staff.listActiveActors(api.RoleResponder), staff.listActiveActors(api.RoleCoordinator)
	policeLogin, fireLogin := staff.findActor(policeLoginName), staff.findActor(fireLoginName)
	midnight := time.Date(now.Year(), now.Month(), now.Day(), 0, 0, 0, 0, now.Location())
	var plans []casePlan
	addPlan := func(responder model.Actor, ageDays int, status api.CaseStatus) {
		queuedAt := midnight.AddDate(0, 0, -ageDays).Add(pickDuration(random, 7*time.Hour, 22*time.Hour))
		if ageDays == 0 {
			queuedAt = midnight.Add(pickDuration(random, now.Sub(midnight)/2, now.Sub(midnight)))
		}
		plans = append(plans, casePlan{
			responder: responder, coordinator: pickElement(random, coordinators...), queuedAt: queuedAt, status: status,
			isDiverted: random.Float64() < 0.7-0.24*float64(ageDays)/historyDayCount,
		})
	}
	for ageDays := historyDayCount; ageDays >= 0; ageDays-- {
		caseCount := 1 + random.IntN(2)
		if ageDays == 0 {
			caseCount = todayCaseCount
		} else if ageDays <= 30 {
			caseCount += 2
		}
		for range caseCount {
			addPlan(pickElement(random, responders...), ageDays, pickStatus(random, ageDays))
		}
		if ageDays < policeStreakDays || ageDays%11 == 0 {
			addPlan(policeLogin, ageDays, pickStatus(random, ageDays))
		}
		if ageDays <= 30 && ageDays%fireRotaDays == 0 {
			addPlan(fireLogin, ageDays, pickStatus(random, ageDays))
		}
	}
	// One case shows as waiting in the queue, and the police login has a closed one on the phone.
	addPlan(pickElement(random, responders...), 2, api.CaseStatusSubmitted)
	addPlan(policeLogin, 14, api.CaseStatusClosedNoContact)
	return plans
}

func pickStatus(random *rand.Rand, ageDays int) api.CaseStatus {
	if ageDays < len(statusesByAgeDays) {
		return statusesByAgeDays[ageDays]
	}
	if random.IntN(6) == 0 {
		return api.CaseStatusClosedNoContact
	}
	return api.CaseStatusResolved
}

func pickDuration(random *rand.Rand, minimum, maximum time.Duration) time.Duration {
	return minimum + time.Duration(random.Float64()*float64(maximum-minimum))
}
