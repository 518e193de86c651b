package httpapi_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
)

func withProxy(prefix string) apptest.Option {
	return func(options *app.Options) {
		options.HTTP.TrustedProxies = []netip.Prefix{netip.MustParsePrefix(prefix)}
		options.HTTP.RequiresProxy = true
	}
}

func withRateLimit(requestsPerMinute int) apptest.Option {
	return func(options *app.Options) { options.HTTP.AnonymousRequestsPerMinute = requestsPerMinute }
}

func requireLoggedAddress(server *apptest.Server, forwardedFor, expected string) {
	response := server.NewClient().WithHeader("X-Forwarded-For", forwardedFor).Get("/me")
	require.Regexp(server.T, response.Header.Get("X-Request-Id")+`.*"ipAddress":"`+expected+`"`, server.Logs.String())
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()

	requireLoggedAddress(apptest.NewServer(t), "203.0.113.7", "127.0.0.1")
}

func TestClientAddressIsTheLastOneThatTheProxiesAppended(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withProxy("127.0.0.0/8"))

	requireLoggedAddress(server, "198.51.100.1, 203.0.113.7", "203.0.113.7")
	requireLoggedAddress(server, "203.0.113.7:4711, 127.0.0.2", "203.0.113.7")
	requireLoggedAddress(server, "unknown", "127.0.0.1")
}

func TestOnlyProbesMayBypassTheProxy(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t, withProxy("127.0.0.2/32")).NewClient()

	client.SendCredentials("a@example.org", "b").RequireError(api.ErrorCodeForbidden)
	client.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestAnonymousRoutesShareOneRateLimitPerSubscriber(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t, withProxy("127.0.0.1/32"), withRateLimit(2)).NewClient()
	newClientAt := func(address string) *apptest.Client { return client.WithHeader("X-Forwarded-For", address) }
	newClientAt("2001:db8::1").SendWrongPasswords("a@example.org", 2)

	refusal := newClientAt("2001:db8::2").LookUpInvitation("code").RequireError(api.ErrorCodeRateLimited)

	assert.Positive(t, *refusal.RetryAfterSeconds)
	newClientAt("203.0.113.7").LookUpInvitation("code").RequireError(api.ErrorCodeInvalidCode)
}

func TestSignedInRequestsAndHealthChecksAreNotRateLimited(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)
	client := agency.Police.WithServer(agency.Server.StartInstance(withRateLimit(1)))

	for range 3 {
		client.Get("/sync").RequireStatus(http.StatusOK)
		client.Get("/healthz").RequireStatus(http.StatusNoContent)
	}
}
