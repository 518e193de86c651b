package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/dev/sandbox"
	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
)

func withRoute(path string, handler fiber.Handler) apptest.Option {
	return func(options *app.Options) {
		options.HTTP.RegisterExtensions = func(router fiber.Router) { router.Get(path, handler) }
	}
}

func TestHealthAnswersGetAndHead(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	client.Get("/healthz").RequireStatus(http.StatusNoContent)
	client.Send(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func TestInstanceIsReadyWithOrWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	withoutRedis := server.StartInstance(func(options *app.Options) { options.Config.RedisURL = "unix://" + t.TempDir() + "/missing" })

	apptest.WaitUntil(t, "Redis is reachable", func() bool {
		return apptest.Decode[api.Readiness](server.NewClient().Get("/readyz")).RedisReachable
	})
	assert.False(t, apptest.Decode[api.Readiness](withoutRedis.NewClient().Get("/readyz")).RedisReachable)
}

func TestDatabaseOutageAnswers503AndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Police

	require.NoError(t, sandbox.DropDatabase(t.Context(), client.Server.Config.DatabaseURL))

	client.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	client.Get("/me").RequireError(api.ErrorCodeServiceUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestResponsesForbidCachingAndCrossOriginReads(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Police.WithHeader("Origin", "http://localhost:8081")

	for _, path := range []string{"/me", "/users", "/unknown"} {
		header := client.Get(path).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"), path)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
		assert.Empty(t, header.Get("Access-Control-Allow-Origin"), path)
	}
}

func TestRequestLogHoldsTheRequestIDButNoPathOrQuery(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Admin

	response := client.Get("/users?search=" + marker)
	client.Get("/" + marker).RequireError(api.ErrorCodeNotFound)

	logs := client.Server.Logs.String()
	assert.Contains(t, logs, fmt.Sprintf(`"requestId":%q,"method":"GET","route":"/users","status":200`, response.Header.Get("X-Request-Id")))
	assert.NotContains(t, logs, marker)
}

func TestPanicAnswers500WithoutDisclosingItsValue(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withRoute("/panic", func(*fiber.Ctx) error { panic(marker) }))

	response := server.NewClient().Get("/panic")

	response.RequireError(api.ErrorCodeInternalError)
	assert.Contains(t, server.Logs.String(), "server_test.go")
	assert.NotContains(t, response.String()+server.Logs.String(), marker)
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	requestStarted := make(chan struct{})
	server := apptest.NewServer(t, withRoute("/slow", func(c *fiber.Ctx) error {
		shutdownStarted := c.Context().Done()
		close(requestStarted)
		<-shutdownStarted
		return c.UserContext().Err()
	}))
	go func() {
		<-requestStarted
		server.Stop()
	}()

	server.NewClient().Get("/slow").RequireStatus(http.StatusOK)
}
