package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"time"

	"offramp/server/internal/agency"
	"offramp/server/internal/app"
	"offramp/server/internal/auth"
	"offramp/server/internal/config"
	"offramp/server/internal/database"
)

const invitationFormat = `Invitation for %s, valid for 7 days:

  Code: %s
  Link: %s

Open the link on the phone, or enter the code in the app. "offramp serve" also mails both.
`

func runMigrate(ctx context.Context, flags *flag.FlagSet, arguments []string) error {
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer database.Close(db)
	appliedCount, err := database.Migrate(ctx, db)
	if err != nil {
		return err
	}
	fmt.Printf("The schema is up to date. Migrations applied: %d\n", appliedCount)
	return nil
}

func runCreateAgency(ctx context.Context, flags *flag.FlagSet, arguments []string) error {
	var registration agency.Registration
	flags.StringVar(&registration.Name, "name", "", "the agency's name (required)")
	flags.StringVar(&registration.TimeZone, "time-zone", "", "the agency's IANA time zone, such as America/Chicago (required)")
	flags.StringVar(&registration.AdminName, "admin-name", "", "the first admin's name (required)")
	flags.StringVar(&registration.AdminEmail, "admin-email", "", "the first admin's email (required)")
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	return printInvitation(ctx, func(service *agency.Service) (auth.IssuedInvitation, error) {
		return service.CreateAgency(ctx, registration)
	})
}

func runResetCredentials(ctx context.Context, flags *flag.FlagSet, arguments []string) error {
	email := flags.String("email", "", "the user's email (required)")
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	return printInvitation(ctx, func(service *agency.Service) (auth.IssuedInvitation, error) {
		return service.ResetCredentialsByEmail(ctx, *email)
	})
}

// printInvitation builds the app without gateways: the invitation's mail is queued, and serve delivers it.
func printInvitation(ctx context.Context, issueInvitation func(service *agency.Service) (auth.IssuedInvitation, error)) error {
	settings, err := config.Load[config.Core](os.Environ())
	if err != nil {
		return err
	}
	application, err := app.New(ctx, app.Options{Config: settings, Tuning: app.ProductionTuning, Logger: slog.Default(), Now: time.Now})
	if err != nil {
		return err
	}
	defer application.Close()
	invitation, err := issueInvitation(application.Handler.Agency)
	if err != nil {
		return err
	}
	fmt.Printf(invitationFormat, invitation.Email, invitation.Code, invitation.Link)
	return nil
}
