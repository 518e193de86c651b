// Package job delivers mail and push messages in the background, at least once.
//
// A caller inserts a deliveries row in its own transaction. The relay assigns new rows to asynq
// tasks in batches, and a worker deletes each row once its gateway call succeeds. Redis holds only
// row IDs, so losing Redis delays deliveries and loses none.
package job

import (
	"cmp"
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"offramp/server/internal/encryption"
	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

const (
	workerCount   = 8
	maxRetryDelay = 2 * time.Minute
)

// Timing holds the intervals of the relay and the workers.
type Timing struct {
	// BatchDelay is the minimum time between relay passes, during which new deliveries form a batch.
	BatchDelay time.Duration
	// PollInterval is how often idle workers ask Redis for new and retried tasks.
	PollInterval time.Duration
	// RecoveryInterval is how often the relay enqueues tasks that Redis lost or never received.
	RecoveryInterval time.Duration
	// FirstRetryDelay doubles with each failed attempt, up to maxRetryDelay.
	FirstRetryDelay time.Duration
}

var defaultTiming = Timing{
	BatchDelay:       100 * time.Millisecond,
	PollInterval:     250 * time.Millisecond,
	RecoveryInterval: 5 * time.Second,
	FirstRetryDelay:  2 * time.Second,
}

// Config holds the dependencies of a Service.
type Config struct {
	DB    *gorm.DB
	Redis *redis.Client
	// RedisNamespace separates deployments that share a Redis server.
	RedisNamespace string
	// Cipher encrypts queued mail, which holds invitation and reset codes.
	Cipher *encryption.Cipher
	Mailer gateway.Mailer
	// Push is nil when no push gateway is configured.
	Push   gateway.PushGateway
	Now    func() time.Time
	Logger *slog.Logger
	// Timing defaults to the production intervals.
	Timing Timing
}

// Service queues deliveries and, while Run is active, sends them.
type Service struct {
	config      Config
	client      *asynq.Client
	wakeSignals chan struct{}
}

// NewService returns a Service without connecting to Redis.
func NewService(config Config) *Service {
	config.Timing = cmp.Or(config.Timing, defaultTiming)
	return &Service{
		config:      config,
		client:      asynq.NewClientFromRedisClient(config.Redis),
		wakeSignals: make(chan struct{}, 1),
	}
}

// Run relays and sends deliveries until ctx ends, then waits for the workers to stop.
func (s *Service) Run(ctx context.Context) {
	server := asynq.NewServerFromRedisClient(s.config.Redis, asynq.Config{
		Concurrency: workerCount,
		// One queue per kind keeps the backlog of a failing gateway from delaying the other gateway.
		Queues: map[string]int{
			s.getQueueName(model.DeliveryKindMail):             1,
			s.getQueueName(model.DeliveryKindPush):             1,
			s.getQueueName(model.DeliveryKindPushRegistration): 1,
		},
		TaskCheckInterval:        s.config.Timing.PollInterval,
		DelayedTaskCheckInterval: s.config.Timing.PollInterval,
		RetryDelayFunc:           s.computeRetryDelay,
		// asynq would log each failed poll during a Redis outage. The relay reports it instead.
		LogLevel: asynq.FatalLevel,
	})
	// ctx is not the server's BaseContext, because Shutdown would then not wait for a worker to record what it sent.
	handleTask := func(_ context.Context, task *asynq.Task) error { return s.processTask(ctx, task) }
	if err := server.Start(asynq.HandlerFunc(handleTask)); err != nil {
		s.config.Logger.Error("delivery workers did not start", "error", err)
		return
	}
	defer server.Shutdown()
	s.runRelay(ctx)
}

func (s *Service) getQueueName(kind model.DeliveryKind) string {
	return s.config.RedisNamespace + ":" + string(kind)
}

func (s *Service) computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxExponent = 16
	return min(s.config.Timing.FirstRetryDelay<<min(retryCount, maxExponent), maxRetryDelay)
}

// buildDelivery encodes message, a struct of package gateway.
func (s *Service) buildDelivery(kind model.DeliveryKind, message any) model.Delivery {
	// These structs hold only strings and UUIDs, so encoding cannot fail.
	payload, _ := json.Marshal(message)
	return model.Delivery{Kind: kind, Payload: payload, CreatedAt: s.config.Now()}
}
