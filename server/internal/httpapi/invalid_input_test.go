package httpapi_test

import (
	"encoding/base64"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/api"
	"offramp/server/internal/apptest"
)

const marker = "MARKER"

// extremeCursor is a well-formed cursor whose sort keys no page would produce.
var extremeCursor = base64.RawURLEncoding.EncodeToString(
	[]byte(`{"name":"\u0000","At":"0000-01-01T00:00:00+23:59","SubmittedAt":"9999-12-31T23:59:59-23:59"}`))

func newJSONBody(content string) apptest.RawBody {
	return apptest.RawBody{ContentType: "application/json", Content: content}
}

// sendInvalidInputs calls operation with malformed bodies, and with bad values in each field and parameter.
func sendInvalidInputs(client *apptest.Client, operation operation) []*apptest.Response {
	var responses []*apptest.Response
	var bodies []string
	if operation.body != nil {
		bodies = []string{"", "null", "[]", `{"` + marker, strings.Repeat("[", 20_000)}
	}
	for _, fieldName := range operation.fieldNames {
		for _, value := range []string{`"\u0000\ud800` + marker + `"`, `["` + marker + `", null]`, "-1", "1e999", "null"} {
			bodies = append(bodies, fmt.Sprintf("{%q: %s}", fieldName, value))
		}
	}
	for _, body := range bodies {
		responses = append(responses, client.Send(operation.method, operation.path, newJSONBody(body)))
	}
	for _, parameterName := range operation.parameterNames {
		for _, value := range []string{"", "%00%FF" + marker, "%zz" + marker, "-1", "99999999999999999999", "0000-01-01", "9999-12-31", extremeCursor} {
			responses = append(responses, client.Send(operation.method, operation.path+"?"+parameterName+"="+value, operation.body))
		}
	}
	if operation.hasRecordID {
		responses = append(responses, client.Send(operation.method, strings.Replace(operation.pathTemplate, "{id}", marker, 1), operation.body))
	}
	return responses
}

func TestInvalidInputCausesNoServerErrorAndIsNeverEchoed(t *testing.T) {
	t.Parallel()
	agency := apptest.NewAgency(t)

	for _, operation := range listOperations(t, agency) {
		client := agency.Server.NewClient()
		if operation.roles != nil {
			client = getClientsByRole(agency)[operation.roles[0]]
		}
		for _, response := range sendInvalidInputs(client, operation) {
			assert.Less(t, response.Status, http.StatusInternalServerError, response.String())
			assert.NotContains(t, fmt.Sprint(response.GetError()), marker, response.String())
		}
	}
	assert.NotContains(t, agency.Server.Logs.String(), marker)
}

func TestBodyLimitIsOneMebibyteAndFiveForAnImport(t *testing.T) {
	t.Parallel()
	client := apptest.NewAgency(t).Admin
	padContent := func(content string, byteCount int) string {
		blankLine := strings.Repeat(" ", 1000) + "\n"
		return (content + strings.Repeat(blankLine, byteCount/1000))[:byteCount]
	}
	const batch, directory = `{"items":[]}`, "name\nCrisis Center\n"

	client.Post("/outbox", newJSONBody(padContent(batch, 1<<20))).RequireStatus(http.StatusOK)
	client.Post("/outbox", newJSONBody(padContent(batch, 1<<20+1))).RequireStatus(http.StatusRequestEntityTooLarge)
	client.Post("/services/import", apptest.NewCSVBody(padContent(directory, 1<<20+1))).RequireStatus(http.StatusOK)
	client.Post("/services/import", apptest.NewCSVBody(padContent(directory, 5<<20+1))).RequireError(api.ErrorCodePayloadTooLarge)
}

func TestHugeBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	connection, err := net.Dial("tcp", strings.TrimPrefix(apptest.NewServer(t).URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	fmt.Fprint(connection, "POST /outbox HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000000000\r\n\r\n")

	response, err := io.ReadAll(connection)
	require.NoError(t, err)
	assert.Regexp(t, `(?s)^HTTP/1.1 413 .*"payload_too_large"`, string(response))
}

func TestCompressedAndNonJSONBodiesAreRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	form := apptest.RawBody{ContentType: "application/x-www-form-urlencoded", Content: "email=a@example.org&password=b"}

	client.WithHeader("Content-Encoding", "gzip").SendCredentials("a@example.org", "b").RequireStatus(http.StatusUnsupportedMediaType)
	client.Post("/auth/login", form).RequireStatus(http.StatusUnsupportedMediaType)
}

func TestInvalidDeviceIDIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	for _, deviceID := range []string{strings.Repeat("d", 65), "\xff"} {
		client.WithHeader("X-Device-Id", deviceID).SendCredentials("a@example.org", "b").RequireError(api.ErrorCodeInvalidRequest)
	}
}
