package auth

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"offramp/server/internal/gateway"
	"offramp/server/internal/model"
)

var (
	//go:embed templates
	templateFiles embed.FS

	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code_mail.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code_mail.html.tmpl"))
)

// mailContent is the wording of a mail that carries a link and a code.
type mailContent struct {
	RecipientName string
	Subject       string
	Introduction  string
	LinkLabel     string
	// Link is typed as a trusted URL, because html/template would otherwise reject the offramp scheme.
	Link            htmltemplate.URL
	CodeInstruction string
	Code            string
	Footnote        string
}

func buildInvitationContent(agencyName, code string) mailContent {
	return mailContent{
		Subject: "Set up your Offramp account",
		Introduction: agencyName + " has invited you to Offramp, its app for crisis assessments and referrals. " +
			"Install Offramp on your phone, then open this email there to choose a password and set up two-step sign-in.",
		LinkLabel:       "Accept invitation",
		Link:            htmltemplate.URL("offramp://invitation?code=" + code),
		CodeInstruction: `If the link doesn't open, tap "I have an invitation" in Offramp and enter this code:`,
		Code:            code,
		Footnote:        "This invitation works once and expires in 7 days. If you need a new one, or weren't expecting it, contact your agency's Offramp admin.",
	}
}

func buildPasswordResetContent(code string) mailContent {
	return mailContent{
		Subject: "Reset your Offramp password",
		Introduction: "We received a request to reset your Offramp password. Open this email on your phone to choose a new one. " +
			"You'll be signed out on every phone, and your drafts and unsent assessments will be kept.",
		LinkLabel:       "Reset password",
		Link:            htmltemplate.URL("offramp://reset-password?code=" + code),
		CodeInstruction: "If the link doesn't open, enter this code on Offramp's Reset password screen:",
		Code:            code,
		Footnote:        "This code works once and expires in 1 hour. If you didn't ask for it, ignore this email. Your password hasn't changed.",
	}
}

func renderMail(recipient model.User, content mailContent) (gateway.Mail, error) {
	content.RecipientName = recipient.DisplayName
	var textBody, htmlBody strings.Builder
	err := errors.Join(textTemplate.Execute(&textBody, content), htmlTemplate.Execute(&htmlBody, content))
	return gateway.Mail{To: recipient.Email, Subject: content.Subject, TextBody: textBody.String(), HTMLBody: htmlBody.String()}, err
}
