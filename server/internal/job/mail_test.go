package job_test

import (
	"context"
	"errors"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/app"
	"offramp/server/internal/apptest"
	"offramp/server/internal/gateway"
	"offramp/server/internal/gateway/smtptest"
	"offramp/server/internal/model"
)

const secretText = "SECRET-CODE"

// mailerFunc is a gateway.Mailer whose behavior a test defines.
type mailerFunc func(ctx context.Context, mail gateway.Mail) error

func (send mailerFunc) SendMail(ctx context.Context, mail gateway.Mail) error { return send(ctx, mail) }

// interceptMail runs intercept before each send. A mail reaches the fake mailer only if it returns nil.
func interceptMail(intercept mailerFunc) apptest.Option {
	return func(options *app.Options) {
		fakeMailer := options.Gateways.Mailer
		options.Gateways.Mailer = mailerFunc(func(ctx context.Context, mail gateway.Mail) error {
			if err := intercept(ctx, mail); err != nil {
				return err
			}
			return fakeMailer.SendMail(ctx, mail)
		})
	}
}

// queueMails does not wake the relay, like a command that exits after its commit.
func queueMails(server *apptest.Server, recipients ...string) {
	var mails []gateway.Mail
	for _, recipient := range recipients {
		mails = append(mails, gateway.Mail{To: recipient, Subject: "Invitation", TextBody: secretText, HTMLBody: secretText})
	}
	require.NoError(server.T, server.App.Handler.Auth.Jobs.QueueMail(server.DB, mails...))
}

func TestMailReachesAnSMTPServerAfterATemporaryFailure(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.StartServer(t, &smtp.SMTPError{Code: 451, Message: "try again later"})
	mailer, err := gateway.NewSMTPMailer(smtpServer.Config)
	require.NoError(t, err)
	server := apptest.NewServer(t, func(options *app.Options) { options.Gateways.Mailer = mailer })

	queueMails(server, "a@example.org")

	waitForDeliveryCount(server, 0)
	require.Len(t, smtpServer.ListMessages(), 1)
	assert.Contains(t, string(smtpServer.ListMessages()[0].Data), secretText)
	assert.Contains(t, server.Logs.String(), "replyCode=451")
}

func TestRetryOfABatchSendsOnlyWhatFailed(t *testing.T) {
	t.Parallel()
	var attemptCount atomic.Int32
	server := apptest.NewServer(t, interceptMail(func(_ context.Context, mail gateway.Mail) error {
		if mail.To == "b@example.org" && attemptCount.Add(1) < 3 {
			return errGatewayDown
		}
		return nil
	}))

	queueMails(server, "a@example.org", "b@example.org", "c@example.org")

	waitForDeliveryCount(server, 0)
	var actual []string
	for _, message := range slices.Backward(server.Messages.ListMessages("")) {
		actual = append(actual, message.To)
	}
	assert.Equal(t, []string{"a@example.org", "c@example.org", "b@example.org"}, actual)
}

func TestBacklogOfSeveralBatchesIsSentOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	queueMails(server, slices.Repeat([]string{"a@example.org"}, 600)...)

	waitForDeliveryCount(server, 0)
	assert.Len(t, server.Messages.ListMessages(""), 600)
}

func TestUndeliverableMailIsNotRetried(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Mailer.SetError(gateway.ErrUndeliverable)

	queueMails(server, "a@example.org")

	waitForDeliveryCount(server, 0)
	assert.Equal(t, 1, server.Mailer.CountFailures())
}

func TestPendingMailIsUnreadableInPostgreSQLAndRedis(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, delayRetries)
	server.Mailer.SetError(errors.New("mailbox a@example.org is full"))

	queueMails(server, "a@example.org")

	task := waitForRetryTask(server, model.DeliveryKindMail)
	storedText := string(listDeliveries(server)[0].Payload) + string(task.Payload) + task.LastErr
	assert.NotContains(t, storedText, secretText)
	assert.NotContains(t, storedText, "a@example.org")
}

func TestStalledGatewayHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	var stalledCount atomic.Int32
	agency := apptest.NewAgency(t, interceptMail(func(ctx context.Context, _ gateway.Mail) error {
		stalledCount.Add(1)
		<-ctx.Done()
		return ctx.Err()
	}))
	for index := range int32(agency.Server.Config.DatabasePoolSize) {
		queueMails(agency.Server, "a@example.org")
		apptest.WaitUntil(t, "a worker stalls", func() bool { return stalledCount.Load() > index })
	}

	reviewNewCase(agency)

	agency.Server.WaitForMessages(agency.Police.User.ID.String(), 2)
}

func TestRestartDuringABatchSendsEachMailOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, interceptMail(func(ctx context.Context, mail gateway.Mail) error {
		if mail.To == "b@example.org" {
			<-ctx.Done()
		}
		return ctx.Err()
	}))
	queueMails(server, "a@example.org", "b@example.org")
	server.WaitForMessages("a@example.org", 1)

	server.Stop()

	waitForDeliveryCount(server.StartInstance(), 0)
	assert.Len(t, server.Messages.ListMessages("a@example.org"), 1)
	assert.Len(t, server.Messages.ListMessages("b@example.org"), 1)
}
