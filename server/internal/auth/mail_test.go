package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/model"
)

func TestHTMLMailEscapesNames(t *testing.T) {
	mail, err := renderMail(model.User{DisplayName: "<b>Jo</b>"}, buildInvitationContent("Fire & Rescue", "7KQM-X2PD-9RTW"))

	require.NoError(t, err)
	assert.Contains(t, mail.HTMLBody, "Hello &lt;b&gt;Jo&lt;/b&gt;,")
	assert.Contains(t, mail.HTMLBody, "Fire &amp; Rescue has invited you")
	assert.Contains(t, mail.TextBody, "Fire & Rescue has invited you")
}

func TestBothMailBodiesHoldTheAppLink(t *testing.T) {
	const link = "offramp://reset-password?code=7KQM-X2PD-9RTW"

	mail, err := renderMail(model.User{}, buildPasswordResetContent("7KQM-X2PD-9RTW"))

	require.NoError(t, err)
	assert.Contains(t, mail.HTMLBody, `href="`+link+`"`)
	assert.Contains(t, mail.TextBody, link)
}
