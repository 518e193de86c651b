package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

func TestProfileDescribesTheSignedInUser(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	profile := apptest.Decode[api.Profile](agency.Fire.Get("/me"))

	assert.Equal(t, agency.Fire.User.ID, profile.ID)
}
