package gateway

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout          = 15 * time.Second
	unknownMailboxStatus = "5.1.1"
)

// SMTPSecurity selects how the connection to the SMTP server is encrypted.
type SMTPSecurity string

// The values of SMTPSecurity. STARTTLS never falls back to plain text.
const (
	SMTPSecuritySTARTTLS SMTPSecurity = "starttls"
	SMTPSecurityTLS      SMTPSecurity = "tls"
	SMTPSecurityNone     SMTPSecurity = "none"
)

// SMTPConfig describes an SMTP server. An empty Username disables authentication.
type SMTPConfig struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	Security SMTPSecurity
}

// SMTPMailer is a Mailer that opens one SMTP connection per mail.
type SMTPMailer struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPMailer validates config without connecting to the server.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case SMTPSecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SMTPSecurityTLS:
		options = append(options, gomail.WithSSL())
	case SMTPSecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP security=%q must be starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if _, err := gomail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("SMTP host=%q port=%d: %w", config.Host, config.Port, err)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP from=%q: %w", config.From, err)
	}
	return &SMTPMailer{host: config.Host, from: config.From, options: options}, nil
}

// SendMail implements Mailer. A recipient that is malformed or has no mailbox gives ErrUndeliverable.
func (m *SMTPMailer) SendMail(ctx context.Context, mail Mail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set mail sender: %w", err)
	}
	if err := message.To(mail.To); err != nil {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	message.Subject(mail.Subject)
	message.SetBodyString(gomail.TypeTextPlain, mail.TextBody)
	message.AddAlternativeString(gomail.TypeTextHTML, mail.HTMLBody)

	client, err := gomail.NewClient(m.host, m.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	// An error after the server accepted the message must not cause a second copy.
	if err == nil || message.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return convertSendError(sendError)
	}
	return fmt.Errorf("send mail: %w", err)
}

// convertSendError drops the text of the server's reply, in which a content filter can quote the mail's link and code.
func convertSendError(sendError *gomail.SendError) error {
	err := fmt.Errorf("send mail: %s: replyCode=%d enhancedStatus=%s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	// Other permanent replies, such as a denied relay, usually come from a server setting,
	// and the mail should follow once that is corrected.
	if sendError.EnhancedStatusCode() == unknownMailboxStatus {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	return err
}
