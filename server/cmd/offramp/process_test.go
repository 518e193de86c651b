package main_test

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"syscall"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/apptest"
	"offramp/server/internal/gateway/smtptest"
)

var (
	binaryPath     string
	addressPattern = regexp.MustCompile(`"address":"([^"]+)"`)
)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "offramp-test-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "offramp")
	if output, err := exec.Command("go", "build", "-ldflags=-s", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build offramp: %v\n%s", err, output))
	}
	m.Run()
}

// installation is the production binary with its settings, an empty database and an SMTP server.
type installation struct {
	t          *testing.T
	variables  map[string]string
	smtpServer *smtptest.Server
}

func newInstallation(t *testing.T, smtpFailureReplies ...*smtp.SMTPError) *installation {
	smtpServer := smtptest.StartServer(t, smtpFailureReplies...)
	return &installation{t: t, smtpServer: smtpServer, variables: map[string]string{
		"DATABASE_URL":       apptest.CreateEmptyDatabase(t),
		"DATABASE_POOL_SIZE": "4",
		"REDIS_URL":          apptest.GetRedisURL(),
		"REDIS_NAMESPACE":    apptest.CreateRedisNamespace(t),
		"SESSION_SECRET":     uuid.NewString(),
		"ENCRYPTION_KEY":     uuid.NewString(),
		"HOST":               "127.0.0.1",
		"PORT":               "0",
		"TRUSTED_PROXIES":    "127.0.0.1",
		"SMTP_HOST":          smtpServer.Config.Host,
		"SMTP_PORT":          strconv.Itoa(smtpServer.Config.Port),
		"SMTP_SECURITY":      "none",
		"SMTP_FROM":          "offramp@example.org",
	}}
}

func (i *installation) buildCommand(arguments ...string) (*exec.Cmd, *apptest.LogBuffer) {
	command := exec.Command(binaryPath, arguments...)
	command.Env = os.Environ()
	for name, value := range i.variables {
		command.Env = append(command.Env, name+"="+value)
	}
	output := &apptest.LogBuffer{}
	command.Stdout, command.Stderr = output, output
	return command, output
}

// runCommand requires expectedExitCode and returns the command's output.
func (i *installation) runCommand(expectedExitCode int, arguments ...string) string {
	command, output := i.buildCommand(arguments...)
	err := command.Run()
	require.Equal(i.t, expectedExitCode, command.ProcessState.ExitCode(), "error=%v output=%s", err, output)
	return output.String()
}

// createAgency returns the invitation code of admin@example.org.
func (i *installation) createAgency() string {
	return apptest.FindAccountCode(i.t, i.runCommand(0, "create-agency",
		"--name", "Riverton Police", "--time-zone", "America/Denver", "--admin-name", "Alex Morgan", "--admin-email", "admin@example.org"))
}

// startServer returns the server's address and output. At the end of the test, SIGTERM must stop it with exit code 0.
func (i *installation) startServer() (string, *apptest.LogBuffer) {
	command, output := i.buildCommand("serve")
	require.NoError(i.t, command.Start())
	i.t.Cleanup(func() {
		assert.NoError(i.t, command.Process.Signal(syscall.SIGTERM))
		assert.NoError(i.t, command.Wait(), "output=%s", output)
	})
	apptest.WaitUntil(i.t, "the server logs its address", func() bool { return addressPattern.MatchString(output.String()) })
	return addressPattern.FindStringSubmatch(output.String())[1], output
}

// connectClient starts a server and returns a client at the trusted proxy's address.
func (i *installation) connectClient() *apptest.Client {
	address, _ := i.startServer()
	return apptest.NewClient(i.t, "http://"+address, http.DefaultClient)
}
