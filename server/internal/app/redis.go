package app

import (
	"errors"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

const (
	redisDialTimeout = time.Second
	redisPoolSize    = 8
)

// disableRedisLogging stops go-redis from printing each failed dial. The job relay logs an outage instead.
var disableRedisLogging = sync.OnceFunc(logging.Disable)

// newRedisClient returns a client that connects on first use and fails fast while Redis is down.
func newRedisClient(redisURL string) (*redis.Client, error) {
	disableRedisLogging()
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's message quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must be a URL such as redis://127.0.0.1:6379")
	}
	options.DialTimeout = redisDialTimeout
	options.DialerRetries = 1
	options.MaxRetries = 1
	options.PoolSize = redisPoolSize
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
