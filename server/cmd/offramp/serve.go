package main

import (
	"context"
	"crypto/tls"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strconv"
	"time"

	"offramp/server/internal/app"
	"offramp/server/internal/config"
	"offramp/server/internal/gateway"
	"offramp/server/internal/httpapi"
)

func runServe(ctx context.Context, flags *flag.FlagSet, arguments []string) error {
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Server](os.Environ())
	if err != nil {
		return err
	}
	gateways, err := buildGateways(settings)
	if err != nil {
		return err
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	defer listener.Close()

	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	application, err := app.New(ctx, app.Options{
		Config: settings.Core,
		HTTP: httpapi.Options{
			TrustedProxies:             settings.TrustedProxies,
			RequiresProxy:              !settings.HasTLS(),
			AnonymousRequestsPerMinute: settings.AnonymousRequestsPerMinute,
		},
		Gateways: gateways,
		Tuning:   app.ProductionTuning,
		Logger:   logger,
		Now:      time.Now,
	})
	if err != nil {
		return err
	}
	defer application.Close()

	logger.Info("server started", "address", listener.Addr().String(),
		"tls", settings.HasTLS(), "sms", gateways.SMS != nil, "push", gateways.Push != nil)
	defer logger.Info("server stopped")
	return application.Serve(ctx, listener)
}

func buildGateways(settings config.Server) (app.Gateways, error) {
	mailer, err := gateway.NewSMTPMailer(gateway.SMTPConfig{
		Host:     settings.SMTPHost,
		Port:     int(settings.SMTPPort),
		Username: settings.SMTPUsername,
		Password: settings.SMTPPassword,
		From:     settings.SMTPFrom,
		Security: gateway.SMTPSecurity(settings.SMTPSecurity),
	})
	if err != nil {
		return app.Gateways{}, fmt.Errorf("check SMTP_HOST, SMTP_PORT and SMTP_FROM: %w", err)
	}
	gateways := app.Gateways{Mailer: mailer}
	if settings.SMSWebhookURL != "" {
		gateways.SMS = gateway.NewSMSWebhook(settings.SMSWebhookURL, settings.WebhookSecret)
	}
	if settings.PushWebhookURL != "" {
		gateways.Push = gateway.NewPushWebhook(settings.PushWebhookURL, settings.WebhookSecret)
	}
	return gateways, nil
}

func openListener(settings config.Server) (net.Listener, error) {
	var tlsConfig *tls.Config
	if settings.HasTLS() {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
		if err != nil {
			return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
		}
		tlsConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(int(settings.Port))))
	if err != nil {
		return nil, fmt.Errorf("bind HOST and PORT: %w", err)
	}
	if tlsConfig == nil {
		return listener, nil
	}
	return tls.NewListener(listener, tlsConfig), nil
}
