package main

import (
	"context"
	"fmt"

	"offramp/server/dev/demo"
	"offramp/server/dev/fixture"
	"offramp/server/internal/app"
	"offramp/server/internal/model"
)

// prepareDemo seeds the demo agency unless the database has it, and prints its logins.
func prepareDemo(ctx context.Context, application *app.App) error {
	var loginCount int64
	err := application.DB.WithContext(ctx).Model(&model.User{}).Where("email = ?", demo.Logins[0].Email).Count(&loginCount).Error
	if err == nil && loginCount == 0 {
		fmt.Println("Creating the demo agency...")
		// Seeding takes many transactions, so an interrupt must not stop it half way.
		err = demo.Seed(context.WithoutCancel(ctx), application, fixture.GetPasswordHash())
	}
	if err != nil {
		return fmt.Errorf("seed the demo agency: %w\nDrop the database before the next start", err)
	}

	fmt.Printf("\nTest logins, all with the password %s\n", fixture.Password)
	for _, login := range demo.Logins {
		fmt.Printf("  %-18s%s\n", login.Label, login.Email)
	}
	fmt.Print("Sign-in codes and mails are printed here.\n\n")
	return nil
}
