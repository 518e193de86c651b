// Command offramp is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	// Agencies' time zones must load on a host that has no zone files.
	_ "time/tzdata"

	"offramp/server/internal/apperror"
)

const usage = `Usage: offramp <command> [flags]

Commands:
  serve              apply pending migrations and run the API
  migrate            apply pending migrations
  create-agency      create an agency and print its first admin's invitation
  reset-credentials  clear a user's password and second factor, and print a new invitation

Settings come from environment variables. "offramp <command> -h" lists a command's flags.
`

// errUsage means that the arguments were wrong and the usage has been printed.
var errUsage = errors.New("invalid usage")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	os.Exit(reportError(runCommand(ctx, os.Args[1:])))
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		fmt.Fprint(os.Stderr, usage)
		return errUsage
	}
	flags := flag.NewFlagSet("offramp "+arguments[0], flag.ContinueOnError)
	switch name, flagArguments := arguments[0], arguments[1:]; name {
	case "serve":
		return runServe(ctx, flags, flagArguments)
	case "migrate":
		return runMigrate(ctx, flags, flagArguments)
	case "create-agency":
		return runCreateAgency(ctx, flags, flagArguments)
	case "reset-credentials":
		return runResetCredentials(ctx, flags, flagArguments)
	case "help", "-h", "-help", "--help":
		fmt.Print(usage)
		return nil
	default:
		fmt.Fprintf(os.Stderr, "unknown command %q\n\n%s", name, usage)
		return errUsage
	}
}

// parseFlags also rejects a positional argument, which is usually the rest of an unquoted name.
func parseFlags(flags *flag.FlagSet, arguments []string) error {
	if err := flags.Parse(arguments); err != nil {
		return errors.Join(errUsage, err)
	}
	if flags.NArg() > 0 {
		fmt.Fprintf(flags.Output(), "unexpected argument %q; put quotes around a value that has spaces\n", flags.Arg(0))
		flags.Usage()
		return errUsage
	}
	return nil
}

// reportError prints err and returns the exit code.
func reportError(err error) int {
	switch {
	case err == nil || errors.Is(err, flag.ErrHelp):
		return 0
	case errors.Is(err, errUsage):
		return 2
	}
	fieldErrors := apperror.ToAPI(err).FieldErrors
	for _, fieldError := range fieldErrors {
		fmt.Fprintln(os.Stderr, fieldError.Message)
	}
	if len(fieldErrors) == 0 {
		fmt.Fprintln(os.Stderr, err)
	}
	return 1
}
