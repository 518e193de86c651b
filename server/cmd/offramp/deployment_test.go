package main_test

import (
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

// enableTLS gives the server httptest's certificate for 127.0.0.1, and returns a client that trusts it.
func (i *installation) enableTLS() *http.Client {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	certificate := source.TLS.Certificates[0]
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(i.t, err)
	for variable, block := range map[string]*pem.Block{
		"TLS_CERT_FILE": {Type: "CERTIFICATE", Bytes: certificate.Certificate[0]},
		"TLS_KEY_FILE":  {Type: "PRIVATE KEY", Bytes: key},
	} {
		i.variables[variable] = filepath.Join(i.t.TempDir(), "tls.pem")
		require.NoError(i.t, os.WriteFile(i.variables[variable], pem.EncodeToMemory(block), 0o600))
	}
	i.variables["TRUSTED_PROXIES"] = ""
	return source.Client()
}

// startWebhookReceiver points variable at a receiver, and returns the request bodies that it has accepted.
func (i *installation) startWebhookReceiver(variable string) *apptest.LogBuffer {
	bodies := &apptest.LogBuffer{}
	receiver := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		// A request that the server's shutdown cuts short is not an event.
		if body, err := io.ReadAll(request.Body); err == nil {
			fmt.Fprintf(bodies, "%s\n", body)
		}
	}))
	i.t.Cleanup(receiver.Close)
	i.variables[variable], i.variables["WEBHOOK_SECRET"] = receiver.URL, uuid.NewString()
	return bodies
}

func (i *installation) waitForMailedCode(email string) string {
	var data []byte
	apptest.WaitUntil(i.t, "a mail reaches "+email, func() bool {
		for _, message := range i.smtpServer.ListMessages() {
			if slices.Contains(message.Recipients, email) {
				data = message.Data
			}
		}
		return data != nil
	})
	return apptest.FindAccountCode(i.t, string(data))
}

func TestNewAgencyGetsFromAnEmptyDatabaseToAPushedStatusChange(t *testing.T) {
	t.Parallel()
	installation := newInstallation(t)
	httpClient := installation.enableTLS()
	smsBodies, pushBodies := installation.startWebhookReceiver("SMS_WEBHOOK_URL"), installation.startWebhookReceiver("PUSH_WEBHOOK_URL")
	installation.createAgency()
	address, logs := installation.startServer()
	newClient := func() *apptest.Client { return apptest.NewClient(t, "https://"+address, httpClient) }
	admin, coordinator, responder := newClient(), newClient(), newClient()

	enrollAuthenticator(admin, installation.waitForMailedCode("admin@example.org"))
	admin.Post("/teams", api.TeamInput{Name: new("Patrol"), Discipline: new(api.DisciplinePolice)}).RequireStatus(http.StatusCreated)
	admin.Post("/services/import", apptest.NewCSVBody("Organization,Type\nHarbor House,shelter\n")).RequireStatus(http.StatusOK)
	admin.Post("/users/import", apptest.NewCSVBody("Name,Email,Role,Team\n"+
		"Dana Reyes,dana@example.org,responder,Patrol\nPriya Nair,priya@example.org,coordinator,Patrol\n")).RequireStatus(http.StatusOK)

	enrollAuthenticator(coordinator, installation.waitForMailedCode("priya@example.org"))
	enrollment := responder.AcceptInvitation(installation.waitForMailedCode("dana@example.org"), api.MFAMethodSMS, new("+12025550142"))
	responder.CompleteChallenge(apptest.Decode[api.Challenge](enrollment), apptest.FindSMSCode(t, smsBodies.String()))
	responder.Put("/devices", api.DeviceRegistration{PushToken: new("push-token")}).RequireStatus(http.StatusNoContent)

	caseID, service := uuid.New(), apptest.Decode[api.ServiceList](responder.Get("/services")).Items[0]
	responder.ApplyPayloads(api.CasePayload{
		ID: caseID, Discipline: api.DisciplinePolice, QueuedAt: time.Now(), EncounterAt: time.Now(), LocationNote: "Mill Street", Consent: true,
		RiskSuicide: new(1), RiskViolence: new(0), RiskMedical: new(0), Needs: []api.Need{api.NeedHousing}, Disposition: api.DispositionDiverted,
	}, api.ReferralPayload{ID: uuid.New(), CaseID: caseID, ServiceID: service.ID})
	coordinator.ApplyPayloads(api.StatusEventPayload{CaseID: caseID, From: api.CaseStatusSubmitted, To: api.CaseStatusUnderReview})

	apptest.WaitUntil(t, "the status change reaches the push webhook", func() bool {
		return strings.Contains(pushBodies.String(), fmt.Sprintf(`"caseId":%q,"status":"under_review"`, caseID))
	})
	assert.NotRegexp(t, "push-token|Mill Street", logs.String())
}
