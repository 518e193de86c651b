// Command dev runs the API for development, with fake gateways, demo data and the /dev routes.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"offramp/server/dev/sandbox"
	"offramp/server/internal/app"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "start on a new, empty database, and delete it and its Redis keys on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *isTemporary)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Offramp dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, isTemporary bool) (err error) {
	address := net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080"))
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("%w\nSet HOST or PORT to a free address", err)
	}
	defer listener.Close()

	routes := newDevRoutes(os.Stdout)
	options := buildOptions(routes)
	if err := prepareDatabase(ctx, options.Config.DatabaseURL, isTemporary); err != nil {
		return err
	}
	cleanupContext := context.WithoutCancel(ctx)
	if isTemporary {
		defer func() { err = errors.Join(err, sandbox.DropDatabase(cleanupContext, options.Config.DatabaseURL)) }()
	}
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer application.Close()
	routes.application = application

	if application.Redis.Ping(ctx).Err() != nil {
		fmt.Println("Redis is unreachable, so mail and push deliveries will wait. Start Redis, or set REDIS_URL.")
	}
	if isTemporary {
		defer func() {
			err = errors.Join(err, sandbox.DeleteRedisKeys(cleanupContext, application.Redis, options.Config.RedisNamespace))
		}()
	} else if err := prepareDemo(application); err != nil {
		return err
	}
	fmt.Printf("Offramp dev server is listening on http://%s\n", listener.Addr())
	return application.Serve(ctx, listener)
}
