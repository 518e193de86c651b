package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/model"
)

func TestDayStartsAtTheTransitionWhenMidnightIsSkipped(t *testing.T) {
	location, err := time.LoadLocation("America/Havana")
	require.NoError(t, err)

	actual := model.GetDayStart(time.Date(2024, time.March, 10, 0, 0, 0, 0, time.UTC), location)

	assert.Equal(t, "2024-03-10T01:00:00-04:00", actual.Format(time.RFC3339))
}
