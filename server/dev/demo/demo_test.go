package demo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/dev/demo"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

// The subtests share one seeded agency, because seeding takes seconds.
func TestSeedAtTheStartOfAWeekAndMonth(t *testing.T) {
	server := apptest.NewServer(t)
	server.Clock.Set(time.Date(2027, time.February, 1, 8, 5, 0, 0, time.UTC))
	require.NoError(t, demo.Seed(t.Context(), server.App, server.CreateAgency().Admin.User.PasswordHash))
	clients := map[string]*apptest.Client{}
	for _, login := range demo.Logins {
		var user model.User
		require.NoError(t, server.DB.Where("email = ?", login.Email).Take(&user).Error)
		clients[login.Label] = server.SignInUser(user)
	}

	t.Run("gives both responders points, a streak and unread notifications", func(t *testing.T) {
		for _, label := range []string{"Police responder", "Fire responder"} {
			client := clients[label].WithTest(t)
			leaderboard := client.GetLeaderboard(api.LeaderboardPeriodWeek)
			assert.Positive(t, leaderboard.CurrentUser.Points, label)
			assert.Greater(t, leaderboard.Streak.Current, 1, label)
			assert.Positive(t, apptest.Decode[api.NotificationPage](client.Get("/notifications")).UnreadCount, label)
		}
	})

	t.Run("gives the police responder a case in every status", func(t *testing.T) {
		statuses := map[api.CaseStatus]bool{}
		for _, syncedCase := range apptest.Decode[api.SyncPage](clients["Police responder"].WithTest(t).Get("/sync?limit=200")).Cases {
			statuses[syncedCase.Status] = true
		}
		assert.Len(t, statuses, 6)
	})

	t.Run("has users in every state", func(t *testing.T) {
		for _, status := range []string{"active", "invited", "locked", "deactivated"} {
			assert.NotEmpty(t, apptest.Decode[api.UserPage](clients["Admin"].WithTest(t).Get("/users?status="+status)).Items, status)
		}
	})

	t.Run("has cases in every month of the chart", func(t *testing.T) {
		months := apptest.Decode[api.Outcomes](clients["Admin"].WithTest(t).Get("/outcomes")).Months
		require.NotEmpty(t, months)
		for _, month := range months {
			assert.Positive(t, month.CaseCount, month.Month)
		}
	})

	t.Run("records nothing in the future", func(t *testing.T) {
		var entryCount int64
		require.NoError(t, server.DB.Model(&model.AuditEntry{}).Where("at > ?", server.Clock.Now()).Count(&entryCount).Error)
		assert.Zero(t, entryCount)
	})
}
