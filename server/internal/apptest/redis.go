package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/dev/sandbox"
)

// GetRedisURL returns the address of the Redis server that the tests use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// CreateRedisNamespace returns an unused namespace, whose keys the end of the test deletes.
func CreateRedisNamespace(t testing.TB) string {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err, "parse TEST_REDIS_URL")
	client := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	require.NoError(t, client.Ping(t.Context()).Err(), "the tests need Redis: start it, or set TEST_REDIS_URL")

	namespace := "offramp-test-" + rand.Text()
	t.Cleanup(func() { assert.NoError(t, sandbox.DeleteRedisKeys(context.Background(), client, namespace)) })
	return namespace
}
