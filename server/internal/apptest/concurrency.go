package apptest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"offramp/server/api"
)

// WaitTimeout bounds every wait. Only a failing test reaches it.
const WaitTimeout = 30 * time.Second

const pollInterval = 5 * time.Millisecond

// WaitUntil polls isSatisfied, and stops the test if it is still false after WaitTimeout.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, WaitTimeout, pollInterval, "timed out waiting until %s", description)
}

// RunConcurrently calls operation callCount times at once and returns the results by index.
func RunConcurrently[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}

// CountErrorCodes counts responses by error code. Successful responses count under "".
func CountErrorCodes(responses []*Response) map[api.ErrorCode]int {
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[response.GetError().Code]++
	}
	return counts
}
