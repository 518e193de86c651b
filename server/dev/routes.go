package main

import (
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/google/uuid"

	"offramp/server/dev/fake"
	"offramp/server/dev/fixture"
	"offramp/server/internal/app"
	"offramp/server/internal/config"
	"offramp/server/internal/model"
)

const preflightMaxAgeSeconds = 3600

// devRoutes serves what the browser preview and the end-to-end tests need beyond the API.
type devRoutes struct {
	application *app.App
	messages    *fake.MessageLog
}

type login struct {
	ID          uuid.UUID  `json:"id"`
	Email       string     `json:"email"`
	Password    string     `json:"password"`
	Phone       string     `json:"phone"`
	DisplayName string     `json:"displayName"`
	TeamID      *uuid.UUID `json:"teamId"`
}

// newDevRoutes prints each message of the fake gateways to output.
func newDevRoutes(output io.Writer) *devRoutes {
	printMessage := func(message fake.Message) {
		fmt.Fprintf(output, "[%s to %s] %s\n", message.Channel, message.To, message.Body)
	}
	return &devRoutes{messages: &fake.MessageLog{OnMessage: printMessage}}
}

func (d *devRoutes) registerRoutes(router fiber.Router) {
	router.Use(cors.New(cors.Config{
		AllowOriginsFunc: isLoopbackOrigin,
		AllowHeaders:     "Authorization, Content-Type, If-None-Match, X-Device-Id",
		ExposeHeaders:    "Content-Disposition, ETag, X-Request-Id, X-Row-Count",
		MaxAge:           preflightMaxAgeSeconds,
	}))
	router.Post("/dev/agencies", d.createAgency)
	router.Post("/dev/demo-agency", d.createDemoAgency)
	router.Get("/dev/messages", d.listMessages)
}

func (d *devRoutes) createAgency(c *fiber.Ctx) error {
	db := d.application.DB.WithContext(c.UserContext())
	if c.QueryBool("adminOnly") {
		admin, err := fixture.CreateAdminOnlyAgency(db, time.Now())
		if err != nil {
			return err
		}
		return c.JSON(map[string]login{"admin": buildLogin(admin)})
	}
	agency, err := fixture.CreateAgency(db, time.Now())
	if err != nil {
		return err
	}
	return c.JSON(buildLogins(agency.Police, agency.Fire, agency.Coordinator, agency.Admin))
}

func (d *devRoutes) createDemoAgency(c *fiber.Ctx) error {
	users, err := ensureDemoAgency(d.application)
	if err != nil {
		return err
	}
	return c.JSON(buildLogins(users[0], users[1], users[2], users[3]))
}

func (d *devRoutes) listMessages(c *fiber.Ctx) error {
	return c.JSON(fiber.Map{"items": d.messages.ListMessages(c.Query("to"))})
}

func buildLogins(police, fire, coordinator, admin model.User) map[string]login {
	return map[string]login{
		"police":      buildLogin(police),
		"fire":        buildLogin(fire),
		"coordinator": buildLogin(coordinator),
		"admin":       buildLogin(admin),
	}
}

func buildLogin(user model.User) login {
	return login{ID: user.ID, Email: user.Email, Password: fixture.Password, Phone: user.Phone, DisplayName: user.DisplayName, TeamID: user.TeamID}
}

// isLoopbackOrigin keeps other web sites that the developer has open from reading /dev/messages.
func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && config.IsLoopbackHost(parsed.Hostname())
}
