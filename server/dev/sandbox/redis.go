package sandbox

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"
)

const (
	queueSetKey   = "asynq:queues"
	scanBatchSize = 1000
)

// DeleteRedisKeys deletes the job queues of namespace, including the statistics that asynq keeps for 90 days.
func DeleteRedisKeys(ctx context.Context, client *redis.Client, namespace string) error {
	pipeline := client.Pipeline()
	keys := client.Scan(ctx, 0, "asynq:{"+namespace+":*", scanBatchSize).Iterator()
	for key := range keys.Vals(ctx) {
		pipeline.Del(ctx, key)
	}
	queueNames := client.SScan(ctx, queueSetKey, 0, namespace+":*", scanBatchSize).Iterator()
	for queueName := range queueNames.Vals(ctx) {
		pipeline.SRem(ctx, queueSetKey, queueName)
	}
	_, err := pipeline.Exec(ctx)
	return errors.Join(keys.Err(), queueNames.Err(), err)
}
