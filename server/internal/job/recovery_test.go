package job_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/dev/sandbox"
	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
	"offramp/server/internal/model"
)

var errGatewayDown = errors.New("gateway is down")

func listDeliveries(server *apptest.Server) []model.Delivery {
	var deliveries []model.Delivery
	assert.NoError(server.T, server.DB.Find(&deliveries).Error)
	return deliveries
}

func waitForDeliveryCount(server *apptest.Server, expectedCount int) {
	apptest.WaitUntil(server.T, "the delivery count matches", func() bool { return len(listDeliveries(server)) == expectedCount })
}

// reviewNewCase causes two pushes: the arrival and the status change.
func reviewNewCase(agency *apptest.Agency) {
	agency.Coordinator.AdvanceCase(agency.Police.SubmitCase(), api.CaseStatusUnderReview)
}

func requireFinalPushCount(agency *apptest.Agency, expectedCount int) {
	waitForDeliveryCount(agency.Server, 0)
	require.Len(agency.Server.T, agency.Server.Messages.ListMessages(agency.Police.User.ID.String()), expectedCount)
}

func delayRetries(options *app.Options) {
	options.Tuning.JobTiming.FirstRetryDelay = time.Hour
}

func waitForRetryTask(server *apptest.Server, kind model.DeliveryKind) *asynq.TaskInfo {
	inspector := asynq.NewInspectorFromRedisClient(server.Redis)
	var tasks []*asynq.TaskInfo
	apptest.WaitUntil(server.T, "a task waits for its retry", func() bool {
		tasks, _ = inspector.ListRetryTasks(server.Config.RedisNamespace + ":" + string(kind))
		return len(tasks) > 0
	})
	return tasks[0]
}

func TestPushFollowsWhenTheGatewayRecovers(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.Push.SetError(errGatewayDown)

	reviewNewCase(agency)
	apptest.WaitUntil(t, "a retry fails", func() bool { return agency.Server.Push.CountFailures() > 2 })
	agency.Server.Push.SetError(nil)

	requireFinalPushCount(agency, 2)
}

func TestPushFollowsWhenRedisRecovers(t *testing.T) {
	t.Parallel()
	proxy := apptest.StartRedisProxy(t)
	agency := apptest.NewAgency(t, proxy.ConnectInstance)
	proxy.SetDown(true)

	reviewNewCase(agency)
	apptest.WaitUntil(t, "the relay fails", func() bool { return strings.Contains(agency.Server.Logs.String(), "relay failed") })
	proxy.SetDown(false)

	requireFinalPushCount(agency, 2)
}

func TestPushFollowsWhenRedisLosesItsData(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t, delayRetries)
	server := agency.Server
	server.Push.SetError(errGatewayDown)
	agency.Police.SubmitCase()
	waitForRetryTask(server, model.DeliveryKindPush)
	server.Push.SetError(nil)
	server.Stop()

	agency.Server = server.StartInstance()
	require.NoError(t, sandbox.DeleteRedisKeys(t.Context(), agency.Server.Redis, server.Config.RedisNamespace))

	requireFinalPushCount(agency, 1)
}

func TestTwoInstancesSendEachPushOnce(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	clients := []*apptest.Client{agency.Police, agency.Police.WithServer(agency.Server.StartInstance())}

	apptest.RunConcurrently(40, func(index int) api.Case { return clients[index%2].SubmitCase() })

	requireFinalPushCount(agency, 40)
}

func TestDeliveryIsDroppedAfterSevenDays(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	agency.Server.Push.SetError(errGatewayDown)
	agency.Police.SubmitCase()

	agency.Server.Clock.Advance(7*24*time.Hour + time.Second)

	requireFinalPushCount(agency, 0)
	assert.Contains(t, agency.Server.Logs.String(), "expired delivery dropped")
}
