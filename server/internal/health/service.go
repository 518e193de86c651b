// Package health reports whether the server's dependencies are reachable.
package health

import (
	"context"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

const (
	databaseTimeout = 2 * time.Second
	// redisTimeout is short, so that an outage of Redis does not fail a load balancer's probe.
	redisTimeout = 500 * time.Millisecond
)

// Service probes PostgreSQL and Redis.
type Service struct {
	DB    *gorm.DB
	Redis *redis.Client
}

// CheckReadiness returns service_unavailable without PostgreSQL. The API works without Redis.
func (s *Service) CheckReadiness(ctx context.Context) (api.Readiness, error) {
	databaseContext, cancelDatabaseProbe := context.WithTimeout(ctx, databaseTimeout)
	defer cancelDatabaseProbe()
	if err := s.DB.WithContext(databaseContext).Exec("SELECT 1").Error; err != nil {
		return api.Readiness{}, apperror.New(api.ErrorCodeServiceUnavailable, "PostgreSQL is unreachable")
	}
	redisContext, cancelRedisProbe := context.WithTimeout(ctx, redisTimeout)
	defer cancelRedisProbe()
	return api.Readiness{RedisReachable: s.Redis.Ping(redisContext).Err() == nil}, nil
}
