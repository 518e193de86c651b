package main

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"gorm.io/gorm"

	"offramp/server/dev/demo"
	"offramp/server/dev/fixture"
	"offramp/server/internal/app"
	"offramp/server/internal/model"
)

// seedMutex makes a concurrent caller wait until the whole demo agency is stored.
var seedMutex sync.Mutex

// prepareDemo seeds the demo agency if needed and prints its logins.
func prepareDemo(application *app.App) error {
	if _, err := ensureDemoAgency(application); err != nil {
		return fmt.Errorf("seed the demo agency: %w\nDrop the database before the next start", err)
	}
	fmt.Printf("\nTest logins, all with the password %s\n", fixture.Password)
	for _, login := range demo.Logins {
		fmt.Printf("  %-18s%s\n", login.Label, login.Email)
	}
	fmt.Print("Sign-in codes and mails are printed here.\n\n")
	return nil
}

// ensureDemoAgency seeds the demo agency unless the database has it, and returns the users of demo.Logins.
// Seeding takes many transactions, so no interrupt or request deadline cancels it.
func ensureDemoAgency(application *app.App) ([]model.User, error) {
	seedMutex.Lock()
	defer seedMutex.Unlock()
	if users, err := findDemoUsers(application.DB); !errors.Is(err, gorm.ErrRecordNotFound) {
		return users, err
	}
	fmt.Println("Creating the demo agency...")
	if err := demo.Seed(context.Background(), application, fixture.GetPasswordHash()); err != nil {
		return nil, err
	}
	return findDemoUsers(application.DB)
}

func findDemoUsers(db *gorm.DB) ([]model.User, error) {
	users := make([]model.User, len(demo.Logins))
	for index, login := range demo.Logins {
		if err := db.Where("email = ?", login.Email).Take(&users[index]).Error; err != nil {
			return nil, err
		}
	}
	return users, nil
}
